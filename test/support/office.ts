import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Locator, Page } from 'playwright-core';
import { expect } from 'vitest';
import { scratchFolder } from './scratch';

/** A track, message, key or other block that has a name of its own. */
export const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

export const press = (within: Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true }).click();

export const confirm = (page: Page, name: string) => press(page.getByRole('dialog'), name);

/** Polls its text, with all white space as single spaces. */
export const expectText = (locator: Locator) =>
  expect.poll(async () => (await locator.innerText()).replace(/\s+/g, ' '));

/** Presses a button that asks for a file, and gives it this one. */
export async function chooseFile(
  page: Page,
  opener: string | RegExp,
  name: string,
  content: string | Buffer,
) {
  const path = join(scratchFolder(), name);
  await writeFile(path, content);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page.locator('body'), opener),
  ]);
  await chooser.setFiles(path);
}

export async function download(page: Page, name: string | RegExp) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    press(page.locator('body'), name),
  ]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}
