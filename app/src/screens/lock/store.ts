import { useStores } from '../../state';
import { LOCK_STORED_AS, readLock, useLock, type LockConfig } from '../../state/lock';
import { awayTooLong, hashPasscode, newSalt, waitAfter } from './rules';

const DEFAULTS = { biometricEnabled: false, backgroundLimitSec: 60 };
const NO_FAILURES = { failedAttempts: 0, lockedUntil: null };

// Read afresh before each use, since a browser's tabs share one count of failures.
const read = (): Promise<LockConfig | null> => readLock(useStores.getState().secrets);

async function write(config: LockConfig): Promise<void> {
  await useStores.getState().secrets.set(LOCK_STORED_AS, JSON.stringify(config));
  useLock.setState({ config });
}

/** A record that has gone is not written back. The change then holds for this window only. */
export async function changeLock(change: Partial<LockConfig>): Promise<void> {
  const stored = await read();
  if (stored) await write({ ...stored, ...change });
  else useLock.setState(({ config }) => ({ config: config && { ...config, ...change } }));
}

export async function setPasscode(passcode: string): Promise<void> {
  const salt = newSalt();
  const passcodeHash = await hashPasscode(passcode, salt);
  await write({ ...DEFAULTS, ...(await read()), ...NO_FAILURES, salt, passcodeHash });
}

export async function removeLock(): Promise<void> {
  await useStores.getState().secrets.remove(LOCK_STORED_AS);
  useLock.setState({ config: null, locked: false });
}

/** A failure is stored before it is shown, so killing the app does not win another attempt. */
export async function checkPasscode(passcode: string): Promise<boolean> {
  const config = (await read()) ?? useLock.getState().config;
  if (!config || Date.now() < (config.lockedUntil ?? 0)) return false;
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
