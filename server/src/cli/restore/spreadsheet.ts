import { writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { asText, type Columns } from '@einvoice/core/spreadsheets/columns';
import { taiwanDate, taiwanTime } from '@einvoice/core/time';
import { isAboutInvoice, isIssue, MESSAGE_KINDS } from '@einvoice/core/transmission/message-kinds';
import type { Context } from '../../context';
import { csv } from '../../spreadsheets/csv';
import type { Finding, LostDocument } from './lost-documents';
import type { Sums } from './read-document';
import { recoveredDir } from './unknown-files';

const FINDINGS: Record<Finding, { zh: string; en: string }> = {
  add: { zh: '請併入申報', en: 'Add to the return' },
  unsent: { zh: '未送達平台，請向店家確認', en: 'Did not reach the platform: ask the shop' },
  counted: { zh: '已計入，不必再併入', en: 'Counted already' },
  differs: { zh: '同號已計入其他金額，請到平台查詢', en: 'Counted with other amounts: look it up' },
  no_original: {
    zh: '找不到原單據的金額，請到平台查詢',
    en: 'Its original is missing: look it up',
  },
  damaged: { zh: 'XML 損毀，請到平台查詢', en: 'Damaged XML: look it up' },
  missing: { zh: '沒有 XML，請到平台查詢', en: 'Missing XML: look it up' },
};

const inBoth = ({ zh, en }: { zh: string; en: string }): string => `${zh} ${en}`;

/** An invoice and the void of an allowance raise the sales. All else lowers them. */
const signed =
  (name: keyof Sums) =>
  ({ type, sums }: LostDocument): number | null =>
    sums ? sums[name] * (isIssue(type) === isAboutInvoice(type) ? 1 : -1) : null;

const COLUMNS: Columns<LostDocument> = {
  '種類 Kind': ({ type }) => inBoth(MESSAGE_KINDS[type].name),
  '號碼 Number': ({ number }) => asText(number),
  '日期 Date': ({ document }) => document?.date ?? null,
  '買方統編 Buyer tax ID': ({ document }) => asText(document?.buyerTaxId ?? null),
  '應稅 Taxable': signed('taxableAmount'),
  '零稅率 Zero-rated': signed('zeroRatedAmount'),
  '免稅 Exempt': signed('exemptAmount'),
  '稅額 Tax': signed('taxAmount'),
  '總計 Total': signed('totalAmount'),
  '處理方式 What to do': ({ finding }) => inBoth(FINDINGS[finding]),
  '作廢或註銷日期 Voided or annulled on': ({ document }) => document?.voidDate ?? null,
  '折讓的發票 Refunded invoice': ({ document }) => document?.invoiceNumber ?? null,
  '檔案 File': ({ file }) => (file ? basename(file.copy) : null),
};

/** Gives its path. Each run has its own, since a later one may find fewer files. */
export async function writeSpreadsheet(
  context: Context,
  taxId: string,
  rows: LostDocument[],
): Promise<string> {
  const now = context.clock();
  const time = `${taiwanDate(now)}-${taiwanTime(now).replaceAll(':', '')}`;
  const path = join(recoveredDir(context), `lost-${taxId}-${time}.csv`);
  await writeFile(path, csv(COLUMNS, rows));
  return path;
}

/** How many rows there are of each kind, and of each finding. */
export function countsOf(rows: LostDocument[]): string[] {
  const tally = (label: (row: LostDocument) => string): string =>
    [...Map.groupBy(rows, label)].map(([name, its]) => `${name} (${its.length})`).join(', ');
  return [
    tally(({ type }) => MESSAGE_KINDS[type].name.en),
    tally(({ finding }) => FINDINGS[finding].en),
  ];
}
