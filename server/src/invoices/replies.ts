import type { Allowance } from '@einvoice/core/api/allowance';
import type { Amounts, Invoice, InvoiceSummary } from '@einvoice/core/api/invoice';
import type { Winner } from '@einvoice/core/api/winner';
import { toEvent } from '@einvoice/core/invoices/history';
import { awaitsPrint } from '@einvoice/core/invoices/issuing';
import { dutiesOf } from '@einvoice/core/winners/duties';
import type { Context } from '../context';
import type { SaleHead } from '../db/column-types';
import type { AllowanceRow } from '../store/allowances';
import type { InvoiceHead } from '../store/invoices/columns';
import type { WinnerRow } from '../store/winners';
import { buyerUrl } from './buyer-link';

/** The API's invoice, but for its allowances. Those have no limit, so they are read as they are sent. */
export interface InvoiceReply {
  invoice: Omit<Invoice, 'allowances'>;
  hasAllowances: boolean;
}

export const toAmounts = (row: Amounts): Amounts => ({
  taxableAmount: row.taxableAmount,
  zeroRatedAmount: row.zeroRatedAmount,
  exemptAmount: row.exemptAmount,
  salesAmount: row.salesAmount,
  taxAmount: row.taxAmount,
  totalAmount: row.totalAmount,
});

export const toSaleHead = (row: SaleHead): SaleHead => ({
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
  carrierHiddenCode: row.carrierHiddenCode,
  carrierTypeCode: row.carrierTypeCode,
  memberId: row.memberId,
  donationCode: row.donationCode,
  printProof: row.printProof,
  taxType: row.taxType,
  pricesIncludeTax: row.pricesIncludeTax,
  customsClearance: row.customsClearance,
  zeroTaxReason: row.zeroTaxReason,
  ...toAmounts(row),
});

export const toInvoiceSummary = (context: Context, row: InvoiceHead): InvoiceSummary => ({
  id: row.id,
  number: row.number,
  period: row.period,
  issuedAt: row.issuedAt,
  issuedBy: row.issuedBy,
  idempotencyKey: row.idempotencyKey,
  randomCode: row.randomCode,
  version: row.version,
  ...toSaleHead(row),
  printed: row.printed,
  deliveredByMail: row.deliveredByMail,
  buyerUrl: buyerUrl(context, row),
  status: row.status,
  voidReason: row.voidReason,
  voidConsent: row.voidConsent,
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
  outsideInvoice: row.outsideInvoice ?? undefined,
  period: row.period,
  issuedAt: row.issuedAt,
  issuedBy: row.issuedBy,
  items: row.items,
  ...toAmounts(row),
  status: row.status,
  reason: row.reason,
  consent: row.consent,
  voidReason: row.voidReason,
  voidConsent: row.voidConsent,
  voidedAt: row.voidedAt,
  transmission: row.transmission,
  voidTransmission: row.voidTransmission,
});

export const toWinner = (row: WinnerRow, invoice: InvoiceHead | undefined, now: Date): Winner => ({
  invoiceId: row.invoiceId,
  number: row.number,
  period: row.period,
  prizeAmount: row.prizeAmount,
  claim: row.claim,
  claimFrom: row.claimFrom,
  claimUntil: row.claimUntil,
  buyerEmail: invoice?.buyerEmail ?? null,
  memberId: invoice?.memberId ?? null,
  orderId: invoice?.orderId ?? null,
  ...dutiesOf(row, now),
  awaitsPrint: invoice !== undefined && awaitsPrint(invoice),
  notifiedAt: row.notifiedAt,
  printedAt: row.printedAt,
  postTo: row.postTo,
  slipIsOutdated: row.slipIsOutdated,
  postedAt: row.postedAt,
});

export async function readInvoice(context: Context, id: string): Promise<InvoiceReply> {
  const { store, clock } = context;
  const row = await store.invoices.get(id);
  const [events, allowances, winner, replacement] = await Promise.all([
    store.events.of(id),
    store.allowances.headsOf(id),
    store.winners.ofInvoice(id),
    store.replacements.of(row),
  ]);
  return {
    invoice: {
      ...toInvoiceSummary(context, row),
      items: row.items,
      events: events.map(toEvent),
      winner: winner && toWinner(winner, row, clock()),
      replacement,
    },
    hasAllowances: allowances.length > 0,
  };
}
