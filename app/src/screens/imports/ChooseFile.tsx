import { MAX_ORDER_FILE_MEGABYTES } from '@einvoice/core/imports/limits';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { fieldErrors, isRefused, NoAnswer } from '../../backend/errors';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useCan } from '../../queries/health';
import { useUploadOrders } from '../../queries/imports';
import { usePickLabel } from '../../queries/pick-file';
import { Button, ErrorNotice, FieldNote, Notice, toast } from '../../ui';
import type { ButtonProps } from '../../ui/Button';
import { texts } from './texts';

interface ChooseFileProps extends Pick<ButtonProps, 'kind' | 'label'> {
  onUploaded: (id: string) => void;
}

export function ChooseFile({ kind, label, onUploaded }: ChooseFileProps): ReactNode {
  const t = useTexts(texts);
  const navigation = useAppNavigation();
  const pickLabel = usePickLabel(label);
  // Somebody who has gone on to a sale during a long upload is not pulled away from it.
  const upload = useUploadOrders((id) =>
    navigation.isFocused() ? onUploaded(id) : toast(t.arrived),
  );
  if (!useCan('cashier')) return <FieldNote hint={t.onlyLooks} />;
  return (
    <>
      <Button kind={kind} icon={FileUp} label={pickLabel} busy={upload.busy} onPress={upload.run} />
      {upload.busy && upload.fileName !== null && <Notice text={t.sending(upload.fileName)} />}
      <UploadFault error={upload.error} />
    </>
  );
}

function UploadFault({ error }: { error: Error | null }): ReactNode {
  const t = useTexts(texts);
  if (error instanceof NoAnswer) return <Notice tone="warn" {...t.unanswered} />;
  if (isRefused(error, 'too_large'))
    return <Notice tone="bad" text={t.tooLarge(MAX_ORDER_FILE_MEGABYTES)} />;
  if (fieldErrors(error).some(({ field }) => field === 'file'))
    return <Notice tone="bad" text={t.emptyFile} />;
  return <ErrorNotice error={error} />;
}
