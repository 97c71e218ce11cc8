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

export const DATABASE_FAULTS: Record<string, Fault> = {
  'database: every connection cut': cutAll,
  ...Object.fromEntries(
    Object.entries(TRANSACTIONS).map(([name, sends]) => [
      `database: cut between the commit of ${name} and its reply`,
      loseReply(sends),
    ]),
  ),
};
