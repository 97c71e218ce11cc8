import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { LRUCache } from 'lru-cache';
import type { Glyph } from '../layout/fonts';

// Room for the largest type on the roll, around a pen at this point.
const SIDE = 96;
const PEN = { x: 16, y: 68 };
// A little under half, so that the thin strokes of a dense character do not drop out.
const INK_THRESHOLD = 112;

const canvas = createCanvas(SIDE, SIDE);
const context = canvas.getContext('2d');
const drawn = new LRUCache<string, Int8Array>({ max: 30_000 });

function draw({ character, face }: Glyph, size: number): Int8Array {
  if (!GlobalFonts.has(face.name)) GlobalFonts.registerFromPath(face.path, face.name);
  context.reset();
  context.font = `${size}px ${face.name}`;
  context.fillText(character, PEN.x, PEN.y);
  const rgba = canvas.data();
  const dots: number[] = [];
  for (let pixel = 0; pixel < SIDE * SIDE; pixel++) {
    if ((rgba[pixel * 4 + 3] ?? 0) < INK_THRESHOLD) continue;
    dots.push((pixel % SIDE) - PEN.x, Math.floor(pixel / SIDE) - PEN.y);
  }
  return Int8Array.from(dots);
}

/** A glyph's black dots as x, y, x, y and so on, from the pen on the baseline. */
export function glyphDots(glyph: Glyph, size: number): Int8Array {
  const key = `${glyph.face.name} ${size} ${glyph.character}`;
  let dots = drawn.get(key);
  if (!dots) {
    dots = draw(glyph, size);
    drawn.set(key, dots);
  }
  return dots;
}
