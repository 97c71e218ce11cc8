import { create } from 'zustand';
import type { Store } from '../device/device';
import { readJson } from './stores';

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

export const LOCK_STORED_AS = 'lock';

export const useLock = create<LockState>(() => ({ config: null, locked: false }));

export const readLock = (secrets: Store): Promise<LockConfig | null> =>
  readJson(secrets, LOCK_STORED_AS);

/**
 * Another window can lock this one, but never opens it. If the record has gone, a locked window
 * goes on asking for the passcode that it knows.
 */
export function followLock(stored: LockConfig | null): void {
  useLock.setState(({ config, locked }) => {
    if (!stored) return { config: locked ? config : null };
    const lockedElsewhere =
      stored.salt !== config?.salt || stored.timesLocked !== config.timesLocked;
    return { config: stored, locked: locked || lockedElsewhere };
  });
}
