import { periodOf } from '@einvoice/core/period';
import { taiwanDateTime } from '@einvoice/core/time';
import type { InvoiceEntry, Ledger } from '../../../dev/turnkey/ledger';
import { numbersIn } from '../../../dev/turnkey/platform';
import type { LogEntry } from '../../../dev/turnkey/records';
import { isReport } from '../../../dev/turnkey/reports';
import { dashedDate } from '../../../dev/turnkey/time';
import { statusOf, type Journal, type Sale } from '../journal';

/** What the stand-in Turnkey collected, and what its platform holds. */
export interface Records {
  log: readonly LogEntry[];
  ledger: Ledger;
}

export function* checkUnique(sales: Sale[]) {
  const [numbers, totals] = [new Set<string>(), new Set<number>()];
  for (const { number, total } of sales) {
    if (numbers.has(number)) yield `${number} was given to two sales`;
    if (totals.has(total)) yield `${number} is a second invoice for one request`;
    numbers.add(number);
    totals.add(total);
  }
}

export function* checkTracks({ tracks, sales }: Journal, ledger: Ledger) {
  const unplaced = new Map(sales.map((sale) => [sale.number, sale]));
  const holdings = Map.groupBy(tracks, ({ period, seller }) => `${period} ${seller.taxId}`);
  for (const ranges of holdings.values()) {
    const [{ period, seller }] = ranges;
    const numbers = ranges.flatMap((track) => numbersIn(track.prefix, track));
    const lastSold = numbers.findLastIndex((number) => unplaced.has(number));
    let latest = 0;
    for (const [index, number] of numbers.entries()) {
      const sale = unplaced.get(number);
      const held = ledger.numbers(period).get(number);
      const state = held?.state ?? 'missing';
      unplaced.delete(number);
      const holder = held?.state === 'blank' ? held.branchId : held?.sellerId;
      if (held && holder !== seller.taxId) yield `${number} is ${holder}'s on the platform`;
      if (sale) {
        if (sale.seller !== seller) yield `${number} is from another seller's booklet`;
        if (periodOf(new Date(sale.issuedAt)) !== period) yield `${number} is outside its period`;
        if (sale.issuedAt < latest) yield `${number} is dated before the number below it`;
        latest = sale.issuedAt;
      } else {
        if (index < lastSold) yield `${number} was skipped`;
        if (state !== 'blank') yield `${number} went to no client, and is ${state} on the platform`;
      }
    }
  }
  for (const number of unplaced.keys()) yield `${number} is in no track`;
}

/** The types of the messages that Turnkey collected about each invoice, in order. */
function collectedChains(sales: Sale[], log: Records['log']) {
  const refunded = sales.filter(({ allowanceNumber }) => allowanceNumber);
  const invoiceOf = new Map(refunded.map((sale) => [sale.allowanceNumber, sale.number]));
  const chains = new Map<string, string>();
  for (const { type, reference } of log.filter(({ type }) => !isReport(type))) {
    const number = invoiceOf.get(reference) ?? reference;
    chains.set(number, chains.has(number) ? `${chains.get(number)} ${type}` : type);
  }
  return chains;
}

/** Each way that a sale may end: the messages that Turnkey got, and its state on the platform. */
function soundEndings(sale: Sale) {
  const { corrections = [], withdrawn } = sale;
  const state = statusOf(sale);
  const whole = `${state} after ${['F0401', ...corrections].join(' ')}`;
  return withdrawn && state === 'voided'
    ? [whole, 'blank after nothing', 'voided after F0401 F0501']
    : [whole];
}

const isSameSale = (held: InvoiceEntry, { total, randomCode, issuedAt }: Sale) =>
  held.totalAmount === total &&
  held.randomCode === randomCode &&
  `${dashedDate(held.date)} ${held.time}` === taiwanDateTime(new Date(issuedAt));

export function* checkMessages(sales: Sale[], { log, ledger }: Records) {
  for (const { file, verdict, fault } of log) {
    if (verdict !== 'accepted') yield `${file} was ${verdict}: ${fault?.reason}`;
  }
  const chains = collectedChains(sales, log);
  for (const sale of sales) {
    const { number } = sale;
    const held = ledger.find(number);
    const ending = `${held?.state ?? 'missing'} after ${chains.get(number) ?? 'nothing'}`;
    const sound = soundEndings(sale);
    if (!sound.includes(ending)) yield `${number} is ${ending}, and should be ${sound[0]}`;
    if (held && held.state !== 'blank' && !isSameSale(held, sale))
      yield `${number} holds another sale on the platform`;
    chains.delete(number);
  }
  for (const [reference, chain] of chains) yield `No client asked for ${chain} about ${reference}`;
}
