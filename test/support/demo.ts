import type { Page } from 'playwright-core';
import { openApp, type PageOptions } from './browser';
import { button } from './counter';

/** An address for each screen of a shop, with ids from the demo's dataset. */
export const DEMO_SCREENS = [
  '/',
  '/invoices/sample-10',
  '/invoices/sample-5/proof',
  '/invoices/sample-5/refund',
  '/invoices/WEB-1039/correct',
  '/drafts',
  '/drafts/draft-2',
  '/drafts/draft-1/edit',
  '/allowances',
  '/allowances/outside',
  '/allowances/sample-5-allowance',
  '/imports',
  '/imports/sample-locked',
  '/imports/sample-unknown',
  '/imports/sample-previewed',
  '/imports/sample-done',
  '/day-close',
  '/products',
  '/products/new',
  '/products/order',
  '/products/import',
  '/products/sold',
  '/customers',
  '/customers/04595252',
  '/transmission',
  '/transmission/messages',
  '/transmission/days',
  '/alerts',
  '/winners',
  '/tracks',
  '/tracks/new',
  '/periods',
  '/settings',
  '/settings/keys',
  '/settings/setup',
  '/settings/setup/checkup',
  '/more',
  '/issue',
];

/**
 * A new device at Welcome. The demo dates its shop by the device's clock, and its alerts, winners
 * and buttons follow from the date, so the clock starts on a day that the tests know.
 */
export async function openWelcome(options: PageOptions) {
  const app = await openApp({ ...options, connected: false, path: null });
  await app.page.clock.install({ time: '2027-01-15T10:00:00+08:00' });
  await app.page.goto('/');
  await app.page.waitForURL('/welcome');
  return app;
}

export async function startDemo(page: Page) {
  await button(page, /^(Look around|先逛逛)/).click();
  await page.getByRole('banner').waitFor();
}

/** Moves as the browser's history does, since loading a page would end the demo. */
export async function visit(page: Page, path: string) {
  await page.evaluate(async (address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)));
  }, path);
  await page.getByRole('heading', { level: 1 }).waitFor();
  await page
    .getByRole('progressbar', { name: /^(Loading|載入中)$/ })
    .first()
    .waitFor({ state: 'hidden' });
}
