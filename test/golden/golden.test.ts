import { globSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createShop, type Shop } from '../../dev/shop';
import { hasAuthority, schemaErrors } from '../support/authority';

// Each example is a list of calls, in which `:id` is the id that the call before it gave. Beside it
// lies the XML that Turnkey gets for them. `npx vitest run test/golden --update` writes that again.

const examples = (pattern: string) =>
  globSync(join(import.meta.dirname, 'examples', pattern))
    .sort()
    .map((path) => ({ path, name: basename(path) }));

/** Hides what is random, and the invoice's serial, which depends on the examples before it. */
const masked = (xml: string) =>
  xml
    // A consumer's name is the random code too.
    .replace(/(?<=<(RandomNumber|Name)>)\d{4}(?=<)/g, '0000')
    .replace(/(?<=AllowanceNumber>A\d{6})\w{9}(?=<)/, 'XXXXXXXXX')
    .replace(/(?<=InvoiceNumber>AB10000)\d{3}(?=<)/g, '000');

let shop: Shop;

beforeAll(async () => {
  const now = new Date('2027-01-15T10:00:00+08:00');
  // On the test platform, a period may be closed before it is over.
  shop = await createShop({ clock: () => now, env: { EINVOICE_PLATFORM: 'test' } });
  const track = { period: '202702', prefix: 'AB', startNo: 10_000_000, endNo: 10_000_499 };
  await shop.ask('POST', '/v1/tracks', track);
});
afterAll(() => shop.close());

describe('the XML that Turnkey gets', () => {
  it.each(examples('*.json'))('is as written for $name', async ({ path, name }) => {
    const earlier = shop.turnkey.log.length;
    let id;
    for (const { post, body } of JSON.parse(readFileSync(path, 'utf8'))) {
      ({ id } = await shop.ask('POST', post.replace(':id', id), body));
      await shop.transmit();
    }
    // An annulled invoice goes again once its annulment is accepted.
    await shop.turnkey.run();

    const sent = shop.turnkey.log.slice(earlier);
    for (const { file, type, verdict } of sent) {
      expect(verdict, file).toBe('accepted');
      const [collected] = globSync(join(shop.env.TURNKEY_DIR, 'UpCast/**', file));
      const xml = masked(readFileSync(collected, 'utf8'));
      await expect(xml).toMatchFileSnapshot(path.replace(/json$/, `${type}.xml`));
    }
    for (const golden of examples(name.replace(/json$/, '*.xml'))) {
      expect(sent.map(({ type }) => type)).toContain(golden.name.split('.')[1]);
    }
  });

  it.skipIf(!hasAuthority).each(examples('*.xml'))(
    "fits the authority's schema in $name",
    ({ path, name }) => {
      expect(schemaErrors(name.split('.')[1], readFileSync(path, 'utf8'))).toEqual([]);
    },
  );
});
