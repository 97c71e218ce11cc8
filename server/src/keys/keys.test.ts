import { describe, expect, it, onTestFinished } from 'vitest';
import { openPremises, runCli } from '../../../test/support/processes';
import { openShop, sale } from '../../../test/support/shop';
import { createServer, type Server } from '../server';

const bearer = (key: string) => ({ authorization: `Bearer ${key}` });

async function statusFor({ app }: Server, key: string, from = {}, headers = {}) {
  const request = { url: '/v1/health', headers: { ...bearer(key), ...headers }, ...from };
  return (await app.inject(request)).statusCode;
}

it('shows a key once, keeps only its hash, and notes its last use', async () => {
  const shop = await openShop();
  const { key } = await shop.post('/v1/keys', { name: ' 櫃台 ', role: 'cashier' });
  const listed = async () => (await shop.get('/v1/keys')).items[0];

  expect(await listed()).toMatchObject({ name: '櫃台', role: 'cashier', lastUsedAt: null });
  expect(await statusFor(shop, key)).toBe(200);
  expect(await listed()).toMatchObject({ lastUsedAt: shop.context.clock().toISOString() });
  expect(JSON.stringify(await shop.db('apiKeys'))).not.toContain(key);
});

it("refuses a taken or empty name, and to revoke the last administrator's key", async () => {
  const shop = await openShop();
  const create = async (name: string) =>
    (await shop.call('POST', '/v1/keys', { name, role: 'admin' })).json().code;
  const [owner] = (await shop.get('/v1/keys')).items;

  expect(await create('owner')).toBe('key_name_taken');
  expect([await create(' '), await create('\0')]).toEqual(['invalid_input', 'invalid_input']);
  expect((await shop.call('DELETE', `/v1/keys/${owner.id}`)).json().code).toBe('last_admin_key');
});

it.each([
  ['revoked', 'DELETE', ''],
  ['rotated', 'POST', '/rotate'],
])('stops a %s key within seconds on another server', async (_, method, action) => {
  const shop = await openShop();
  const other = await createServer(shop.context);
  onTestFinished(() => other.app.close());
  const key = await shop.addKey('till', 'cashier');
  expect(await statusFor(other, key)).toBe(200);

  const [{ id }] = (await shop.get('/v1/keys')).items;
  await shop.call(method, `/v1/keys/${id}${action}`);
  await expect.poll(() => statusFor(other, key), { timeout: 5000 }).toBe(401);
});

describe('a key that rotates itself', () => {
  async function openOwner() {
    const shop = await openShop();
    const [{ id }] = (await shop.get('/v1/keys')).items;
    const rotate = async (by = shop.key) =>
      (await shop.ask('POST', `/v1/keys/${id}/rotate`, undefined, bearer(by))).key;
    // A new server each time, which trusts no key yet.
    async function status(key: string) {
      const server = await createServer(shop.context);
      return statusFor(server, key).finally(() => server.app.close());
    }
    return { shop, rotate, status };
  }

  it('keeps its old secret until it uses the latest new one', async () => {
    const { shop, rotate, status } = await openOwner();
    const lost = await rotate();
    expect(await status(shop.key)).toBe(200);

    const received = await rotate();
    expect(JSON.stringify(await shop.db('apiKeys'))).not.toContain(received);
    expect(await status(lost)).toBe(401);
    expect(await Promise.all([status(received), status(received)])).toEqual([200, 200]);
    expect(await status(shop.key)).toBe(401);
  });

  it('loses both secrets when another key rotates it', async () => {
    const { shop, rotate, status } = await openOwner();
    const unused = await rotate();
    const latest = await rotate(await shop.addKey('partner', 'admin'));

    expect([await status(shop.key), await status(unused)]).toEqual([401, 401]);
    expect(await status(latest)).toBe(200);
  });
});

it('still knows a retry after its key was rotated', async () => {
  const shop = await openShop();
  const sell = (key: string) =>
    shop.ask('POST', '/v1/invoices', sale(), { ...bearer(key), 'idempotency-key': '1001' });
  const first = await sell(await shop.addKey('till', 'cashier'));
  const [{ id }] = (await shop.get('/v1/keys')).items;

  expect(await sell((await shop.post(`/v1/keys/${id}/rotate`)).key)).toEqual(first);
});

describe('wrong keys', () => {
  const LIMITED = [...Array(30).fill(401), 429];
  const forwardedFor = (address: string) => ({ 'x-forwarded-for': address });

  it('are limited by address, whatever the caller claims, and right ones still get in', async () => {
    const shop = await openShop();
    const from = { remoteAddress: '203.0.113.7' };
    const statuses = [];
    for (const tries of LIMITED.keys()) {
      statuses.push(await statusFor(shop, `wrong${tries}`, from, forwardedFor(`192.0.2.${tries}`)));
    }

    expect(statuses).toEqual(LIMITED);
    expect(await statusFor(shop, await shop.addKey('till', 'cashier'), from)).toBe(200);
  });

  it.each([
    ['', '127.0.0.1'],
    ['uniquelocal', '172.18.0.2'],
  ])(
    'are limited for one caller behind the proxy (TRUST_PROXY=%s)',
    async (TRUST_PROXY, remoteAddress) => {
      const shop = await openShop({ env: { TRUST_PROXY } });
      const through = (key: string, caller: string) =>
        statusFor(shop, key, { remoteAddress }, forwardedFor(caller));
      const statuses = [];
      for (const tries of LIMITED.keys()) {
        statuses.push(await through(`wrong${tries}`, '192.168.1.7'));
      }

      expect(statuses).toEqual(LIMITED);
      expect(await through('mistyped', '192.168.1.8')).toBe(401);
      expect(await through(await shop.addKey('till', 'cashier'), '192.168.1.7')).toBe(200);
    },
  );
});

it('manages keys from the command line, before the first start', { timeout: 120_000 }, async () => {
  const { DATABASE_URL, SELLER_TAX_ID } = (await openPremises()).env;
  const keys = (...args: string[]) => runCli({ DATABASE_URL }, 'keys', ...args);
  const json = async (...args: string[]) => JSON.parse((await keys(...args, '--json')).output);

  const created = await json('create', 'owner', '--role', 'admin');
  expect(created).toEqual({ name: 'owner', role: 'admin', key: expect.stringMatching(/^einv_/) });
  expect((await json('rotate', 'owner')).key).not.toBe(created.key);
  const revoke = ['keys', 'revoke', 'owner', '--seller', SELLER_TAX_ID];
  const revoked = await runCli({ DATABASE_URL, SELLER_TAX_ID }, ...revoke);
  expect(revoked).toEqual({ exitCode: 0, output: 'Revoked "owner".\n' });
  expect(await keys('revoke', 'owner')).toEqual({ exitCode: 1, output: 'No such key.\n' });
  expect(await json('list')).toMatchObject([{ name: 'owner', revokedAt: expect.any(String) }]);
});
