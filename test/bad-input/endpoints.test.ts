import { randomUUID } from 'node:crypto';
import { ENDPOINTS, OPERATION_IDS, SECTIONS } from '@einvoice/core/api/endpoints';
import { addPeriods } from '@einvoice/core/period';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { bring, orderFile, upload } from '../support/imports';
import { goOnline, issueWinner, MEMBER } from '../support/online';
import { refundOutside } from '../support/outside';
import { openPrintShop } from '../support/print-shop';
import { addBranch, BRANCH, seenWith, WITH_BRANCHES } from '../support/sellers';
import { sale, type TestShop } from '../support/shop';
import { endpointsOf, OUTSIDE, send, type Endpoint, type Place } from './requests';
import { BAD_VALUES, badValue, search } from './values';

const PLANNED = { code: 'E0101', reason: '系統忙碌' };

/** Makes the records that a path names, in a state that lets its call go all the way. */
async function idsFor(shop: TestShop, path: string) {
  if (path.includes('sellers/{taxId}')) {
    await shop.call('POST', '/v1/sellers', BRANCH);
    return BRANCH;
  }
  if (path.includes('{taxId}')) return shop.ask('PUT', '/v1/customers/04595252', {});
  if (!path.includes('{id}')) return {};
  if (path.includes('products')) return shop.post('/v1/products', { name: '拿鐵', price: 105 });
  if (path.includes('drafts')) return shop.post('/v1/drafts', sale());
  // Reading a file takes a thread, so only the calls that need a preview get one.
  if (path.endsWith('/input')) return upload(shop, orderFile([]));
  if (path.includes('imports')) return bring(shop, orderFile([`${randomUUID()},拿鐵,1,105`]));
  if (path.includes('outside'))
    return { id: (await refundOutside(shop, { number: 'ZX30000002' })).invoiceId };
  if (path.includes('keys')) {
    await shop.addKey(randomUUID(), 'cashier');
    return (await shop.get('/v1/keys')).items[0];
  }
  if (path.includes('tracks')) {
    const { count } = await shop.db('tracks').count().first();
    const track = await shop.addTrack({
      period: addPeriods('202702', count),
      startNo: 0,
      endNo: 49,
    });
    if (!path.includes('take-back')) return track;
    return shop.post(`/v1/tracks/${track.id}/assign`, { sellerTaxId: BRANCH.taxId, booklets: 1 });
  }
  if (path.includes('/winner/')) {
    const [winner] = (await shop.get('/v1/winners')).items;
    return winner ? { id: winner.invoiceId } : issueWinner(shop);
  }
  if (path.includes('/mail')) return shop.issue(MEMBER);
  const { id, number } = await shop.issue({ type: 'B2B', buyerTaxId: '04595252' });
  const [, refunds] = /^\/v1\/(allowances|offers)/.exec(path) ?? [];
  if (refunds)
    return shop.post(`/v1/invoices/${id}/${refunds}`, { items: [{ seq: 1, amount: 1 }] });
  if (path.includes('print-batches')) return shop.post('/v1/print-batches', {});
  if (path.includes('messages')) {
    shop.turnkey.rejectNext({ ...PLANNED, reference: number });
    await shop.transmit();
    return (await shop.get(`/v1/transmission/messages?invoiceId=${id}`)).items[0];
  }
  if (path.includes('annul')) await shop.transmit();
  return { id, printId: (await shop.post(`/v1/invoices/${id}/prints`)).id };
}

const numbersDrawn = (shop: TestShop) => shop.db.raw('select sum(next_no - first_no) from tracks');

/** Tries each listed bad value in each place, and then generated ones in several places at once. */
async function assail(shop: TestShop, endpoint: Endpoint) {
  const { method, path, places } = endpoint;
  let ids = await idsFor(shop, path);

  async function attempt(changes: [Place, unknown][]) {
    const drawn = method !== 'GET' && (await numbersDrawn(shop));
    const reply = await send(shop, endpoint, ids, changes);
    const call = `${method} ${path} with ${JSON.stringify(changes).slice(0, 300)}`;
    expect(reply.statusCode, call).toBeLessThan(500);
    if (reply.statusCode >= 400) {
      expect(reply.headers['content-type'], call).toContain('application/problem+json');
      if (drawn) expect(await numbersDrawn(shop), call).toEqual(drawn);
    } else if (method !== 'GET') {
      ids = await idsFor(shop, path);
    }
    return reply;
  }

  // Otherwise every bad request would be turned away at the door, for another reason.
  const sound = await attempt(places.filter((at) => at[1] === 'allocated').map((at) => [at, true]));
  expect(sound.statusCode, `${path}: ${sound.body}`).toBeOneOf([200, 201, 202, 204, 409]);
  if (places.length === 0) return;

  for (const place of places) for (const value of BAD_VALUES) await attempt([[place, value]]);
  const changes = fc.array(fc.tuple(fc.constantFrom(...places), badValue), {
    minLength: 1,
    maxLength: 3,
  });
  for (const some of await fc.sample(changes, search(10 * places.length))) await attempt(some);
}

describe('bad input at every endpoint', { timeout: 300_000 }, () => {
  it.each(SECTIONS)('gets no 5xx and uses no number: %s', async (name) => {
    const shop = await openPrintShop({
      track: false,
      env: { ...WITH_BRANCHES, SELLER_TAX_REGISTRATION: '123456789', ...(await goOnline()).env },
    });
    await shop.addTrack({ endNo: 10_099_999 });
    shop.turnkey.ledger.addSentElsewhere(OUTSIDE.invoice);
    if (name === 'Tracks') await addBranch(shop);
    if (name === 'Sellers') shop.key = await shop.addKey('group', 'admin', { allSellers: true });
    const all = endpointsOf(await shop.get('/openapi.json'));
    const ids = OPERATION_IDS.filter((id) => ENDPOINTS[id].section === name);
    const endpoints = ids.map((id) => all.find(({ operationId }) => operationId === id));
    expect(endpoints).not.toEqual([]);

    for (const endpoint of endpoints) {
      await assail(shop, endpoint);
      await shop.db('imports').where({ state: 'reading' }).delete();
    }

    // What was odd but allowed must make messages that Turnkey takes.
    await shop.transmit();
    const faulted = shop.turnkey.log.filter(({ fault }) => fault && fault.code !== PLANNED.code);
    expect(faulted).toEqual([]);
    const first = seenWith(shop, { 'x-seller': shop.env.SELLER_TAX_ID });
    expect(await first.get('/v1/transmission/summary')).toMatchObject({ pending: 0, taken: 0 });
  });
});
