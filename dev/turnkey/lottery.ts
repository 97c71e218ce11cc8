import { rocPeriod } from '@einvoice/core/period';
import { rocYear } from '@einvoice/core/time';
import XmlBuilder from 'fast-xml-builder';
import type { ResultFile } from './folders';
import { periodOn, type InvoiceEntry, type Ledger } from './ledger';
import { chunks } from './records';
import type { Delivery } from './results';
import { compactDate, dayOf, hourOf } from './time';

const ROWS_PER_PART = 9999;

/** Mobile barcodes, citizen certificates and cards. Any other type is a seller's member carrier. */
const COMMON_CARRIERS = ['3J0002', 'CQ0001', '1K0001', '1H0001', '2G0001', 'EK0002', 'EK0004'];

// prettier-ignore
const PRIZE_TYPES: Record<number, string> = {
  10_000_000: 'A', 2_000_000: '0', 1_000_000: 'C', 200_000: '1', 40_000: '2', 10_000: '3',
  4000: '4', 2000: 'B', 1000: '5', 200: '6',
};

export interface Win {
  number: string;
  /** NT$200 if left out. */
  prizeAmount?: number;
  /** The prize has gone to a bank account. */
  paid?: boolean;
  /** The member carrier was linked to a mobile barcode before the draw. */
  linked?: boolean;
}

/** A win, with what the platform knows of its invoice. */
export type WinningInvoice = Win &
  Pick<InvoiceEntry, 'date' | 'randomCode' | 'totalAmount' | 'carrier'> &
  Partial<Pick<InvoiceEntry, 'time' | 'donated' | 'printed' | 'sellerId'>>;

export interface WinnerList {
  sellerTaxId: string;
  period: string;
  /** A: member carriers. X: those linked before the draw. Y: paper. Z: all others. */
  type: 'A' | 'X' | 'Y' | 'Z';
  winners: WinningInvoice[];
}

const isMembers = ({ carrier }: WinningInvoice): boolean =>
  carrier !== undefined && !COMMON_CARRIERS.includes(carrier.type);

function listType(winner: WinningInvoice): WinnerList['type'] {
  if (isMembers(winner)) return winner.linked ? 'X' : 'A';
  return winner.printed ? 'Y' : 'Z';
}

function redeemType(winner: WinningInvoice): string {
  if (winner.donated) return 'X';
  if (winner.printed) return 'Y';
  return isMembers(winner) ? 'A' : 'B';
}

const prizeOf = ({ prizeAmount = 200 }: Win): number => prizeAmount;

const prizeInvoice = (sellerTaxId: string, winner: WinningInvoice): object => ({
  InvTrack: winner.number.slice(0, 2),
  InvoiceNumber: winner.number,
  InvoiceDate: winner.date,
  InvoiceTime: winner.time,
  Seller: { Identifier: winner.sellerId ?? sellerTaxId, Name: '範例咖啡有限公司' },
  BuyerId: '0000000000',
  TotalAmount: winner.totalAmount,
  CarrierType: winner.carrier?.type,
  CarrierId1: winner.carrier?.visibleId,
  CarrierId2: winner.carrier?.hiddenId,
  RandomNumber: winner.randomCode,
  // The types of the cloud invoices' smaller prizes are not known.
  PrizeType: PRIZE_TYPES[prizeOf(winner)] ?? 'D',
  PrizeAmount: prizeOf(winner),
  DepositMark: winner.paid ? 'Y' : 'N',
  RedeemDataType: redeemType(winner),
  PrizeDataSource: '10',
  PrintType: 'T7',
});

/** `yyyMMdd`, in a month after the period. */
function rocDay(period: string, monthsAfter: number, day: number): string {
  const month = Number(period.slice(4)) - 1 + monthsAfter;
  const date = new Date(Date.UTC(Number(period.slice(0, 4)), month, day)).toISOString();
  return rocYear(date) + compactDate(date.slice(5, 10));
}

const builder = new XmlBuilder({ ignoreAttributes: false, format: true });

/** The XML of a list (E0504), with no declaration. The totals in each part are the whole list's. */
export function winnerListParts({ sellerTaxId, period, type, winners }: WinnerList): string[] {
  const Main = {
    HeadBan: sellerTaxId,
    YearMonth: rocPeriod(period),
    AwardListType: type,
    TotalRecordCnt: winners.length,
    TotalPrizeAmount: winners.reduce((sum, winner) => sum + prizeOf(winner), 0),
    RecAwardBegin: rocDay(period, 2, 6),
    RecAwardEnd: rocDay(period, 5, 5),
  };
  return chunks(winners, ROWS_PER_PART).map((part) =>
    builder.build({
      Award: {
        '@_xmlns': 'urn:GEINV:eInvoiceMessage:E0504:4.1',
        Main,
        Details: { PrizeInvoice: part.map((winner) => prizeInvoice(sellerTaxId, winner)) },
      },
    }),
  );
}

function listsOf(ledger: Ledger, sellerTaxId: string, wins: Win[]): WinnerList[] {
  const lists: Record<string, WinnerList> = {};
  for (const { number, prizeAmount, paid, linked } of wins) {
    const invoice = ledger.find(number);
    if (invoice?.state !== 'issued') {
      throw new Error(`${number} cannot win: the platform has no live invoice of that number.`);
    }
    const winner = { ...invoice, number, prizeAmount, paid, linked };
    const [period, type] = [periodOn(invoice.date), listType(winner)];
    (lists[period + type] ??= { sellerTaxId, period, type, winners: [] }).winners.push(winner);
  }
  return Object.values(lists);
}

export function winnerFiles(ledger: Ledger, delivery: Delivery, wins: Win[]): ResultFile[] {
  const { sellerTaxId, stamp } = delivery;
  const stem = `E0504/${dayOf(stamp)}/${hourOf(stamp)}/v41-${sellerTaxId}-${stamp}`;
  return listsOf(ledger, sellerTaxId, wins)
    .flatMap(winnerListParts)
    .map((part, index) => ({
      path: `${stem}-${index + 1}.E0504`,
      text: `<?xml version="1.0" encoding="UTF-8"?>\n${part}`,
    }));
}
