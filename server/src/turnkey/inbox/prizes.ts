import type { ListedPrize } from '@einvoice/core/winners/claim';
import { find, type Element } from './element';
import {
  AMOUNT,
  COUNT,
  DATE,
  fieldsOf,
  LETTER,
  MARK,
  NUMBER,
  PERIOD,
  RANDOM_CODE,
  ROC_DATE,
  TAX_ID,
} from './fields';
import { Unreadable } from './unreadable';

/** A file's rows are all held until its last has been checked. */
const MAX_ROWS = 200_000;

const DONATED = 'X';
/** To an e-payment account, or to a card. */
const PAID = ['E', 'F'];
const ON_PAPER = 'Y';
/** These say nothing of the carrier, so the list's type does. */
const ON_ANY_CARRIER = ['', DONATED, ...PAID];
const ON_MEMBER_CARRIER = 'A';
const LINKED_LIST = 'X';

interface Heading extends Pick<ListedPrize, 'period' | 'claimFrom' | 'claimUntil' | 'part'> {
  listType: string;
}

function readHeading(award: Element): Heading {
  const field = fieldsOf(find(award, 'Main'), 'The list');
  const listType = field('AwardListType', LETTER);
  const heading = {
    period: field('YearMonth', PERIOD),
    listType,
    part: {
      list: `${field('HeadBan', TAX_ID)} ${listType}`,
      total: Number(field('TotalRecordCnt', COUNT)),
    },
    claimFrom: field('RecAwardBegin', ROC_DATE),
    claimUntil: field('RecAwardEnd', ROC_DATE),
  };
  if (heading.claimUntil < heading.claimFrom) {
    throw new Unreadable("The list's RecAwardEnd is before its RecAwardBegin.");
  }
  return heading;
}

/** A code that we do not know may be another way to be paid, so it is owed no original. */
function heldOn(listType: string, redeemType: string): ListedPrize['heldOn'] {
  if ([listType, redeemType].includes(ON_PAPER)) return 'paper';
  if (listType === LINKED_LIST) return 'carrier';
  const carrier = ON_ANY_CARRIER.includes(redeemType) ? listType : redeemType;
  return carrier === ON_MEMBER_CARRIER ? 'member' : 'carrier';
}

/** What a row says by itself. Its list's heading may come after it. */
export interface PrizeRow
  extends Omit<ListedPrize, keyof Heading | 'heldOn'>, Pick<Element, 'start'> {
  redeemType: string;
}

export function readPrizeRow(row: Element, index: number): PrizeRow {
  if (index === MAX_ROWS) throw new Unreadable(`It has more than ${MAX_ROWS} rows.`);
  const place = `Row ${index + 1}`;
  const field = fieldsOf(row, place);
  const redeemType = field('RedeemDataType', LETTER);
  return {
    start: row.start,
    redeemType,
    number: field('InvoiceNumber', NUMBER),
    date: field('InvoiceDate', DATE),
    sellerTaxId: fieldsOf(find(row, 'Seller'), `${place}'s Seller`)('Identifier', TAX_ID),
    randomCode: field('RandomNumber', RANDOM_CODE) || null,
    prizeAmount: Number(field('PrizeAmount', AMOUNT)),
    paid: field('DepositMark', MARK) === 'Y' || PAID.includes(redeemType),
    donated: redeemType === DONATED,
  };
}

/** Completes each of a file's rows from the list of winners (E0504) that it lies in. */
export function readPrizes(awards: Element[], rows: PrizeRow[]): ListedPrize[] {
  const headings = awards.map(readHeading);
  if (rows.length === 0 && headings.some(({ part }) => part.total > 0)) {
    throw new Unreadable('It counts winners, but has no PrizeInvoice.');
  }
  let current = -1;
  return rows.map((row, index) => {
    while (row.start > (awards[current + 1]?.start ?? Infinity)) current += 1;
    const heading = headings[current];
    if (!heading) throw new Unreadable(`Row ${index + 1} is in no list.`);
    return Object.assign(row, heading, { heldOn: heldOn(heading.listType, row.redeemType) });
  });
}
