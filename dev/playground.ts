import { randomBytes } from 'node:crypto';
import { hashSecret } from '@einvoice/server/keys/keys';
import { startCodeCheck, type CodeCheck } from './code-check';
import { FrontDoor } from './front-door';
import { startLinkingPlatform, type LinkingPlatform } from './linking/platform';
import { startMailSink, type MailSink } from './mail-sink';
import { createPrinter, type StandInPrinter } from './printer/printer';
import { createSampleShop } from './sample-shop';
import type { Shop } from './shop';

/** Slow enough to watch an invoice go from pending to uploaded. */
const TURNKEY_EVERY_MS = 5000;

/** The sample shop with every stand-in running around it, on one address. */
export interface Playground {
  url: string;
  shop: Shop;
  door: FrontDoor;
  printer: StandInPrinter;
  mailSink: MailSink;
  codeCheck: CodeCheck;
  linking: LinkingPlatform;
  /** Starts over with a new shop. The key stays, so that a connected app carries on. */
  reset(): Promise<void>;
  close(): Promise<void>;
}

export async function openPlayground(port: number): Promise<Playground> {
  // The port comes first, so that a taken one leaves no database behind.
  const door = new FrontDoor();
  const url = await door.open(port);
  const printer = await createPrinter();
  const mailSink = await startMailSink();
  const codeCheck = await startCodeCheck();
  const linking = await startLinkingPlatform(url);

  async function openShop(): Promise<Shop> {
    const shop = await createSampleShop({
      ...mailSink.env,
      ...codeCheck.env,
      ...printer.env,
      ...linking.env,
      PUBLIC_URL: url,
      SECRET_KEY: randomBytes(32).toString('hex'),
    });
    // Only now, or the alerts of the sample shop's past would be mailed too.
    await shop.restart({ ALERT_EMAIL: 'owner@example.com' });
    door.serverUrl = await shop.listen();
    shop.turnkey.takeAnySender();
    shop.turnkey.start(TURNKEY_EVERY_MS);
    return shop;
  }

  async function replaceShop(): Promise<void> {
    const former = playground.shop;
    door.offline = true;
    codeCheck.mood = 'answering';
    linking.mood = 'answering';
    linking.links.clear();
    const shop = await openShop();
    await shop.db('apiKeys').update({ secretHash: hashSecret(former.key) });
    shop.key = former.key;
    playground.shop = shop;
    door.mend();
    printer.slips.length = 0;
    mailSink.mails.length = 0;
    await former.close();
  }

  let resetting: Promise<void> | null = null;
  const playground: Playground = {
    url,
    shop: await openShop(),
    door,
    printer,
    mailSink,
    codeCheck,
    linking,
    reset: () => (resetting ??= replaceShop().finally(() => (resetting = null))),
    async close() {
      door.close();
      await resetting;
      await playground.shop.close();
      codeCheck.close();
      await Promise.all([printer.close(), mailSink.close(), linking.close()]);
    },
  };
  return playground;
}
