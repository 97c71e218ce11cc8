import { setTimeout as sleep } from 'node:timers/promises';
import type { Moment } from '../rig/database-proxy';
import type { DiskTrap } from '../server/conditions';
import { until } from '../waiting';
import { TRANSACTIONS, type Fault } from './fault';

const atDisk =
  (trap: DiskTrap): Fault =>
  ({ fleet }) => {
    const { sprung, kills } = fleet.seen;
    const before = sprung.of(trap);
    const disarm = fleet.arm(trap);
    return until(() => sprung.of(trap) > before)
      .finally(disarm)
      .then((struck) => struck && until(() => fleet.seen.kills > kills));
  };

const atCommit =
  (when: Moment['when'], transaction: keyof typeof TRANSACTIONS): Fault =>
  async ({ proxy, fleet }) => {
    const link = await proxy.holdAt({ when, sends: TRANSACTIONS[transaction] });
    return link && fleet.kill(link.server);
  };

const atRandom: Fault = async ({ fleet, random }) => {
  await sleep(random.int(0, 300));
  return fleet.kill(random.pick(fleet.all));
};

export const RANDOM_KILL = 'kill -9 at a random moment';

export const KILLS: Record<string, Fault> = {
  [RANDOM_KILL]: atRandom,
  'kill -9 in a sale: number drawn, not committed': atCommit('before', 'a sale'),
  'kill -9 in a sale: committed, not answered': atCommit('after', 'a sale'),
  'kill -9 in hand-off: file half written': atDisk('die writing'),
  'kill -9 in hand-off: file synced, name not committed': atCommit('before', "a file's name"),
  'kill -9 in hand-off: name committed, file not moved': atDisk('die before offer'),
  'kill -9 in hand-off: file moved into SRC': atDisk('die after offer'),
  'kill -9 in hand-off: pickup seen, not committed': atCommit('before', 'a pickup'),
  'kill -9 in hand-off: verdict read, not committed': atCommit('before', 'a verdict'),
  'kill -9 in hand-off: verdict committed, file not noted': atCommit('after', 'a verdict'),
  'kill -9 in withdrawal: intent not committed': atCommit('before', 'an intent to withdraw'),
  'kill -9 in withdrawal: intent committed, file not moved': atDisk('die before withdrawal'),
  'kill -9 in withdrawal: file moved, not committed': atDisk('die after withdrawal'),
  'kill -9 in withdrawal: committed, not answered': atCommit('after', 'a withdrawal'),
  'kill -9 in a draft: issued, not answered': atCommit('after', "a draft's invoice"),
  'kill -9 in an import: preview not committed': atCommit('before', "an import's preview"),
  'kill -9 in an import: some orders issued, none noted': atCommit('after', 'an imported invoice'),
  'kill -9 in ECPay: Issue committed, not answered': atCommit('after', "ECPay's Issue"),
  'kill -9 in ECPay: Allowance committed, not answered': atCommit('after', "ECPay's Allowance"),
  'kill -9 in notices: events taken, not committed': atCommit('before', 'the queuing of notices'),
};
