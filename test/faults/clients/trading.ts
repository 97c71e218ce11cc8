import { setTimeout as sleep } from 'node:timers/promises';
import { saleOnOffer, type Scene } from '../faults/fault';
import { useDraft } from './drafts';
import { orderThroughEcpay } from './ecpay';
import { importOrders } from './imports';
import type { Correction } from './staff';

const TILLS = 192;
const DRAFTERS = 8;
const WEB_SHOPS = 4;
/**
 * Tills rest while so many messages await a verdict, or sales their webhook. That bounds the files
 * on disk, and has the notices leave among the faults instead of after them.
 */
const MAX_BACKLOG = 8000;
/** A file has these orders, and one more for every 20 invoices since the last file. */
const FEWEST_ORDERS = 20;

const SCRIPTS: Correction[][] = [
  ['void'],
  ['refund'],
  ['refund', 'voidRefund', 'void'],
  ['annul', 'void'],
  ['void', 'annul'],
];

/** The shop's daily work, as steps to repeat side by side. In a lull, most tills rest. */
export function tradingSteps(scene: Scene, isLull: () => boolean) {
  const { staff, client, receivers, random } = scene;
  const { sales } = staff.journal;
  let backlog = 0;
  let salesAtLastFile = 0;
  const isResting = () => isLull() || backlog > MAX_BACKLOG;

  // A few never rest, since most faults need sales to strike.
  const till = (index: number) => async () => {
    const resting = isResting();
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

  // On a slow machine, hardly any of the sales above has its verdict yet.
  async function annulUploaded() {
    await sleep(500);
    const { items } = await client.get('invoices?transmission=uploaded&limit=20');
    const ids = new Set(items.map(({ id }) => id));
    const sale = staff.recentSales().findLast(({ id, corrections }) => ids.has(id) && !corrections);
    if (sale) await staff.correct(sale, ['annul']);
  }

  const paced = (step: (scene: Scene) => Promise<void>) => () =>
    sleep(isResting() ? 1000 : 100).then(() => step(scene));

  async function importFile() {
    const count = FEWEST_ORDERS + Math.floor((sales.length - salesAtLastFile) / 20);
    salesAtLastFile = sales.length;
    await importOrders(scene, count);
  }

  async function measureBacklog() {
    await sleep(500);
    const { salesAnnounced } = await receivers.ask('counts');
    backlog = Math.max(await client.countInFlight(), sales.length - salesAnnounced);
  }

  return [
    ...Array.from({ length: TILLS }, (_, index) => till(index)),
    ...Array.from({ length: DRAFTERS }, () => paced(useDraft)),
    ...Array.from({ length: WEB_SHOPS }, () => paced(orderThroughEcpay)),
    paced(importFile),
    voidOnOffer,
    correctRecent,
    annulUploaded,
    () => sleep(500).then(staff.restock),
    measureBacklog,
  ];
}
