import { readFile } from 'node:fs/promises';
import type { Role } from '@einvoice/core/api/key';
import type { Locator, Page } from 'playwright-core';
import { expect } from 'vitest';
import { openApp, type AppOptions } from './browser';

/** A track, message, key or other block that has a name of its own. */
export const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

export const press = (within: Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true }).click();

export const confirm = (page: Page, name: string) => press(page.getByRole('dialog'), name);

/** Polls its text, with all white space as single spaces. */
export const expectText = (locator: Locator) =>
  expect.poll(async () => (await locator.innerText()).replace(/\s+/g, ' '));

export const openAppAs = (role: Role, options: AppOptions = {}) => openApp({ ...options, role });

export async function download(page: Page, name: string | RegExp) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    press(page.locator('body'), name),
  ]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}
