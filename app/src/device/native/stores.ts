import { Settings } from 'react-native';
import {
  clearService,
  deleteItem,
  getItem,
  isIntegrityViolationError,
  setItem,
} from 'react-native-sensitive-info';
import type { Store } from '../device';

// The library's default would ask for a face on every read, even to check the passcode.
const KEYCHAIN = { service: 'einvoice.secrets', accessControl: 'none' } as const;
const LAUNCHED_BEFORE = 'einvoice.launchedBefore';
const ENTRIES = 'einvoice.storage';

/** The keychain outlives an uninstall. User defaults do not, so they tell a fresh install. */
async function dropFormerInstall(): Promise<void> {
  if (Settings.get(LAUNCHED_BEFORE)) return;
  await clearService(KEYCHAIN);
  Settings.set({ [LAUNCHED_BEFORE]: true });
}

const keychainReady = dropFormerInstall();

export const secrets: Store = {
  async get(name) {
    await keychainReady;
    try {
      return (await getItem(name, KEYCHAIN))?.value ?? null;
    } catch (error) {
      // A backup carries items to another device, but not the key that signed them.
      if (isIntegrityViolationError(error)) return null;
      throw error;
    }
  },
  async set(name, value) {
    await keychainReady;
    await setItem(name, value, KEYCHAIN);
  },
  async remove(name) {
    await keychainReady;
    await deleteItem(name, KEYCHAIN);
  },
  async clear() {
    await keychainReady;
    await clearService(KEYCHAIN);
  },
};

const readEntries = (): Record<string, string> => Settings.get(ENTRIES) ?? {};
const writeEntries = (entries: Record<string, string>): void =>
  Settings.set({ [ENTRIES]: entries });

export const storage: Store = {
  get: async (name) => readEntries()[name] ?? null,
  set: async (name, value) => writeEntries({ ...readEntries(), [name]: value }),
  async remove(name) {
    const { [name]: removed, ...kept } = readEntries();
    writeEntries(kept);
  },
  clear: async () => writeEntries({}),
};
