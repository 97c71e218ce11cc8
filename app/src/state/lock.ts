import { create } from 'zustand';
import type { Store } from '../device/device';
import { awayTooLong, waitAfter } from './lock-rules';
import { readJson, useStores } from './stores';

export interface LockConfig {
  passcodeHash: string;
  /** New with each passcode. */
  salt: string;
  biometricEnabled: boolean;
  backgroundLimitSec: number;
  failedAttempts: number;
  /** In milliseconds since 1970. No passcode is taken before then. */
  lockedUntil: number | null;
  /** A window that passes the background limit adds one, which locks the others too. */
  timesLocked?: number;
}

interface LockState {
  /** Null while the lock is off. */
  config: LockConfig | null;
  locked: boolean;
}

const STORED_AS = 'lock';

// A device without a lock never loads it.
const loadHash = () => import('./passcode-hash');

export const useLock = create<LockState>(() => ({ config: null, locked: false }));

export const readLock = (secrets: Store): Promise<LockConfig | null> =>
  readJson(secrets, STORED_AS);

/**
 * Another window can lock this one, but never opens it. If the record has gone, a locked window
 * goes on asking for the passcode that it knows.
 */
export function followLock(stored: LockConfig | null): void {
  // Now, since the server may be away when the passcode is entered. A failure shows then.
  if (stored) loadHash().catch(() => {});
  useLock.setState(({ config, locked }) => {
    if (!stored) return { config: locked ? config : null };
    const lockedElsewhere =
      stored.salt !== config?.salt || stored.timesLocked !== config.timesLocked;
    return { config: stored, locked: locked || lockedElsewhere };
  });
}

const DEFAULTS = { biometricEnabled: false, backgroundLimitSec: 60 };
const NO_FAILURES = { failedAttempts: 0, lockedUntil: null };

// Read afresh before each use, since a browser's tabs share one count of failures.
const read = (): Promise<LockConfig | null> => readLock(useStores.getState().secrets);

async function write(config: LockConfig): Promise<void> {
  await useStores.getState().secrets.set(STORED_AS, JSON.stringify(config));
  useLock.setState({ config });
}

/** A record that has gone is not written back. The change then holds for this window only. */
export async function changeLock(change: Partial<LockConfig>): Promise<void> {
  const stored = await read();
  if (stored) await write({ ...stored, ...change });
  else useLock.setState(({ config }) => ({ config: config && { ...config, ...change } }));
}

export async function setPasscode(passcode: string): Promise<void> {
  const { hashPasscode, newSalt } = await loadHash();
  const salt = newSalt();
  const passcodeHash = await hashPasscode(passcode, salt);
  await write({ ...DEFAULTS, ...(await read()), ...NO_FAILURES, salt, passcodeHash });
}

export async function removeLock(): Promise<void> {
  await useStores.getState().secrets.remove(STORED_AS);
  useLock.setState({ config: null, locked: false });
}

/** A failure is stored before it is shown, so killing the app does not win another attempt. */
export async function checkPasscode(passcode: string): Promise<boolean> {
  const config = (await read()) ?? useLock.getState().config;
  if (!config || Date.now() < (config.lockedUntil ?? 0)) return false;
  const { hashPasscode } = await loadHash();
  if ((await hashPasscode(passcode, config.salt)) === config.passcodeHash) {
    await changeLock(NO_FAILURES);
    return true;
  }
  const failedAttempts = config.failedAttempts + 1;
  const wait = waitAfter(failedAttempts);
  await changeLock({ failedAttempts, lockedUntil: wait > 0 ? Date.now() + wait : null });
  return false;
}

export async function unlock(): Promise<void> {
  await changeLock(NO_FAILURES);
  useLock.setState({ config: await read(), locked: false });
}

export async function returnAfter(awayMs: number): Promise<void> {
  const { config, locked } = useLock.getState();
  if (!config || locked || !awayTooLong(awayMs, config.backgroundLimitSec)) return;
  // At once, so that no frame shows the app.
  useLock.setState({ locked: true });
  await changeLock({ timesLocked: (config.timesLocked ?? 0) + 1 });
}
