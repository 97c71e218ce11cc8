import { once } from 'node:events';
import { get } from 'node:http';
import fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { FrontDoor } from './front-door';

async function setUp() {
  const sales = [];
  const server = fastify()
    .get('/', () => sales)
    .post('/', (request) => ({ count: sales.push(request.body) }));
  const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  const door = new FrontDoor(serverUrl);
  const url = await door.open();
  onTestFinished(async () => {
    door.close();
    await server.close();
  });
  const call = async (init?: RequestInit) => (await fetch(url, init)).json();
  const sell = (signal?: AbortSignal) => call({ method: 'POST', body: 'tea', signal });
  return { door, url, call, sell };
}

test('cuts one reply after the server has acted', async () => {
  const { door, call, sell } = await setUp();
  door.loseNextReply('cut');

  expect(await call()).toEqual([]);
  await expect(sell()).rejects.toThrow('terminated');
  expect(await sell()).toEqual({ count: 2 });
});

test('leaves one request unanswered after the server has acted', async () => {
  const { door, call, sell } = await setUp();
  const patience = new AbortController();
  door.loseNextReply('silence');
  const unanswered = sell(patience.signal);
  await expect.poll(call).toEqual(['tea']);
  expect(await sell()).toEqual({ count: 2 });

  patience.abort();
  await expect(unanswered).rejects.toThrow('aborted');
});

test('carries on when a caller leaves before its reply', async () => {
  const { door, call, sell } = await setUp();
  door.http.once('request', (incoming) => incoming.on('end', () => incoming.socket.destroy()));

  await expect(sell()).rejects.toThrow('fetch failed');
  await expect.poll(call).toEqual(['tea']);
});

test('passes nothing on while offline', async () => {
  const { door, sell } = await setUp();
  door.offline = true;
  await expect(sell()).rejects.toThrow('fetch failed');

  door.offline = false;
  expect(await sell()).toEqual({ count: 1 });
});

test('answers only on loopback, and only under its own name', async () => {
  const { door, url } = await setUp();
  const [reply] = await once(get(url, { headers: { host: 'shop.example' } }), 'response');

  expect(reply.statusCode).toBe(403);
  expect(door.http.address()).toMatchObject({ address: '127.0.0.1' });
});
