import type { Draft } from '@einvoice/core/api/draft';
import type { Setback } from '@einvoice/core/api/problem';
import { fromSetback } from '@einvoice/core/refusal';
import { useErrorText, useFieldTexts, useTexts } from '../../i18n';
import { terms } from '../../i18n/terms';
import { texts } from './texts';

/** Why a draft could not be issued. No form is open, so a field at fault is named. */
export function useFailureText(failure: Setback | null): string | null {
  const t = useTexts(texts);
  const term = useTexts(terms);
  const fieldTexts = useFieldTexts();
  const errorText = useErrorText();
  if (!failure) return null;
  const { code, invoiceNumber, errors } = failure;
  if (code === 'order_taken' && invoiceNumber) return t.orderInvoiced(invoiceNumber);
  const [fault] = errors ?? [];
  if (fault?.field === 'carrierCode' || fault?.field === 'donationCode') {
    return t.fault(term[fault.field], fieldTexts[fault.code]);
  }
  return errorText(fromSetback(failure));
}

/** What somebody should know before issuing it. */
export function useCaution({ state, failure, warnings }: Draft): string | null {
  const t = useTexts(texts);
  const isSecond = state === 'held' && warnings.includes('order_already_invoiced');
  return useFailureText(failure) ?? (isSecond ? t.hadInvoice : null);
}
