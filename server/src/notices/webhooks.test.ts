import { expect, it } from 'vitest';
import { currentTrack, openServerProcess, startServer } from '../../../test/support/processes';
import { openMailSink, openWebhookReceiver } from '../../../test/support/receivers';
import { openShop, sale } from '../../../test/support/shop';

/** On today's date, since a receiver refuses a signature that is not fresh. */
async function setUp(env = {}) {
  const receiver = await openWebhookReceiver();
  const now = new Date().toISOString();
  const shop = await openShop({ now, track: false, env: { ...receiver.env, ...env } });
  await shop.addTrack(currentTrack());
  await shop.listen();
  return { shop, receiver };
}

it('posts each step of an invoice, signed', async () => {
  const { shop, receiver } = await setUp();
  const { id, number, issuedAt } = await shop.issue({ orderId: 'A-1' });
  await shop.transmit();

  const { events } = await shop.invoice(id);
  const types = events.map(({ subject, to }) => `${subject}.${to}`).sort();
  expect(types).toContain('F0401.uploaded');
  await expect.poll(() => receiver.calls.map(({ type }) => type).sort()).toEqual(types);
  expect(receiver.calls.find(({ type }) => type === 'invoice.issued')).toMatchObject({
    timestamp: issuedAt,
    data: { invoiceId: id, invoiceNumber: number, orderId: 'A-1', by: 'owner' },
  });
});

it('tries again under the same id, waiting longer each time, and follows no redirect', async () => {
  const { shop, receiver } = await setUp();
  receiver.answer = 500;
  await shop.issue();
  await expect.poll(() => receiver.calls.length).toBe(1);
  receiver.answer = 307;
  await expect.poll(() => receiver.calls.length).toBe(2);
  receiver.answer = 200;
  await expect.poll(() => receiver.calls.map(({ answer }) => answer)).toEqual([500, 307, 200]);

  const [first, second, third] = receiver.calls;
  expect(new Set(receiver.calls.map(({ id }) => id)).size).toBe(1);
  expect(second.receivedAt - first.receivedAt).toBeGreaterThanOrEqual(2000);
  expect(third.receivedAt - second.receivedAt).toBeGreaterThanOrEqual(4000);
});

it('delivers what a killed server was in the middle of', { timeout: 120_000 }, async () => {
  const [receiver, sink] = [await openWebhookReceiver(), await openMailSink()];
  const { env, server, post } = await openServerProcess({ ...receiver.env, ...sink.env });
  receiver.answer = 'silence';
  sink.mood = 'silent';
  await post('/v1/invoices', sale({ buyerEmail: 'buyer@example.com' }));
  await expect.poll(() => receiver.calls.length).toBe(1);
  // Sales go on while both hang.
  expect((await post('/v1/invoices', sale())).status).toBe(201);

  server.child.kill('SIGKILL');
  await server.exitCode;
  receiver.answer = 204;
  sink.mood = 'accepting';
  await startServer(env);

  const taken = () => receiver.calls.filter(({ answer }) => answer === 204);
  await expect
    .poll(
      () =>
        taken()
          .map(({ data }) => data.invoiceNumber)
          .sort(),
      { timeout: 60_000 },
    )
    .toEqual(['AB10000000', 'AB10000001']);
  expect(taken().map(({ id }) => id)).toContain(receiver.calls[0].id);
  await expect.poll(() => sink.mails.length).toBe(1);
});

it('tells of a thousand sales, once each', { timeout: 180_000 }, async () => {
  const sink = await openMailSink();
  const { shop, receiver } = await setUp(sink.env);
  for (let round = 0; round < 4; round++) {
    await Promise.all(
      Array.from({ length: 250 }, () => shop.issue({ buyerEmail: 'buyer@example.com' })),
    );
  }

  await expect
    .poll(() => [receiver.calls.length, sink.mails.length], { timeout: 150_000 })
    .toEqual([1000, 1000]);
  expect(new Set(receiver.calls.map(({ data }) => data.invoiceNumber)).size).toBe(1000);
  expect(new Set(sink.mails.map(({ subject }) => subject)).size).toBe(1000);
});

it('sets no queue up for a shop with neither mail nor webhooks', async () => {
  const shop = await openShop();
  await shop.issue({ buyerEmail: 'buyer@example.com' });

  expect(await shop.db('pgNamespace').where({ nspname: 'pgboss' })).toEqual([]);
});
