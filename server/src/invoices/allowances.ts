import type { Allowance } from '@einvoice/core/api/allowance';
import type { Knex } from 'knex';
import { notFound } from '../http/problems';

// prettier-ignore
const COLUMNS: (keyof Allowance)[] = [
  'id', 'number', 'invoiceId', 'invoiceNumber', 'period', 'issuedAt', 'issuedBy', 'items',
  'taxableAmount', 'zeroRatedAmount', 'exemptAmount', 'salesAmount', 'taxAmount', 'totalAmount',
  'status', 'voidReason', 'voidedAt', 'transmission', 'voidTransmission',
];

export const allowances = (db: Knex): Knex.QueryBuilder<Allowance, Allowance[]> =>
  db('allowances').select(COLUMNS);

export const allowancesOf = (db: Knex, invoiceId: string): Promise<Allowance[]> =>
  allowances(db).where({ invoiceId }).orderBy('position');

export async function getAllowance(db: Knex, id: string): Promise<Allowance> {
  const [allowance] = await allowances(db).where({ id });
  if (!allowance) throw notFound('allowance');
  return allowance;
}
