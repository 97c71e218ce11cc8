import assert from 'node:assert';
import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import type { MessageType } from '@einvoice/core/api/message';
import { orderIdOf, type Journal, type Party, type Purchase, type Sale } from '../journal';
import type { Rig } from '../rig/rig';
import { Tally } from '../tally';
import { restocking } from './stock';

const PURCHASES_PER_ADDRESS = 20;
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

export const saleBody = (purchase: Purchase) => ({
  type: 'B2C',
  orderId: orderIdOf(purchase),
  buyerEmail: purchase.buyerEmail,
  items: [{ description: '拿鐵', quantity: 1, unitPrice: purchase.total }],
});

/** A request for an invoice that has yet to be sent. */
interface Order {
  purchase: Purchase;
  path: string;
  body: string;
  idempotencyKey?: string;
}

/** What the shop's people do, with a journal of all that the servers acknowledged. */
export function createStaff(rig: Rig, trackSize: number) {
  const { client, sellers } = rig;
  const journal: Journal = { tracks: [], sales: [] };
  /** What the journal does not show, for the summary. */
  const done = new Tally();
  let purchases = 0;

  function newPurchase(via: Purchase['via'], seller?: Party): Purchase {
    const total = (purchases += 1);
    const buyerEmail = total % PURCHASES_PER_ADDRESS ? undefined : `buyer${total}@example.com`;
    return { total, via, buyerEmail, seller: seller ?? sellers[total % sellers.length] };
  }

  function newOrder(seller?: Party) {
    const purchase = newPurchase('till', seller);
    const body = JSON.stringify(saleBody(purchase));
    const idempotencyKey = `sale ${purchase.total}`;
    return { purchase, path: 'invoices', body, idempotencyKey, seller: purchase.seller };
  }

  function note(purchase: Purchase, { id, number, randomCode, issuedAt }: InvoiceSummary) {
    const { total, via, seller, buyerEmail } = purchase;
    const time = Date.parse(issuedAt);
    const sale: Sale = { total, via, seller, buyerEmail, id, number, randomCode, issuedAt: time };
    journal.sales.push(sale);
    return sale;
  }

  /** For answers that give only an invoice's id. Those that differ make two entries. */
  async function noteInvoices(purchase: Purchase, ids: string[]) {
    for (const id of new Set(ids)) {
      const invoice = await client.get(`invoices/${id}`, purchase.seller);
      assert(invoice.number, `Invoice ${id} is not its seller's`);
      note(purchase, invoice);
    }
  }

  /** Sends the order to each of these servers at once. Answers that differ make two entries. */
  async function sell(order: Order = newOrder(), servers: (number | undefined)[] = [undefined]) {
    const { seller } = order.purchase;
    const replies = await Promise.all(
      servers.map((server) => client.insist({ ...order, seller, server })),
    );
    for (const [{ status, body }] of Map.groupBy(replies, ({ body }) => body.number).values()) {
      assert(status < 300, `A sale was refused: ${body.detail}`);
      note(order.purchase, body);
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
        seller: sale.seller,
      });
      if (['period_over', 'not_uploaded'].includes(answer.obstacle)) return;
      assert(status < 300, `The ${name} of ${sale.number} was refused: ${answer.detail}`);
      sale.corrections.push(...messages);
      if (name === 'refund') [allowanceId, sale.allowanceNumber] = [answer.id, answer.number];
      if (name === 'void') sale.withdrawn = ['pending', 'withdrawn'].includes(answer.transmission);
    }
  }

  return {
    ...{ journal, done, newPurchase, newOrder, note, noteInvoices, sell, correct },
    recentSales: () => journal.sales.slice(-RECENT_SALES),
    restock: restocking(rig, journal.tracks, trackSize),
  };
}

export type Staff = ReturnType<typeof createStaff>;
