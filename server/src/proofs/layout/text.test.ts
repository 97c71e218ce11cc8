import { expect, test } from 'vitest';
import { regular, wrap } from './text';

test.each([
  ['', ['']],
  ['一二三四五', ['一二三四', '五']],
  ['一二 Latte', ['一二', 'Latte']],
  ['一二三四，五', ['一二三', '四，五']],
  ['一二三（四）', ['一二三', '（四）']],
  ['1234567890', ['1234567', '890']],
])('%j breaks into %j on a line of four characters', (text, lines) => {
  expect(wrap(text, regular(10), 40)).toEqual(lines);
});
