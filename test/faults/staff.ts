import assert from 'node:assert';
import type { MessageType } from '@einvoice/core/api/message';
import { addPeriods, periodOf } from '@einvoice/core/period';
import type { Journal, Sale } from './journal';
import type { Rig } from './rig/rig';
import { Tally } from './tally';

const RECENT_SALES = 10_000;
const REASON = { reason: '打錯' };

const CORRECTIONS = {
  void: { path: 'invoices/:invoice/void', body: REASON, messages: ['F0501'] },
  annul: { path: 'invoices/:invoice/annul', body: REASON, messages: ['F0701', 'F0401'] },
  refund: {
    path: 'invoices/:invoice/allowances',
    body: { items: [{ seq: 1, amount: 1 }] },
    messages: ['G0401'],
  },
  voidRefund: { path: 'allowances/:allowance/void', body: REASON, messages: ['G0501'] },
} satisfies Record<string, { path: string; body: object; messages: MessageType[] }>;

export type Correction = keyof typeof CORRECTIONS;

/** What the shop's people do, with a journal of all that the servers acknowledged. */
export function createStaff({ client, clock }: Rig, trackSize: number) {
  const journal: Journal = { tracks: [], sales: [] };
  const numbersLeft = new Tally();
  let requests = 0;

  /** A request that has yet to be sent. */
  function newOrder() {
    const total = (requests += 1);
    const items = [{ description: '拿鐵', quantity: 1, unitPrice: total }];
    const body = JSON.stringify({ type: 'B2C', items });
    return { total, path: 'invoices', body, idempotencyKey: `sale ${total}` };
  }

  /** Sends the order to each of these servers at once. Answers that differ make two entries. */
  async function sell(order = newOrder(), servers: (number | undefined)[] = [undefined]) {
    const replies = await Promise.all(servers.map((server) => client.insist({ ...order, server })));
    for (const [{ status, body }] of Map.groupBy(replies, ({ body }) => body.number).values()) {
      assert(status < 300, `A sale was refused: ${body.detail}`);
      const { id, number, randomCode, period } = body;
      const issuedAt = Date.parse(body.issuedAt);
      journal.sales.push({ id, number, issuedAt, randomCode, total: order.total });
      numbersLeft.add(period, -1);
    }
  }

  /** Does these in turn, until the rules refuse one. A sale is only ever taken up once. */
  async function correct(sale: Sale, script: Correction[]) {
    if (sale.corrections) return;
    sale.corrections = [];
    let allowanceId = '';
    for (const name of script) {
      const { path, body, messages } = CORRECTIONS[name];
      const { status, body: answer } = await client.insist({
        path: path.replace(':invoice', sale.id).replace(':allowance', allowanceId),
        body: JSON.stringify(body),
        idempotencyKey: `${name} ${sale.total}`,
      });
      if (['period_over', 'not_uploaded'].includes(answer.obstacle)) return;
      assert(status < 300, `The ${name} of ${sale.number} was refused: ${answer.detail}`);
      sale.corrections.push(...messages);
      if (name === 'refund') [allowanceId, sale.allowanceNumber] = [answer.id, answer.number];
      if (name === 'void') sale.withdrawn = ['pending', 'withdrawn'].includes(answer.transmission);
    }
  }

  async function addTrack(period: string) {
    const startNo = 10_000_000 + journal.tracks.length * trackSize;
    const track = { period, prefix: 'AB', startNo, endNo: startNo + trackSize - 1 };
    const { status, body } = await client.insist({ path: 'tracks', body: JSON.stringify(track) });
    // It overlaps itself when the first reply was lost.
    assert(status === 201 || body.code === 'track_overlap', `A track was refused: ${body.detail}`);
    journal.tracks.push(track);
    numbersLeft.add(period, trackSize);
  }

  async function restock() {
    for (const period of [0, 1].map((ahead) => addPeriods(periodOf(clock()), ahead))) {
      if (numbersLeft.of(period) < trackSize / 4) await addTrack(period);
    }
  }

  const recentSales = () => journal.sales.slice(-RECENT_SALES);
  return { journal, recentSales, newOrder, sell, correct, restock };
}

export type Staff = ReturnType<typeof createStaff>;
