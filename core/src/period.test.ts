import { blankReportDueAt, closableFrom, closesAt, uploadDueAt } from './deadline';
import {
  addPeriods,
  isPeriod,
  periodEnd,
  periodOf,
  periodStart,
  rocPeriod,
  rocPeriodLabel,
} from './period';
import { isDate, taiwanDate, taiwanTime } from './time';

test.each([
  ['2027-02-28T15:59:59Z', '2027-02-28', '23:59:59', '202702'],
  ['2027-02-28T16:00:00Z', '2027-03-01', '00:00:00', '202704'],
  ['2026-12-31T16:00:00Z', '2027-01-01', '00:00:00', '202702'],
])('%s is %s %s in Taiwan, in period %s', (instant, date, time, period) => {
  expect([taiwanDate(instant), taiwanTime(instant), periodOf(instant)]).toEqual([
    date,
    time,
    period,
  ]);
});

test('periods follow each other across years', () => {
  expect(addPeriods('202702', -1)).toBe('202612');
  expect(addPeriods('202612', 7)).toBe('202802');
  expect(periodEnd('202612')).toEqual(periodStart('202702'));
  expect(periodStart('202702')).toEqual(new Date('2026-12-31T16:00:00Z'));
});

test('paper and XML use the ROC year', () => {
  expect([rocPeriod('202702'), rocPeriodLabel('202702')]).toEqual(['11602', '116年01-02月']);
});

test('only real periods and days pass', () => {
  expect(['202712', '202701', '202700', '202714', '11602'].filter(isPeriod)).toEqual(['202712']);
  expect(['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-1'].filter(isDate)).toEqual([
    '2028-02-29',
  ]);
});

test('deadlines fall on Taiwan days', () => {
  const justAfterMidnight = '2027-01-06T16:30:00Z';
  expect(uploadDueAt('B2C', justAfterMidnight)).toEqual(new Date('2027-01-09T23:59:59+08:00'));
  expect(uploadDueAt('B2B', justAfterMidnight)).toEqual(new Date('2027-01-14T23:59:59+08:00'));
  expect(closableFrom('202612')).toEqual(new Date('2027-01-03T00:00:00+08:00'));
  expect(closesAt('202612')).toEqual(new Date('2027-01-05T00:00:00+08:00'));
  expect(blankReportDueAt('202612')).toEqual(new Date('2027-01-10T23:59:59+08:00'));
});
