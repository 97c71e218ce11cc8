import { create } from 'zustand';
import type { Device, Store } from '../device/device';

export type Stores = Pick<Device, 'secrets' | 'storage'>;

function memoryStore(): Store {
  const values = new Map<string, string>();
  return {
    get: async (name) => values.get(name) ?? null,
    set: async (name, value) => void values.set(name, value),
    remove: async (name) => void values.delete(name),
    clear: async () => values.clear(),
  };
}

export const memoryStores = (): Stores => ({ secrets: memoryStore(), storage: memoryStore() });

/** The same stores, in which `guard` decides when and whether each write is made. */
export function guardWrites(
  { secrets, storage }: Stores,
  guard: (write: () => Promise<void>) => Promise<void>,
): Stores {
  const guarded = (store: Store): Store => ({
    get: (name) => store.get(name),
    set: (name, value) => guard(() => store.set(name, value)),
    remove: (name) => guard(() => store.remove(name)),
    clear: () => guard(() => store.clear()),
  });
  return { secrets: guarded(secrets), storage: guarded(storage) };
}

/**
 * Where screens keep things: the device's stores, or memory during the demo.
 * It is a new object whenever the demo starts or ends, the shop changes or the device is erased.
 */
export const useStores = create<Stores>(memoryStores);

export async function readJson<Value>(
  store: Pick<Store, 'get'>,
  name: string,
): Promise<Value | null> {
  return JSON.parse((await store.get(name)) ?? 'null') as Value | null;
}
