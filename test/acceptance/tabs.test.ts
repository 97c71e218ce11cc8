import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { connect, openApp } from '../support/browser';
import { button, field, goTo, invoicesOf, see } from '../support/counter';
import { storedNames } from '../support/device-contents';
import {
  guessWrong,
  leaveFor,
  lockScreen,
  PASSCODE,
  setVisibility,
  turnLockOn,
  unlock,
} from '../support/lock';
import { confirm, group, press } from '../support/office';

const welcome = (page: Page) => button(page, 'Connect my server').waitFor();

/** A `deaf` tab misses what the others announce, as one that the browser has suspended may. */
async function openTab(beside: Page, path: string, { deaf = false } = {}) {
  const tab = await beside.context().newPage();
  if (deaf) await tab.addInitScript('BroadcastChannel.prototype.addEventListener = () => {}');
  await tab.goto(path);
  await tab.getByRole('heading').first().waitFor();
  return tab;
}

async function openHalfTypedSale(beside: Page, options = {}) {
  const till = await openTab(beside, '/issue', options);
  await field(till, 'Unit price').fill('105');
  await button(till, 'Submit').click({ trial: true });
  return till;
}

test('erasing for a forgotten passcode ends every tab, and opens none', async () => {
  const { page, shop } = await openApp({ path: '/settings' });
  await turnLockOn(page);
  await page.reload();
  await lockScreen(page).waitFor();
  const asleep = await openTab(page, '/settings/keys', { deaf: true });
  const other = await openTab(page, '/');

  await button(other, 'Forgot passcode?').click();
  await button(other, 'Erase and start over').click();
  await welcome(page);
  expect(await storedNames(page)).toEqual([]);

  await connect(other, await shop.addKey('books', 'readonly'));
  await setVisibility(asleep, 'visible');
  for (const tab of [page, asleep]) {
    await see(tab, 'No invoices this period');
    expect(await tab.getByRole('link', { name: 'Issue' }).count()).toBe(0);
  }
});

test('after Disconnect no tab sells, writes to the device or remembers its sale', async () => {
  const { page, shop } = await openApp({ path: '/settings' });
  const till = await openHalfTypedSale(page);
  const deafTill = await openHalfTypedSale(page, { deaf: true });
  const deafList = await openTab(page, '/', { deaf: true });

  await button(page, 'Disconnect').click();
  await confirm(page, 'Disconnect');
  await welcome(till);
  await button(deafTill, 'Submit').click();
  await welcome(deafTill);
  expect(await invoicesOf(shop)).toEqual([]);
  await shop.issue();
  await welcome(deafList);
  expect(await storedNames(page)).toEqual([]);

  await connect(page, shop.key);
  await goTo(till, 'Issue');
  expect(await field(till, 'Unit price').inputValue()).toBe('');
});

test('locking reaches every tab, and a lock record that has gone opens none', async () => {
  const { page } = await openApp({ path: '/settings' });
  const till = await openHalfTypedSale(page);
  await turnLockOn(page);
  await unlock(till);
  expect(await lockScreen(page).count()).toBe(0);

  await leaveFor(till, 61);
  await unlock(page);

  await page.getByRole('switch', { name: 'Passcode lock' }).click();
  await see(page, 'Enter your passcode');
  await page.keyboard.type(PASSCODE);
  await page.getByRole('switch', { name: 'Passcode lock', checked: false }).waitFor();
  await guessWrong(till, '4 tries left');
  await guessWrong(till, '3 tries left');
  await unlock(till);
  expect(await field(till, 'Unit price').inputValue()).toBe('105');
  expect(await storedNames(page)).not.toContain('lock');
});

test('a key that is rotated or typed in one tab serves the others, which keep their sale', async () => {
  const { page, shop } = await openApp({ path: '/settings/keys' });
  const spare = await shop.addKey('spare', 'admin');
  const till = await openHalfTypedSale(page);
  const deafList = await openTab(page, '/', { deaf: true });
  const { id } = (await shop.get('/v1/keys')).items.find(({ name }) => name === 'owner');

  await press(group(page, 'owner'), 'Rotate');
  await confirm(page, 'Rotate');
  await confirm(page, 'Done');
  await expect.poll(async () => (await shop.call('GET', '/v1/health')).statusCode).toBe(401);
  await button(till, 'Submit').click();
  await button(deafList, /^AB10000000/).waitFor();
  await button(till, 'Next sale').click();
  await field(till, 'Unit price').fill('210');

  await shop.call('DELETE', `/v1/keys/${id}`, undefined, { authorization: `Bearer ${spare}` });
  await see(deafList, 'Connection Setup');
  await setVisibility(till, 'hidden');
  await setVisibility(till, 'visible');
  await see(till, 'Connection Setup');
  await deafList.getByLabel('API key').fill(spare);
  await button(deafList, 'Test').click();
  expect(await field(till, 'Unit price').inputValue()).toBe('210');
});
