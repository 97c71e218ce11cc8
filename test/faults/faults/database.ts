import type { Link, Moment } from '../rig/database-proxy';
import { until } from '../waiting';
import { TRANSACTIONS, type Fault } from './fault';

const cutAll: Fault = async ({ proxy }) => {
  const connected = await until(() => proxy.links.size);
  for (const link of proxy.links) link.cut();
  return connected;
};

const loseReply =
  (sends: RegExp): Fault =>
  async ({ proxy }) => {
    const link = await proxy.holdAt({ when: 'after', sends });
    link?.cut();
    return link;
  };

/**
 * In the middle of a sale, some connections go silent. It counts if the servers give them all up,
 * and every seller sells again, before any is cut.
 */
const silence =
  (
    when: Moment['when'],
    isStruck: (link: Link, ofSale: Link) => boolean,
    how: 'silence' | 'vanish',
  ): Fault =>
  async ({ proxy, fleet, staff, sellers }) => {
    const ofSale = await proxy.holdAt({ when, sends: TRANSACTIONS['a sale'] });
    if (!ofSale) return null;
    // A server that is starting waits for its migrations as long as they take.
    const listening = fleet.listening();
    const links = [...proxy.links].filter(
      (link) => link === ofSale || (listening.includes(link.server) && isStruck(link, ofSale)),
    );
    for (const link of links) link[how]();
    try {
      const givenUp = await until(() => links.every((link) => link.isGivenUp()));
      await Promise.all(sellers.map((seller) => staff.sell(staff.newOrder(seller))));
      return givenUp;
    } finally {
      for (const link of links) link.cut();
    }
  };

const ofSameServer = (link: Link, ofSale: Link) => link.server === ofSale.server;

export const DATABASE_SILENCES: Record<string, Fault> = {
  "database: a server's connections silent before a sale's commit": silence(
    'before',
    ofSameServer,
    'silence',
  ),
  "database: every connection silent, as in a failover, after a sale's commit": silence(
    'after',
    () => true,
    'vanish',
  ),
};

export const DATABASE_FAULTS: Record<string, Fault> = {
  'database: every connection cut': cutAll,
  ...Object.fromEntries(
    Object.entries(TRANSACTIONS).map(([name, sends]) => [
      `database: cut between the commit of ${name} and its reply`,
      loseReply(sends),
    ]),
  ),
};
