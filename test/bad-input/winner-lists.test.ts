import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { AFTER_DRAW, envelope, listXml, row, upload } from '../../server/src/winners/test/support';
import { MEMBER, openOnlineShop } from '../support/online';
import { damaged, search, withOneFieldBad, XML_FIELD } from './values';

it('stores a damaged list of winners or refuses it whole', { timeout: 300_000 }, async () => {
  const shop = await openOnlineShop();
  const invoices = [await shop.issue(MEMBER), await shop.issue(MEMBER)];
  await shop.transmit();
  shop.setTime(AFTER_DRAW);
  const sound = listXml([row(invoices[0])]);
  const twoLists = envelope(sound, listXml([row(invoices[1])], { type: 'X' }));
  const files = [
    ...withOneFieldBad(sound, XML_FIELD),
    ...(await fc.sample(damaged(twoLists, XML_FIELD), search(150))),
  ];

  const stored = () => shop.db('winners').orderBy(['period', 'number']);
  const statuses = new Set();
  for (const file of files) {
    const before = await stored();
    const { statusCode } = await upload(shop, file);
    expect(statusCode, `${file}`).toBeOneOf([200, 422]);
    if (statusCode === 422) expect(await stored(), `${file}`).toEqual(before);
    statuses.add(statusCode);
  }
  expect(statuses.size).toBe(2);

  for (const period of new Set((await stored()).map((winner) => winner.period))) {
    await shop.get(`/v1/winners?period=${period}`);
  }
  await shop.get('/v1/alerts');
  for (const { id } of invoices) await shop.invoice(id);
});
