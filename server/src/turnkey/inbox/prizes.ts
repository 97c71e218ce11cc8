import { isPeriod } from '@einvoice/core/period';
import { westernYear } from '@einvoice/core/time';
import type { ListedPrize } from '@einvoice/core/winners/claim';
import { readDate } from '../verdict';
import { find, textOf, type Element } from './element';
import { Unreadable } from './unreadable';

/** A file's rows are all held until its last has been checked. */
const MAX_ROWS = 200_000;

const DONATED = 'X';
/** To an e-payment account, or to a card. */
const PAID = ['E', 'F'];
const ON_PAPER = 'Y';
/** Common carriers and those of utilities. */
const OTHER_CARRIERS = ['B', 'C', 'D'];
const ON_MEMBER_CARRIER = 'A';
const LINKED_LIST = 'X';

interface Format {
  name: string;
  read(text: string): string | null;
}

const matching = (name: string, pattern: RegExp): Format => ({
  name,
  read: (text) => (pattern.test(text) ? text : null),
});

const inWesternYear = (roc: string): string =>
  roc.replace(/^\d{3}/, (year) => String(westernYear(Number(year))));

const LETTER = matching('one letter', /^\w?$/);
const MARK = matching('Y or N', /^[YN]$/);
const TAX_ID = matching('a tax ID', /^\d{8,10}$/);
const NUMBER = matching('2 letters and 8 digits', /^[A-Z]{2}\d{8}$/);
const RANDOM_CODE = matching('4 digits', /^(\d{4})?$/);
const AMOUNT = matching('whole dollars', /^\+?0*[1-9]\d{0,9}(\.0*)?$/);
const DATE: Format = { name: 'a day such as 20270131', read: readDate };
const ROC_DATE: Format = {
  name: 'a day such as 1160406',
  read: (text) => readDate(inWesternYear(text)),
};
const PERIOD: Format = {
  name: 'a period such as 11602',
  read: (text) => (isPeriod(inWesternYear(text)) ? inWesternYear(text) : null),
};

/** `place` is what an error calls the element. */
const fieldsOf =
  (element: Element | undefined, place: string) =>
  (name: string, format: Format): string => {
    const text = textOf(element, name);
    const value = format.read(text.toUpperCase());
    if (value !== null) return value;
    const found = text ? `${name} ${JSON.stringify(text.slice(0, 40))}` : `no ${name}`;
    throw new Unreadable(`${place} has ${found}, which must be ${format.name}.`);
  };

interface Heading extends Pick<ListedPrize, 'period' | 'claimFrom' | 'claimUntil'> {
  listType: string;
}

function readHeading(award: Element): Heading {
  const field = fieldsOf(find(award, 'Main'), 'The list');
  const heading = {
    period: field('YearMonth', PERIOD),
    listType: field('AwardListType', LETTER),
    claimFrom: field('RecAwardBegin', ROC_DATE),
    claimUntil: field('RecAwardEnd', ROC_DATE),
  };
  if (heading.claimUntil < heading.claimFrom) {
    throw new Unreadable("The list's RecAwardEnd is before its RecAwardBegin.");
  }
  return heading;
}

function heldOn(listType: string, redeemType: string): ListedPrize['heldOn'] {
  if ([listType, redeemType].includes(ON_PAPER)) return 'paper';
  if (listType === LINKED_LIST || OTHER_CARRIERS.includes(redeemType)) return 'carrier';
  return [listType, redeemType].includes(ON_MEMBER_CARRIER) ? 'member' : 'carrier';
}

function readRow(row: Element, place: string, heading: Heading): ListedPrize {
  const { period, listType, claimFrom, claimUntil } = heading;
  const field = fieldsOf(row, place);
  const [number, date] = [field('InvoiceNumber', NUMBER), field('InvoiceDate', DATE)];
  const redeemType = field('RedeemDataType', LETTER);
  return {
    sellerTaxId: fieldsOf(find(row, 'Seller'), `${place}'s Seller`)('Identifier', TAX_ID),
    period,
    number,
    date,
    randomCode: field('RandomNumber', RANDOM_CODE) || null,
    prizeAmount: Number(field('PrizeAmount', AMOUNT)),
    claimFrom,
    claimUntil,
    heldOn: heldOn(listType, redeemType),
    paid: field('DepositMark', MARK) === 'Y' || PAID.includes(redeemType),
    donated: redeemType === DONATED,
  };
}

/** The rows of all of a file's lists of winners (E0504), or none if any has a fault. */
export async function readPrizes(
  awards: Element[],
  rows: AsyncIterable<Element>,
): Promise<ListedPrize[]> {
  const headings = awards.map(readHeading);
  const prizes: ListedPrize[] = [];
  let current = -1;
  for await (const row of rows) {
    while (row.start > (awards[current + 1]?.start ?? Infinity)) current += 1;
    const [heading, place] = [headings[current], `Row ${prizes.length + 1}`];
    if (!heading) throw new Unreadable(`${place} is in no list.`);
    if (prizes.length === MAX_ROWS) throw new Unreadable(`It has more than ${MAX_ROWS} rows.`);
    prizes.push(readRow(row, place, heading));
  }
  if (prizes.length === 0 && awards.some((award) => Number(textOf(award, 'TotalRecordCnt')))) {
    throw new Unreadable('It counts winners, but has no PrizeInvoice.');
  }
  return prizes;
}
