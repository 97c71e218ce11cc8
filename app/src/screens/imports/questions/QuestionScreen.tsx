import type { Import, ImportInput } from '@einvoice/core/api/import';
import type { OrderFile } from '@einvoice/core/api/order-file';
import { describeRowError } from '@einvoice/core/imports/row-errors';
import { useState, type ReactNode } from 'react';
import { fieldErrors } from '../../../backend/errors';
import { FormScreen } from '../../../components/form/FormScreen';
import { useLanguage, useTexts } from '../../../i18n';
import type { Action } from '../../../queries/action';
import { useAnswerImport } from '../../../queries/imports';
import { Button, ErrorNotice, Notice } from '../../../ui';
import { texts } from '../texts';
import { questionTexts } from './texts';

export interface QuestionProps {
  found: Import;
  file: OrderFile;
  /** The header's. */
  actions?: ReactNode;
}

type Answering = Action<ImportInput> & { finished: boolean };

/** A change to a preview has a screen of its own, which closes. A first answer leads on in place. */
export function useAnswering({ id, state }: Import): Answering {
  const [changing] = useState(state === 'previewed');
  const [finished, setFinished] = useState(false);
  return { ...useAnswerImport(id, () => setFinished(changing)), finished };
}

interface QuestionScreenProps extends Omit<QuestionProps, 'file'> {
  title: string;
  answering: Answering;
  unsaved?: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

export function QuestionScreen({
  found,
  answering: { busy, error, finished },
  onSubmit,
  ...screen
}: QuestionScreenProps): ReactNode {
  const t = useTexts(questionTexts);
  const { unnamed } = useTexts(texts);
  const language = useLanguage();
  // A damaged file may show itself only as it is unlocked.
  const damage = fieldErrors(error).find(({ field }) => field === 'file');
  const footer = (
    <>
      {damage ? (
        <Notice tone="bad" text={describeRowError(damage, language)} />
      ) : (
        <ErrorNotice error={error} />
      )}
      <Button kind="main" label={t.continue} busy={busy} onPress={onSubmit} />
    </>
  );
  return (
    <FormScreen
      role="cashier"
      subtitle={found.name ?? unnamed}
      finished={finished}
      footer={footer}
      {...screen}
    />
  );
}
