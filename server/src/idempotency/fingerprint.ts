import { hash } from 'node:crypto';
import type { AnnulRequest, Line, Sale } from '@einvoice/core/api/invoice';
import type { ProductDetails } from '@einvoice/core/api/product';
import type { VoidRequest } from '@einvoice/core/api/terms';
import type { AcceptedSale } from '@einvoice/core/invoices/sale';

// Fingerprints are stored for good, and a retry is refused if it hashes differently. So what is
// hashed here is frozen, down to the order of the fields.
//
// When a sale gains a field, the compiler asks for it below. Put it last. If callers state it, write
// `sale.field ?? undefined`, which JSON leaves out for an older request. If it is computed, write
// `undefined`.

export const fingerprint = (route: string, params: unknown, body: unknown): string =>
  hash('sha256', JSON.stringify([route, params, body]), 'base64url');

const hashedLine = (line: Line): Record<keyof Line, unknown> => ({
  seq: line.seq,
  description: line.description,
  quantity: line.quantity,
  unitPrice: line.unitPrice,
  amount: line.amount,
  taxType: line.taxType,
  unit: line.unit,
});

const hashedSale = (
  sale: Sale,
  backdate: string | null,
): Record<keyof Sale | 'backdate', unknown> => ({
  type: sale.type,
  items: sale.items.map(hashedLine),
  taxType: sale.taxType,
  pricesIncludeTax: sale.pricesIncludeTax,
  orderId: sale.orderId,
  remark: sale.remark,
  buyerTaxId: sale.buyerTaxId,
  buyerName: sale.buyerName,
  buyerEmail: sale.buyerEmail,
  carrierType: sale.carrierType,
  carrierCode: sale.carrierCode,
  donationCode: sale.donationCode,
  printProof: sale.printProof,
  customsClearance: sale.customsClearance,
  zeroTaxReason: sale.zeroTaxReason,
  taxableAmount: sale.taxableAmount,
  zeroRatedAmount: sale.zeroRatedAmount,
  exemptAmount: sale.exemptAmount,
  salesAmount: sale.salesAmount,
  taxAmount: sale.taxAmount,
  totalAmount: sale.totalAmount,
  buyerAddress: sale.buyerAddress ?? undefined,
  payment: sale.payment ?? undefined,
  backdate: backdate ?? undefined,
  memberId: sale.memberId ?? undefined,
  carrierTypeCode: sale.carrierTypeCode ?? undefined,
  carrierHiddenCode: sale.carrierHiddenCode ?? undefined,
});

export const hashedVoid = ({
  reason,
  consent,
}: VoidRequest): Record<keyof VoidRequest, unknown> => ({
  reason,
  consent: consent || undefined,
});

export const hashedAnnulment = (
  reason: string,
  corrected?: AcceptedSale,
): Record<keyof AnnulRequest, unknown> => ({
  reason,
  corrected: corrected && hashedSale(corrected.sale, corrected.backdate),
});

export const hashedProduct = (
  { name, price, taxType, unit, barcode, group }: ProductDetails,
  order: number | null = null,
): Record<keyof ProductDetails | 'order', unknown> => ({
  name,
  price,
  taxType,
  unit,
  barcode,
  group,
  order,
});

/** The same for a sale by whichever way it comes in. */
export const saleFingerprint = (sale: Sale, backdate: string | null = null): string =>
  fingerprint('/v1/invoices', {}, hashedSale(sale, backdate));
