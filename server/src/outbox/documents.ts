import { outsideHeading, type InvoiceHeading } from '@einvoice/core/invoices/heading';
import type { AllowanceHead } from '../store/allowances';
import type { InvoiceHead } from '../store/invoices/columns';
import { asOf } from '../store/invoices/versions';
import type { SellerDetails } from '../store/sellers';
import type { Tables, Transaction } from '../store/store';

/** An invoice, or one of its allowances. An allowance's invoice may be an outside one. */
export interface Document {
  invoiceId: string;
  allowanceId: string | null;
}

/** Locks an invoice of ours and gives it, or else locks an outside one. */
export async function lockEither(trx: Transaction, id: string): Promise<InvoiceHead | null> {
  const [own] = await trx.invoices.lockIfAny(id);
  if (!own) await trx.outsideInvoices.lock(id);
  return own ?? null;
}

/** The invoice as it was when an allowance was given, or in the version that a message is about. */
export async function invoiceOf(
  store: Tables,
  { invoiceId, allowanceId, ...message }: Document & { versionId?: string | null },
): Promise<InvoiceHeading> {
  const allowance = allowanceId ? await store.allowances.getHead(allowanceId) : null;
  if (allowance?.outsideInvoice) return outsideHeading(allowance.outsideInvoice);
  const { versionId } = allowance ?? message;
  const [earlier] = versionId ? await store.invoiceVersions.heads([versionId]) : [];
  return asOf(await store.invoices.getHead(invoiceId), earlier);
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
