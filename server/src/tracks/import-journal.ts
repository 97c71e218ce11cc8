import { glob, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { splitNumber } from '@einvoice/core/invoice-number';
import { KEPT_DAYS } from '@einvoice/core/imports/limits';
import { DAY, later, taiwanDate } from '@einvoice/core/time';
import type { Allocation } from '@einvoice/core/tracks/track';
import { v7 as uuid } from 'uuid';
import type { Context, ServerContext } from '../context';
import type { LostOrder } from '../store/imports/lost-orders';
import type { OrderRow } from '../store/imports/orders';

// A restored database forgets which orders were imported after its backup, and the XML names no
// order. So they are also noted in STATE_DIR, or the same file would invoice them again.

type InvoicedOrder = Omit<LostOrder, 'stands'>;

const journalDir = ({ settings, installation }: ServerContext): string =>
  join(settings.stateDir, installation.id, 'imported');

/** Notes those of the orders that have just been issued. */
export async function noteImported(context: Context, orders: OrderRow[]): Promise<void> {
  const issued = orders.flatMap(({ state, orderId, invoiceNumber }): InvoicedOrder[] =>
    state === 'issued' && orderId && invoiceNumber ? [{ orderId, invoiceNumber }] : [],
  );
  if (issued.length === 0) return;
  const dir = journalDir(context);
  const path = join(dir, [taiwanDate(context.clock()), context.seller.taxId, uuid()].join('_'));
  await mkdir(dir, { recursive: true });
  // It gets its ending once it is whole, so that a crash leaves no half for a restore to read.
  await writeFile(path, JSON.stringify(issued), { flush: true });
  await rename(path, `${path}.json`);
}

function isAmong(ranges: Allocation[], { invoiceNumber }: InvoicedOrder): boolean {
  const { prefix, serial } = splitNumber(invoiceNumber);
  return ranges.some(
    (range) => range.prefix === prefix && range.startNo <= serial && serial <= range.endNo,
  );
}

/** The seller's imported orders that were given these numbers, a file's worth at a time. */
export async function* importedUnder(
  context: Context,
  numbers: Allocation[],
): AsyncIterable<InvoicedOrder[]> {
  const cwd = journalDir(context);
  for await (const name of glob(`*_${context.seller.taxId}_*.json`, { cwd })) {
    const orders = JSON.parse(await readFile(join(cwd, name), 'utf8')) as InvoicedOrder[];
    yield orders.filter((order) => isAmong(numbers, order));
  }
}

/** The notes are kept for as long as a finished import is. */
export async function pruneJournal(server: ServerContext): Promise<void> {
  const cwd = journalDir(server);
  const firstKept = taiwanDate(later(server.clock(), -KEPT_DAYS.done * DAY));
  for await (const name of glob('*', { cwd })) {
    if (name < firstKept) await rm(join(cwd, name), { force: true });
  }
}
