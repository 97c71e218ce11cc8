import type { Invoice } from '@einvoice/core/api/invoice';
import { useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { useTexts } from '../../i18n';
import { useOwedReissues } from '../../state/owed-reissues';
import { formatMoney } from '../../ui';
import { withoutCustomer } from './customer/filling';
import { useNewSaleForm } from './form';
import { IssueCheckout } from './IssueCheckout';
import { ReissueNotice } from './ReissueNotice';
import { useReloadGuard } from './reload-guard';
import { SaleLayout } from './SaleLayout';
import { texts } from './texts';
import {
  clearForm,
  closeForm,
  keepForm,
  NEW_SALE,
  useSending,
  useTill,
  useTillStore,
  type TillStore,
} from './till';
import { blankValues, requestOf, valuesFrom, type SaleValues } from './values';

interface SaleEditorProps {
  /** The invoice that is being issued again. */
  original?: Invoice;
  /** The earlier day that its replacement starts with. */
  day?: string | null;
}

function openingValues(till: TillStore, { original, day = null }: SaleEditorProps): SaleValues {
  const kept = till.getState().forms[original?.id ?? NEW_SALE];
  if (!original) return kept ?? blankValues();
  // What began as a repeat lacks the order of an invoice that has since been voided.
  const outdated = kept?.isRepeat && original.status === 'voided';
  return kept && !outdated ? kept : { ...valuesFrom(original), issuedAt: day };
}

/** A repeat that was only looked at must not stand before the next customer's sale. */
function dropUntouchedRepeat(till: TillStore, original: Invoice, values: SaleValues): void {
  const { sent, reissues } = till.getState();
  if (!values.isRepeat || sent || !reissues.includes(original.id)) return;
  const [now, then] = [values, valuesFrom(original)].map((each) =>
    JSON.stringify(requestOf({ ...each, ...withoutCustomer(each) })),
  );
  if (now === then) closeForm(till, original.id);
}

/** The form of a sale that is to get a new number. The till keeps its values. */
export function SaleEditor({ original, day }: SaleEditorProps): ReactNode {
  const t = useTexts(texts);
  const till = useTillStore();
  const last = useTill(({ lastIssued }) => lastIssued);
  const formName = original?.id ?? NEW_SALE;
  const form = useNewSaleForm(() => openingValues(till, { original, day }));
  const { subscribe } = form;
  useReloadGuard();

  useLayoutEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => keepForm(till, formName, values),
      }),
    [subscribe, till, formName],
  );
  const leave = useEffectEvent(() => {
    if (original) dropUntouchedRepeat(till, original, form.getValues());
  });
  useLayoutEffect(() => () => leave(), []);

  return (
    <SaleLayout
      form={form}
      title={t.title}
      subtitle={
        original
          ? t.replaces(original.number)
          : last && t.last(last.number, formatMoney(last.totalAmount))
      }
      actions={<ClearButton original={original} />}
      notice={original && <ReissueNotice original={original} />}
      replaced={original?.status === 'voided' ? original : undefined}
      details={{ isNew: true, mayHold: !original }}
      footer={<IssueCheckout original={original} />}
    />
  );
}

function ClearButton({ original }: Pick<SaleEditorProps, 'original'>): ReactNode {
  const t = useTexts(texts);
  const till = useTillStore();
  const owed = useOwedReissues();
  const text = original && !original.replacement ? t.clearReissueText : t.clearText;

  function clear(): void {
    clearForm(till, original?.id ?? NEW_SALE);
    if (original?.status === 'voided') void owed.drop(original.id);
  }

  return (
    <ConfirmButton
      kind="plain"
      label={t.clear}
      disabled={useSending()}
      question={{ title: t.clearTitle, text, destructive: true }}
      onConfirm={clear}
    />
  );
}
