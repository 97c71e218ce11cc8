import { useState, type ReactNode } from 'react';
import { ScheduleDialog } from '../../../components/drafts/ScheduleDialog';
import { useTexts } from '../../../i18n';
import { terms } from '../../../i18n/terms';
import { DESTINATION_ICONS } from '../../../navigation/icons';
import { isAccountedFor, useLastSale } from '../../../queries/sales';
import { useReachable } from '../../../state';
import { useUsualPayment } from '../../../state/preferences';
import { Button, formatMoney, Notice, ValueRow } from '../../../ui';
import { checkedSale } from '../checks';
import { previewOf, useSaleForm, useSaleRules, useValuesAfterKey } from '../form';
import { useTill } from '../till';
import { draftRequestOf, requestOf } from '../values';
import { useHolding } from './holding';
import { holdTexts } from './texts';

export function HoldButton(): ReactNode {
  const t = useTexts(holdTexts);
  const form = useSaleForm();
  const rules = useSaleRules();
  const [asking, setAsking] = useState(false);
  const lastSale = useLastSale({ enabled: false }).data;
  return (
    <>
      <Button
        icon={DESTINATION_ICONS.Drafts}
        label={t.hold}
        disabled={!useReachable() || !isAccountedFor(lastSale)}
        onPress={() => setAsking(checkedSale(form, rules) !== null)}
      />
      {asking && <HoldDialog onClose={() => setAsking(false)} />}
    </>
  );
}

function HoldDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTexts(holdTexts);
  const term = useTexts(terms);
  const values = useValuesAfterKey();
  const { sale, backdate } = previewOf(values, useSaleRules());
  const usualPayment = useUsualPayment();
  const request = requestOf({ ...values, payment: values.payment ?? usualPayment });
  const { run, busy, error } = useHolding(onClose);
  // With no answer, the notice above Submit takes over.
  if (useTill(({ holding }) => holding) && !busy) return null;
  return (
    <ScheduleDialog
      title={t.hold}
      confirmLabel={t.confirm}
      busy={busy}
      error={error}
      onConfirm={(issueAt) => run(draftRequestOf(request, issueAt))}
      onClose={onClose}
    >
      <ValueRow bold figure label={term.total} value={formatMoney(sale.totalAmount)} />
      {backdate && <Notice tone="warn" text={t.noEarlierDate} />}
    </ScheduleDialog>
  );
}
