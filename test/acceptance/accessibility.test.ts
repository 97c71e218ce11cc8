import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { accessibilityFaults } from '../support/browser';
import { button } from '../support/counter';
import { DEMO_SCREENS, openWelcome, startDemo, visit } from '../support/demo';

const smallTargets = (page: Page) =>
  page
    .locator('a, button, input, [role=radio], [role=switch], [role=checkbox]')
    .filter({ visible: true })
    .evaluateAll((targets: HTMLElement[]) =>
      targets
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map((target) => `under 44 points: ${target.ariaLabel ?? target.innerText}`),
    );

async function expectNoFaults(page: Page, where: string) {
  expect
    .soft([...(await accessibilityFaults(page)), ...(await smallTargets(page))], where)
    .toEqual([]);
}

async function expectAccessible(page: Page, path: string) {
  await visit(page, path);
  await expectNoFaults(page, path);
}

test.for([
  ['phone', 'light', 'en-US'],
  ['phone', 'dark', 'zh-TW'],
  ['tablet', 'dark', 'en-US'],
  ['desktop', 'light', 'zh-TW'],
] as const)(
  'every screen is accessible on a %s, %s, in %s',
  { timeout: 180_000 },
  async ([size, colorScheme, locale]) => {
    const { page } = await openWelcome({ size, colorScheme, locale });
    for (const path of ['/connect', '/welcome']) await expectAccessible(page, path);
    await startDemo(page);
    for (const path of DEMO_SCREENS) await expectAccessible(page, path);
  },
);

/** Where each dialog of the demo is, and the button that opens it. */
const DIALOGS = [
  ['/', [/^Period:/, /^Day:/, /^Amount:/, /^Till:/, 'Scan a proof']],
  ['/invoices/sample-10', ['Void', 'Void and reissue']],
  ['/allowances/sample-5-allowance', ['View slip', 'Void']],
  ['/imports/sample-previewed', [/^Issue \d/]],
  ['/day-close', [/^Day:/]],
  ['/customers/04595252', ['Delete']],
  ['/transmission', ['Settle by hand', 'Resend failed messages']],
  ['/winners', [/^Print all/, 'Enter address', 'Mark as told']],
  ['/tracks', ['Stop', 'Set first free number']],
  ['/periods', [/^Export/]],
  ['/settings/keys', ['Create a key', 'Rotate', 'Revoke']],
  ['/issue', ['Clear']],
] as const;

test.for([
  ['phone', 'dark'],
  ['desktop', 'light'],
] as const)(
  'dialogs and the lock’s settings are accessible on a %s, %s',
  { timeout: 180_000 },
  async ([size, colorScheme]) => {
    const { page } = await openWelcome({ size, colorScheme });
    const dialog = page.getByRole('dialog');
    await startDemo(page);

    for (const [path, openers] of DIALOGS) {
      await visit(page, path);
      for (const opener of openers) {
        await button(page, opener).first().click();
        await dialog.waitFor();
        await expectNoFaults(page, `${path}, ${opener}`);
        await page.keyboard.press('Escape');
        await dialog.waitFor({ state: 'detached' });
      }
    }

    await visit(page, '/settings');
    await page.getByRole('switch', { name: 'Passcode lock' }).click();
    await dialog.waitFor();
    await expectNoFaults(page, 'a new passcode');
    await page.keyboard.type('135790135790');
    await dialog.waitFor({ state: 'detached' });
    await expectNoFaults(page, 'the lock’s settings');
  },
);
