import { blankNumbers } from '@einvoice/core/periods/closing';
import {
  allowanceRecords,
  blankRecords,
  filingLine,
  invoiceRecords,
  type Filer,
  type FilingRecord,
} from '@einvoice/core/periods/filing-record';
import { Refusal } from '@einvoice/core/refusal';
import type { Context } from '../../context';
import { inGroups } from '../../spreadsheets/row-groups';
import { FIRST_SELLER_ID } from '../../store/sellers';
import type { Tables } from '../../store/store';
import { labelPeriod } from '../numbers';

export function filerOf({ seller, settings: { taxRegistration } }: Context): Filer {
  if (taxRegistration) return { taxId: seller.taxId, taxRegistration };
  const isFirst = seller.id === FIRST_SELLER_ID;
  const setting = isFirst ? 'SELLER_TAX_REGISTRATION' : "this seller's taxRegistration";
  throw new Refusal(
    'setting_missing',
    `The filing file needs ${setting}, your 9-digit tax registration number.`,
    isFirst
      ? {}
      : { errors: [{ field: 'taxRegistration', code: 'required', message: 'Is required.' }] },
  );
}

export async function* filingFile(
  store: Tables,
  period: string,
  filer: Filer,
): AsyncGenerator<string> {
  let serial = 0;
  const lines = (records: FilingRecord[]): string =>
    records.map((record) => filingLine(filer, ++serial, record)).join('');

  for await (const rows of inGroups(store.allowances.stream({ period }))) {
    yield lines(rows.flatMap(allowanceRecords));
  }
  for await (const rows of inGroups(store.invoiceExports.stream({ period }))) {
    yield lines(rows.flatMap(invoiceRecords));
  }
  const blanks = blankNumbers(await labelPeriod(store, period), ({ state }) => state !== 'waiting');
  yield lines(blanks.flatMap(blankRecords));
}
