import type { Allowance } from '@einvoice/core/api/allowance';
import type { Page } from '@einvoice/core/api/page';
import { total } from '@einvoice/core/money';
import type { Knex } from 'knex';
import { readPage, type Paging } from '../db/paging';
import { notFound } from '../http/problems';

export type AllowanceStatus = Pick<Allowance, 'id' | 'status'>;

type Filter = Partial<Pick<Allowance, 'invoiceId' | 'period' | 'status'>>;
type Head = Pick<Allowance, 'id' | 'invoiceId'> & { position: number; itemsBytes: number };

const PAGE_BYTES = 1_000_000;

// prettier-ignore
const COLUMNS: (keyof Allowance)[] = [
  'id', 'number', 'invoiceId', 'invoiceNumber', 'period', 'issuedAt', 'issuedBy', 'items',
  'taxableAmount', 'zeroRatedAmount', 'exemptAmount', 'salesAmount', 'taxAmount', 'totalAmount',
  'status', 'voidReason', 'voidedAt', 'transmission', 'voidTransmission',
];

export const allowances = (db: Knex): Knex.QueryBuilder<Allowance, Allowance[]> =>
  db('allowances').select(COLUMNS);

const heads = (db: Knex): Knex.QueryBuilder<Head, Head[]> =>
  db('allowances').select('id', 'invoiceId', 'position', 'itemsBytes');

export const allowancesOf = (db: Knex, invoiceId: string): Promise<AllowanceStatus[]> =>
  db('allowances').select('id', 'status').where({ invoiceId }).orderBy('position');

export async function getAllowance(db: Knex, id: string): Promise<Allowance> {
  const [allowance] = await allowances(db).where({ id });
  if (!allowance) throw notFound('allowance');
  return allowance;
}

/** Its invoice and the size of its lines, without reading them. */
export async function getAllowanceHead(db: Knex, id: string): Promise<Head> {
  const [head] = await heads(db).where({ id });
  if (!head) throw notFound('allowance');
  return head;
}

/**
 * A page that ends early once its lines pass `PAGE_BYTES`, since one allowance can have 10 MB of
 * them. `beforeReading` is told their size.
 */
export async function listAllowances(
  db: Knex,
  filter: Filter,
  paging: Paging,
  beforeReading?: (bytes: number) => Promise<void>,
): Promise<Page<Allowance>> {
  const { items, nextCursor } = await readPage<Head>(heads(db).where(filter), paging);
  const fitting = items.filter((_, at) => total(items.slice(0, at), 'itemsBytes') < PAGE_BYTES);
  const ids = fitting.map(({ id }) => id);
  await beforeReading?.(total(fitting, 'itemsBytes'));
  return {
    items: await allowances(db)
      .whereIn('id', ids)
      .orderBy('position', paging.oldestFirst ? 'asc' : 'desc'),
    nextCursor: fitting.length < items.length ? String(fitting.at(-1)?.position) : nextCursor,
  };
}

/** Oldest first, with only a page of them in memory. */
export async function* eachAllowance(db: Knex, filter: Filter): AsyncIterable<Allowance> {
  let cursor: string | undefined;
  do {
    const page = await listAllowances(db, filter, { cursor, oldestFirst: true });
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
