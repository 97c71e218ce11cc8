import { expect, it } from 'vitest';
import { MEMBER, openOnlineShop } from '../../../../test/support/online';
import { alertOf, put } from '../../transmission/test/support';
import { AFTER_DRAW, listXml, row, upload, winners } from './support';

const counting = (total: number, xml: string) =>
  xml.replace(/(?<=<TotalRecordCnt>)\d+/, `${total}`);

it("awaits a members' list until all its rows have come, or somebody has checked", async () => {
  const shop = await openOnlineShop();
  const [first, second] = [await shop.issue(MEMBER), await shop.issue(MEMBER)];
  await shop.runUntil(AFTER_DRAW);
  let files = 0;
  async function isAwaitedAfter(xml: string) {
    put(shop, `Unpack/BAK/E0504/${(files += 1)}.xml`, xml);
    await shop.scheduler.run();
    return (await shop.get('/v1/periods/202702/draw')).awaitsList;
  }
  const part = counting(3, listXml([row(first)]));
  const strangers = counting(
    3,
    listXml([row({ number: 'CD00000001' })], { sellerTaxId: '04595257' }),
  );
  const branchs = strangers.replace('<HeadBan>04595257', '<HeadBan>12345675');

  for (const xml of [part, part, counting(3, listXml([row(second)])), strangers]) {
    expect(await isAwaitedAfter(xml)).toBe(true);
  }
  expect(await isAwaitedAfter(branchs)).toBe(false);
  expect(await isAwaitedAfter(counting(4, part))).toBe(true);
  await shop.post('/v1/periods/202702/draw/no-winners');
  expect(await isAwaitedAfter(counting(4, part))).toBe(false);
});

it('says that a damaged list may hide winners, until a sound one is uploaded or claims end', async () => {
  const shop = await openOnlineShop();
  const list = listXml([row(await shop.issue(MEMBER))]);
  const earlier = listXml([row(await shop.issue(MEMBER))]);
  await shop.runUntil(AFTER_DRAW);
  await upload(shop, earlier);
  put(shop, 'Unpack/BAK/any.xml', list.slice(0, -20));
  await shop.transmit();
  const alertOn = (day: string) => {
    shop.setTime(`2027-${day}T12:00:00+08:00`);
    return alertOf(shop, 'winner_list_unreadable');
  };

  expect(await alertOn('07-06')).toBeUndefined();
  expect(await alertOn('07-05')).toMatchObject({
    severity: 'critical',
    action: expect.stringContaining('Winners may be missing'),
  });
  await upload(shop, earlier);
  expect(await alertOn('07-05')).toBeDefined();
  await upload(shop, list);
  expect(await alertOn('07-05')).toBeUndefined();
});

it('owes no original for a way of collecting that it does not know', async () => {
  const shop = await openOnlineShop();
  const list = listXml([row(await shop.issue(MEMBER))]);
  await upload(shop, list.replace('<RedeemDataType>A', '<RedeemDataType>G'));
  expect(await winners(shop)).toMatchObject([{ claim: 'carrier', needsProof: false }]);
});
