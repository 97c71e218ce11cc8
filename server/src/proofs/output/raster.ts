import { setImmediate } from 'node:timers/promises';
import { heightOf, type Block } from '../layout/block';
import { PRINT_WIDTH } from '../layout/roll';
import { glyphDots } from './glyph-dots';

const BLOCKS_PER_BAND = 32;

function forEachDot({ texts, boxes }: Block, ink: (x: number, y: number) => void): void {
  for (const box of boxes) {
    for (let y = box.y; y < box.y + box.height; y++) {
      for (let x = box.x; x < box.x + box.width; x++) ink(x, y);
    }
  }
  for (const { glyphs, size, x, baseline } of texts) {
    let pen = x;
    for (const glyph of glyphs) {
      const dots = glyphDots(glyph, size);
      for (let at = 0; at < dots.length; at += 2) {
        ink(Math.round(pen) + (dots[at] ?? 0), baseline + (dots[at + 1] ?? 0));
      }
      pen += glyph.advance * size;
    }
  }
}

function drawBand(blocks: Block[], width: number): Buffer {
  const band = Buffer.alloc((width * heightOf(blocks)) / 8);
  let corner = (width - PRINT_WIDTH) / 2;
  for (const block of blocks) {
    forEachDot(block, (x, y) => {
      if (x < 0 || x >= PRINT_WIDTH || y < 0 || y >= block.height) return;
      const dot = corner + y * width + x;
      band[dot >> 3] = (band[dot >> 3] ?? 0) | (0x80 >> (dot % 8));
    });
    corner += block.height * width;
  }
  return band;
}

/** Bands of one bit a dot (1 is black, top bit leftmost), with the print centred in `width` dots. */
export async function* rasterise(blocks: Block[], width: number): AsyncIterable<Buffer> {
  for (let start = 0; start < blocks.length; start += BLOCKS_PER_BAND) {
    yield drawBand(blocks.slice(start, start + BLOCKS_PER_BAND), width);
    // The canvas frees the pixels that it handed out only when the event loop turns.
    await setImmediate();
  }
}
