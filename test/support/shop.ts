import type { Invoice } from '@einvoice/core/api/invoice';
import { periodOf } from '@einvoice/core/period';
import { inject, onTestFinished } from 'vitest';
import { createShop, type ShopOptions } from '../../dev/shop';

export const line = (unitPrice: unknown = 105, rest = {}) => ({
  description: '拿鐵',
  quantity: 1,
  unitPrice,
  ...rest,
});

/** A consumer's sale of 105, on paper. */
export const sale = (rest = {}) => ({ type: 'B2C', items: [line()], ...rest });

export interface TestShopOptions extends Omit<ShopOptions, 'clock'> {
  now?: string;
  /** Whether it starts with AB10000000 to AB10000499 for the current period. */
  track?: boolean;
}

/**
 * A shop for one test, closed after it. Its clock stands still until `setTime`, and its scheduler and
 * Turnkey move only when told to.
 */
export async function openShop(options: TestShopOptions = {}) {
  let now = new Date(options.now ?? '2027-01-15T10:00:00+08:00');
  const templateUrl = inject('templateUrl');
  const shop = await createShop({ templateUrl, ...options, clock: () => now });
  onTestFinished(() => shop.close());

  const addTrack = (track = {}) =>
    shop.ask('POST', '/v1/tracks', {
      period: periodOf(now),
      prefix: 'AB',
      startNo: 10_000_000,
      endNo: 10_000_499,
      ...track,
    });
  if (options.track ?? true) await addTrack();

  return Object.assign(shop, {
    addTrack,
    get: (url: string) => shop.ask('GET', url),
    post: (url: string, body?: object) => shop.ask('POST', url, body),
    issue: (rest = {}): Promise<Invoice> => shop.ask('POST', '/v1/invoices', sale(rest)),
    invoice: (id: string): Promise<Invoice> => shop.ask('GET', `/v1/invoices/${id}`),
    setTime: (time: string | Date) => void (now = new Date(time)),
    /** As if the server had run until then. After `setTime`, it doubts a leap of days. */
    runUntil: (time: string | Date) =>
      shop.context.store.installation.trustTime((now = new Date(time))),
  });
}

export type TestShop = Awaited<ReturnType<typeof openShop>>;
