import type { AllowanceHead } from '../store/allowances';
import type { SellerDetails } from '../store/sellers';
import type { Tables } from '../store/store';

/** An invoice, or one of its allowances. */
export interface Document {
  invoiceId: string;
  allowanceId: string | null;
}

type Standing = Pick<AllowanceHead, 'status' | 'voidReason' | 'voidConsent' | 'voidedAt'>;

export const readDocument = (
  store: Tables,
  { invoiceId, allowanceId }: Document,
): Promise<Standing & Pick<AllowanceHead, 'number' | 'period' | 'issuedAt'>> =>
  allowanceId ? store.allowances.getHead(allowanceId) : store.invoices.getHead(invoiceId);

export const updateDocument = (
  store: Tables,
  { invoiceId, allowanceId }: Document,
  changes: Partial<Standing & SellerDetails>,
): Promise<void> =>
  allowanceId
    ? store.allowances.update(allowanceId, changes)
    : store.invoices.update(invoiceId, changes);
