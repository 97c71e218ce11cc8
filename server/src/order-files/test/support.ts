import type { ReadingJob, ReadOrder } from '../job';
import { readOrders } from '../order-file';

export const cellsOf = (csv: string) => csv.split('\n').map((row) => row.split(','));

/** A sample's header, with these rows. */
export const withRows = (sample: string, ...rows: string[]) =>
  [sample.split('\n')[0], ...rows].join('\n');

/** An order in a line: its invoice, why it is skipped, or its faults. */
function inBrief({ orderId, sale, skipReason, errors }: ReadOrder): string {
  if (!sale)
    return `${orderId}: ${skipReason ?? errors.map(({ row, field, cause }) => `${row} ${field} ${cause}`).join(', ')}`;
  const lines = sale.items.map(
    ({ description, amount, taxType }) =>
      `${description} ${amount}${taxType === 'taxable' ? '' : ` ${taxType}`}`,
  );
  const buyer =
    sale.buyerTaxId ?? sale.carrierCode ?? sale.donationCode ?? sale.memberId ?? sale.carrierType;
  return `${orderId}: ${lines.join(' + ')} = ${sale.totalAmount} for ${buyer}`;
}

/** For a shop with a member carrier. */
export const jobFor = (file: string | Buffer): ReadingJob => ({
  bytes: Buffer.from(file),
  choices: {},
  remembered: new Map(),
  rules: { carrierCombinations: false, memberCarrier: true },
  zeroTaxReason: '71',
});

/** Reads in this thread. */
export async function read(file: string | Buffer, job: Partial<ReadingJob> = {}) {
  const orders: ReadOrder[] = [];
  const reading = await readOrders(
    { ...jobFor(file), ...job },
    async (batch) => void orders.push(...batch),
  );
  return { ...reading, orders, briefs: orders.map(inBrief) };
}

/** Accepts whatever is suggested. */
export async function readAsSuggested(file: string | Buffer, job: Partial<ReadingJob> = {}) {
  let reading = await read(file, job);
  for (const question of ['columns', 'amounts']) {
    if (reading.file.needs === question)
      reading = await read(file, { ...job, choices: reading.file.choices });
  }
  return reading;
}

export const briefs = async (file: string | Buffer, job: Partial<ReadingJob> = {}) =>
  (await readAsSuggested(file, job)).briefs;
