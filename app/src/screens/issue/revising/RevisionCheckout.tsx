import type { InvoiceRequest } from '@einvoice/core/api/invoice';
import { MAX_REASON_LENGTH } from '@einvoice/core/invoices/voiding';
import { use, useState, type ReactNode } from 'react';
import { fieldErrors } from '../../../backend/errors';
import { useTexts, useWords } from '../../../i18n';
import { useAction } from '../../../queries/action';
import { useReachable } from '../../../state';
import { ConfirmDialog, Notice, ReasonDialog, Text, toast } from '../../../ui';
import { Checkout } from '../Checkout';
import { CheckoutPlace } from '../checkout-place';
import { checkedSale } from '../checks';
import { showNote, showRefusal } from '../feedback';
import { useSaleForm, useSaleRules } from '../form';
import { requestOf } from '../values';
import { compare, type Comparison } from './comparison';
import type { Change, Revision } from './revision';
import { SaleChanges } from './SaleChanges';
import { revisionTexts } from './texts';

interface RevisionCheckoutProps {
  revision: Revision;
  onSaved: () => void;
}

/** Leads to a confirmation that shows what changes. Just what it showed is sent. */
export function RevisionCheckout({ revision, onSaved }: RevisionCheckoutProps): ReactNode {
  const t = useTexts(revisionTexts);
  const words = useWords();
  const { toSubmit } = use(CheckoutPlace);
  const form = useSaleForm();
  const rules = useSaleRules();
  const obstacle = useReachable() ? revision.obstacle : words.unreachable;
  const [shown, setShown] = useState<{ comparison: Comparison; request: InvoiceRequest }>();
  const close = (): void => setShown(undefined);

  function blameFields(error: unknown, request: InvoiceRequest): never {
    const faults = fieldErrors(error)
      .filter(({ field }) => field !== 'reason')
      .map((fault) => ({ ...fault, field: fault.field.replace(/^corrected\./, '') }));
    if (faults.length > 0) close();
    showRefusal(faults, request);
    throw error;
  }

  const save = useAction(
    (change: Change, key) =>
      revision.save(change, key).catch((error: unknown) => blameFields(error, change.request)),
    () => {
      toast(revision.savedText);
      close();
      onSaved();
    },
  );

  function review(): void {
    const sale = !obstacle && !save.busy && checkedSale(form, rules, toSubmit);
    if (!sale) return;
    const comparison = compare(revision.current, sale);
    if (!comparison) return showNote({ text: t.unchanged });
    save.reset();
    setShown({ comparison, request: requestOf(form.getValues()) });
  }

  const Asking = revision.needsReason ? ReasonDialog : ConfirmDialog;
  return (
    <Checkout label={t.review} action={{ ready: !obstacle, busy: save.busy, submit: review }}>
      {obstacle && <Notice tone="bad" text={obstacle} />}
      {shown && (
        <Asking
          title={revision.title}
          confirmLabel={revision.confirmLabel}
          maxLength={MAX_REASON_LENGTH}
          busy={save.busy}
          error={save.error}
          onConfirm={(reason?: string) =>
            save.run({ request: shown.request, reason: reason ?? '' })
          }
          onClose={close}
        >
          <SaleChanges {...shown.comparison} />
          <Text>{revision.consequence}</Text>
        </Asking>
      )}
    </Checkout>
  );
}
