import type { ServerSettings } from '../settings';
import type { Transaction } from '../store/store';
import type { Asking } from './call';
import { badInput } from './faults';

const MAX_URL_LENGTH = 2000;

/** The address as it will be called, or null unless it lies under one of `CALLBACK_ORIGINS`. */
export function allowedAddress(
  { callbackOrigins }: ServerSettings,
  address: string,
): string | null {
  const href = URL.parse(address)?.href ?? '';
  // With a user's name in it, or under another host or port, it would begin otherwise.
  const isAllowed = callbackOrigins.some((origin) => href.startsWith(`${origin}/`));
  return isAllowed && href.length <= MAX_URL_LENGTH ? href : null;
}

/** Notes where to tell of a draft or an offer. Passing over a bad address would leave the shop waiting for ever. */
export async function expectCallback(
  { context, credentials: { merchantId } }: Asking,
  trx: Transaction,
  id: string,
  field: 'NotifyURL' | 'ReturnURL',
  address: string | undefined,
): Promise<void> {
  if (!address) return;
  const url = allowedAddress(context.settings, address);
  if (!url) throw badInput(`${field} 必須是伺服器的 CALLBACK_ORIGINS 所列網站下的網址。`);
  await trx.ecpayCallbacks.save({ id, merchantId, url });
}
