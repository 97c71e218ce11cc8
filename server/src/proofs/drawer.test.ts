import { expect, test } from 'vitest';
import { openPrintShop } from '../../../test/support/print-shop';

const openDrawer = (shop, printer = 'counter') => shop.call('POST', '/v1/drawer', { printer });

test('the drawer opens at once, with or without paper, and the paper stays where it is', async () => {
  const shop = await openPrintShop();
  const modes = ['on', 'out-of-paper', 'cover-open', 'mute'];
  for (const [before, mode] of modes.entries()) {
    await shop.printer.setMode(mode);
    expect((await openDrawer(shop)).statusCode, mode).toBe(204);
    expect(shop.printer.drawerOpenings, mode).toBe(before + 1);
  }

  await shop.printer.setMode('on');
  await shop.print(await shop.issue(), { printer: 'counter' });
  expect(shop.printer.slips).toMatchObject([{ height: 720 }]);
  expect(shop.printer.drawerOpenings).toBe(modes.length);
});

test('a printer that is off or stalled is refused, and opens no drawer when it is back', async () => {
  const shop = await openPrintShop();
  for (const [before, mode] of ['off', 'stalled'].entries()) {
    await shop.printer.setMode(mode);
    expect((await openDrawer(shop)).json().code, mode).toBe('printer_unreachable');
    await shop.printer.catchUp();
    await shop.printer.setMode('on');
    await openDrawer(shop);
    expect(shop.printer.drawerOpenings, mode).toBe(before + 1);
  }
  expect((await openDrawer(shop, 'kitchen')).json().errors).toMatchObject([
    { field: 'printer', code: 'invalid_choice' },
  ]);
});
