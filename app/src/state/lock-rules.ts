import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

export const PASSCODE_LENGTH = 6;
export const FREE_ATTEMPTS = 5;
const FIRST_WAIT_MS = 60_000;
/** As many as Hermes does in under half a second. What really guards six digits is the wait. */
const ROUNDS = 10_000;

export const newSalt = (): string => bytesToHex(randomBytes(16));

export async function hashPasscode(passcode: string, salt: string): Promise<string> {
  return bytesToHex(await pbkdf2Async(sha256, passcode, salt, { c: ROUNDS }));
}

export const waitAfter = (failedAttempts: number): number =>
  failedAttempts < FREE_ATTEMPTS ? 0 : FIRST_WAIT_MS * 2 ** (failedAttempts - FREE_ATTEMPTS);

/** A negative absence means that the clock was set back, which must not get round the limit. */
export const awayTooLong = (awayMs: number, limitSec: number): boolean =>
  awayMs < 0 || awayMs >= limitSec * 1000;
