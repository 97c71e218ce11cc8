import { randomInt } from 'node:crypto';
import type { EcpayCredentials } from '@einvoice/core/api/key';
import { decryptSecret, encryptSecret, type Keyring } from '../encryption';
import { SetupError } from '../settings';
import type { KeyRow } from '../store/api-keys';
import type { SharedTables, Transaction } from '../store/store';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const LENGTH = 16;

const newSecret = (): string =>
  Array.from({ length: LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

const purposeOf = ({ id }: KeyRow): string => `ecpay ${id}`;

/** Gives a key a new HashKey and HashIV. Its MerchantID stays, since callbacks still to come name it. */
export async function renewCredentials(
  trx: Transaction,
  keyring: Keyring,
  key: KeyRow,
): Promise<EcpayCredentials> {
  // If another key has the same, the transaction starts over.
  const merchantId = key.merchantId ?? String(randomInt(1e6, 1e7));
  const [hashKey, hashIV] = [newSecret(), newSecret()];
  const ecpaySecrets = encryptSecret(keyring, purposeOf(key), hashKey + hashIV);
  await trx.apiKeys.update(key.id, { merchantId, ecpaySecrets });
  return { merchantId, hashKey, hashIV };
}

export function readCredentials(keyring: Keyring, key: KeyRow): EcpayCredentials {
  const secrets = decryptSecret(keyring, purposeOf(key), key.ecpaySecrets ?? '');
  const merchantId = key.merchantId ?? '';
  return { merchantId, hashKey: secrets.slice(0, LENGTH), hashIV: secrets.slice(LENGTH) };
}

/** Refuses a SECRET_KEY that cannot read the live keys' credentials. Gives how many there are. */
export async function checkSecretKey(store: SharedTables, keyring: Keyring): Promise<number> {
  const keys = await store.allSellers.apiKeys.merchants();
  for (const key of keys) {
    try {
      readCredentials(keyring, key);
    } catch (error) {
      throw new SetupError(
        `${(error as Error).message} Put the earlier one back. If it is lost, set a new one, run "keys rotate ${key.name}", and give the shop its new ECPay credentials.`,
      );
    }
  }
  return keys.length;
}
