import { previewSale } from '@einvoice/core/invoices/sale';
import { blankDraft, requestOf, type Draft } from '../draft';
import { leftOver } from '../left-over';
import { blankLine } from '../line-draft';
import { withCustomer, withoutCustomer } from './filling';

const RULES = { carrierCombinations: false };
const CUSTOMER = {
  taxId: '04595252',
  name: '大安設計',
  emails: ['amy@example.com'],
  address: '台北市',
  pricesIncludeTax: true,
};
const BLANK: Draft = { ...blankDraft(), type: 'B2B', buyerTaxId: CUSTOMER.taxId };
const PRICED = { items: [{ ...blankLine(), unitPrice: '100' }] };

const fill = (draft: Draft) => ({ ...draft, ...withCustomer(draft, CUSTOMER) });
const empty = (draft: Draft) => ({ ...draft, ...withoutCustomer(draft) });

test('a customer goes without a trace, but for what the cashier has changed', () => {
  expect(empty(fill(BLANK))).toEqual(BLANK);
  expect(empty({ ...fill(BLANK), buyerName: '大安' })).toEqual({ ...BLANK, buyerName: '大安' });
});

test("a customer's price basis changes no total, and no choice of the cashier's", () => {
  expect(fill(BLANK).pricesIncludeTax).toBe(true);
  expect(fill({ ...BLANK, ...PRICED }).pricesIncludeTax).toBe(false);
  expect(fill({ ...BLANK, basisChosen: true }).pricesIncludeTax).toBe(false);
  expect(empty({ ...fill(BLANK), ...PRICED }).pricesIncludeTax).toBe(true);
});

test('details that arrive after an unanswered sale do not reach the next customer', () => {
  const sent = { ...BLANK, ...PRICED };
  const { sale } = previewSale(requestOf(sent), RULES);
  expect(leftOver(fill(sent), sale, RULES)).toEqual(blankDraft());
});
