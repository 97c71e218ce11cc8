import type { Device, Store } from '../device/device';
import { useDevice } from './device';
import { useScope } from './session';
import { useStores } from './stores';

/** One seller's part of the device's storage. */
export type SellerStorage = Omit<Store, 'clear'>;

/**
 * Makes the hook that gives the shown seller's own value, which lasts as long as the connection.
 * Work that outlasts its screen holds on to that value, and so stays with its seller after a switch.
 */
export function perSeller<Value>(
  make: (storage: SellerStorage, claim: Device['claim']) => Value,
): () => Value {
  const byConnection = new WeakMap<Store, Map<string, Value>>();
  return function useOwn() {
    const { storage } = useStores();
    const { claim } = useDevice();
    const scope = useScope();
    const values = byConnection.get(storage) ?? new Map<string, Value>();
    const value = values.get(scope) ?? make(partOf(storage, scope), (name) => claim(scope + name));
    byConnection.set(storage, values.set(scope, value));
    return value;
  };
}

const partOf = (storage: Store, scope: string): SellerStorage => ({
  get: (name) => storage.get(scope + name),
  set: (name, value) => storage.set(scope + name, value),
  remove: (name) => storage.remove(scope + name),
});

export const useSellerStorage = perSeller((storage) => storage);
