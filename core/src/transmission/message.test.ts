import { adviceKey, isDuplicate } from './error-advice';
import { verdictDueAt, waitsFor } from './message';
import { settlementsOf } from './settlement';

const queued = (text: string, state = 'taken') => {
  const [type, allowanceId = null] = text.split(' ');
  return { type, allowanceId, state } as Parameters<typeof waitsFor>[0];
};

describe('the order of messages about one invoice', () => {
  it.each([
    ['F0501', 'F0401', true],
    ['F0501', 'G0501 a', true],
    ['G0401 a', 'F0401', true],
    ['G0501 a', 'G0401 a', true],
    ['G0401 b', 'G0401 a', false],
    ['G0401 b', 'G0501 a', true],
    ['G0501 a', 'F0501', false],
  ])('%s behind %s waits: %s', (message, earlier, waits) => {
    expect(waitsFor(queued(message), queued(earlier))).toBe(waits);
    expect(waitsFor(queued(message), queued(earlier, 'failed'))).toBe(waits);
    expect(waitsFor(queued(message), queued(earlier, 'uploaded'))).toBe(false);
  });
});

it('lets only a failed or unanswered message be settled, and only an issue be abandoned', () => {
  const choices = (type: string, state: string) =>
    settlementsOf({ id: '1', ...queued(type, state) }, []);
  expect(choices('G0401', 'failed')).toEqual(['uploaded', 'abandoned']);
  expect(choices('E0402', 'taken')).toEqual(['uploaded']);
  expect(choices('F0401', 'pending')).toEqual([]);
});

it.each([
  ['F0401', '15T10:00', true, '15T12:00'],
  ['E0402', '15T10:00', false, '15T12:00'],
  ['F0401', '15T10:00', false, '16T03:00'],
  ['F0401', '15T23:50', false, '17T03:00'],
] as const)(
  'expects the verdict on %s taken at %s (database: %s) by %s',
  (type, taken, hasDatabase, due) => {
    const at = (time: string) => new Date(`2027-01-${time}:00+08:00`);
    expect(verdictDueAt(type, at(taken), hasDatabase)).toEqual(at(due));
  },
);

it('has advice for known codes alone', () => {
  expect(['E0310', '-003', 'E7777', null].map(adviceKey)).toEqual([
    'certificate',
    'sender_missing',
    null,
    null,
  ]);
  expect(['E0201', 'E1003', 'E0001', null].map(isDuplicate)).toEqual([true, true, false, false]);
});
