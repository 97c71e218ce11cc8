import { v4 as uuid } from 'uuid';
import type { Device, Store } from '../device/device';
import { useDevice } from './device';
import { readJson, useStores } from './stores';

/** A place in storage that no other open window uses, and that a restart finds again. */
export interface Slot<Value> {
  read: () => Promise<Value | null>;
  write: (value: Value) => Promise<void>;
  clear: () => Promise<void>;
}

const MAX_WINDOWS = 16;

function windowSlot<Value>(prefix: string, storage: Store, claim: Device['claim']): Slot<Value> {
  let claimed: Promise<string> | undefined;
  const name = (): Promise<string> => (claimed ??= claimName(prefix, storage, claim));
  return {
    read: async () => readJson<Value>(storage, await name()),
    write: async (value) => storage.set(await name(), JSON.stringify(value)),
    clear: async () => storage.remove(await name()),
  };
}

/** Makes the hook that gives this window's one slot of that kind. */
export function slotHook<Value>(prefix: string): () => Slot<Value> {
  const slots = new WeakMap<Store, Slot<Value>>();
  return function useSlot() {
    const { storage } = useStores();
    const { claim } = useDevice();
    const slot = slots.get(storage) ?? windowSlot<Value>(prefix, storage, claim);
    slots.set(storage, slot);
    return slot;
  };
}

/** Prefers a name under which a closed window has left something. */
async function claimName(prefix: string, storage: Store, claim: Device['claim']): Promise<string> {
  const names = Array.from({ length: MAX_WINDOWS }, (_, index) => `${prefix}-${index}`);
  const values = await Promise.all(names.map((name) => storage.get(name)));
  for (const name of [...names.filter((_, index) => values[index]), ...names]) {
    if (await claim(name)) return name;
  }
  return `${prefix}-${uuid()}`;
}
