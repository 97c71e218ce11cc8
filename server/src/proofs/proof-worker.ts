import { isMarkedAsUntransferable } from 'node:worker_threads';
import { move } from 'piscina';
import { draw } from './draw';
import { StripTooLong } from './output/raster';
import type { Drawing } from './paper';

/** Gives the bytes, or null for a strip that is too long: an error loses its class between threads. */
export default async function work(drawing: Drawing): Promise<unknown> {
  try {
    const bytes = await draw(drawing);
    // A small buffer lies in Node's shared pool, and is copied. A large one changes hands.
    return isMarkedAsUntransferable(bytes.buffer) ? bytes : move(bytes);
  } catch (error) {
    if (error instanceof StripTooLong) return null;
    throw error;
  }
}
