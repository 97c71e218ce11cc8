import type { Allowance } from '@einvoice/core/api/allowance';
import type { Invoice, InvoiceSummary } from '@einvoice/core/api/invoice';
import { toEvent } from '../events/history';
import type { AllowanceRow } from '../store/allowances';
import type { InvoiceHead } from '../store/invoices/columns';
import type { Tables } from '../store/store';

/** The API's invoice, but for its allowances. Those have no limit, so they are read as they are sent. */
export interface InvoiceReply {
  invoice: Omit<Invoice, 'allowances'>;
  hasAllowances: boolean;
}

export const toInvoiceSummary = (row: InvoiceHead): InvoiceSummary => ({
  id: row.id,
  number: row.number,
  period: row.period,
  issuedAt: row.issuedAt,
  issuedBy: row.issuedBy,
  idempotencyKey: row.idempotencyKey,
  randomCode: row.randomCode,
  orderId: row.orderId,
  type: row.type,
  buyerTaxId: row.buyerTaxId,
  buyerName: row.buyerName,
  buyerEmail: row.buyerEmail,
  buyerAddress: row.buyerAddress,
  remark: row.remark,
  payment: row.payment,
  carrierType: row.carrierType,
  carrierCode: row.carrierCode,
  donationCode: row.donationCode,
  printProof: row.printProof,
  printed: row.printed,
  taxType: row.taxType,
  pricesIncludeTax: row.pricesIncludeTax,
  customsClearance: row.customsClearance,
  zeroTaxReason: row.zeroTaxReason,
  taxableAmount: row.taxableAmount,
  zeroRatedAmount: row.zeroRatedAmount,
  exemptAmount: row.exemptAmount,
  salesAmount: row.salesAmount,
  taxAmount: row.taxAmount,
  totalAmount: row.totalAmount,
  status: row.status,
  voidReason: row.voidReason,
  voidedAt: row.voidedAt,
  warnings: row.warnings,
  transmission: row.transmission,
  voidTransmission: row.voidTransmission,
  rejectCode: row.rejectCode,
  rejectReason: row.rejectReason,
});

export const toAllowance = (row: AllowanceRow): Allowance => ({
  id: row.id,
  number: row.number,
  invoiceId: row.invoiceId,
  invoiceNumber: row.invoiceNumber,
  period: row.period,
  issuedAt: row.issuedAt,
  issuedBy: row.issuedBy,
  items: row.items,
  taxableAmount: row.taxableAmount,
  zeroRatedAmount: row.zeroRatedAmount,
  exemptAmount: row.exemptAmount,
  salesAmount: row.salesAmount,
  taxAmount: row.taxAmount,
  totalAmount: row.totalAmount,
  status: row.status,
  voidReason: row.voidReason,
  voidedAt: row.voidedAt,
  transmission: row.transmission,
  voidTransmission: row.voidTransmission,
});

export async function readInvoice(store: Tables, id: string): Promise<InvoiceReply> {
  const row = await store.invoices.get(id);
  const [events, allowances] = await Promise.all([
    store.events.of(id),
    store.allowances.headsOf(id),
  ]);
  return {
    invoice: { ...toInvoiceSummary(row), items: row.items, events: events.map(toEvent) },
    hasAllowances: allowances.length > 0,
  };
}
