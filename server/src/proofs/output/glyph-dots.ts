import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { LRUCache } from 'lru-cache';
import type { Face, Glyph } from '../layout/fonts';

// A little under half, so that the thin strokes of a dense character do not drop out.
const INK_THRESHOLD = 112;

const context = createCanvas(96, 96).getContext('2d');
const drawn = new LRUCache<string, Int8Array>({ max: 30_000 });
const registered = new Set<Face>();

/** The canvas's fonts outlive a thread, and asking after one is slow. */
function register(face: Face): void {
  if (registered.has(face)) return;
  if (!GlobalFonts.has(face.name)) GlobalFonts.registerFromPath(face.path, face.name);
  registered.add(face);
}

function draw({ character, face }: Glyph, size: number): Int8Array {
  register(face);
  // The em square, with room for strokes that reach outside it.
  const side = Math.ceil(size * 1.4);
  const pen = { x: Math.ceil(size * 0.2), y: Math.ceil(size * 1.05) };
  context.reset();
  context.font = `${size}px ${face.name}`;
  context.fillText(character, pen.x, pen.y);
  const { data: rgba } = context.getImageData(0, 0, side, side);
  const dots: number[] = [];
  for (let pixel = 0; pixel < side * side; pixel++) {
    if ((rgba[pixel * 4 + 3] ?? 0) < INK_THRESHOLD) continue;
    dots.push((pixel % side) - pen.x, Math.floor(pixel / side) - pen.y);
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
