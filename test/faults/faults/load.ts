import { until } from '../waiting';
import type { Fault } from './fault';

const PADDING = ' '.repeat(8 * 2 ** 20);
const BURST = 6;

/** It counts if a sale is told to come back later. They all do, with the same keys. */
const overload: Fault = ({ staff, client, fleet }) =>
  until(async () => {
    const [server] = fleet.listening();
    const orders = Array.from({ length: BURST }, () => staff.newOrder());
    const replies = await Promise.all(
      orders.map((order) => client.attempt({ ...order, body: order.body + PADDING, server })),
    );
    await Promise.all(orders.map((order) => staff.sell(order)));
    return replies.some(
      (reply) =>
        reply?.status === 503 && reply.headers['retry-after'] && reply.body.detail.includes('busy'),
    );
  });

export const LOAD_FAULTS: Record<string, Fault> = {
  'load: more than a server can take': overload,
  'load: one sale sent to all three servers at once': ({ staff, fleet }) =>
    staff.sell(staff.newOrder(), fleet.all).then(() => true),
};
