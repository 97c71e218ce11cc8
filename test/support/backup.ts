import { onTestFinished } from 'vitest';
import { createDatabase } from '../../dev/database';

/** Copies the database, and gives the function that restores the copy. */
export async function backUp(shop) {
  await shop.app.close();
  const backup = await createDatabase('backup', shop.env.DATABASE_URL);
  onTestFinished(backup.drop);
  await shop.restart();
  return () => shop.restart({ DATABASE_URL: backup.url });
}
