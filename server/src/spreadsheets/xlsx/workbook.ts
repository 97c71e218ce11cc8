import { posix } from 'node:path';
import type { Sheet } from '../sheet';
import { localName, openParts, type Attributes, type Listener, type PartReader } from './parts';
import { rowListener, stringListener } from './worksheet';

// Workbooks are read with a ZIP and an XML library, since the usual readers do not fit. With
// 100,000 wide rows, read-excel-file takes 750 MB, and the streaming reader of exceljs decodes each
// piece by itself, which breaks a Chinese character that lies across two.

const elements = (wanted: string): Listener<Attributes> => ({
  close: (name, attributes) => (name === wanted ? attributes : undefined),
});

/** The built-in formats that show a date or a time, those of East Asia included. */
const isDateFormat = (id: number): boolean =>
  (id >= 14 && id <= 22) ||
  (id >= 27 && id <= 36) ||
  (id >= 45 && id <= 58 && id !== 48 && id !== 49);

/** Gives each cell style's number format, without its literal text, colours and conditions. */
function formatListener(): Listener<string> {
  const custom = new Map<string | undefined, string>();
  let isCellStyle = false;
  return {
    open(name) {
      if (name.endsWith('Xfs')) isCellStyle = name === 'cellXfs';
    },
    close(name, { numFmtId, formatCode = '' }) {
      if (name === 'numFmt')
        custom.set(numFmtId, formatCode.replace(/"[^"]*"|\[[^[\]]*]|[\\_*]./g, ''));
      if (name !== 'xf' || !isCellStyle) return undefined;
      return custom.get(numFmtId) ?? (isDateFormat(Number(numFmtId)) ? 'yyyy-mm-dd' : '');
    },
  };
}

async function readLinks(read: PartReader): Promise<{ id?: string; type: string; path: string }[]> {
  const links = await Array.fromAsync(read('xl/_rels/workbook.xml.rels', elements('Relationship')));
  return links.map(({ Id, Type = '', Target = '' }) => ({
    id: Id,
    type: posix.basename(Type),
    path: posix.resolve('/xl', Target).slice(1),
  }));
}

/** The sheets that its user sees. */
export async function openWorkbook(file: Buffer, maxMegabytes: number): Promise<Sheet[]> {
  const read = await openParts(file, maxMegabytes);
  const links = await readLinks(read);
  async function list(type: string, listener: Listener<string>): Promise<string[]> {
    const link = links.find((each) => each.type === type);
    return link ? Array.fromAsync(read(link.path, listener)) : [];
  }
  const tables = {
    strings: await list('sharedStrings', stringListener()),
    formats: await list('styles', formatListener()),
  };
  const sheets = await Array.fromAsync(read('xl/workbook.xml', elements('sheet')));
  return sheets.flatMap(({ name = '', state = 'visible', ...others }) => {
    const [, id] = Object.entries(others).find(([key]) => localName(key) === 'id') ?? [];
    const link = links.find((each) => each.id === id && each.type === 'worksheet');
    return link && state === 'visible'
      ? { name, rows: () => read(link.path, rowListener(tables)) }
      : [];
  });
}
