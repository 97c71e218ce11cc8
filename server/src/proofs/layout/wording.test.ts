import { expect, test } from 'vitest';
import { capitalNumerals, quantityWithUnit } from './wording';

test.each([
  [1, '壹'],
  [10, '壹拾'],
  [105, '壹佰零伍'],
  [600, '陸佰'],
  [1010, '壹仟零壹拾'],
  [10_500, '壹萬零伍佰'],
  [200_000, '貳拾萬'],
  [100_000_001, '壹億零壹'],
  [100_100_000, '壹億零壹拾萬'],
  [4_294_967_295, '肆拾貳億玖仟肆佰玖拾陸萬柒仟貳佰玖拾伍'],
])('%i is %s', (amount, numerals) => expect(capitalNumerals(amount)).toBe(numerals));

test.each([
  [null, '1,200'],
  ['杯', '1,200杯'],
  ['6入', '1,200（6入）'],
])('1200 of the unit %s is %s', (unit, shown) => {
  expect(quantityWithUnit({ quantity: '1200', unit })).toBe(shown);
});
