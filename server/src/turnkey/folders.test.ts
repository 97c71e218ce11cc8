import { mkdir, readdir, rename } from 'node:fs/promises';
import { MESSAGE_TYPES } from '@einvoice/core/api/message';
import { expect, it, vi } from 'vitest';
import { openShop } from '../../../test/support/shop';
import { attemptIdIn, checkFolder, fileName } from './folders';
import { stampFolder } from './stamp';

vi.mock('./stamp', { spy: true });

it.each(MESSAGE_TYPES)('knows its own %s by the name that Turnkey has added to', (type) => {
  const file = { id: crypto.randomUUID(), type, reference: 'AB10000000' };
  expect(attemptIdIn(`Pack/ERR/${fileName(file)}_1`)).toBe(file.id);
});

// Files staged there would vanish at the next mount, and so be thought taken by Turnkey.
it('makes nothing in a mount point that goes bare just after its stamp is read', async () => {
  const shop = await openShop();
  const dir = shop.env.TURNKEY_DIR;
  await shop.scheduler.run();
  vi.mocked(stampFolder).mockImplementationOnce(async () => {
    await rename(dir, `${dir}.away`);
    await mkdir(dir);
  });

  await checkFolder(shop.context.settings, shop.context.installation);
  expect(await readdir(dir)).toEqual([]);
});
