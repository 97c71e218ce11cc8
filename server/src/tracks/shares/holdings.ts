import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Track } from '@einvoice/core/api/track';
import { overlaps, type Allocation } from '@einvoice/core/tracks/track';
import type { Context, ServerContext } from '../../context';
import type { Tables } from '../../store/store';
import type { TrackRow } from '../../store/tracks';
import { ifMissing } from '../../turnkey/fs-errors';
import { appendSerial, readHighest } from '../marks';
import { allotmentOf, type Origin } from './moving';

// A seller's marks say nothing to another seller, to whom a restored backup may give the same numbers.
// So a track of a shared range also has a file that all sellers read. It says how far the track is
// its holder's for good: through the last booklet that was sold from, and after closing, to its end.
// Booklets that were only handed over need no record, since it does no harm if a restore undoes that.

/** Numbers of a shared range that can no longer change hands. */
export interface Holding extends Allocation, Origin {
  holderTaxId: string;
}

const FILE_NAME = /^(\d{6})-([A-Z]{2})-(\d+)-(\d+)-(\d{8})-of-(\d{8})-(\d+)-(\d+)-(\w+)$/;

const holdingsDir = ({ settings, installation }: ServerContext): string =>
  join(settings.stateDir, installation.id);

/** Does nothing for a track that has never been shared. */
export async function writeHolding(
  server: ServerContext,
  holderTaxId: string,
  track: TrackRow,
  throughNo: number,
): Promise<void> {
  if (!track.headTaxId) return;
  const { period, prefix, startNo, endNo, headTaxId } = track;
  const whole = allotmentOf(track);
  const name = [
    ...[period, prefix, startNo, endNo, holderTaxId],
    ...['of', headTaxId, whole.startNo, whole.endNo, whole.source],
  ].join('-');
  await appendSerial(join(holdingsDir(server), name), Math.min(throughNo, endNo));
}

/** For a period that the seller has closed: its own shared tracks, and those of its branches. */
export async function markSealedShares(context: Context, period: string): Promise<void> {
  const { store, seller } = context;
  const own = (await store.tracks.of([period])).filter(({ state }) => state === 'sealed');
  const assigned = await store.allSellers.tracks.assignedBy(seller.taxId, {
    period,
    shareSealed: true,
  });
  for (const track of [...own, ...assigned].filter(({ headTaxId }) => headTaxId)) {
    const { taxId } = await store.sellers.get(track.sellerId);
    await writeHolding(context, taxId, track, track.endNo);
  }
}

/** Until the file is read, its holding seems to reach to its track's end. */
type HoldingFile = Holding & { path: string };

async function listFiles(server: ServerContext): Promise<HoldingFile[]> {
  const dir = holdingsDir(server);
  return ((await readdir(dir).catch(ifMissing)) ?? []).flatMap((name) => {
    const match = FILE_NAME.exec(name);
    if (!match) return [];
    const [
      ,
      period = '',
      prefix = '',
      start,
      end,
      holderTaxId = '',
      headTaxId = '',
      from,
      to,
      source,
    ] = match;
    return {
      ...{ period, prefix, startNo: Number(start), endNo: Number(end), holderTaxId, headTaxId },
      allotment: { startNo: Number(from), endNo: Number(to), source: source as Track['source'] },
      path: join(dir, name),
    };
  });
}

async function read(files: HoldingFile[]): Promise<Holding[]> {
  const holdings = await Array.fromAsync(files, async ({ path, ...holding }) => ({
    ...holding,
    endNo: await readHighest(path),
  }));
  // A file is empty between its creation and its first line.
  return holdings.filter(({ endNo }) => endNo >= 0);
}

export const readHoldings = async (server: ServerContext): Promise<Holding[]> =>
  read(await listFiles(server));

/** Other sellers' holdings that lie in this seller's tracks. Only a restore brings that about. */
export async function holdingsInTheWay(context: Context, store: Tables): Promise<Holding[]> {
  const files = await listFiles(context);
  const others = files.filter(({ holderTaxId }) => holderTaxId !== context.seller.taxId);
  if (others.length === 0) return [];
  const tracks = await store.tracks.of([...new Set(others.map(({ period }) => period))]);
  const isInTheWay = (holding: Holding): boolean =>
    tracks.some((track) => overlaps(track, holding));
  return (await read(others.filter(isInTheWay))).filter(isInTheWay);
}
