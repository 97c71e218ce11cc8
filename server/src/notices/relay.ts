import type { ServerContext } from '../context';
import { giveWayToSales } from '../invoices/issuing/rush';
import type { Pass } from '../scheduler/job';
import type { AwaitingEvent } from '../store/events';
import type { InTransaction } from '../store/store';

const EVENTS_AT_ONCE = 100;

/** Queues the notices that these events call for. */
export type Subscriber = (trx: InTransaction, events: AwaitingEvent[]) => Promise<void>;

/** An event stops waiting in the transaction that queues its notices, so none is lost or doubled. */
export async function relayEvents(
  server: ServerContext,
  subscribers: Subscriber[],
  { signal }: Pass,
): Promise<void> {
  let more = true;
  while (more && !signal.aborted) {
    await giveWayToSales(server);
    more = await server.store.transaction(async (trx) => {
      const events = await trx.allSellers.events.takeAwaiting(EVENTS_AT_ONCE);
      for (const queueNotices of subscribers) await queueNotices(trx, events);
      return events.length === EVENTS_AT_ONCE;
    });
  }
}
