import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { accessibilityFaults, openApp } from '../support/browser';
import { DEMO_SCREENS, startDemo, visit } from '../support/demo';

const smallTargets = (page: Page) =>
  page
    .locator('a, button, input, [role=radio], [role=switch]')
    .filter({ visible: true })
    .evaluateAll((targets: HTMLElement[]) =>
      targets
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map((target) => `under 44 points: ${target.ariaLabel ?? target.innerText}`),
    );

async function expectAccessible(page: Page, path: string) {
  await visit(page, path);
  expect
    .soft([...(await accessibilityFaults(page)), ...(await smallTargets(page))], path)
    .toEqual([]);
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
    const { page } = await openApp({ size, colorScheme, locale, connected: false });
    await page.waitForURL('/welcome');
    for (const path of ['/connect', '/welcome']) await expectAccessible(page, path);
    await startDemo(page);
    for (const path of DEMO_SCREENS) await expectAccessible(page, path);
  },
);
