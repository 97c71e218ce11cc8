import { eightDigits } from '@einvoice/core/invoice-number';
import { openDatabase } from '@einvoice/server/db/database';
import { openDatabaseProxy } from './database-proxy';

/** More than may await a verdict. Each server reads all these rows at every poll. */
const FILES_KEPT = 12_000;

/** Turnkey's database. The servers reach it through a proxy, and the stand-in does not. */
export async function openTurnkeyDatabase(url: string) {
  const proxy = await openDatabaseProxy(url);
  const { db, close } = openDatabase(url);
  let deleted = 0;

  return {
    proxy,
    /** Turnkey's scheduled clean-up, which goes by files here, since a run does months in an hour. */
    async cleanUp(filesCollected: number) {
      if (filesCollected - FILES_KEPT < deleted + 1000) return;
      deleted = filesCollected - FILES_KEPT;
      for (const table of ['turnkeyMessageLog', 'turnkeyMessageLogDetail']) {
        await db(table).where('seqno', '<=', eightDigits(deleted)).delete();
      }
    },
    async [Symbol.asyncDispose]() {
      await Promise.all([close(), proxy[Symbol.asyncDispose]()]);
    },
  };
}
