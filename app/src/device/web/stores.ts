import { clear, createStore, del, get, set } from 'idb-keyval';
import type { Store } from '../device';
import { announceSecretsChange } from './windows';

interface Sealed {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

const CIPHER = 'AES-GCM';

/** The browser stores the key and will use it, but never hands its bytes to a script. */
async function seal(text: string): Promise<Sealed> {
  const usages = ['encrypt', 'decrypt'] as const;
  const key = await crypto.subtle.generateKey({ name: CIPHER, length: 256 }, false, usages);
  const iv = crypto.getRandomValues(new Uint8Array(12));
  const plain = new TextEncoder().encode(text);
  return { key, iv, data: await crypto.subtle.encrypt({ name: CIPHER, iv }, key, plain) };
}

async function unseal({ key, iv, data }: Sealed): Promise<string> {
  return new TextDecoder().decode(await crypto.subtle.decrypt({ name: CIPHER, iv }, key, data));
}

const sealedTable = createStore('einvoice-secrets', 'entries');
const plainTable = createStore('einvoice-storage', 'entries');

export const secrets: Store = {
  async get(name) {
    const sealed = await get<Sealed>(name, sealedTable);
    return sealed ? unseal(sealed) : null;
  },
  set: async (name, value) => set(name, await seal(value), sealedTable).then(announceSecretsChange),
  remove: (name) => del(name, sealedTable).then(announceSecretsChange),
  clear: () => clear(sealedTable).then(announceSecretsChange),
};

export const storage: Store = {
  get: async (name) => (await get<string>(name, plainTable)) ?? null,
  set: (name, value) => set(name, value, plainTable),
  remove: (name) => del(name, plainTable),
  clear: () => clear(plainTable),
};
