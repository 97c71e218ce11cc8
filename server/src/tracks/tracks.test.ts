import { expect, it } from 'vitest';
import { openShop, sale } from '../../../test/support/shop';

const RANGE = { period: '202702', prefix: 'AB', startNo: 100, endNo: 199 };

it('lets only one of several overlapping tracks in, even at once', async () => {
  const shop = await openShop({ track: false });
  const replies = await Promise.all(
    [0, 100, 199].map((startNo) => shop.call('POST', '/v1/tracks', { ...RANGE, startNo })),
  );
  const outcomes = replies.map((reply) => reply.json().code ?? 'added');
  expect(outcomes.sort()).toEqual(['added', 'track_overlap', 'track_overlap']);

  await shop.addTrack({ ...RANGE, prefix: 'CD' });
  await shop.addTrack({ ...RANGE, period: '202704' });
  expect((await shop.get('/v1/tracks?period=202702')).items).toHaveLength(2);
});

it('names the track that a new one overlaps', async () => {
  const shop = await openShop({ track: false });
  await shop.addTrack(RANGE);
  expect((await shop.call('POST', '/v1/tracks', { ...RANGE, endNo: 249 })).json()).toMatchObject({
    otherTrack: 'AB00000100–AB00000199',
    detail: expect.stringContaining('overlaps AB00000100–AB00000199'),
  });
});

it('never draws the numbers that another system used', async () => {
  const shop = await openShop({ track: false });
  const { id } = await shop.addTrack({ ...RANGE, firstNo: 120 });
  await shop.post(`/v1/tracks/${id}/start`, { firstNo: 130 });

  expect((await shop.issue()).number).toBe('AB00000130');
  expect((await shop.get('/v1/tracks')).items).toMatchObject([{ nextNo: 131, used: 1, total: 70 }]);
  const rewind = await shop.call('POST', `/v1/tracks/${id}/start`, { firstNo: 100 });
  expect(rewind.json().code).toBe('track_in_use');
});

it('deletes an unused track, and only stops a used one', async () => {
  const shop = await openShop({ track: false });
  const used = await shop.addTrack();
  const unused = await shop.addTrack(RANGE);
  await shop.issue();

  expect((await shop.call('DELETE', `/v1/tracks/${unused.id}`)).statusCode).toBe(204);
  expect((await shop.call('DELETE', `/v1/tracks/${used.id}`)).json().code).toBe('track_in_use');
  await shop.post(`/v1/tracks/${used.id}/stop`);

  expect((await shop.get('/v1/tracks')).items).toMatchObject([{ id: used.id, state: 'stopped' }]);
  expect((await shop.call('POST', '/v1/invoices', sale())).json().code).toBe(
    'no_numbers_available',
  );
});

it("keeps a deleted track's allocated numbers on the books, around a track typed over them", async () => {
  const shop = await openShop({ track: false });
  const { id } = await shop.addTrack(RANGE);
  await shop.call('DELETE', `/v1/tracks/${id}?allocated=true`);
  await shop.addTrack({ ...RANGE, startNo: 120, endNo: 129 });

  expect((await shop.get('/v1/tracks')).items).toMatchObject([{ startNo: 120 }]);
  expect((await shop.get('/v1/periods/202702')).numbers).toMatchObject({ blank: 100 });
});
