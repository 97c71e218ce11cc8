import { appendFile, closeSync, openSync } from 'node:fs';
import { mkdir, open, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { TrackPart } from '@einvoice/core/api/track';
import { eightDigits } from '@einvoice/core/invoice-number';
import { hasTaxIdShape } from '@einvoice/core/tax-id';
import { overlaps, type Allocation } from '@einvoice/core/tracks/track';
import type { Context, ServerContext } from '../context';
import { FIRST_SELLER_ID } from '../store/sellers';

// Each track has a file in STATE_DIR that lists the highest numbers given out. Servers only ever
// append to it, so several can share it and none can lower it.

export interface Mark extends Allocation {
  highestNo: number;
}

/** It ends with this server's part, so that a track brought back from it holds no more than that. */
export const markOf = (
  { period, prefix, startNo, lastNo }: Allocation & TrackPart,
  highestNo: number,
): Mark => ({ period, prefix, startNo, endNo: lastNo, highestNo });

/** Whether any of the numbers that were given out lies in the track. */
export const reaches = (mark: Mark, track: Allocation): boolean =>
  overlaps({ ...mark, endNo: mark.highestNo }, track);

const FILE_NAME = /^(\d{6})-([A-Z]{2})-(\d+)-(\d+)$/;
// Far more lines than servers can write out of order.
const TAIL_BYTES = 4096;

const append = promisify(appendFile);

/** A mark does not name its seller, so each further seller has a folder of its own. */
const marksDir = ({ settings, installation, seller }: Context): string =>
  join(settings.stateDir, installation.id, seller.id === FIRST_SELLER_ID ? '' : seller.taxId);

export async function appendSerial(path: string, serial: number): Promise<void> {
  // Only the write waits for the disk, so only the write is worth waking a thread for.
  const file = openSync(path, 'as');
  await append(file, `\n${eightDigits(serial)}`).finally(() => closeSync(file));
}

export function writeMark(context: Context, mark: Mark): Promise<void> {
  const name = [mark.period, mark.prefix, mark.startNo, mark.endNo].join('-');
  return appendSerial(join(marksDir(context), name), mark.highestNo);
}

export async function readHighest(path: string): Promise<number> {
  await using file = await open(path);
  const position = Math.max(0, (await file.stat()).size - TAIL_BYTES);
  const { buffer } = await file.read(Buffer.alloc(TAIL_BYTES), { position });
  return Math.max(...(buffer.toString().match(/\d{8}/g) ?? []).map(Number));
}

export async function readMarks(context: Context): Promise<Mark[]> {
  const dir = marksDir(context);
  await mkdir(dir, { recursive: true });
  const files = (await readdir(dir)).map((name) => FILE_NAME.exec(name)).filter((file) => !!file);
  const marks = await Promise.all(
    files.map(async ([name, period = '', prefix = '', startNo, endNo]) => ({
      period,
      prefix,
      startNo: Number(startNo),
      endNo: Number(endNo),
      highestNo: await readHighest(join(dir, name)),
    })),
  );
  // A file is empty between its creation and its first line.
  return marks.filter(({ highestNo }) => highestNo >= 0);
}

/** The tax IDs of the further sellers that have a folder for their marks. */
export const sellersWithMarks = async ({
  settings,
  installation,
}: ServerContext): Promise<string[]> =>
  (await readdir(join(settings.stateDir, installation.id))).filter(hasTaxIdShape);
