import { kindOfCode } from '@einvoice/core/invoices/carrier';
import { useEffect, useEffectEvent, useRef } from 'react';
import { get, type FieldPath } from 'react-hook-form';
import { useTexts } from '../../i18n';
import { useKeyboardScanner } from '../../keyboard/scanner';
import { takeScannedCode } from '../../state/scanned-code';
import { toast } from '../../ui';
import { useCarrierNotes } from './carrier-notes';
import { copyOf, type Draft } from './draft';
import { takeCode } from './edits';
import { showNote, useFeedback } from './feedback';
import { applyEdit, FIRST_PRICE, useSaleForm, useSaleRules } from './form';
import { texts } from './texts';
import { useTill } from './till';

const FIGURE_FIELD = /\.(unitPrice|quantity)$/;
const TEXT_FIELD = /(\.description|^remark)$/;
const FIGURE = /^-?\d{0,7}(,\d{3})*(\.\d*)?$/;
const PRODUCT_BARCODE = /^\d{12,14}$/;

/** Whether a code is meant for the field that it landed in. */
function belongsIn(field: string, code: string): boolean {
  const kind = kindOfCode(code);
  // A shop's own item and order numbers look like donation codes.
  if (TEXT_FIELD.test(field)) return !kind || kind === 'donation';
  if (kind) return false;
  return FIGURE_FIELD.test(field) ? FIGURE.test(code) : !PRODUCT_BARCODE.test(code);
}

/** Gives the function that puts a scanned code on the form, and says whether it was a carrier's. */
export function useTakeCode(): (code: string) => boolean {
  const t = useTexts(texts);
  const notes = useCarrierNotes();
  const form = useSaleForm();
  const rules = useSaleRules();

  return (code) => {
    const kind = kindOfCode(code);
    if (!kind) return false;
    const before = copyOf(form.getValues());
    const edit = takeCode(before, code, rules);
    // It may be this customer's or the next one's. A toast is still there over the result.
    if (useTill.getState().sending) toast(t.scannedTooLate);
    else if (!edit) notes.notForBusiness(kind);
    else {
      applyEdit(form, edit);
      notes.anyReplaced(before, edit);
    }
    return true;
  };
}

/** Takes a keyboard scanner's codes, and undoes what they typed into the focused field. */
export function useCarrierScanner(): void {
  const t = useTexts(texts);
  const { subscribe, getValues, setValue } = useSaleForm();
  const take = useTakeCode();
  const typedInto = useRef<string>(undefined);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name }) => (typedInto.current = name),
      }),
    [subscribe],
  );

  const takeEarlierScan = useEffectEvent(() => {
    const scanned = takeScannedCode();
    if (!scanned) return;
    const { lastIssued, sending, reissues } = useTill.getState();
    take(scanned);
    // A code that was not taken has had its own answer.
    if (sending || useFeedback.getState().note) return;
    // It may be the next customer's, or the last one may have found their barcode too late.
    if (reissues.length > 0) showNote({ text: t.scannedForReissue, hint: t.notTheNextSale });
    else if (lastIssued?.carrierType === 'none') {
      showNote({ text: t.scannedForThisSale, hint: t.notOnLastSale(lastIssued.number) });
    }
  });
  useEffect(() => takeEarlierScan(), []);

  useKeyboardScanner({
    snapshot() {
      typedInto.current = undefined;
      return copyOf(getValues());
    },
    onCode(code, before) {
      const field = typedInto.current as FieldPath<Draft> | undefined;
      if (field && belongsIn(field, code)) return false;
      if (field) setValue(field, get(before, field), { shouldValidate: true });
      if (!take(code)) showNote({ text: t.notACarrier });
      return true;
    },
    // Without its first digit, a price of 105 would be 5.
    onTypedAhead(text) {
      if (FIGURE.test(text) && !getValues(FIRST_PRICE)) setValue(FIRST_PRICE, text);
    },
  });
}
