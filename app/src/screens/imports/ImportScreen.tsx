import type { Import, OrderState } from '@einvoice/core/api/import';
import { useState, type ReactNode } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { Screen } from '../../components/Screen';
import { useTexts } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useCan } from '../../queries/health';
import { useEndImport } from '../../queries/imports';
import { Card, Loading, Notice, Text } from '../../ui';
import { Closing } from './Closing';
import { standingOf } from './ImportBadge';
import { OrderList } from './orders/OrderList';
import { Preview } from './Preview';
import { Progress } from './Progress';
import { AmountsForm } from './questions/AmountsForm';
import { ColumnsForm } from './questions/ColumnsForm';
import { PasswordForm } from './questions/PasswordForm';
import { texts } from './texts';
import { Unreadable } from './Unreadable';
import { WithImport } from './WithImport';

const QUESTIONS = { password: PasswordForm, columns: ColumnsForm, amounts: AmountsForm };

export function ImportScreen({ route: { params } }: ScreenProps<'Import'>): ReactNode {
  return (
    <WithImport id={params.id}>
      {(found) => <Step found={found} filter={params.orders} />}
    </WithImport>
  );
}

/** The server's state alone decides the step, so a reload or another device shows the same one. */
function Step({ found, filter }: { found: Import; filter?: OrderState }): ReactNode {
  const t = useTexts(texts);
  const canAct = useCan('cashier');
  const { discard } = useEndImport(found.id);
  const [discarded, setDiscarded] = useState(false);
  const header = {
    title: found.state === 'previewed' ? t.preview : t.standing[standingOf(found)],
    subtitle: found.name ?? t.unnamed,
    actions: canAct && !found.confirmedBy && (
      <ConfirmButton
        kind="plain"
        label={t.discard}
        question={{ ...t.discarding, destructive: true }}
        onConfirm={() => discard().then(() => setDiscarded(true))}
      />
    ),
  };

  if (discarded) return <Closing />;
  if (found.file?.needs && canAct) {
    const Question = QUESTIONS[found.file.needs];
    return <Question found={found} file={found.file} actions={header.actions} />;
  }
  if (found.state === 'previewed' || found.confirmedBy) {
    const Summary = found.confirmedBy ? Progress : Preview;
    return (
      <Screen {...header} scroll={false}>
        <Summary
          found={found}
          list={(cards) => <OrderList found={found} filter={filter} header={cards} />}
        />
      </Screen>
    );
  }
  return (
    <Screen {...header} width="narrow">
      <Card>
        {found.state === 'failed' && <Unreadable errors={found.errors} />}
        {found.state === 'needs_input' && <Notice title={t.needsAnswer} text={t.onlyLooks} />}
        {found.state === 'reading' && (
          <>
            <Loading />
            <Text align="center">{t.reading}</Text>
          </>
        )}
      </Card>
    </Screen>
  );
}
