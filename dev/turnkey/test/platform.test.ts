import { expect, test } from 'vitest';
import { allowance, annul, blanks, issue, setUp, voidAllowance, voidInvoice } from './fixtures';

const OK = 'accepted';
const MISFIT = 'E9999';

test('tells a repeated message from a repeated number', async () => {
  const { send } = await setUp();
  const anotherSale = issue().replace('拿鐵', '紅茶');
  expect(await send(issue(), issue(), anotherSale)).toEqual([OK, 'E0201', 'E1003']);
});

test('rejects an invoice dated ahead', async () => {
  const { send } = await setUp();
  expect(await send(issue().replace('20270107', '20270111'))).toEqual(['E1002']);
});

test('a number goes from issued to voided to annulled, and then starts again', async () => {
  const { turnkey, send } = await setUp();
  expect(await send(voidInvoice, annul)).toEqual([MISFIT, MISFIT]);
  expect(await send(issue(), voidInvoice, voidInvoice)).toEqual([OK, OK, 'E0201']);
  expect(await send(annul, voidInvoice, issue())).toEqual([OK, MISFIT, OK]);
  expect(turnkey.ledger.find('AB00000001')).toMatchObject({ state: 'issued', totalAmount: 105 });
});

test('a void offered together with its invoice fails', async () => {
  const { turnkey, offer, send } = await setUp();
  offer(issue());
  await send(voidInvoice);
  expect(turnkey.log).toMatchObject([{ type: 'F0501', verdict: 'rejected' }, { verdict: OK }]);
});

test('allowances stay within a live invoice, and block its void', async () => {
  const { turnkey, send } = await setUp();
  const first = allowance('AL00000001', 60, 3);
  const second = allowance('AL00000002', 60, 3);

  expect(await send(first, issue(), first, first)).toEqual([MISFIT, OK, OK, 'E0201']);
  expect(await send(second, voidInvoice)).toEqual([MISFIT, MISFIT]);
  expect(await send(voidAllowance('AL00000001'), second)).toEqual([OK, OK]);
  expect(turnkey.ledger.allowances.get('AL00000001').state).toBe('voided');
  expect(turnkey.ledger.find('AB00000001')).toMatchObject({ refunded: 63 });
});

test('a blank report keeps to booklets and to unused numbers', async () => {
  const { send } = await setUp();
  await send(issue());
  const bad = [blanks([2, 50]), blanks([2, 9], [9, 20]), blanks([1, 9])];

  expect(await send(...bad)).toEqual(['E0613', 'E0613', 'E0613']);
  expect(await send(blanks([2, 49], [50, 99]), issue('AB00000002'))).toEqual([OK, MISFIT]);
});

test('a later blank report replaces the ranges that it overlaps', async () => {
  const { turnkey, send } = await setUp();
  await send(blanks([0, 9], [20, 20]), blanks([5, 5]));
  expect([...turnkey.ledger.numbers('202702').keys()]).toEqual(['AB00000020', 'AB00000005']);
});
