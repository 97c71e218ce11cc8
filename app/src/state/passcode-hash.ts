import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

/** As many as Hermes does in under half a second. What really guards six digits is the wait. */
const ROUNDS = 10_000;

export const newSalt = (): string => bytesToHex(randomBytes(16));

export async function hashPasscode(passcode: string, salt: string): Promise<string> {
  return bytesToHex(await pbkdf2Async(sha256, passcode, salt, { c: ROUNDS }));
}
