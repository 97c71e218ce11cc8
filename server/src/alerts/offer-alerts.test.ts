import { DAY, later } from '@einvoice/core/time';
import { expect, it } from 'vitest';
import { MEMBER, openOnlineShop } from '../../../test/support/online';
import { declineOffer, expireOffers } from '../allowances/offers';
import { alertOf, voidIt } from '../transmission/test/support';

const refund = { items: [{ seq: 1, amount: 42 }] };

it('warns for a week of offers that fell through, unless the shop has acted since', async () => {
  const shop = await openOnlineShop();
  const invoices = await Array.fromAsync(Array(4), () => shop.issue(MEMBER));
  const [asked, refunded, voided, left] = invoices;
  const offerOn = ({ id }: { id: string }) => shop.post(`/v1/invoices/${id}/offers`, refund);
  const [offer] = await Array.fromAsync(invoices, offerOn);
  async function alertAfter(days: number) {
    shop.setTime(later(shop.context.clock(), days * DAY));
    await expireOffers(shop.context);
    return alertOf(shop, 'offers_not_agreed');
  }

  await declineOffer(shop.context, offer.id);
  expect(await alertAfter(0)).toMatchObject({ count: 1, subject: asked.number });
  expect(await alertAfter(3)).toMatchObject({ count: 4 });
  const again = await offerOn(asked);
  await shop.post(`/v1/invoices/${refunded.id}/allowances`, refund);
  await voidIt(shop, voided.id);
  expect(await alertAfter(0)).toMatchObject({ count: 1, subject: left.number });
  await declineOffer(shop.context, again.id);
  expect(await alertAfter(6)).toMatchObject({ count: 2 });
  expect(await alertAfter(1)).toBeUndefined();
});
