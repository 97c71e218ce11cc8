import assert from 'node:assert';
import type { InvoiceRequest } from '@einvoice/core/api/invoice';
import { acceptSale } from '@einvoice/core/invoices/sale';
import { periodOf } from '@einvoice/core/period';
import { giveAllowance, voidAllowance } from '../../allowances/allowances';
import type { Context } from '../../context';
import { findReceipts, type Submission } from '../../http/idempotency';
import { allowancesOf } from '../../invoices/allowances';
import { annulInvoice } from '../../invoices/corrections/annul';
import { voidInvoice } from '../../invoices/corrections/void';
import { createIssuer } from '../../invoices/issuing/issue';
import type { Step } from './scenarios';

const CALLER = 'self-test';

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

const fixedSubmission = (key: string): Submission => ({ caller: CALLER, key, fingerprint: key });

async function take(context: Context, step: Step, invoiceId: string): Promise<unknown> {
  const submission = fixedSubmission(`${invoiceId}/${step}`);
  const correction = { invoiceId, reason: '上線檢測', by: CALLER, submission };
  switch (step) {
    case 'F0501':
      return voidInvoice(context, correction);
    case 'F0701':
      return annulInvoice(context, correction);
    case 'G0401':
      return giveAllowance(context, invoiceId, { items: [{ seq: 1, amount: 21 }] }, submission);
    case 'G0501': {
      const allowance = (await allowancesOf(context.db, invoiceId)).at(-1);
      assert(allowance);
      return voidAllowance(context, allowance.id, correction, submission);
    }
  }
}

export function openRound(shop: Context, round: number): Round {
  // The scenarios need both of these, whatever the merchant has chosen for the shop.
  const needed = { carrierCombinations: true, voidBeforePickup: 'withdraw' } as const;
  const context = { ...shop, settings: { ...shop.settings, ...needed } };
  const issue = createIssuer(context);
  // An invoice cannot be voided or annulled after its period, so a new period starts afresh.
  const period = periodOf(context.clock());

  async function lookUp(sales: string[]): Promise<{ ids: string[]; missing: Submission[] }> {
    const submissions = sales.map((sale) => fixedSubmission(`${period}/${round}/${sale}`));
    const receipts = await findReceipts(context.db, submissions);
    const found = new Set(receipts.map(({ key }) => key));
    return {
      ids: receipts.map(({ invoiceId }) => invoiceId),
      missing: submissions.filter(({ key }) => !found.has(key)),
    };
  }

  return {
    context,
    period,
    unissued: async (names) => (await lookUp(names)).missing.length,
    async invoices(names, sale) {
      const { ids, missing } = await lookUp(names);
      const order = acceptSale(sale, context.settings);
      const issued = await Promise.all(
        missing.map((submission) => issue({ ...order, submission })),
      );
      return [...ids, ...issued.map(({ invoice }) => invoice.id)];
    },
    take: (step, invoiceId) => take(context, step, invoiceId),
  };
}
