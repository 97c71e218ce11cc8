import type { Locator, Page } from 'playwright-core';
import { writesDone } from './device-contents';
import type { TestShop } from './shop';

// Screens that are covered stay in the page, hidden.
export const text = (page: Page, shown: string | RegExp) =>
  page.getByText(shown, { exact: true }).filter({ visible: true }).first();

export const see = (page: Page, shown: string | RegExp) => text(page, shown).waitFor();

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string, line = 0) =>
  page.getByRole('textbox', { name, exact: true }).nth(line);

export const choose = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).last().click();

/** Follows a link of the app's menu. */
export const goTo = (page: Page, name: string) => page.getByRole('link', { name }).click();

export const focusOn = (page: Page, label: string) =>
  page.locator(`:focus[aria-label="${label}"]`).waitFor();

/** Whether all of it can be seen without scrolling. */
export const isInView = (locator: Locator) =>
  locator.evaluate((element) => {
    const { left, width, top, bottom } = element.getBoundingClientRect();
    return [top + 1, bottom - 1].every((y) =>
      element.contains(element.ownerDocument.elementFromPoint(left + width / 2, y)),
    );
  });

/** A label and its value, on one line of a slip. */
export const seeValue = (page: Page, label: string, value: string) => see(page, label + value);

/** The first line's price, which on a phone lies behind the menu, if the shop has one. */
export async function priceField(page: Page) {
  const toSale = button(page, 'Type an amount or a tax ID');
  await field(page, 'Unit price').or(toSale).waitFor();
  if (await toSale.isVisible()) await toSale.click();
  return field(page, 'Unit price');
}

export async function sell(page: Page, price: string) {
  await (await priceField(page)).fill(price);
  await button(page, 'Submit').click();
}

/** Newest first. */
export const invoicesOf = async (shop: TestShop) => (await shop.get('/v1/invoices')).items;

export const lastInvoice = async (shop: TestShop) => shop.invoice((await invoicesOf(shop))[0].id);

/** Gives the invoice that the form makes. */
export async function submit(page: Page, shop: TestShop) {
  await button(page, 'Submit').click();
  await see(page, 'Invoice issued');
  await writesDone(page);
  return lastInvoice(shop);
}

/** Types as a barcode scanner does. The keys carry their own times, however busy the machine is. */
export async function scan(page: Page, code: string, endings = ['Enter']) {
  const session = await page.context().newCDPSession(page);
  const started = Date.now() + 100;
  for (const [index, key] of [...code, ...endings].entries()) {
    const enter = key === 'Enter' && { text: '\r', windowsVirtualKeyCode: 13 };
    const press = { key, text: key, timestamp: (started + index) / 1000, ...enter };
    await session.send('Input.dispatchKeyEvent', { ...press, type: 'keyDown' });
    await session.send('Input.dispatchKeyEvent', { ...press, type: 'keyUp' });
  }
  // Those times lie ahead. A key pressed before they have passed would count as part of the scan.
  await page.waitForTimeout(200);
}

/** Types at a quick cashier's pace. A line break is Enter. */
export const type = (page: Page, keys: string) => page.keyboard.type(keys, { delay: 80 });
