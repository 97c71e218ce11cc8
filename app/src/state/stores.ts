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

/**
 * Where screens keep things: the device's stores, or memory during the demo.
 * It is a new object whenever the demo starts or ends, or the device is erased.
 */
export const useStores = create<Stores>(memoryStores);

export async function readJson<Value>(store: Store, name: string): Promise<Value | null> {
  return JSON.parse((await store.get(name)) ?? 'null');
}
