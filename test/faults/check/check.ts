import type { Knex } from 'knex';
import type { Journal } from '../journal';
import type { Taken } from '../receivers/inbox';
import { checkBooks, type Entry } from './books';
import { checkMessages, checkTracks, checkUnique, type Records } from './invoices';
import { checkMail, checkWebhooks } from './notices';

/** What the journal is held against. */
export interface Evidence {
  turnkey: Records;
  webhooks: Taken;
  mail: Taken;
  books: AsyncIterable<Entry> | Entry[];
  /** For the invoices' histories. */
  db: Knex;
}

/** Whatever was lost, repeated or out of order, once every period is closed. */
export const check = async (journal: Journal, { turnkey, webhooks, mail, books, db }: Evidence) => [
  ...checkUnique(journal.sales),
  ...(await Array.fromAsync(checkBooks(journal.sales, books))),
  ...checkMessages(journal.sales, turnkey),
  ...checkTracks(journal, turnkey.ledger),
  ...(await Array.fromAsync(checkWebhooks(journal.sales, db, webhooks))),
  ...checkMail(journal.sales, mail),
];
