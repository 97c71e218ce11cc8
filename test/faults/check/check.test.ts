import { readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { closesAt } from '@einvoice/core/deadline';
import { DAY } from '@einvoice/core/time';
import { sourceDir } from '@einvoice/server/turnkey/folders';
import { describe, expect, it } from 'vitest';
import { addBranch, BRANCH, WITH_BRANCHES } from '../../support/sellers';
import { line, openShop } from '../../support/shop';
import { orderIdOf, type Holding, type Purchase, type Sale } from '../journal';
import { Inbox } from '../receivers/inbox';
import { mailWording, webhookWording } from '../receivers/wording';
import { readBooks, type Entry } from './books';
import { check } from './check';

type Notice = [id: string, wording: string];

interface Harm {
  /** To the first invoice's file, while it lies in SRC. */
  file?(path: string): unknown;
  /** To the finished records. */
  records?(sales: Sale[], log, books: Entry[], tracks: Holding[]): unknown;
  /** To what the receivers were sent. */
  notices?(sent: { webhooks: Notice[]; mail: Notice[] }): unknown;
}

const HEAD = { taxId: '12345675', name: '範例咖啡有限公司' };
const PURCHASES: Purchase[] = [
  { total: 10, seller: HEAD, via: 'import' },
  { total: 20, seller: HEAD, via: 'till' },
  { total: 30, seller: HEAD, via: 'till', buyerEmail: 'buyer@example.com' },
];

/**
 * Three sales, of which the last is voided once uploaded, a booklet that a branch leaves unused, and
 * then the period's close.
 */
async function trade(harm: Harm) {
  const shop = await openShop({ track: false, env: WITH_BRANCHES });
  await addBranch(shop);
  shop.turnkey.addSender(BRANCH.taxId);
  const { id, period, prefix } = await shop.addTrack({ startNo: 0, endNo: 99 });
  await shop.post(`/v1/tracks/${id}/assign`, { sellerTaxId: BRANCH.taxId, booklets: 1 });
  const tracks = [
    { period, prefix, startNo: 0, endNo: 49, seller: HEAD },
    { period, prefix, startNo: 50, endNo: 99, seller: BRANCH },
  ];
  const sales: Sale[] = [];
  for (const purchase of PURCHASES) {
    const request = { items: [line(purchase.total)], orderId: orderIdOf(purchase) };
    const { id, number, randomCode, issuedAt } = await shop.issue(request);
    sales.push({ ...purchase, id, number, randomCode, issuedAt: Date.parse(issuedAt) });
  }
  await shop.scheduler.run();
  const source = sourceDir(shop.env.TURNKEY_DIR, 'F0401');
  harm.file?.(join(source, readdirSync(source).sort()[0]));
  await shop.transmit();
  await shop.post(`/v1/invoices/${sales[2].id}/void`, { reason: '打錯' });
  sales[2].corrections = ['F0501'];
  await shop.runUntil(closesAt('202702'));
  await shop.transmit();

  const webhooks: Notice[] = [];
  for (const sale of sales) {
    const { number: invoiceNumber, orderId, events } = await shop.invoice(sale.id);
    for (const event of events) {
      const data = { ...event, invoiceNumber, orderId, sellerTaxId: HEAD.taxId };
      webhooks.push([`${webhooks.length}`, webhookWording(`${event.subject}.${event.to}`, data)]);
    }
  }
  const { items } = await shop.get('/v1/invoices');
  const books = await Array.fromAsync(readBooks([HEAD], () => items));
  return { shop, tracks, sales, books, webhooks };
}

const mailOf = (verb: string): Notice => [
  verb,
  mailWording('buyer@example.com', `${HEAD.name} 電子發票${verb}通知 AB00000002`),
];

function inboxWith(notices: Notice[]) {
  const inbox = new Inbox();
  for (const notice of notices) inbox.take(...notice);
  return inbox;
}

async function problemsAfter(harm: Harm) {
  const { shop, tracks, sales, books, webhooks } = await trade(harm);
  const [log, mail] = [[...shop.turnkey.log], [mailOf('開立'), mailOf('作廢')]];
  harm.records?.(sales, log, books, tracks);
  harm.notices?.({ webhooks, mail });
  return check(
    { tracks, sales },
    {
      ...{ books, db: shop.db, turnkey: { log, ledger: shop.turnkey.ledger } },
      ...{ webhooks: inboxWith(webhooks), mail: inboxWith(mail) },
    },
  );
}

const HARMS: [string, Harm, ...string[]][] = [
  ['a lost file', { file: rmSync }, 'AB00000000 is missing after nothing'],
  ['half a file', { file: (path) => truncateSync(path, 300) }, 'was refused: Not XML'],
  [
    'a file sent twice',
    { file: (path) => writeFileSync(`${path}.again`, readFileSync(path)) },
    'AB00000000 is issued after F0401 F0401',
  ],
  [
    'a void ahead of its invoice',
    { records: (_, log) => log.reverse() },
    'AB00000002 is voided after F0501 F0401',
  ],
  [
    'a withdrawn invoice that stays issued',
    { records: ([first]) => Object.assign(first, { corrections: ['F0501'], withdrawn: true }) },
    'AB00000000 is issued after F0401, and should be voided',
  ],
  ['a skipped number', { records: (sales) => sales.splice(1, 1) }, 'AB00000001 was skipped'],
  [
    'an invoice that no client was told of',
    { records: (sales) => sales.pop() },
    'AB00000002 went to no client',
  ],
  [
    'a repeated number',
    { records: (sales) => sales.push({ ...sales[0], total: 40 }) },
    'AB00000000 was given to two sales',
  ],
  [
    'a retry that made a second invoice',
    { records: ([first, second]) => (second.total = first.total) },
    'AB00000001 is a second invoice',
  ],
  [
    "another sale's content",
    { records: ([first]) => (first.total += 1) },
    'AB00000000 holds another sale',
  ],
  [
    'a random code that is not on the buyer’s paper',
    { records: ([first]) => (first.randomCode = '0000') },
    'AB00000000 holds another sale',
  ],
  [
    'a time that is not on the buyer’s paper',
    { records: ([first]) => (first.issuedAt -= 1000) },
    'AB00000000 holds another sale',
  ],
  [
    'an invoice that the servers have lost',
    { records: (_sales, _log, books) => books.pop() },
    'AB00000000 is not in the books',
  ],
  [
    'an invoice that the servers list twice',
    { records: (_sales, _log, books) => books.push(books[0]) },
    'AB00000002 is in the books, and no client',
  ],
  [
    'a void that the servers have lost',
    { records: (_sales, _log, [last]) => (last.status = 'issued') },
    'AB00000002 is wrongly issued in the books',
  ],
  [
    'time running backwards',
    { records: ([first]) => (first.issuedAt += 1) },
    'AB00000001 is dated before',
  ],
  [
    "a number from another period's track",
    { records: ([first]) => (first.issuedAt -= 30 * DAY) },
    'AB00000000 is outside its period',
  ],
  [
    'a sale that went to another seller',
    { records: ([first]) => (first.seller = BRANCH) },
    'AB00000000 is in the books of 12345675',
    "AB00000000 is from another seller's booklet",
  ],
  [
    'numbers that reached the platform as another seller’s',
    {
      records: (_sales, _log, _books, [own, lent]) => ([own.seller, lent.seller] = [BRANCH, HEAD]),
    },
    "AB00000000 is 12345675's on the platform",
    "AB00000050 is 04595257's on the platform",
  ],
  [
    'an invoice that names another order',
    { records: ([first]) => (first.via = 'ECPay') },
    'AB00000000 is for the wrong order',
  ],
  [
    'a refund that the history lacks',
    { records: ([first]) => (first.corrections = ['G0401']) },
    'AB00000000 has the history "invoice.issued", not',
  ],
  [
    'dropped notices',
    { notices: ({ webhooks, mail }) => [webhooks.pop(), mail.pop()] },
    'A webhook never came: AB00000002 F0501.uploaded',
    'A mail never came: 範例咖啡有限公司 電子發票作廢通知 AB00000002',
  ],
  [
    'repeats under a new id',
    { notices: (sent) => Object.values(sent).map((some) => some.push(['new', some[0][1]])) },
    'A webhook was repeated under another id: AB00000000 invoice.issued',
    'A mail was repeated under another id',
  ],
  [
    'two notices under one id',
    { notices: (sent) => Object.values(sent).map((some) => (some[1][0] = some[0][0])) },
    "A webhook had another's id",
    "A mail had another's id",
  ],
  [
    'notices that name the wrong seller or buyer',
    {
      notices({ webhooks: [webhook], mail: [mail] }) {
        webhook[1] = webhook[1].replace(HEAD.taxId, BRANCH.taxId);
        mail[1] = mail[1].replace('buyer@', 'stranger@');
      },
    },
    'Nobody was owed 1 of the webhooks',
    'Nobody was owed 1 of the mails',
  ],
];

describe('the check after a run', () => {
  it('passes sound records, and notices that came twice under one id', async () => {
    const repeat = (sent: object) => Object.values(sent).forEach((some) => some.push(some[0]));
    expect(await problemsAfter({ notices: repeat })).toEqual([]);
  });

  it.each(HARMS)('finds %s', async (_, harm, ...problems) => {
    expect(await problemsAfter(harm)).toEqual(
      expect.arrayContaining(problems.map((problem) => expect.stringContaining(problem))),
    );
  });
});
