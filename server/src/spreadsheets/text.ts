import { Readable } from 'node:stream';
import { formatNumber } from '@einvoice/core/text';
import { analyse } from 'chardet';
import { parse, type Options } from 'csv-parse';
import { badFile, isFilled, LAST_COLUMN, LAST_ROW, type Row, type Sheet } from './sheet';

const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'Big5'];
const DELIMITERS = [',', '\t', ';'];
const SAMPLE_BYTES = 2048;
const PIECE_BYTES = 16_384;

const OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 2 ** 20,
  ignore_last_delimiters: LAST_COLUMN,
  // An error would take the rows before it along.
  skip_records_with_error: true,
};

function* inPieces(text: Buffer): Generator<Buffer> {
  for (let at = 0; at < text.length; at += PIECE_BYTES) yield text.subarray(at, at + PIECE_BYTES);
}

/** A quote that is left open runs on to the next one, and takes the rows between into its cell. */
const hasSwallowedRows = (cells: string[], delimiter: string): boolean =>
  cells.some(
    (cell) => /^".*[\r\n]/.test(cell) && cell.split(delimiter).length >= Math.max(cells.length, 2),
  );

async function* rowsOf(text: Buffer, delimiter: string): AsyncGenerator<Row> {
  const parser = Readable.from(inPieces(text)).pipe(parse({ ...OPTIONS, delimiter }));
  let [number, brokenRow] = [0, Infinity];
  parser.once('skip', () => (brokenRow = parser.info.records + 1));
  for await (const cells of parser as AsyncIterable<string[]>) {
    if (++number > LAST_ROW) throw badFile('too_many_rows', formatNumber(LAST_ROW));
    if (hasSwallowedRows(cells, delimiter)) brokenRow = number;
    if (number >= brokenRow) break;
    if (cells.some(isFilled)) yield { number, cells };
  }
  if (brokenRow < Infinity) throw badFile('open_quote', brokenRow);
}

/** One sheet for each delimiter, since only the header can show which is right. */
export function openText(file: Buffer): Sheet[] {
  // ASCII says nothing about the encoding.
  const start = Math.max(
    0,
    file.findIndex((byte) => byte > 127),
  );
  const sample = file.subarray(start, start + SAMPLE_BYTES);
  const encoding = analyse(sample).find(({ name }) => ENCODINGS.includes(name));
  const text = Buffer.from(new TextDecoder(encoding?.name, { fatal: true }).decode(file));
  return DELIMITERS.map((delimiter) => ({ name: null, rows: () => rowsOf(text, delimiter) }));
}
