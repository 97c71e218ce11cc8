import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createDatabase } from '../../dev/database';
import { openShop } from '../support/shop';
import calls from './0.1.0/calls.json' with { type: 'json' };

// Version 0.1.0 made both files: a dump of its database, and the calls that it took and answered.

async function upgradedShop() {
  const database = await createDatabase('released');
  onTestFinished(database.drop);
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(await readFile(new URL('0.1.0/database.sql', import.meta.url), 'utf8'));
  await client.end();

  const env = { DATABASE_URL: database.url };
  const shop = await openShop({ env, track: false, now: '2027-01-15T10:10:00+08:00' });
  shop.key = calls.key;
  return shop;
}

describe('a database of version 0.1.0', () => {
  it('replays its writes, and then has the same records and figures', async () => {
    const shop = await upgradedShop();
    for (const { path, body, key, id } of calls.writes) {
      const reply = await shop.call('POST', path, body, { 'idempotency-key': key });
      expect([reply.statusCode, reply.json().id], path).toEqual([200, id]);
    }
    for (const [path, reply] of Object.entries(calls.reads)) {
      expect(await shop.get(path), path).toMatchObject(reply);
    }
  });

  it('goes on with its numbers, its original, its returns and its failure', async () => {
    const shop = await upgradedShop();
    const [, , business, printed] = (await shop.get('/v1/invoices')).items;
    expect(await shop.issue()).toMatchObject({ number: 'AB10000051' });

    expect((await shop.get(`/v1/invoices/${printed.id}/prints`)).items).toMatchObject([
      { copy: 'original', state: 'recorded', printedBy: 'till' },
      { copy: 'original', state: 'cancelled', printedBy: 'owner' },
    ]);
    const rest = { items: [{ seq: 1, amount: 189 }] };
    expect(await shop.post(`/v1/invoices/${business.id}/allowances`, rest)).toMatchObject({
      items: [{ kind: 'return', quantity: '2', unitPrice: '90' }],
    });

    await shop.post('/v1/transmission/resend');
    await shop.loop.run();
    await shop.turnkey.run();
    expect(shop.turnkey.ledger.find('AB10000050')).toMatchObject({ state: 'issued' });
  });
});
