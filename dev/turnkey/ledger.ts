import type { NumberRange } from '@einvoice/core/api/track';
import { periodOfMonth } from '@einvoice/core/period';
import type { InvoiceAmounts } from './invoice-rules';
import type { Holding, RefundLine } from './messages';
import type { ShareReport } from './reports';
import { compactDate } from './time';

export interface InvoiceEntry extends InvoiceAmounts, Holding {
  state: 'issued' | 'voided' | 'annulled';
  date: string;
  time: string;
  randomCode?: string;
  sellerId?: string;
  buyerId: string;
  /** Its live allowances, with tax. */
  refunded: number;
  /** Tells the same message sent twice from another sale under the same number. */
  checksum: number;
}

/** The numbers of one reported range share one entry. */
export interface BlankEntry extends NumberRange {
  state: 'blank';
  /** Who reported them. */
  branchId: string;
}

export type NumberEntry = InvoiceEntry | BlankEntry;

export interface AllowanceEntry {
  state: 'issued' | 'voided';
  date: string;
  buyerId: string;
  lines: RefundLine[];
  /** Before tax. */
  salesAmount: number;
  taxAmount: number;
}

export interface SentElsewhere {
  number: string;
  /** `YYYY-MM-DD`. */
  date: string;
  buyerTaxId?: string | null;
  totalAmount: number;
}

/** Of a `yyyyMMdd` day. */
export const periodOn = (date: string): string =>
  periodOfMonth(Number(date.slice(0, 4)), Number(date.slice(4, 6)));

/** What the platform has stored. */
export class Ledger {
  readonly allowances = new Map<string, AllowanceEntry>();
  /** What head offices have said of their ranges, by period and prefix (`202702AB`). */
  readonly shares = new Map<string, ShareReport[]>();
  private readonly periods = new Map<string, Map<string, NumberEntry>>();

  /** Every number of a period, such as `202702`, that the platform knows of. */
  numbers(period: string): Map<string, NumberEntry> {
    const numbers = this.periods.get(period) ?? new Map<string, NumberEntry>();
    this.periods.set(period, numbers);
    return numbers;
  }

  /** Stores an invoice that reached the platform by another way, so that no result of ours names it. */
  addSentElsewhere({ number, buyerTaxId, totalAmount, ...invoice }: SentElsewhere): void {
    const date = compactDate(invoice.date);
    const taxAmount = buyerTaxId ? Math.round(totalAmount / 21) : 0;
    this.numbers(periodOn(date)).set(number, {
      state: 'issued',
      date,
      time: '12:00:00',
      buyerId: buyerTaxId || '0000000000',
      salesAmount: totalAmount - taxAmount,
      zeroRatedAmount: 0,
      exemptAmount: 0,
      taxAmount,
      totalAmount,
      refunded: 0,
      donated: false,
      printed: true,
      checksum: 0,
    });
  }

  /** Looks a number up in whichever period has it. */
  find(number: string): NumberEntry | undefined {
    return [...this.periods.values()].findLast((numbers) => numbers.has(number))?.get(number);
  }
}
