import { draw } from './draw';
import { StripTooLong } from './output/raster';
import type { Drawing } from './paper';

/** Null for a strip that is too long, since an error loses its class between threads. */
export default async function work(drawing: Drawing): Promise<Uint8Array | null> {
  try {
    return await draw(drawing);
  } catch (error) {
    if (error instanceof StripTooLong) return null;
    throw error;
  }
}
