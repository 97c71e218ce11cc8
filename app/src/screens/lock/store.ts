import { create } from 'zustand';
import { readJson, useStores } from '../../state';
import { awayTooLong, hashPasscode, newSalt, waitAfter } from './rules';

export interface LockConfig {
  passcodeHash: string;
  salt: string;
  biometricEnabled: boolean;
  backgroundLimitSec: number;
  failedAttempts: number;
  /** In milliseconds since 1970. No passcode is taken before then. */
  lockedUntil: number | null;
}

interface LockState {
  /** Null while the lock is off. */
  config: LockConfig | null;
  locked: boolean;
}

const STORED_AS = 'lock';
const DEFAULTS = { biometricEnabled: false, backgroundLimitSec: 60 };
const NO_FAILURES = { failedAttempts: 0, lockedUntil: null };

export const useLock = create<LockState>(() => ({ config: null, locked: false }));

// Read afresh before each use, since a browser's tabs share one count of failures.
const read = (): Promise<LockConfig | null> => readJson(useStores.getState().secrets, STORED_AS);

async function write(config: LockConfig): Promise<void> {
  await useStores.getState().secrets.set(STORED_AS, JSON.stringify(config));
  useLock.setState({ config });
}

export async function loadLock(): Promise<void> {
  const config = await read();
  useLock.setState({ config, locked: config !== null });
}

export async function changeLock(change: Partial<LockConfig>): Promise<void> {
  const config = await read();
  if (config) await write({ ...config, ...change });
}

export async function setPasscode(passcode: string): Promise<void> {
  const salt = newSalt();
  const passcodeHash = await hashPasscode(passcode, salt);
  await write({ ...DEFAULTS, ...(await read()), ...NO_FAILURES, salt, passcodeHash });
}

export async function removeLock(): Promise<void> {
  await useStores.getState().secrets.remove(STORED_AS);
  await loadLock();
}

/** A failure is stored before it is shown, so killing the app does not win another attempt. */
export async function checkPasscode(passcode: string): Promise<boolean> {
  const config = await read();
  if (!config) return true;
  if (Date.now() < (config.lockedUntil ?? 0)) return false;
  if ((await hashPasscode(passcode, config.salt)) === config.passcodeHash) {
    await write({ ...config, ...NO_FAILURES });
    return true;
  }
  const failedAttempts = config.failedAttempts + 1;
  const wait = waitAfter(failedAttempts);
  await write({ ...config, failedAttempts, lockedUntil: wait > 0 ? Date.now() + wait : null });
  return false;
}

export async function unlock(): Promise<void> {
  await changeLock(NO_FAILURES);
  useLock.setState({ locked: false });
}

export async function returnAfter(awayMs: number): Promise<void> {
  function lockBy(config: LockConfig | null): void {
    if (config && awayTooLong(awayMs, config.backgroundLimitSec)) {
      useLock.setState({ config, locked: true });
    }
  }
  // At once, so that no frame shows the app; then again, in case another tab turned the lock on.
  lockBy(useLock.getState().config);
  lockBy(await read());
}
