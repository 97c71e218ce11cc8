import { taiwanDateTime } from '@einvoice/core/time';
import type { Context } from '../context';
import type { SaleExtras } from '../db/column-types';
import type { Standing } from '../store/ecpay/invoices';
import type { InvoiceHead } from '../store/invoices/columns';
import type { MessageRow } from '../store/messages/messages';
import { NO_TAX_ID } from './buyer';
import type { Answer, Asking } from './call';
import { TAX_CODES } from './items';
import { CARRIER_CODES } from './sale-shape';

const TURNKEY_CODES: Partial<Record<MessageRow['state'], string>> = {
  taken: 'G',
  uploaded: 'C',
  failed: 'E',
};

/** The prizes in the order of their `Award_Type`, from 1. */
const PRIZES = [200e3, 40e3, 10e3, 4000, 1000, 200, 2e6, 10e6, 2000, 1e6, 500, 800];

export const flag = (holds: boolean): string => (holds ? '1' : '0');

export const timeOrNone = (at?: string | null): string => (at ? taiwanDateTime(at) : '');

/** Whether the platform has accepted a message, and when we heard of it. */
export function uploadFields(prefix: string, message?: MessageRow): Answer {
  const at = message?.state === 'uploaded' ? message.updatedAt : null;
  return {
    [`${prefix}_Upload_Status`]: flag(at !== null),
    [`${prefix}_Upload_Date`]: timeOrNone(at),
  };
}

const remainder = ({ status, totalAmount }: InvoiceHead, standing?: Standing): number =>
  status === 'voided' ? 0 : totalAmount - (standing?.refunded ?? 0);

/** How much can still be refunded. */
export async function remainderOf(
  { store, clock }: Context,
  invoice: InvoiceHead,
): Promise<number> {
  const [standing] = await store.ecpayInvoices.standings([invoice.id], clock());
  return remainder(invoice, standing);
}

const saleFields = (invoice: InvoiceHead, extras: SaleExtras): Answer => ({
  IIS_Number: invoice.number,
  IIS_Relate_Number: invoice.orderId ?? '',
  IIS_Create_Date: taiwanDateTime(invoice.issuedAt),
  IIS_Random_Number: invoice.randomCode,
  IIS_Category: invoice.type,
  IIS_Type: '07',
  IIS_Identifier: invoice.buyerTaxId ?? NO_TAX_ID,
  IIS_Customer_ID: extras.customerId ?? '',
  IIS_Customer_Name: invoice.buyerName ?? '',
  IIS_Customer_Addr: invoice.buyerAddress ?? '',
  IIS_Customer_Phone: extras.phone ?? '',
  IIS_Customer_Email: invoice.buyerEmail ?? '',
  IIS_Carrier_Type: CARRIER_CODES[invoice.carrierType] ?? '',
  IIS_Carrier_Num: invoice.carrierCode ?? '',
  IIS_Love_Code: invoice.donationCode ?? '0',
  IIS_Print_Flag: flag(invoice.printProof),
  IIS_Tax_Type: TAX_CODES[invoice.taxType],
  IIS_Clearance_Mark: invoice.zeroTaxReason ? String(Number(invoice.customsClearance) + 1) : '',
  IIS_Sales_Amount: invoice.totalAmount,
  IIS_Tax_Amount: invoice.type === 'B2B' || extras.isNet ? invoice.taxAmount : 0,
  IIS_Tax_Rate: ['taxable', 'mixed'].includes(invoice.taxType) ? 0.05 : 0,
  ZeroTaxRateReason: invoice.zeroTaxReason ?? '',
  InvoiceRemark: invoice.remark ?? '',
});

const stateFields = (invoice: InvoiceHead, standing?: Standing): Answer => ({
  IIS_Issue_Status: '1',
  IIS_Invalid_Status: flag(invoice.status === 'voided'),
  IIS_Turnkey_Status: TURNKEY_CODES[invoice.transmission] ?? '',
  IIS_Remain_Allowance_Amt: remainder(invoice, standing),
  IIS_Award_Flag: standing?.prizeAmount ? '1' : '',
  IIS_Award_Type: PRIZES.indexOf(standing?.prizeAmount ?? 0) + 1,
});

/** All that a client is told of each invoice, but for its lines and codes. */
export async function describeInvoices(
  { context: { store, clock }, credentials }: Asking,
  invoices: InvoiceHead[],
): Promise<Answer[]> {
  const ids = invoices.map(({ id }) => id);
  const standings = await store.ecpayInvoices.standings(ids, clock());
  const messages = (await store.messages.about(ids)).filter(({ type }) => type === 'F0401');
  return invoices.map((invoice, index) => ({
    IIS_Mer_ID: Number(credentials.merchantId),
    ...saleFields(invoice, standings[index]?.extras ?? {}),
    ...stateFields(invoice, standings[index]),
    ...uploadFields(
      'IIS',
      messages.findLast(({ invoiceId }) => invoiceId === invoice.id),
    ),
  }));
}
