import { setTimeout as sleep } from 'node:timers/promises';
import { onePerServer, type ServerContext } from '../../context';

// A rush is when sales come faster than they can be committed one by one. Work that can wait then
// gives way to them, but only for so long, since a rush may go on for hours.

const LASTS_MS = 100;
const MAX_WAIT_MS = 1000;
const SELLING_FOR_MS = 3000;

const rushOf = onePerServer(() => ({ endsAt: 0, sellingUntil: 0 }));

/** For a sale whose caller waits for it, unlike an imported one. */
export function noteSelling(context: ServerContext): void {
  rushOf(context).sellingUntil = performance.now() + SELLING_FOR_MS;
}

export const isAnybodySelling = (context: ServerContext): boolean =>
  performance.now() < rushOf(context).sellingUntil;

export function noteRush(context: ServerContext): void {
  rushOf(context).endsAt = performance.now() + LASTS_MS;
}

export async function giveWayToSales(context: ServerContext): Promise<void> {
  const rush = rushOf(context);
  const latest = performance.now() + MAX_WAIT_MS;
  while (performance.now() < Math.min(rush.endsAt, latest)) await sleep(LASTS_MS);
}
