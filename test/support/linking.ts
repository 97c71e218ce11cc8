import { expect, onTestFinished } from 'vitest';
import { FrontDoor } from '../../dev/front-door';
import { startLinkingPlatform } from '../../dev/linking/platform';
import { openOnlineShop } from './online';

/** An online shop and the platform's stand-in, which reach each other over sockets. */
export async function openLinkingShop(env = {}) {
  const door = new FrontDoor();
  const url = await door.open();
  onTestFinished(() => door.close());
  const platform = await startLinkingPlatform(url);
  onTestFinished(platform.close);
  const shop = await openOnlineShop({ env: { ...platform.env, PUBLIC_URL: url, ...env } });
  door.serverUrl = await shop.listen();

  const mails = () => shop.sink.mails.filter(({ subject }) => subject?.includes('歸戶確認'));
  let read = 0;
  /** The link in the next mail about linking, which must be to this address. */
  async function linkMailedTo(address: string) {
    await expect.poll(() => mails()[read]).toBeDefined();
    const { recipients, text = '' } = mails()[read++];
    expect(recipients).toEqual([address]);
    return String(/http\S+/.exec(text));
  }
  return { shop, platform, url, linkMailedTo };
}
