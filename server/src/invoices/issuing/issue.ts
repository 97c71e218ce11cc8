import type { Context } from '../../context';
import { isLostRace, LostRace } from '../../db/errors';
import { shareCommits } from '../../db/shared-commits';
import { transact } from '../../db/transact';
import { blameClockFirst } from '../../tracks/clock-check';
import { lockNumbers, openBook } from '../../tracks/numbering';
import type { TrackRow } from '../../tracks/queries';
import { createRestoreGuard } from '../../tracks/restore-guard';
import { answer, issueEvents, numberOrders, receiptsFor, store } from './batch';
import type { Batch, Issued, Order } from './batch';

const MAX_ORDERS_PER_COMMIT = 200;

/** Issues invoices. An order is answered only once its number is committed and marked. */
export function createIssuer(context: Context): (order: Order) => Promise<Issued> {
  const { db, clock, history } = context;
  const guard = createRestoreGuard(context);
  let tracks: TrackRow[] = [];

  /**
   * Mostly the keys are new, and the tracks stand as our last commit left them. Assuming so takes
   * one round trip and not four. Null, with nothing stored, if it was not so.
   */
  async function commitAtOnce(orders: Order[]): Promise<Batch | null> {
    // Listeners need a transaction to join.
    if (history.hasListeners()) return null;
    await guard.check(db);
    const batch = numberOrders(orders, openBook(tracks, clock()), []);
    try {
      return batch.refusals.size === 0 && (await store(db, batch)) ? batch : null;
    } catch (error) {
      if (isLostRace(error)) return null;
      throw error;
    }
  }

  const commitUnderLock = (orders: Order[]): Promise<Batch> =>
    transact(db, async (trx) => {
      const [book, known] = await Promise.all([lockNumbers(trx, clock), receiptsFor(trx, orders)]);
      await guard.check(trx);
      const batch = numberOrders(orders, book, known);
      if (!(await store(trx, batch))) throw new LostRace();
      await history.announce(trx, issueEvents(batch));
      return batch;
    });

  return shareCommits<Order, Issued>(async (orders) => {
    const batch = (await commitAtOnce(orders)) ?? (await commitUnderLock(orders));
    tracks = batch.book.tracks;
    // The next commit need not wait for the mark, but the replies must.
    const marked = guard.note(tracks);
    return (order) =>
      marked.then(() => answer(db, batch, order)).catch((error) => blameClockFirst(context, error));
  }, MAX_ORDERS_PER_COMMIT);
}
