import assert from 'node:assert';
import type { InvoiceRequest } from '@einvoice/core/api/invoice';
import { acceptSale } from '@einvoice/core/invoices/sale';
import { periodOf } from '@einvoice/core/period';
import { giveAllowance, voidAllowance } from '../../allowances/allowances';
import type { Context } from '../../context';
import { featuresOf } from '../../features';
import type { Idempotency } from '../../idempotency/once';
import { annulInvoice } from '../../invoices/corrections/annul';
import { voidInvoice } from '../../invoices/corrections/void';
import { issueInvoice } from '../../invoices/issuing/issue';
import type { MessageRow } from '../../store/messages/messages';
import type { Step } from './scenarios';

const CALLER = 'self-test';

/** One line of the test, with the messages that it has queued so far. */
export interface Check {
  id: string;
  title: string;
  /** What the merchant enters on the platform. */
  numbers: string;
  messages: MessageRow[];
}

/**
 * One go at the test. All that it does has a fixed idempotency key, so running it again finds what
 * was done and repeats nothing.
 */
export interface Round {
  context: Context;
  period: string;
  /** How many of the sales with these names have yet to be issued. */
  unissued(names: string[]): Promise<number>;
  /** The ids of the invoices with these names, each of which is issued if it has not been. */
  invoices(names: string[], sale: InvoiceRequest): Promise<string[]>;
  take(step: Step, invoiceId: string): Promise<unknown>;
}

const fixedKey = (key: string): Idempotency => ({ caller: CALLER, key, fingerprint: key });

async function take(context: Context, step: Step, invoiceId: string): Promise<unknown> {
  const idempotency = fixedKey(`${invoiceId}/${step}`);
  const correction = {
    invoiceId,
    reason: '上線檢測',
    by: CALLER,
    role: 'admin',
    idempotency,
  } as const;
  switch (step) {
    case 'F0501':
      return voidInvoice(context, correction);
    case 'F0701':
      return annulInvoice(context, correction);
    case 'G0401':
      return giveAllowance(context, invoiceId, { items: [{ seq: 1, amount: 21 }] }, idempotency);
    case 'G0501': {
      const allowance = (await context.store.allowances.headsOf(invoiceId)).at(-1);
      assert(allowance);
      return voidAllowance(context, allowance.id, correction, idempotency);
    }
  }
}

export function openRound(shop: Context, round: number): Round {
  // The scenarios need these, whatever the merchant has chosen for the shop. Their codes are made up.
  const needed = {
    carrierCombinations: true,
    voidBeforePickup: 'withdraw',
    codeCheck: null,
  } as const;
  const context = { ...shop, settings: { ...shop.settings, ...needed } };
  // An invoice cannot be voided or annulled after its period, so a new period starts afresh.
  const period = periodOf(context.clock());

  async function lookUp(sales: string[]): Promise<{ ids: string[]; missing: Idempotency[] }> {
    const keys = sales.map((sale) => fixedKey(`${period}/${round}/${sale}`));
    const records = await context.store.idempotencyRecords.find(keys);
    const found = new Set(records.map(({ key }) => key));
    return {
      ids: records.map(({ invoiceId }) => invoiceId),
      missing: keys.filter(({ key }) => !found.has(key)),
    };
  }

  return {
    context,
    period,
    unissued: async (names) => (await lookUp(names)).missing.length,
    async invoices(names, sale) {
      const { ids, missing } = await lookUp(names);
      const accepted = acceptSale(sale, featuresOf(context.settings));
      const issued = await Promise.all(
        missing.map((key) => issueInvoice(context, { ...accepted, ...key })),
      );
      return [...ids, ...issued.map(({ invoice }) => invoice.id)];
    },
    take: (step, invoiceId) => take(context, step, invoiceId),
  };
}
