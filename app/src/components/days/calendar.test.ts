import { monthAfter, monthBefore, readTypedDay, readTypedTime, weeksOf } from './calendar';

test('a month lies under its weekdays, with a leap day where it has one', () => {
  const weeks = weeksOf('2028-02');
  expect(weeks[0]?.slice(0, 3)).toEqual([null, null, '2028-02-01']);
  expect(weeks.flat().filter(Boolean).at(-1)).toBe('2028-02-29');
  expect(weeksOf('2027-01')[5]?.[0]).toBe('2027-01-31');
});

test('months step across a year and a short month', () => {
  expect(['2026-12', '2027-01', '2027-02'].map(monthAfter)).toEqual([
    '2027-01',
    '2027-02',
    '2027-03',
  ]);
  expect(monthBefore('2027-01')).toBe('2026-12');
});

test.each([
  '2027-01-05',
  ' 2027/1/5',
  '20270105',
  '116.1.5',
  '1160105',
  '１１６／０１／０５',
  '民國 116 年 1 月 5 日',
  '2027年1月5日',
])('%s is 5 January 2027', (typed) => expect(readTypedDay(typed)).toBe('2027-01-05'));

test.each(['', '2027-02-29', '2027-13-01', '1/5', '2027011', '2021101', '1999-01-01', 'today'])(
  '"%s" is no day',
  (typed) => expect(readTypedDay(typed)).toBeNull(),
);

test('a time is read with or without its colon', () => {
  const typed = ['9:30', '930', '０９３０', '14', '123', '2400', '9:60', ''];
  expect(typed.map(readTypedTime).join()).toBe('09:30,09:30,09:30,14:00,01:23,,,');
});
