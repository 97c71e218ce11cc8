import type { Invoice, InvoiceRequest } from '@einvoice/core/api/invoice';
import { MAX_PAGE_SIZE } from '@einvoice/core/api/page';
import { v4 as uuid } from 'uuid';
import type { Backend } from '../../backend/backend';
import { isDefinite } from '../../backend/errors';
import type { Slot } from '../../state/slot';

/**
 * The idempotency key of the sale in hand. It is stored before it is first sent, and given up only
 * when the cashier has been shown its invoice. Until then every submit carries it, whatever was
 * edited, so the server makes one invoice at most.
 */
export interface SaleKey {
  key: string;
  /** The API key's name, within which the server knows the key. */
  issuedBy: string;
  /** A reissue outlasts a reload, and must end if it was issued. Version 0.1.0 stored none. */
  draftName?: string;
  /** Whether any submit has gone without a definite answer. */
  inDoubt: boolean;
}

export type LastSale =
  | { outcome: 'answered' | 'unknown' | 'not_issued' }
  | { outcome: 'issued'; invoice: Invoice; draftName?: string };

export async function submitSale(
  backend: Backend,
  slot: Slot<SaleKey>,
  request: InvoiceRequest,
  sender: Pick<SaleKey, 'issuedBy' | 'draftName'>,
): Promise<Invoice> {
  const held = (await slot.read()) ?? { key: uuid(), inDoubt: false };
  await slot.write({ ...held, ...sender, inDoubt: true });
  try {
    return await backend.issue(request, held.key);
  } catch (error) {
    // A refusal answers this submit, and says nothing about an earlier one.
    if (isDefinite(error)) await slot.write({ ...held, issuedBy: sender.issuedBy });
    throw error;
  }
}

export async function lookUpLastSale(
  backend: Backend,
  slot: Slot<SaleKey>,
  caller: string,
): Promise<LastSale> {
  const held = await slot.read();
  if (!held) return { outcome: 'answered' };
  try {
    const invoice = await findInvoice(backend, held, caller);
    if (invoice) return { outcome: 'issued', invoice, draftName: held.draftName };
    return { outcome: held.inDoubt ? 'not_issued' : 'answered' };
  } catch {
    return { outcome: held.inDoubt ? 'unknown' : 'answered' };
  }
}

async function findInvoice(
  backend: Backend,
  { key, issuedBy }: SaleKey,
  caller: string,
): Promise<Invoice | undefined> {
  // After a change of API key, only the former key's own invoices can tell.
  const query = issuedBy === caller ? { idempotencyKey: key } : { issuedBy, limit: MAX_PAGE_SIZE };
  const { items } = await backend.invoices(query);
  const found = items.find(({ idempotencyKey }) => idempotencyKey === key);
  return found && backend.invoice(found.id);
}
