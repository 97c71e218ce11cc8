import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { openShop } from '../../../test/support/shop';

it('goes on selling after a crash between making a mark file and writing to it', async () => {
  const shop = await openShop();
  const marks = join(shop.env.STATE_DIR, shop.context.installation.id);
  await mkdir(marks, { recursive: true });
  await writeFile(join(marks, '202702-AB-10000000-10000499'), '');

  expect(await shop.issue()).toMatchObject({ number: 'AB10000000' });
});
