import type { MessageType } from '@einvoice/core/api/message';
import type { Knex } from 'knex';
import { v7 as uuid } from 'uuid';
import type { Context } from '../../context';
import { insertRows } from '../../db/insert-rows';
import { takeLock } from '../../db/locks';
import { fileOf, type StagedMessage } from '../../outbox/attempts';
import { releaseBlankReport, type MessageDraft } from '../../outbox/queue';
import { allEnded } from '../../turnkey/disk';
import { discardStaged, offerFiles, stagedNames, stageFiles } from '../../turnkey/files';
import { attemptIdIn, type OutboundFile } from '../../turnkey/folders';
import { inBatches } from '../loop/pass';
import { xmlWriter } from './message-xml';

// The hand-off has three steps: write and sync the file, commit its name, rename it into SRC. A file
// whose name was never committed is thrown away, and one whose name was is never written again.

type Site = Pick<Context, 'db' | 'settings'>;

type Unstaged = MessageDraft & { id: string; bytes: number };
type StagedFile = OutboundFile & { messageId: string; xml: string };

export interface BatchOrder {
  /** Those whose SRC can be used. */
  types: MessageType[];
  size: number;
  now: Date;
}

/** Of lines as stored, which for a long invoice is compressed. It keeps a batch's memory small. */
const BATCH_BYTES = 300_000;

/** While it is held, nobody else can commit a name, not even a server that has lost its turn. */
const lockStaging = (trx: Knex.Transaction): Promise<unknown> => takeLock(trx, 'staging');

const lockUnstaged = (trx: Knex.Transaction, { types, size }: BatchOrder): Promise<Unstaged[]> =>
  trx.raw(
    `select id, type, reference, invoice_id, allowance_id, content, created_at, due_at,
       coalesce((select pg_column_size(items) from invoices where id = invoice_id), 0)
         + coalesce((select items_bytes from allowances where id = allowance_id), 0) as bytes
     from messages where state = 'pending' and attempt_id is null and not waiting and type = any (?)
     order by position limit ? for no key update skip locked`,
    [types, size],
  );

/** The first messages that fit, and always at least one. */
function withinBatchBytes(messages: Unstaged[]): Unstaged[] {
  let total = 0;
  return messages.filter(({ bytes }, index) => {
    total += bytes;
    return total <= BATCH_BYTES || index === 0;
  });
}

const recordAttempts = (trx: Knex, files: StagedFile[], stagedAt: Date): Promise<unknown> =>
  Promise.all([
    insertRows(
      trx,
      'attempts',
      files.map(({ xml, ...attempt }) => ({ stagedAt, ...attempt })),
    ),
    trx.raw(
      `update messages
       set attempt_id = staged.attempt_id, staging_order = nextval('staging_order'), updated_at = ?
       from unnest(?::uuid[], ?::uuid[]) as staged (id, attempt_id) where messages.id = staged.id`,
      [stagedAt, files.map(({ messageId }) => messageId), files.map(({ id }) => id)],
    ),
    // Not through `insertRows`, whose JSON would be one more copy of a long document.
    trx('attemptFiles').insert(files.map(({ id, xml }) => ({ id, xml }))),
  ]);

async function stage(
  { db, settings }: Site,
  order: BatchOrder,
): Promise<{ ids: string[]; more: boolean }> {
  return db.transaction(async (trx) => {
    await lockStaging(trx);
    await releaseBlankReport(trx);
    const unstaged = await lockUnstaged(trx, order);
    if (unstaged.length === 0) return { ids: [], more: false };
    const messages = withinBatchBytes(unstaged);

    const xmlOf = await xmlWriter(trx, settings.seller, messages);
    const files = messages.map((message) => {
      const { id: messageId, type, reference } = message;
      return { id: uuid(), messageId, type, reference, xml: xmlOf(message) };
    });
    // The database and the disk work side by side, and the commit waits for both.
    await allEnded([
      recordAttempts(trx, files, order.now),
      stageFiles(settings.turnkey.dir, files),
    ]);
    const ids = files.map(({ id }) => id);
    return { ids, more: unstaged.length === order.size || messages.length < unstaged.length };
  });
}

/** The messages that still want these attempts sent. A file's place overrules a wrong "taken". */
const messagesWanting = (trx: Knex, attemptIds: string[]): Knex.QueryBuilder =>
  trx('messages')
    .select('id', 'type', 'reference', 'attemptId')
    .whereRaw('id = any (array(select message_id from attempts where id = any (?)))', [attemptIds])
    .whereRaw('attempt_id = any (?)', [attemptIds])
    .whereNotIn('state', ['uploaded', 'failed', 'withdrawn', 'abandoned']);

/** Under the messages' locks. One that is busy stays staged until the next pass. */
async function offer(
  { db, settings }: Site,
  attemptIds: string[],
  types: MessageType[],
): Promise<void> {
  for (const ids of inBatches(attemptIds)) {
    await db.transaction(async (trx) => {
      const messages: StagedMessage[] = await messagesWanting(trx, ids)
        .where({ withdrawing: false })
        .orderBy('position')
        .forNoKeyUpdate()
        .skipLocked();
      await offerFiles(
        settings.turnkey.dir,
        messages.filter(({ type }) => types.includes(type)).map(fileOf),
      );
    });
  }
}

/** Hands the oldest messages of these types to Turnkey. True if there may be more. */
export async function handOffBatch(site: Site, order: BatchOrder): Promise<boolean> {
  const { ids, more } = await stage(site, order);
  await offer(site, ids, order.types);
  return more;
}

/** Finishes what a crash, a full disk or a commit without a reply left in the staging folder. */
export async function recoverStaged(site: Site, types: MessageType[]): Promise<void> {
  const { dir } = site.settings.turnkey;
  const names = await stagedNames(dir);
  const ids = names.flatMap((name) => attemptIdIn(name) ?? []);
  if (ids.length === 0) return;

  const wanted = await site.db.transaction(async (trx) => {
    // Whoever wrote these files has committed by the time we get the lock, or never will.
    await lockStaging(trx);
    const messages: StagedMessage[] = await messagesWanting(trx, ids);
    return messages.map(({ attemptId }) => attemptId);
  });
  const unwanted = new Set<string | null>(ids).difference(new Set(wanted));
  await discardStaged(
    dir,
    names.filter((name) => unwanted.has(attemptIdIn(name))),
  );
  await offer(site, wanted, types);
}
