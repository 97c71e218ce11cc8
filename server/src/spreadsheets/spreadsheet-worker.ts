import { analyse } from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

/** Rows of cells. Empty rows are kept, so that a row's number is the one that its user sees. */
export type Grid = string[][];

const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'Big5'];
const DELIMITERS = [',', '\t', ';'];
const MAX_UNPACKED_MB = 20;
const MAX_ROWS = 20_000;

async function readSheets(file: Uint8Array<ArrayBuffer>): Promise<Grid[]> {
  let bytes = 0;
  // This only lists the parts. The same library unpacks them, and never beyond these sizes.
  unzipSync(file, {
    filter({ originalSize }) {
      bytes += originalSize;
      return false;
    },
  });
  if (bytes > MAX_UNPACKED_MB * 2 ** 20)
    throw new Error(`It unpacks to over ${MAX_UNPACKED_MB} MB.`);
  const sheets = await readWorkbook(new Blob([file]));
  return sheets.map(({ data }) =>
    data.map((row) => row.map((cell) => String((cell as string | null) ?? ''))),
  );
}

/** Once for each delimiter, since only the header can show which is right. */
function readText(file: Uint8Array): Grid[] {
  const encoding = analyse(file).find(({ name }) => ENCODINGS.includes(name));
  const text = new TextDecoder(encoding?.name, { fatal: true }).decode(file);
  const options = {
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  };
  try {
    return DELIMITERS.map((delimiter) => parse(text, { ...options, delimiter }));
  } catch (error) {
    throw error instanceof CsvError
      ? new Error(`A quote is not closed in row ${Number(error.records) + 1}.`)
      : error;
  }
}

const isZip = ([p, k, three]: Uint8Array): boolean => p === 0x50 && k === 0x4b && three === 3;

export default async function readGrids(file: Uint8Array<ArrayBuffer>): Promise<Grid[]> {
  const grids = isZip(file) ? await readSheets(file) : readText(file);
  return grids.map((grid) => {
    const length = grid.findLastIndex((row) => row.some((cell) => /[^,;\s]/.test(cell))) + 1;
    if (length > MAX_ROWS) throw new Error(`It has over ${MAX_ROWS} rows.`);
    return grid.slice(0, length);
  });
}
