import type { Invoice, InvoiceType } from '@einvoice/core/api/invoice';
import { isPrintForPrize } from '@einvoice/core/invoices/prints';

export type ProofDocument = 'proof' | 'detail' | 'a4';

/** A business buyer's proof already runs on into its detail. */
export const DOCUMENTS: Record<InvoiceType, ProofDocument[]> = {
  B2C: ['proof', 'detail'],
  B2B: ['proof', 'a4'],
};

type NextCopy = 'voided' | 'donated' | 'copy' | 'reprint' | 'original' | 'prize';

export function nextCopy(invoice: Invoice, now: string): NextCopy {
  const { winner } = invoice;
  if (invoice.status === 'voided') return 'voided';
  if (invoice.donationCode) return 'donated';
  if (isPrintForPrize(invoice, winner, now)) return winner?.printedAt ? 'reprint' : 'prize';
  if (!invoice.printProof) return 'copy';
  return invoice.printed ? 'reprint' : 'original';
}
