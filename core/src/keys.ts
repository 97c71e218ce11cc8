import type { ApiKey, KeyRequest } from './api/key';
import { checkText } from './field-errors';
import { invalidField, Refusal } from './refusal';
import { characterCount } from './text';

const MAX_NAME_LENGTH = 60;

/** Refuses a key that cannot be made. */
export function acceptKeyName(request: KeyRequest): string {
  const { ecpay, allSellers } = request;
  const name = request.name.trim();
  checkText('name', name, MAX_NAME_LENGTH, characterCount);
  if (ecpay && allSellers) {
    throw invalidField(
      'ecpay',
      'not_allowed',
      "ECPay's calls name no seller, so they need one seller's key.",
    );
  }
  return name;
}

export const keyNameTaken = (name: string): Refusal =>
  new Refusal('key_name_taken', `A key named "${name}" exists. Rotate or revoke it.`);

/** Refuses to revoke the key `id` if no other administrator would be left. */
export function checkOtherAdmin(id: string, admins: Pick<ApiKey, 'id'>[]): void {
  if (admins.some((admin) => admin.id !== id)) return;
  throw new Refusal('last_admin_key', "This is the last administrator's key. Make another first.");
}
