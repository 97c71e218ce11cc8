import {
  allowanceRecords,
  blankRecords,
  filingLine,
  invoiceRecords,
  type Filer,
  type FilingRecord,
} from '@einvoice/core/periods/filing-record';
import { Refusal } from '@einvoice/core/refusal';
import type { Knex } from 'knex';
import type { Settings } from '../../settings';
import { blankNumbers } from '../blank-numbers';
import { fetchInBatches } from '../snapshot';
import { allowanceRows, invoiceRows, type AllowanceRow, type DocumentRow } from './rows';

export function filerOf({ seller, taxRegistration }: Settings): Filer {
  if (taxRegistration) return { taxId: seller.taxId, taxRegistration };
  throw new Refusal(
    'setting_missing',
    'The filing file needs SELLER_TAX_REGISTRATION, your 9-digit tax registration number.',
  );
}

export async function* filingFile(
  trx: Knex.Transaction,
  period: string,
  filer: Filer,
): AsyncGenerator<string> {
  let serial = 0;
  const lines = (records: FilingRecord[]): string =>
    records.map((record) => filingLine(filer, ++serial, record)).join('');

  const allowances = fetchInBatches<AllowanceRow>(trx, allowanceRows(trx, period));
  for await (const rows of allowances) yield lines(rows.flatMap(allowanceRecords));
  const invoices = fetchInBatches<DocumentRow>(trx, invoiceRows(trx, period));
  for await (const rows of invoices) yield lines(rows.flatMap(invoiceRecords));
  const blanks = await blankNumbers(trx, period, ['active', 'stopped', 'sealed']);
  yield lines(blanks.flatMap(blankRecords));
}
