import { onTestFinished } from 'vitest';
import { startMailSink } from '../../dev/mail-sink';
import { openShop, type TestShop, type TestShopOptions } from './shop';

export const MEMBER = { carrierType: 'member', buyerEmail: 'buyer@example.com' };

/** The settings of a shop with a member carrier, and the mail server that they name. */
export async function goOnline() {
  const sink = await startMailSink();
  onTestFinished(() => sink.close());
  const env = {
    ...sink.env,
    PUBLIC_URL: 'https://invoice.shop.example',
    MEMBER_CARRIER_TYPE: 'EG0999',
    LINKING_PAGE_URL: 'https://platform.example/link',
  };
  return { sink, env };
}

/** Its mail leaves only once it listens. */
export async function openOnlineShop(options: TestShopOptions = {}) {
  const { sink, env } = await goOnline();
  return Object.assign(await openShop({ ...options, env: { ...env, ...options.env } }), { sink });
}

/** A member's invoice that has won NT$200, and is owed its proof. */
export async function issueWinner(shop: TestShop) {
  const invoice = await shop.issue(MEMBER);
  await shop.transmit();
  const [list] = shop.turnkey.draw([{ number: invoice.number }]);
  await shop.scheduler.run();
  return { ...invoice, list };
}
