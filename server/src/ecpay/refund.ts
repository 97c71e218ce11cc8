import { matchRefund } from '@einvoice/core/allowances/free-text';
import { acceptNotes, MAX_REFUND_REASON_LENGTH } from '@einvoice/core/allowances/notes';
import type { Allowance, Refund } from '@einvoice/core/api/allowance';
import { inWholeDollars, type WholeLine } from '@einvoice/core/invoices/stated-lines';
import { total } from '@einvoice/core/money';
import type { FastifyReply } from 'fastify';
import { v7 as uuid } from 'uuid';
import type { Handling } from '../allowances/allowances';
import { checkAndPrice } from '../allowances/balance';
import { numericAllowanceNumber } from '../allowances/number';
import type { Mailing } from '../db/column-types';
import { fingerprint } from '../idempotency/fingerprint';
import type { InvoiceRow } from '../store/invoices/columns';
import type { Transaction } from '../store/store';
import type { Answer, Asking } from './call';
import { badInput } from './faults';
import { readItem, type Item } from './items';

export interface RefundData {
  AllowanceAmount: number;
  Items: Item[];
  Reason?: string;
}

/** How the refund is given: as an allowance, or as an offer. */
interface Way {
  name: string;
  mailing?: Mailing;
  add(
    trx: Transaction,
    invoice: InvoiceRow,
    refund: Refund & Pick<Allowance, 'id' | 'reason'>,
    handling: Handling,
  ): Promise<void>;
  describe(given: Given): Promise<Answer>;
}

type Given = Pick<Allowance, 'id' | 'number'>;

function readLines({ AllowanceAmount, Items }: RefundData): WholeLine[] {
  const lines = inWholeDollars(Items.map(readItem));
  const amount = total(lines, 'amount');
  if (amount < 1) throw badInput('折讓金額至少要 1 元。');
  if (amount === AllowanceAmount) return lines;
  throw badInput(`AllowanceAmount 是 ${AllowanceAmount}，但商品的含稅合計是 ${amount}。`);
}

/** Our allowance has the invoice's lines. Any other name that the shop shows goes into its reason. */
function reasonFor(invoice: InvoiceRow, lines: WholeLine[], reason: string | null): string | null {
  const sold = new Set(invoice.items.map(({ description }) => description));
  const others = new Set(lines.map(({ description }) => description)).difference(sold);
  const text = [reason ?? [], ...others].flat().join('、');
  const start = text.slice(0, MAX_REFUND_REASON_LENGTH * 2);
  return [...start].slice(0, MAX_REFUND_REASON_LENGTH).join('') || null;
}

/** The replies that are about to tell of a refund, with its id. */
const answering = new Map<FastifyReply, string>();

const beingAnswered = (): string[] =>
  [...answering].flatMap(([{ raw }, id]) => (raw.closed ? [] : id));

/**
 * ECPay's allowances have no key, and two alike may both be meant. So a request is taken for a retry
 * only if it has the same `RqID`, or if the first was never answered: its client hung up, or we were killed.
 */
export async function giveRefund(
  asking: Asking,
  invoiceId: string,
  data: RefundData,
  way: Way,
): Promise<Answer> {
  const { context, caller, reply } = asking;
  const items = readLines(data);
  const { reason } = acceptNotes({ reason: data.Reason });
  const request = {
    fingerprint: fingerprint(way.name, [caller.name, invoiceId], [items, reason]),
    requestId: asking.requestId ? fingerprint('RqID', {}, asking.requestId) : null,
  };

  async function findFirst(trx: Transaction): Promise<Given | undefined> {
    // Before the query, or one could be answered between the two and be seen by neither.
    const busy = beingAnswered();
    return (await trx.ecpayAllowances.madeBy(request.fingerprint)).find(
      ({ id, requestId, answered }) =>
        (requestId && requestId === request.requestId) || (!answered && !busy.includes(id)),
    );
  }

  async function give(trx: Transaction): Promise<Given> {
    const invoice = await trx.invoices.get(invoiceId);
    const now = context.clock();
    const refund = await checkAndPrice(trx, invoice, (left) => matchRefund(left, items), now);
    const [id, number] = [uuid(), numericAllowanceNumber(now)];
    const { mailing } = way;
    const given = { ...refund, id, reason: reasonFor(invoice, items, reason) };
    await way.add(trx, invoice, given, { number, mailing });
    await trx.ecpayAllowances.add({ ...request, id, number, items, mailTo: mailing?.to });
    return { id, number };
  }

  try {
    const given = await context.store.transaction(async (trx) => {
      await trx.invoices.lock(invoiceId);
      const { id, number } = (await findFirst(trx)) ?? (await give(trx));
      answering.set(reply, id);
      return { id, number };
    });
    const answer = await way.describe(given);
    if (!reply.raw.closed) await context.store.ecpayAllowances.markAnswered(given.id);
    return answer;
  } finally {
    answering.delete(reply);
  }
}
