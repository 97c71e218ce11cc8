import type { Sale } from '@einvoice/core/api/invoice';
import type { SaleRules } from '@einvoice/core/invoices/sale';
import { showErrors, useFeedback } from './feedback';
import { previewOf, type SaleForm } from './form';
import { stopForUnknownCodes } from './menu/unknown-codes';

/** The form's sale, if it may be sent. Otherwise the form says what stands in the way. */
export function checkedSale(form: SaleForm, rules: SaleRules, onValid?: () => void): Sale | null {
  // The server may answer otherwise this time.
  useFeedback.setState({ refused: undefined });
  const { sale, errors } = previewOf(form.getValues(), rules);
  if (errors.length > 0) {
    showErrors(errors);
    return null;
  }
  onValid?.();
  return stopForUnknownCodes(form) ? null : sale;
}
