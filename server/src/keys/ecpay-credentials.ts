import { randomInt } from 'node:crypto';
import type { EcpayCredentials } from '@einvoice/core/api/key';
import { decryptSecret, encryptSecret, type Keyring } from '../encryption';
import type { ApiKeys, KeyRow } from '../store/api-keys';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const LENGTH = 16;

const newSecret = (): string =>
  Array.from({ length: LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

const purposeOf = ({ id }: KeyRow): string => `ecpay ${id}`;

/** Gives a key a new HashKey and HashIV. Its MerchantID stays, since callbacks still to come name it. */
export async function renewCredentials(
  keys: ApiKeys,
  keyring: Keyring,
  key: KeyRow,
): Promise<EcpayCredentials> {
  // If another key has the same, the transaction starts over.
  const merchantId = key.merchantId ?? String(randomInt(1e6, 1e7));
  const [hashKey, hashIV] = [newSecret(), newSecret()];
  const ecpaySecrets = encryptSecret(keyring, purposeOf(key), hashKey + hashIV);
  await keys.update(key.id, { merchantId, ecpaySecrets });
  return { merchantId, hashKey, hashIV };
}

export function readCredentials(keyring: Keyring, key: KeyRow): EcpayCredentials {
  const secrets = decryptSecret(keyring, purposeOf(key), key.ecpaySecrets ?? '');
  const merchantId = key.merchantId ?? '';
  return { merchantId, hashKey: secrets.slice(0, LENGTH), hashIV: secrets.slice(LENGTH) };
}
