import { kindOfCode } from '@einvoice/core/invoices/carrier';
import { useEffect, useEffectEvent, useRef } from 'react';
import { get, type FieldPath } from 'react-hook-form';
import { useTexts, useWords } from '../../i18n';
import { useKeyboardScanner } from '../../keyboard/scanner';
import { toast } from '../../ui';
import { copyOf, type Draft } from './draft';
import { takeCode } from './edits';
import { applyEdit, useSaleForm, useSaleRules } from './form';
import { texts } from './texts';
import { useTill } from './till';

const NUMBER_FIELD = /\.(unitPrice|quantity)$/;

// A till keypad's preset keys send a price as quickly as a scanner sends a short donation code.
const PRESET_PRICE = /^\d{1,4}$/;
const PRICE = /^-?\d{1,7}(\.\d*)?$/;

/** Gives the function that puts a scanned code on the form, and says whether it was a carrier's. */
export function useTakeCode(): (code: string) => boolean {
  const t = useTexts(texts);
  const words = useWords();
  const form = useSaleForm();
  const rules = useSaleRules();

  return (code) => {
    const kind = kindOfCode(code);
    if (!kind) return false;
    const edit = takeCode(form.getValues(), code, rules);
    if (edit) applyEdit(form, edit);
    else toast(t.notForBusiness(words.carrier[kind]));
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
    take(useTill.getState().scanned ?? '');
    useTill.setState({ scanned: undefined });
  });
  useEffect(() => takeEarlierScan(), []);

  useKeyboardScanner({
    snapshot() {
      typedInto.current = undefined;
      return copyOf(getValues());
    },
    onCode(code, before) {
      const field = typedInto.current as FieldPath<Draft> | undefined;
      const inNumber = NUMBER_FIELD.test(field ?? '');
      if (field && inNumber && PRESET_PRICE.test(code) && getValues(field) === code) return false;
      // Other codes may be meant as text, but a product's barcode is never a price.
      if (field && !kindOfCode(code) && (!inNumber || PRICE.test(code))) return false;
      if (field) setValue(field, get(before, field), { shouldValidate: true });
      if (!take(code)) toast(t.notACarrier);
      return true;
    },
  });
}
