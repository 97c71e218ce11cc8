import { tidyNumber } from '@einvoice/core/invoice-number';
import { taiwanDate } from '@einvoice/core/time';
import { fromDigits } from '../allowances/number';
import { waitIfLong } from '../http/long-replies';
import { queryText, type Shape } from '../http/shapes';
import type { AllowanceHead } from '../store/allowances';
import type { InvoiceHead } from '../store/invoices/columns';
import { day, type Asking } from './call';
import { Fault } from './faults';

export interface WhichInvoice {
  InvoiceNo: string;
  InvoiceDate?: string;
}

export interface WhichAllowance extends WhichInvoice {
  AllowanceNo: string;
}

export const whichInvoice: Shape<WhichInvoice> = {
  InvoiceNo: queryText.required(),
  InvoiceDate: day,
};

export const whichAllowance: Shape<WhichAllowance> = {
  ...whichInvoice,
  AllowanceNo: queryText.required(),
};

export const noSuchInvoice = (): Fault =>
  new Fault(2, '查無這張發票，請核對號碼與日期。舊系統開的發票不在本伺服器。');

export const noSuchAllowance = (): Fault => new Fault(2000039, '查無這張折讓單。');

/** One client sends the day in UTC, which is the day before until eight in the morning. */
export const isDated = ({ issuedAt }: { issuedAt: string }, date?: string): boolean =>
  !date || taiwanDate(issuedAt) === date || new Date(issuedAt).toISOString().startsWith(date);

/** Like our own API, it lets requests about a very long invoice in one at a time. */
export async function inTurn({ context, reply }: Asking, invoiceId: string): Promise<void> {
  await waitIfLong(reply, await context.store.invoices.bytes(invoiceId));
}

/** A number may come again in a later year. With no date, the latest is meant. */
export async function findInvoice(asking: Asking, which: WhichInvoice): Promise<InvoiceHead> {
  const { ecpayInvoices, tracks } = asking.context.store;
  const invoices = await ecpayInvoices.withNumber(
    tidyNumber(which.InvoiceNo),
    await tracks.periods(),
  );
  const invoice = invoices.find((each) => isDated(each, which.InvoiceDate));
  if (!invoice) throw noSuchInvoice();
  await inTurn(asking, invoice.id);
  return invoice;
}

export async function findAllowance(
  asking: Asking,
  { AllowanceNo, InvoiceNo }: Partial<WhichAllowance>,
): Promise<{ allowance: AllowanceHead; invoice: InvoiceHead }> {
  const { allowances, invoices } = asking.context.store;
  const allowance = await allowances.withNumber(fromDigits(AllowanceNo ?? ''));
  const [invoice] = allowance ? await invoices.heads([allowance.invoiceId]) : [];
  if (!allowance || !invoice || (InvoiceNo && tidyNumber(InvoiceNo) !== invoice.number)) {
    throw noSuchAllowance();
  }
  await inTurn(asking, invoice.id);
  return { allowance, invoice };
}
