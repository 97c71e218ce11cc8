import type { Printer } from '../../settings';
import { heightOf, type Block } from '../layout/block';
import { PRINT_WIDTH, type Slip } from '../layout/roll';
import { blocksOf, rasterise } from './raster';

// All is sent as bitmaps: printers' Chinese fonts differ, and their QR command cannot set two abreast.

const RESET = Buffer.of(0x1b, 0x40);
const FEED_AND_CUT = Buffer.of(0x1d, 0x56, 0x42, 0);
const ROW_BYTES = PRINT_WIDTH / 8;
// Printers with a small buffer garble taller bitmaps.
const MAX_BITMAP_BYTES = 48 * ROW_BYTES;
// An 80 mm printer reaches at least 408 dots of the 57 mm roll, at the left end of its head.
const LEFT_MARGINS = { 58: 0, 80: (408 - PRINT_WIDTH) / 2 };

const leftMargin = (dots: number): Buffer => Buffer.of(0x1d, 0x4c, dots, 0);
const bitmapHeader = (rows: number): Buffer =>
  Buffer.of(0x1d, 0x76, 0x30, 0, ROW_BYTES, 0, rows, 0);

async function* commands(slips: Block[][], margin: number): AsyncIterable<Buffer> {
  yield* [RESET, leftMargin(margin)];
  for (const blocks of slips) {
    for await (const band of rasterise(blocks, PRINT_WIDTH)) {
      for (let start = 0; start < band.length; start += MAX_BITMAP_BYTES) {
        const bitmap = band.subarray(start, start + MAX_BITMAP_BYTES);
        yield* [bitmapHeader(bitmap.length / ROW_BYTES), bitmap];
      }
    }
    yield FEED_AND_CUT;
  }
}

export async function toEscPos(
  slips: Slip[],
  paperWidth: Printer['paperWidth'] = 58,
): Promise<Buffer> {
  const laidOut = slips.map(blocksOf);
  // Filled in place, so that a long job is not held twice. A byte a row is ample for the commands.
  const job = Buffer.alloc(heightOf(laidOut.flat()) * (ROW_BYTES + 1));
  let length = 0;
  for await (const bytes of commands(laidOut, LEFT_MARGINS[paperWidth]))
    length += bytes.copy(job, length);
  return job.subarray(0, length);
}
