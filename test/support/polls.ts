import type { Page } from 'playwright-core';
import { setVisibility } from './lock';

/**
 * Runs steps that a poll could get ahead of, such as mending the server and then pressing Try again.
 * The app does not poll while it believes that it is hidden.
 */
export async function withoutPolls(page: Page, steps: () => Promise<unknown>) {
  await page.getByRole('navigation').waitFor();
  await setVisibility(page, 'hidden');
  await steps();
  await setVisibility(page, 'visible');
}
