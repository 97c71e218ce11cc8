import type { Keyring } from '../encryption';
import { readCredentials } from '../keys/ecpay-credentials';
import { readSecrets } from '../seller-settings';
import { SetupError } from '../settings';
import { FIRST_SELLER_ID } from '../store/sellers';
import type { SharedTables } from '../store/store';

interface StoredSecret {
  read: () => unknown;
  /** How to replace it. */
  cure: string;
}

async function storedSecrets(store: SharedTables, keyring: Keyring): Promise<StoredSecret[]> {
  const further = (await store.sellers.all()).filter(({ id }) => id !== FIRST_SELLER_ID);
  const ofSellers = further.map((seller) => ({
    read: () => readSecrets(keyring, seller),
    cure: `run "sellers change ${seller.taxId} --qr-aes-key KEY"`,
  }));
  const ofKeys = (await store.allSellers.apiKeys.merchants()).map((key) => {
    const seller = further.find(({ id }) => id === key.sellerId);
    const command = `keys rotate ${key.name}${seller ? ` --seller ${seller.taxId}` : ''}`;
    return {
      read: () => readCredentials(keyring, key),
      cure: `run "${command}", and give the shop its new ECPay credentials`,
    };
  });
  return [...ofSellers, ...ofKeys];
}

/** Refuses a SECRET_KEY that cannot read all the stored secrets. Gives how many there are. */
export async function checkSecretKey(store: SharedTables, keyring: Keyring): Promise<number> {
  const secrets = await storedSecrets(store, keyring);
  for (const { read, cure } of secrets) {
    try {
      read();
    } catch (error) {
      throw new SetupError(
        `${(error as Error).message} Put the earlier one back. If it is lost, set a new one, ${cure}.`,
      );
    }
  }
  return secrets.length;
}
