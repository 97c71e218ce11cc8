import { v4 as uuid } from 'uuid';
import type { Device } from '../device/device';
import { perSeller, type SellerStorage } from './per-seller';
import { readJson } from './stores';

/** A place in storage that no other open window uses, and that a restart finds again. */
export interface Slot<Value> {
  read: () => Promise<Value | null>;
  write: (value: Value) => Promise<void>;
  clear: () => Promise<void>;
}

const MAX_WINDOWS = 16;

function windowSlot<Value>(
  prefix: string,
  storage: SellerStorage,
  claim: Device['claim'],
): Slot<Value> {
  let claimed: Promise<string> | undefined;
  const name = (): Promise<string> => (claimed ??= claimName(prefix, storage, claim));
  return {
    read: async () => readJson<Value>(storage, await name()),
    write: async (value) => storage.set(await name(), JSON.stringify(value)),
    clear: async () => storage.remove(await name()),
  };
}

/** Makes the hook that gives this window's one slot of that kind, for the seller that it shows. */
export const slotHook = <Value>(prefix: string): (() => Slot<Value>) =>
  perSeller((storage, claim) => windowSlot<Value>(prefix, storage, claim));

/** Prefers a name under which a closed window has left something. */
async function claimName(
  prefix: string,
  storage: SellerStorage,
  claim: Device['claim'],
): Promise<string> {
  const names = Array.from({ length: MAX_WINDOWS }, (_, index) => `${prefix}-${index}`);
  const values = await Promise.all(names.map((name) => storage.get(name)));
  for (const name of [...names.filter((_, index) => values[index]), ...names]) {
    if (await claim(name)) return name;
  }
  return `${prefix}-${uuid()}`;
}
