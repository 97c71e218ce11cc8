import { expect, test } from 'vitest';
import { accessibilityFaults, openApp, openAppBehindCaddy } from '../support/browser';
import { hasCaddy } from '../support/caddy';
import { button, field, goTo, invoicesOf, see, sell, text } from '../support/counter';
import { writesDone } from '../support/device-contents';

const firstRow = (page) => button(page, /^AB10000000/);
const installed = (page) => page.evaluate(() => navigator.serviceWorker.ready);

test('offline, the list gives the time and date at which its rows were read, also after a restart', async () => {
  const { page, shop, door } = await openApp({ size: 'desktop', serviceWorkers: 'allow' });
  await shop.issue();
  await firstRow(page).waitFor();
  await installed(page);

  await goTo(page, 'Settings');
  await see(page, 'Language');
  shop.setTime('2027-01-16T08:30:00+08:00');
  await shop.issue();
  // Any change makes the app ask for the server's health, and so for its time.
  await Promise.all([
    page.waitForResponse('**/v1/health'),
    page.getByRole('radio', { name: 'English' }).click(),
  ]);
  door.offline = true;
  await goTo(page, 'Invoices');
  await see(page, 'Offline, as of 10:00');

  await writesDone(page);
  await page.reload();
  await see(page, 'Offline, as of 10:00');
  await see(page, 'This list was read on 2027-01-15.');
  await firstRow(page).waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);

  door.offline = false;
  await button(page, /^AB10000001/).waitFor();
  door.offline = true;
  await see(page, 'Offline, as of 08:30');
  await see(page, 'This list was read on 2027-01-16.');
});

test('when the server hangs at launch, the saved list shows before any call has timed out', async () => {
  const { page, shop } = await openApp();
  await shop.issue();
  await firstRow(page).waitFor();
  const { promise: recovered, resolve: recover } = Promise.withResolvers<undefined>();
  await page.route('**/v1/**', (route) => recovered.then(() => route.continue()));
  await shop.issue();

  await writesDone(page);
  await page.reload();
  await see(page, 'Waiting for the server, as of 10:00');
  await firstRow(page).waitFor();

  recover(undefined);
  await button(page, /^AB10000001/).waitFor();
  expect(await text(page, /as of/).count()).toBe(0);
});

test.skipIf(!hasCaddy)(
  'behind Caddy, a dead server puts the app offline until it is back',
  async () => {
    const { page, shop, stopServer, startServer } = await openAppBehindCaddy({
      size: 'desktop',
      patience: '1s',
      serviceWorkers: 'allow',
    });
    await shop.issue();
    await firstRow(page).click();
    await button(page, 'Void').click({ trial: true });
    await installed(page);

    stopServer();
    await page.waitForResponse((response) => response.status() === 502);
    await see(page, 'Offline, as of 10:00');
    expect(await button(page, 'Void').isDisabled()).toBe(true);
    await writesDone(page);
    await page.reload();
    await see(page, 'Offline, as of 10:00');
    await firstRow(page).waitFor();
    await goTo(page, 'Issue');
    await field(page, 'Unit price').fill('105');
    await see(page, 'Server unreachable');
    expect(await button(page, 'Submit').isDisabled()).toBe(true);

    await startServer();
    await button(page, 'Submit').click();
    await see(page, 'AB10000001');
  },
);

test.skipIf(!hasCaddy)(
  'behind Caddy, a sale that got a 502 is in doubt and keeps its key',
  async () => {
    const { page, shop, door } = await openAppBehindCaddy({ path: '/issue', patience: '1s' });
    const tries: [number, string][] = [];
    page.on('response', (response) => {
      const key = response.request().headers()['idempotency-key'];
      if (key) tries.push([response.status(), key]);
    });

    door.loseNextReply('crash');
    await sell(page, '105');
    await see(page, 'The last sale may have been issued');
    expect(tries).toEqual(Array(3).fill([502, tries[0][1]]));

    door.mend();
    await see(page, /^The last sale was issued: AB10000000/);
    expect(await invoicesOf(shop)).toHaveLength(1);
  },
);
