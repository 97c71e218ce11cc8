import { earlierDays } from './earlier-days';

const NOW = '2027-01-15T10:00:00+08:00';

test('earlier days reach back to the last sale, the upload deadline or the start of the period', () => {
  expect(earlierDays(NOW, '2027-01-13T23:00:00+08:00')).toEqual(['2027-01-14', '2027-01-13']);
  expect(earlierDays(NOW, '2027-01-15T00:00:00+08:00')).toEqual([]);
  expect(earlierDays(NOW, null).at(-1)).toBe('2027-01-08');
  expect(earlierDays('2027-03-02T10:00:00+08:00', NOW)).toEqual(['2027-03-01']);
});
