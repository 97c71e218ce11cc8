import type { Printer } from '../../settings';
import { PRINT_WIDTH, type Slip } from '../layout/roll';
import { blocksOf } from '../layout/slips';
import { rasterise } from './raster';

// All is sent as bitmaps: printers' Chinese fonts differ, and their QR command cannot set two abreast.

const RESET = Buffer.of(0x1b, 0x40);
const FEED_AND_CUT = Buffer.of(0x1d, 0x56, 0x42, 0);
const DLE = 0x10;
const REAL_TIME_CODES = [0x04, 0x05, 0x14];
const ROW_BYTES = PRINT_WIDTH / 8;
// Printers with a small buffer garble taller bitmaps.
const MAX_BITMAP_BYTES = 48 * ROW_BYTES;
// An 80 mm printer reaches at least 408 dots of the 57 mm roll, at the left end of its head.
const LEFT_MARGINS = { 58: 0, 80: (408 - PRINT_WIDTH) / 2 };

const leftMargin = (dots: number): Buffer => Buffer.of(0x1d, 0x4c, dots, 0);
const bitmapHeader = (rows: number): Buffer =>
  Buffer.of(0x1d, 0x76, 0x30, 0, ROW_BYTES, 0, rows, 0);

/**
 * A printer obeys DLE EOT, DLE ENQ and DLE DC4 wherever they stand, even inside a bitmap. As dots,
 * DLE is one alone, which gets a neighbour. The codes never hold these patterns, so only text changes.
 */
function withoutRealTimeCommands(band: Buffer): Buffer {
  for (let at = band.indexOf(DLE); at !== -1; at = band.indexOf(DLE, at + 1)) {
    if (REAL_TIME_CODES.includes(band[at + 1] ?? 0)) band[at] = DLE | (DLE >> 1);
  }
  return band;
}

function* bitmaps(band: Buffer): Iterable<Buffer> {
  for (let start = 0; start < band.length; start += MAX_BITMAP_BYTES) {
    const bitmap = band.subarray(start, start + MAX_BITMAP_BYTES);
    yield* [bitmapHeader(bitmap.length / ROW_BYTES), bitmap];
  }
}

export async function* toEscPos(
  slips: Slip[],
  paperWidth: Printer['paperWidth'] = 58,
): AsyncIterable<Buffer> {
  yield Buffer.concat([RESET, leftMargin(LEFT_MARGINS[paperWidth])]);
  for (const blocks of slips.map(blocksOf)) {
    for await (const band of rasterise(blocks, PRINT_WIDTH)) {
      yield Buffer.concat([...bitmaps(withoutRealTimeCommands(band))]);
    }
    yield FEED_AND_CUT;
  }
}
