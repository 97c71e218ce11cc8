import { PAYMENTS, type Payment } from './api/invoice';
import type { DayClose, Takings, TakingsFigures } from './api/takings';
import { total } from './money';

/** Some of a day's documents, added up. */
export interface TakingsEntry {
  kind: 'issued' | 'voided' | 'refunded' | 'voidedRefund' | 'earlierVoided';
  till: string;
  payment: Payment | null;
  count: number;
  amount: number;
}

export interface TillNumber {
  till: string;
  number: string;
}

function figuresOf(entries: TakingsEntry[]): TakingsFigures {
  const of = (kind: TakingsEntry['kind'], figure: 'count' | 'amount'): number =>
    total(
      entries.filter((entry) => entry.kind === kind),
      figure,
    );
  return {
    count: of('issued', 'count'),
    totalAmount: of('issued', 'amount'),
    voidedCount: of('voided', 'count'),
    voidedAmount: of('voided', 'amount'),
    refundedCount: of('refunded', 'count'),
    refundedAmount: of('refunded', 'amount'),
    voidedRefundCount: of('voidedRefund', 'count'),
    voidedRefundAmount: of('voidedRefund', 'amount'),
    netAmount: of('issued', 'amount') - of('refunded', 'amount'),
    earlierVoidedCount: of('earlierVoided', 'count'),
    earlierVoidedAmount: of('earlierVoided', 'amount'),
  };
}

const closeOf = (entries: TakingsEntry[], numbers: TillNumber[]): DayClose => ({
  ...figuresOf(entries),
  firstNumber: numbers.at(0)?.number ?? null,
  lastNumber: numbers.at(-1)?.number ?? null,
  payments: [...PAYMENTS, null].flatMap((payment) => {
    const own = entries.filter((entry) => entry.payment === payment);
    return own.length > 0 ? { payment, ...figuresOf(own) } : [];
  }),
});

/** `numbers` are in the order of issue, and hold at least each till's first and last. */
export function takingsFrom(date: string, entries: TakingsEntry[], numbers: TillNumber[]): Takings {
  const tills = [...new Set(entries.map(({ till }) => till))].sort().map((issuedBy) => {
    const isOwn = ({ till }: { till: string }): boolean => till === issuedBy;
    return { issuedBy, ...closeOf(entries.filter(isOwn), numbers.filter(isOwn)) };
  });
  return { date, ...closeOf(entries, numbers), tills };
}

/** One till's figures, which are zeros if it did nothing that day. Without a till, everyone's. */
export const closeOfTill = (takings: Takings, till?: string | null): DayClose =>
  till ? (takings.tills.find(({ issuedBy }) => issuedBy === till) ?? closeOf([], [])) : takings;
