import { causeOf } from './cause';

test.each([
  ['550 5.1.1', 'noSuchAddress'],
  ['553 5.1.8', 'notAllowed'],
  ['554 5.7.1', 'notAllowed'],
  ['452 4.2.2', 'mailboxFull'],
  ['552 5.2.2', 'mailboxFull'],
  ['550', undefined],
])('a refusal with %s means %s', (codes, cause) => {
  expect(causeOf(`5.1.1@example.com (${codes})`)).toBe(cause);
});
