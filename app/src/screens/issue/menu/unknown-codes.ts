import { tidyFigure } from '@einvoice/core/money';
import { useFeedback } from '../feedback';
import type { SaleForm } from '../form';

const otherCodes = (form: SaleForm, code: string): string[] =>
  form.getValues('unknownCodes').filter((other) => other !== code);

export function showUnknownCode(form: SaleForm, code: string): void {
  form.setValue('unknownCodes', [code, ...otherCodes(form, code)]);
  useFeedback.setState({ stoppedForCodes: false });
}

export const dropUnknownCode = (form: SaleForm, code: string): void =>
  form.setValue('unknownCodes', otherCodes(form, code));

/** True for the first submit after an unknown code, whose goods would leave unpaid. */
export function stopForUnknownCodes(form: SaleForm): boolean {
  const search = form.getValues('search');
  // Digits that are left in the search were meant as a code or an amount.
  if (/^[\d.]+$/.test(tidyFigure(search)) && search !== useFeedback.getState().added?.search) {
    form.setValue('search', '');
    showUnknownCode(form, tidyFigure(search));
  }
  if (form.getValues('unknownCodes').length === 0 || useFeedback.getState().stoppedForCodes)
    return false;
  useFeedback.setState({ stoppedForCodes: true, note: undefined });
  return true;
}
