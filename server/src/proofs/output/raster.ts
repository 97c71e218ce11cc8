import { mm, type Block } from '../layout/block';
import { glyphsOf } from '../layout/fonts';
import { PRINT_WIDTH, type Slip } from '../layout/roll';
import { glyphDots } from './glyph-dots';

/** More than a roll holds, and enough for 9,999 lines with names of 32 Chinese characters. */
const MAX_METRES = 110;

export class StripTooLong extends Error {}

function drawBand({ height, texts, boxes }: Block, bandWidth: number): Buffer {
  const band = Buffer.alloc((bandWidth * height) / 8);
  const margin = (bandWidth - PRINT_WIDTH) / 2;
  const ink = (x: number, y: number): void => {
    if (x < 0 || x >= PRINT_WIDTH || y < 0 || y >= height) return;
    const dot = y * bandWidth + margin + x;
    band[dot >> 3] = (band[dot >> 3] ?? 0) | (0x80 >> (dot % 8));
  };

  for (const box of boxes) {
    for (let y = box.y; y < box.y + box.height; y++) {
      for (let x = box.x; x < box.x + box.width; x++) ink(x, y);
    }
  }
  for (const { text, x, baseline, size, weight } of texts) {
    let pen = x;
    for (const glyph of glyphsOf(text, weight)) {
      const dots = glyphDots(glyph, size);
      for (let at = 0; at < dots.length; at += 2) {
        ink(Math.round(pen) + (dots[at] ?? 0), baseline + (dots[at + 1] ?? 0));
      }
      pen += glyph.advance * size;
    }
  }
  return band;
}

/** A slip as bands of one bit a dot (1 is black, top bit leftmost), centred in `width` dots. */
export function* rasterise(slip: Slip, width: number): Iterable<Buffer> {
  let length = 0;
  for (const block of slip) {
    length += block.height;
    if (length > mm(MAX_METRES * 1000)) throw new StripTooLong();
    yield drawBand(block, width);
  }
}
