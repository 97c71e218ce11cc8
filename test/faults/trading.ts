import { setTimeout as sleep } from 'node:timers/promises';
import { saleOnOffer, type Scene } from './faults/fault';
import type { Correction } from './staff';

const TILLS = 192;
/** Tills rest while so many messages await a verdict, which bounds the files on disk. */
const MAX_BACKLOG = 8000;

const SCRIPTS: Correction[][] = [
  ['void'],
  ['refund'],
  ['refund', 'voidRefund', 'void'],
  ['annul', 'void'],
  ['void', 'annul'],
];

/** The shop's daily work, as steps to repeat side by side. In a lull, most tills rest. */
export function tradingSteps(scene: Scene, isLull: () => boolean) {
  const { staff, client, random } = scene;
  let backlog = 0;

  // A few never rest, since most faults need sales to strike.
  const till = (index: number) => async () => {
    const resting = isLull() || backlog > MAX_BACKLOG;
    if (resting) await sleep(100);
    if (!resting || index < 8) await staff.sell();
  };

  async function voidOnOffer() {
    const sale = await sleep(100).then(() => saleOnOffer(scene));
    if (sale) await staff.correct(sale, ['void']);
  }

  async function correctRecent() {
    await sleep(100);
    const sale = random.pick(staff.recentSales().slice(-(10 ** random.int(0, 4))));
    if (sale) await staff.correct(sale, random.pick(SCRIPTS));
  }

  return [
    ...Array.from({ length: TILLS }, (_, index) => till(index)),
    voidOnOffer,
    correctRecent,
    () => sleep(100).then(staff.restock),
    async () => (backlog = await sleep(250).then(client.countInFlight)),
  ];
}
