import type { InvoiceSummary, InvoiceType } from '@einvoice/core/api/invoice';

export type ProofDocument = 'proof' | 'detail' | 'a4';

/** A business buyer's proof already runs on into its detail. */
export const DOCUMENTS: Record<InvoiceType, ProofDocument[]> = {
  B2C: ['proof', 'detail'],
  B2B: ['proof', 'a4'],
};

export function nextCopy(
  invoice: InvoiceSummary,
): 'voided' | 'donated' | 'copy' | 'reprint' | 'original' {
  if (invoice.status === 'voided') return 'voided';
  if (invoice.donationCode) return 'donated';
  if (!invoice.printProof) return 'copy';
  return invoice.printed ? 'reprint' : 'original';
}
