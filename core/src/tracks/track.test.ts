import { acceptTrack, trackLevel } from './track';

const MID_PERIOD = '2027-01-15T02:00:00Z';
const RANGE = { period: '202702', prefix: 'AB', startNo: 0, endNo: 99 };
const level = (changes, now = MID_PERIOD) =>
  trackLevel(
    { ...RANGE, firstNo: 0, lastNo: 99, nextNo: 0, source: 'typed', state: 'active', ...changes },
    now,
  );

test.each([
  [{ nextNo: 90 }, MID_PERIOD, []],
  [{ nextNo: 91 }, MID_PERIOD, ['numbers_low']],
  [{ nextNo: 91, state: 'stopped' }, MID_PERIOD, []],
  [{}, '2027-02-23T23:59:59+08:00', []],
  [{}, '2027-02-24T00:00:00+08:00', ['unused_near_period_end']],
  [{}, '2027-03-01T00:00:00+08:00', []],
  [{ endNo: 98 }, MID_PERIOD, ['not_whole_booklets']],
  [{ endNo: 1_000_099 }, MID_PERIOD, ['unusually_large']],
  [{ endNo: 1_000_099, source: 'csv' }, MID_PERIOD, []],
])('a track with %j at %s warns of %j', (changes, now, warnings) => {
  expect(level(changes, now).warnings).toEqual(warnings);
});

test('numbers used elsewhere count neither as used nor as left', () => {
  expect(level({ firstNo: 40, nextNo: 45 })).toMatchObject({ total: 60, used: 5, remaining: 55 });
  const foreign = [{ startNo: 48, endNo: 60 }];
  expect(level({ lastNo: 49, nextNo: 5, foreign })).toMatchObject({ total: 48, remaining: 43 });
});

test('a typed track is tidied', () => {
  expect(acceptTrack({ ...RANGE, prefix: ' ａb' }, MID_PERIOD)).toEqual({
    ...RANGE,
    firstNo: 0,
    lastNo: 99,
  });
});

test.each([
  { period: '202701' },
  { period: '202612' },
  { prefix: 'A1' },
  { startNo: 0.5 },
  { endNo: 100_000_000 },
  { firstNo: 101 },
  { lastNo: 100 },
])('a typed track is refused for %j', (changes) => {
  expect(() => acceptTrack({ ...RANGE, ...changes }, MID_PERIOD)).toThrow(
    `${Object.keys(changes)}:`,
  );
});
