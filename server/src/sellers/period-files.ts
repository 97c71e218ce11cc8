import type { PeriodReport } from '@einvoice/core/api/period';
import { asText, type Columns } from '@einvoice/core/spreadsheets/columns';
import { Zip, ZipDeflate } from 'fflate';
import type { Context } from '../context';
import { download } from '../periods/exports/downloads';
import { filerOf, filingFile } from '../periods/exports/filing-file';
import { periodReport } from '../periods/report';
import { SPREADSHEETS } from '../periods/routes';
import { csv } from '../spreadsheets/csv';

type ZippedFile = [name: string, content: AsyncIterable<string | Buffer>];
type Standing = Context & { report: PeriodReport };

const BOXES = [5, 6, 7, 15, 17, 18, 19, 21, 22, 23, 25] as const;

const SUMMARY: Columns<Standing> = {
  '統一編號 Tax ID': ({ seller }) => asText(seller.taxId),
  '營業人 Seller': ({ seller }) => seller.name,
  '媒體申報檔 Filing file': ({ seller, settings }) =>
    settings.taxRegistration
      ? `${seller.taxId}.TXT`
      : '缺少稅籍編號 Needs its tax registration number',
  '號碼全數確認 Accounted for': ({ report }) => (report.accountedFor ? '是 Yes' : '否 No'),
  '申報書 Form': ({ report }) => report.filing.form,
  '使用發票份數 Invoices used': ({ report }) => report.filing.invoicesUsed,
  ...Object.fromEntries(
    BOXES.map((box) => [`代號 Box ${box}`, ({ report }: Standing) => report.filing[`box${box}`]]),
  ),
  '免稅銷售額 Exempt sales': ({ report }) => report.filing.exemptSales,
  '免稅折讓 Exempt allowances': ({ report }) => report.filing.exemptAllowances,
  '未計入的號碼（其他系統使用或還原時遺失） Numbers used elsewhere': ({ report }) =>
    report.numbers.elsewhere,
};

async function* filesOf(sellers: Context[], period: string): AsyncGenerator<ZippedFile> {
  const standings = await Array.fromAsync(sellers, async (context) => ({
    ...context,
    report: await periodReport(context, period),
  }));
  yield [`summary-${period}.csv`, csv(SUMMARY, standings)];
  for (const context of sellers) {
    const { taxId } = context.seller;
    if (context.settings.taxRegistration) {
      const file = await download(context, (store) => filingFile(store, period, filerOf(context)));
      yield [`${taxId}/${taxId}.TXT`, file];
    }
    for (const [name, spreadsheet] of Object.entries(SPREADSHEETS)) {
      const file = await download(context, (store) => spreadsheet(store, { period }));
      yield [`${taxId}/${name}-${period}.csv`, file];
    }
  }
}

/** A ZIP with a folder of exports for each seller, and one sheet of all their figures. */
export async function* periodFiles(sellers: Context[], period: string): AsyncGenerator<Uint8Array> {
  const packed: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    packed.push(chunk);
  });
  for await (const [name, content] of filesOf(sellers, period)) {
    const entry = new ZipDeflate(name, { level: 1 });
    zip.add(entry);
    for await (const piece of content) {
      entry.push(Buffer.from(piece));
      yield* packed.splice(0);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* packed;
}
