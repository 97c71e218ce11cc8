import type { Page } from 'playwright-core';

export const PASSCODE = '135790';

export const lockScreen = (page: Page) => page.getByRole('heading', { name: 'Locked' });

/** From Settings. */
export async function turnLockOn(page: Page) {
  await page.getByRole('switch', { name: 'Passcode lock' }).click();
  await page.getByText('Choose a six-digit passcode').waitFor();
  await page.keyboard.type(PASSCODE + PASSCODE);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function unlock(page: Page) {
  await lockScreen(page).waitFor();
  await page.keyboard.type(PASSCODE);
  await lockScreen(page).waitFor({ state: 'hidden' });
}

export async function guessWrong(page: Page, answer: string) {
  await page.keyboard.type('000000');
  await page.getByText(answer).waitFor();
}

/** Moves the page's clock on. From the first call, it stands still between calls. */
export async function pass(page: Page, seconds: number) {
  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + seconds * 1000);
}

/** Headless Chromium never hides a page, so this says what the browser would. */
export function setVisibility(page: Page, state: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

export async function leaveFor(page: Page, seconds: number) {
  await setVisibility(page, 'hidden');
  await pass(page, seconds);
  await setVisibility(page, 'visible');
}
