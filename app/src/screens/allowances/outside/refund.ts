import { previewRefund } from '@einvoice/core/allowances/allowance';
import { outsideBalanceOf } from '@einvoice/core/allowances/outside/balance';
import type { RefundableLine } from '@einvoice/core/allowances/returns';
import type { Allowance, AllowanceRequest, Refund } from '@einvoice/core/api/allowance';
import type { OutsideSale } from '@einvoice/core/api/outside-invoice';
import type { FieldError } from '@einvoice/core/api/problem';
import { useState } from 'react';
import { fullEntries, toRequest, type Entry } from '../refund-entries';

interface ChosenRefund {
  lines: RefundableLine[];
  chosen: Entry[] | null;
  onChange: (chosen: Entry[] | null) => void;
  errors: FieldError[];
  request: AllowanceRequest;
  refund: Refund;
}

/** What is refunded of a sale that is still being typed. Null until its lines are sound. */
export function useChosenRefund(
  sale: OutsideSale | null,
  allowances: Allowance[],
): ChosenRefund | null {
  const [choice, setChoice] = useState<{ entries: Entry[]; among: string } | null>(null);
  if (!sale) return null;
  const balance = outsideBalanceOf({ ...sale, allowances });
  const { lines } = balance;
  // An entry names its line by its place, so once the lines change, they must be chosen again.
  const among = JSON.stringify([sale.items, sale.pricesIncludeTax]);
  const chosen = choice && (choice.among === among ? choice.entries : []);
  const request = toRequest(chosen ?? fullEntries(lines));
  const onChange = (entries: Entry[] | null): void => setChoice(entries && { entries, among });
  return { lines, chosen, onChange, request, ...previewRefund(balance, request) };
}
