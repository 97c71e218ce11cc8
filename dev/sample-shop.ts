import type { InvoiceRequest, LineRequest } from '@einvoice/core/api/invoice';
import { periodOf, periodStart } from '@einvoice/core/period';
import { DAY, HOUR, later, MINUTE } from '@einvoice/core/time';
import { addNumbers } from './numbers';
import { createShop, type Shop } from './shop';

const DAYS_OF_TRADE = 14;

const line = (description: string, quantity: number, unitPrice: number): LineRequest => ({
  description,
  quantity,
  unitPrice,
});

export const SALES: InvoiceRequest[] = [
  { type: 'B2C', printProof: true, items: [line('拿鐵', 1, 105)] },
  {
    type: 'B2C',
    carrierType: 'mobile',
    carrierCode: '/ABC+123',
    items: [line('美式咖啡', 2, 80), line('肉桂捲', 1, 95), line('自帶杯折扣', 2, -5)],
  },
  { type: 'B2C', carrierType: 'donation', donationCode: '8999', items: [line('手沖咖啡', 1, 160)] },
  {
    type: 'B2B',
    buyerTaxId: '04595252',
    buyerName: '範例設計有限公司',
    items: [line('會議咖啡壺', 2, 600), line('檸檬塔', 6, 90)],
  },
  {
    type: 'B2C',
    carrierType: 'citizen',
    carrierCode: 'AB12345678901234',
    items: [line('咖啡豆 半磅', 1, 420), { ...line('當季水果', 1, 150), taxType: 'exempt' }],
  },
];

/** A café that traded at the end of the previous period, and has sold nothing in this one. */
export async function createSampleShop(env: Record<string, string>): Promise<Shop> {
  const thisPeriodStart = periodStart(periodOf(new Date()));
  let past: Date | null = later(thisPeriodStart, -DAYS_OF_TRADE * DAY);
  const shop = await createShop({
    clock: () => past ?? new Date(),
    env: { SELLER_TAX_REGISTRATION: '123456789', ...env },
    turnkeyDatabase: true,
  });

  try {
    await addNumbers(shop);
    for (let daysLeft = DAYS_OF_TRADE; daysLeft > 0; daysLeft--) {
      past = later(thisPeriodStart, 8 * HOUR - daysLeft * DAY);
      for (const sale of SALES.slice(0, SALES.length - ((daysLeft - 1) % 4))) {
        past = later(past, 97 * MINUTE);
        await shop.ask('POST', '/v1/invoices', sale);
      }
      await shop.transmit();
    }
    past = null;
    // As if the server had run ever since, so that it closes the previous period.
    await shop.context.store.installation.trustTime(new Date());
    await addNumbers(shop);
    await shop.transmit();
    return shop;
  } catch (error) {
    await shop.close();
    throw error;
  }
}
