import { pbkdf2Sync } from 'node:crypto';
import { awayTooLong, waitAfter } from './lock-rules';
import { hashPasscode, newSalt } from './passcode-hash';

test('the hash is salted PBKDF2-SHA256', async () => {
  const salt = newSalt();
  const expected = pbkdf2Sync('135790', salt, 10_000, 32, 'sha256').toString('hex');
  expect(await hashPasscode('135790', salt)).toBe(expected);
  expect(newSalt()).not.toBe(salt);
});

test('the fifth failure waits 60 s, and each further one twice as long', () => {
  expect([1, 4, 5, 6, 7].map(waitAfter)).toEqual([0, 0, 60_000, 120_000, 240_000]);
});

test.each([
  [59_999, 60, false],
  [60_000, 60, true],
  [0, 0, true],
  [-1, 60, true],
])('away for %i ms with a limit of %i s locks: %s', (awayMs, limitSec, locks) => {
  expect(awayTooLong(awayMs, limitSec)).toBe(locks);
});
