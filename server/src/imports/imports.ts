import { buffer } from 'node:stream/consumers';
import type { ImportConfirmation, ImportInput } from '@einvoice/core/api/import';
import { noCounts } from '@einvoice/core/imports/counts';
import { KEPT_DAYS } from '@einvoice/core/imports/limits';
import { checkStep, choicesAfter, takesConfirmation } from '@einvoice/core/imports/steps';
import { invalidField } from '@einvoice/core/refusal';
import { DAY, later } from '@einvoice/core/time';
import pLimit from 'p-limit';
import { v7 as uuid } from 'uuid';
import type { Context, ServerContext } from '../context';
import { unlockWorkbook } from '../order-files/reading';
import { wake, type Schedule } from '../scheduler/scheduler';
import type { ImportHead } from '../store/imports/imports';
import { pruneJournal } from '../tracks/import-journal';
import { issueImports } from './issuing';
import { previewImports } from './preview';

// A request only moves an import to its next state. The work is done by these two schedules, which
// find it in the database, and so carry on after a crash.

const PREVIEWING = 'import previews';
const ISSUING = 'import issuing';

export function importSchedules(server: ServerContext): Schedule[] {
  const { settings, store, clock } = server;
  const everyMs = settings.turnkey.pollMs;
  return [
    {
      name: PREVIEWING,
      everyMs,
      jobs: [
        (pass) => previewImports(server, pass),
        async ({ thorough }) => {
          if (!thorough) return;
          await store.allSellers.imports.deleteExpired(clock());
          await pruneJournal(server);
        },
      ],
    },
    { name: ISSUING, everyMs, jobs: [(pass) => issueImports(server, pass)] },
  ];
}

export async function createImport(
  context: Context,
  given: Pick<ImportHead, 'name' | 'createdBy'> & { bytes: Buffer },
): Promise<string> {
  if (given.bytes.length === 0) throw invalidField('file', 'required', 'Is empty.');
  const [id, now] = [uuid(), context.clock()];
  const expiresAt = later(now, KEPT_DAYS.unconfirmed * DAY).toISOString();
  await context.store.imports.add({
    ...given,
    id,
    state: 'reading',
    createdAt: now.toISOString(),
    expiresAt,
  });
  wake(context, PREVIEWING);
  return id;
}

// One for the process, since each holds a whole file in memory.
const oneAtATime = pLimit(1);

/** The file is stored unlocked, so that the password need not be kept. */
const unlock = ({ store }: Context, id: string, password: string): Promise<Buffer> =>
  oneAtATime(async () => unlockWorkbook(await buffer(store.imports.bytes(id)), password));

/** Has the file read again, with what its user has said. */
export async function answerImport(
  context: Context,
  id: string,
  { password, ...choices }: ImportInput,
): Promise<void> {
  const { file } = await context.store.imports.get(id);
  const unlocked = file?.needs === 'password' && (await unlock(context, id, password ?? ''));
  await context.store.transaction(async (trx) => {
    const before = await trx.imports.lock(id);
    checkStep(before, 'read again');
    if (unlocked) await trx.imports.replaceBytes(id, unlocked);
    await trx.imports.update(id, {
      ...noCounts(),
      voidedBefore: 0,
      errors: [],
      file: null,
      state: 'reading',
      reading: before.reading + 1,
      choices: choicesAfter(before.choices, choices),
    });
  });
  wake(context, PREVIEWING);
}

export async function confirmImport(
  context: Context,
  id: string,
  confirmedBy: string,
  shown: ImportConfirmation,
): Promise<void> {
  await context.store.transaction(async (trx) => {
    const before = await trx.imports.lock(id);
    if (!takesConfirmation(before, shown)) return;
    await trx.imports.update(id, { state: 'issuing', confirmedBy, expiresAt: null });
    await trx.imports.replaceBytes(id, null);
  });
  wake(context, ISSUING);
}

/** The orders that are left are skipped. Bringing the file again issues them. */
export async function stopImport(context: Context, id: string): Promise<void> {
  await context.store.transaction(async (trx) => {
    const before = await trx.imports.lock(id);
    if (before.state === 'done') return;
    checkStep(before, 'stopped');
    await trx.imports.update(id, { stopped: true });
  });
  wake(context, ISSUING);
}

export const discardImport = ({ store }: Context, id: string): Promise<void> =>
  store.transaction(async (trx) => {
    checkStep(await trx.imports.lock(id), 'discarded');
    await trx.imports.delete(id);
  });
