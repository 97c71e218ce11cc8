import { expect, test } from 'vitest';
import { takeFiles } from '../../server/src/transmission/test/support';
import { accessibilityFaults, openApp } from '../support/browser';
import { button, goTo, see, text } from '../support/counter';
import { confirm } from '../support/office';

test('a failure’s alert shows its deadline, leads to the resend and then clears', async () => {
  const { page, shop } = await openApp({ path: null });
  shop.turnkey.rejectNext({ code: 'E0001', reason: '系統錯誤' });
  await shop.issue();
  await shop.transmit();
  await page.goto('/alerts');
  await see(page, '1 upload failed');
  await see(page, 'Deadline 2027-01-17 23:59');
  await see(page, 'SELLER_TAX_REGISTRATION');
  expect(await accessibilityFaults(page)).toEqual([]);

  await button(page, 'See what failed').click();
  await button(page, 'Resend').click();
  await goTo(page, 'Alerts');
  await see(page, 'SELLER_TAX_REGISTRATION');
  await text(page, '1 upload failed').waitFor({ state: 'detached' });
});

test('a missed deadline leads to the message that Turnkey lost, ready to resend', async () => {
  const { page, shop } = await openApp({
    env: { SELLER_TAX_REGISTRATION: '123456789' },
    path: null,
  });
  await shop.issue();
  await takeFiles(shop);
  shop.setTime('2027-01-18T10:00:00+08:00');
  shop.turnkey.holdVerdicts();
  await Promise.all(Array.from({ length: 60 }, () => shop.issue()));
  await shop.transmit();
  await page.goto('/alerts');
  await see(page, '1 upload past the deadline');
  expect(await button(page, 'Open Transmission').count()).toBe(0);

  await button(page, 'See what is unconfirmed').first().click();
  await button(page, 'Resend').click();
  await see(page, '1 queued again.');
  await shop.turnkey.releaseVerdicts();
  await shop.transmit();
  await page.goto('/alerts');
  await see(page, 'All is well');
});

test('a file that cannot be used says why, and a cashier learns whom to tell', async () => {
  const { page, shop } = await openApp({ role: 'cashier', path: null });
  const range = { period: '202702', prefix: 'AB', startNo: 10_000_000, endNo: 10_000_049 };
  shop.turnkey.allocate([range]);
  await shop.transmit();
  await page.goto('/alerts');
  await see(page, /AB10000000–AB10000049 overlaps AB10000000–AB10000499/);
  await see(page, /Only an administrator/);
  await button(page, 'Open Tracks').waitFor();
});

test('a track from Turnkey waits for its first free number, and then all is well', async () => {
  const { page, shop } = await openApp({ track: false, path: null });
  await shop.turnkey.allocate([{ period: '202702', prefix: 'CD', startNo: 0, endNo: 49 }]);
  await shop.transmit();
  await page.goto('/alerts');
  await see(page, 'No numbers for Jan–Feb 2027');
  await see(page, 'A track for Jan–Feb 2027 needs its first free number');

  await button(page, 'Open Tracks').last().click();
  await button(page, 'Set first free number').click();
  await confirm(page, 'Confirm');
  await see(page, 'The track starts at CD00000000');
  await goTo(page, 'Alerts');
  await see(page, 'All is well');
  expect(await accessibilityFaults(page)).toEqual([]);
});

test('a track that still waits after its period is not hidden among the earlier ones', async () => {
  const { page, shop } = await openApp({ track: false, path: null });
  shop.turnkey.allocate([{ period: '202702', prefix: 'CD', startNo: 0, endNo: 49 }]);
  await shop.transmit();
  shop.setTime('2027-03-01T10:00:00+08:00');
  await page.goto('/alerts');
  await see(page, 'No numbers for Mar–Apr 2027');

  await button(page, 'Open Tracks').last().click();
  await see(page, 'Mar–Apr 2027');
  await button(page, 'Set first free number').waitFor();
});

test('the all-clear is withdrawn while the server cannot be reached', async () => {
  const { page, door } = await openApp({ path: '/alerts', locale: 'zh-TW' });
  await see(page, '一切正常');
  door.offline = true;
  await button(page, '重新整理').click();
  await see(page, '無法連線到伺服器');
  await text(page, '一切正常').waitFor({ state: 'detached' });
});
