import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { Refusal } from '@einvoice/core/refusal';
import { SetupError, type Settings } from './settings';

// For secrets that the server must read back, so that a copy of the database does not give them away.

export type Keyring = Pick<Settings, 'secretKey'>;

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Gives Base64. `purpose` names what it is and whose, so that it cannot be moved to another row. */
export function encryptSecret({ secretKey }: Keyring, purpose: string, secret: string): string {
  if (!secretKey) {
    throw new Refusal(
      'setting_missing',
      'This needs the setting SECRET_KEY. Make one with: openssl rand -hex 32',
    );
  }
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, Buffer.from(secretKey, 'hex'), iv);
  cipher.setAAD(Buffer.from(purpose));
  const parts = [iv, cipher.update(secret), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64');
}

export function decryptSecret({ secretKey }: Keyring, purpose: string, stored: string): string {
  const bytes = Buffer.from(stored, 'base64');
  try {
    const key = Buffer.from(secretKey ?? '', 'hex');
    const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, IV_BYTES));
    decipher.setAAD(Buffer.from(purpose)).setAuthTag(bytes.subarray(-TAG_BYTES));
    const secret = decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES));
    return Buffer.concat([secret, decipher.final()]).toString();
  } catch {
    throw new SetupError(
      secretKey
        ? 'SECRET_KEY is not the one with which the stored secrets were encrypted.'
        : 'SECRET_KEY is missing, and the database has secrets that were encrypted with it.',
    );
  }
}
