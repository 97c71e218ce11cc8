import { annulObstacle, checkReason, voidObstacle } from './voiding';

const NOW = '2027-01-15T02:00:00Z';
const TERMS = { role: 'admin', voidUntil: 'period_end', filedAt: null };

test.each([
  [{}, null, null],
  [{ transmission: 'pending' }, null, 'not_uploaded'],
  [{ status: 'voided' }, 'voided', null],
  [{ period: '202612' }, 'period_over', 'period_over'],
  [{ allowances: [{ status: 'issued' }] }, 'has_allowance', 'has_allowance'],
  [{ allowances: [{ status: 'voided' }] }, null, null],
])('with %j, a void meets %s and an annulment %s', (changes, toVoid, toAnnul) => {
  const invoice = {
    status: 'issued',
    period: '202702',
    transmission: 'uploaded',
    allowances: [],
    ...changes,
  };
  expect([voidObstacle(invoice, NOW, TERMS), annulObstacle(invoice, NOW)]).toEqual([
    toVoid,
    toAnnul,
  ]);
});

test('a reason has 1 to 20 characters', () => {
  expect(() => checkReason('𩸽'.repeat(10))).not.toThrow();
  expect(() => checkReason(`${'錯'.repeat(19)}😀`)).toThrow('an emoji as two');
  expect(() => checkReason('錯'.repeat(21))).toThrow('at most 20');
  expect(() => checkReason('  ')).toThrow('required');
});
