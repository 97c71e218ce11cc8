import { strToU8, zipSync } from 'fflate';

/** An object is a cell's own XML: its attributes, and what is inside it. */
export type Cell = string | number | null | { attributes?: string; xml: string };

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const OFFICE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** Days since 1900, in a cell with a date's format. */
export const dateCell = (days: number): Cell => ({ attributes: 's="1"', xml: `<v>${days}</v>` });

const letters = (column: number): string =>
  (column >= 26 ? letters(Math.floor(column / 26) - 1) : '') +
  String.fromCharCode(65 + (column % 26));

const relationships = (targets: [type: string, path: string][]): string =>
  `<Relationships>${targets.map(([type, path], at) => `<Relationship Id="rId${at}" Type="${OFFICE}/${type}" Target="${path}"/>`).join('')}</Relationships>`;

/** An XLSX file with these sheets, by name. As in Excel's, empty cells and rows are left out. */
export function workbook(sheets: Record<string, Cell[][]>): Buffer {
  const strings = new Map<string, number>();
  function cell(value: Cell, place: string): string {
    if (value === null || value === '') return '';
    if (typeof value === 'number') return `<c r="${place}"><v>${value}</v></c>`;
    if (typeof value === 'object')
      return `<c r="${place}" ${value.attributes ?? ''}>${value.xml}</c>`;
    if (!strings.has(value)) strings.set(value, strings.size);
    return `<c r="${place}" t="s"><v>${strings.get(value)}</v></c>`;
  }
  function row(cells: Cell[], index: number): string {
    const xml = cells.map((value, at) => cell(value, `${letters(at)}${index + 1}`)).join('');
    return xml && `<row r="${index + 1}">${xml}</row>`;
  }
  const names = Object.keys(sheets);
  const parts = {
    ...Object.fromEntries(
      Object.values(sheets).map((rows, at) => [
        `xl/worksheets/sheet${at + 1}.xml`,
        `<worksheet ${MAIN}><sheetData>${rows.map(row).join('')}</sheetData></worksheet>`,
      ]),
    ),
    '[Content_Types].xml':
      '<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types"><Default Extension="xml" ContentType="application/xml"/></Types>',
    '_rels/.rels': relationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${OFFICE}"><sheets>${names.map((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="rId${at + 2}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationships([
      ['sharedStrings', 'sharedStrings.xml'],
      ['styles', 'styles.xml'],
      ...names.map((_, at): [string, string] => ['worksheet', `worksheets/sheet${at + 1}.xml`]),
    ]),
    'xl/sharedStrings.xml': `<sst ${MAIN}>${[...strings.keys()].map((text) => `<si><t>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</t></si>`).join('')}</sst>`,
    'xl/styles.xml': `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  };
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]))),
  );
}
