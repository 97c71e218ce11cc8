import { openDatabase } from '@einvoice/server/db/database';
import { migrate } from '@einvoice/server/db/migrate';
import type { TestProject } from 'vitest/node';
import { createDatabase } from '../../../dev/database';

declare module 'vitest' {
  interface ProvidedContext {
    templateUrl: string;
  }
}

/** Migrates one database for this test run. Each test's shop starts from a copy of it. */
export default async function makeTemplate(project: TestProject) {
  const { url, drop } = await createDatabase('template');
  const database = openDatabase(url);
  try {
    await migrate(database).finally(() => database.close());
  } catch (error) {
    await drop();
    throw error;
  }
  project.provide('templateUrl', url);
  return drop;
}
