import { suggestionsFrom } from './suggestions';

it.each([
  ['the only price', [120], 120],
  ['not a slip in the second sale', [120, 12], 120],
  ['not a slip in the first sale', [12, 120, 120], 120],
  ['not a discount, however often it comes back', [120, 120, 120, 60, 60, 120, 60, 60], 120],
  ['a new price, once it has held', [120, 120, 120, 120, 130, 130, 130, 13], 130],
])('suggests %s', (_, oldestFirst, usual) => {
  const sold = oldestFirst.map((unitPrice) => ({ description: '拿鐵', unitPrice })).reverse();
  expect(suggestionsFrom(sold)).toEqual([{ description: '拿鐵', unitPrice: usual }]);
});
