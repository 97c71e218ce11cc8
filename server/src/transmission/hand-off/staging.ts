import type { MessageType } from '@einvoice/core/api/message';
import { isReport } from '@einvoice/core/transmission/message-kinds';
import { v7 as uuid } from 'uuid';
import type { KnownSeller, ServerContext } from '../../context';
import { fileOf, WITH_FILES } from '../../outbox/attempts';
import type { UnstagedMessage } from '../../store/messages/in-transit';
import { allEnded } from '../../turnkey/disk';
import { discardStaged, offerFiles, stagedNames, stageFiles } from '../../turnkey/files';
import { attemptIdIn } from '../../turnkey/folders';
import { inChunks } from '../chunks';
import { xmlWriter } from './message-xml';

// The hand-off has three steps: write and sync the file, commit its name, rename it into SRC. A file
// whose name was never committed is thrown away, and one whose name was is never written again.
// Names are committed only under the staging lock.

/** As much of a context as a worker thread has. */
type Site = Pick<ServerContext, 'store' | 'settings'>;

export interface HandOffCommand {
  seller: KnownSeller;
  /** Those whose SRC can be used. */
  types: MessageType[];
  size: number;
  now: Date;
}

/** Of the lines in one chunk. It keeps the memory small. */
const CHUNK_BYTES = 300_000;

/** The first messages that fit, and always at least one. */
function withinChunkBytes(messages: UnstagedMessage[]): UnstagedMessage[] {
  let total = 0;
  return messages.filter(({ bytes }, index) => {
    total += bytes;
    return total <= CHUNK_BYTES || index === 0;
  });
}

const stage = (
  { store, settings }: Site,
  { seller, types, size, now }: HandOffCommand,
): Promise<{ ids: string[]; more: boolean }> =>
  store.ofSeller(seller.id).transaction(async (trx) => {
    await trx.lock('staging');
    // Reports go one at a time, since their verdicts name nothing.
    for (const type of types.filter(isReport)) await trx.inTransit.releaseNext(type);
    const unstaged = await trx.inTransit.lockUnstaged(types, size);
    if (unstaged.length === 0) return { ids: [], more: false };
    const messages = withinChunkBytes(unstaged);

    const xmlOf = await xmlWriter(trx, seller, messages);
    const stagedAt = now.toISOString();
    const files = messages.map((message) => {
      const { id: messageId, type, reference } = message;
      return { id: uuid(), messageId, type, reference, stagedAt, xml: xmlOf(message) };
    });
    // The database and the disk work side by side, and the commit waits for both.
    await allEnded([
      trx.attempts.add(files.map(({ xml, ...attempt }) => attempt)),
      trx.inTransit.markStaged(files, stagedAt),
      trx.attemptFiles.add(files.map(({ id, xml }) => ({ id, xml }))),
      stageFiles(settings.turnkey.dir, files),
    ]);
    const ids = files.map(({ id }) => id);
    return { ids, more: unstaged.length === size || messages.length < unstaged.length };
  }, WITH_FILES);

/** Under the messages' locks. One that is busy stays staged until the next pass. */
async function offer(
  { store, settings }: Site,
  attemptIds: string[],
  types: MessageType[],
): Promise<void> {
  for (const ids of inChunks(attemptIds)) {
    await store.transaction(async (trx) => {
      const messages = await trx.allSellers.messages.lockWanting(ids);
      const files = messages.filter(({ type }) => types.includes(type)).map(fileOf);
      await offerFiles(settings.turnkey.dir, files);
    }, WITH_FILES);
  }
}

/** Hands the seller's oldest messages of these types to Turnkey. True if there may be more. */
export async function handOffChunk(site: Site, command: HandOffCommand): Promise<boolean> {
  const { ids, more } = await stage(site, command);
  await offer(site, ids, command.types);
  return more;
}

/** Finishes what a crash, a full disk or a commit without a reply left in the staging folder. */
export async function recoverStaged(site: Site, types: MessageType[]): Promise<void> {
  const { dir } = site.settings.turnkey;
  const names = await stagedNames(dir);
  const ids = names.flatMap((name) => attemptIdIn(name) ?? []);
  if (ids.length === 0) return;

  const wanted = await site.store.transaction(async (trx) => {
    // Whoever wrote these files has committed by the time we get the lock, or never will.
    await trx.lock('staging');
    return (await trx.allSellers.messages.wanting(ids)).map(({ attemptId }) => attemptId);
  });
  const unwanted = new Set<string | null>(ids).difference(new Set(wanted));
  await discardStaged(
    dir,
    names.filter((name) => unwanted.has(attemptIdIn(name))),
  );
  await offer(site, wanted, types);
}
