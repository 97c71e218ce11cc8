import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { crc32, createDeflate } from 'node:zlib';
import { heightOf, mm } from '../layout/block';
import { LEADER, ROLL_WIDTH, type Slip } from '../layout/roll';
import { blocksOf } from '../layout/slips';
import { rasterise } from './raster';

// Written here because encoders want the whole picture in memory, and leave out its resolution.

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const ONE_BIT_PALETTE = Buffer.of(1, 3, 0, 0, 0);
const WHITE_AND_BLACK = Buffer.from('ffffff000000', 'hex');
const PER_METRE = Buffer.of(1);
const ROW_BYTES = ROLL_WIDTH / 8;

function uint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function chunk(name: string, data: Buffer): Buffer[] {
  const type = Buffer.from(name);
  return [uint32(data.length), type, data, uint32(crc32(data, crc32(type)))];
}

/** Each row begins with a zero, for "no filter". */
function scanlines(band: Buffer): Buffer {
  const rows = band.length / ROW_BYTES;
  const lines = Buffer.alloc(band.length + rows);
  for (let row = 0; row < rows; row++) {
    band.copy(lines, row * (ROW_BYTES + 1) + 1, row * ROW_BYTES, (row + 1) * ROW_BYTES);
  }
  return lines;
}

export async function toPng(slip: Slip): Promise<Buffer> {
  const blocks = blocksOf(slip);
  const height = LEADER + heightOf(blocks);
  async function* lines(): AsyncIterable<Buffer> {
    yield scanlines(Buffer.alloc(LEADER * ROW_BYTES));
    for await (const band of rasterise(blocks, ROLL_WIDTH)) yield scanlines(band);
  }
  const pixels = await pipeline(lines(), createDeflate({ level: 3 }), buffer);
  return Buffer.concat([
    SIGNATURE,
    ...chunk('IHDR', Buffer.concat([uint32(ROLL_WIDTH), uint32(height), ONE_BIT_PALETTE])),
    ...chunk('PLTE', WHITE_AND_BLACK),
    ...chunk('pHYs', Buffer.concat([uint32(mm(1000)), uint32(mm(1000)), PER_METRE])),
    ...chunk('IDAT', pixels),
    ...chunk('IEND', Buffer.alloc(0)),
  ]);
}
