import { formatNumber } from './text';

test.each([
  [999, '999'],
  [-1000, '-1,000'],
  ['123456789012.1234567', '123,456,789,012.1234567'],
])('%s is written %s', (value, written) => expect(formatNumber(value)).toBe(written));
