import { refundFrom } from '@einvoice/core/allowances/allowance';
import { acceptNotes } from '@einvoice/core/allowances/notes';
import { outsideOpeningBalance } from '@einvoice/core/allowances/outside/balance';
import { refuseOtherTerms, refuseOwnNumber } from '@einvoice/core/allowances/outside/identity';
import { headOf } from '@einvoice/core/allowances/outside/sale';
import type { Allowance, AllowanceRequest } from '@einvoice/core/api/allowance';
import type { OutsideSale } from '@einvoice/core/api/outside-invoice';
import { splitNumber } from '@einvoice/core/invoice-number';
import { outsideHeading } from '@einvoice/core/invoices/heading';
import { v7 as uuid } from 'uuid';
import type { Context } from '../../context';
import { once, type Idempotency } from '../../idempotency/once';
import { toAllowance } from '../../invoices/replies';
import type { Transaction } from '../../store/store';
import { issueAllowance } from '../allowances';
import { afterAllowances } from '../balance';

async function checkNumber(trx: Transaction, sale: OutsideSale): Promise<void> {
  const tracks = await trx.tracks.withPrefix(splitNumber(sale.number).prefix);
  const periods = tracks.map(({ period }) => period);
  const own = [];
  for (const invoice of await trx.invoices.numbered(sale.number, periods)) {
    // If ours was given up as a duplicate, the platform's invoice of that number is the other system's.
    const dropped = await trx.invoices.droppedIn(invoice.period);
    if (!dropped.find(({ number }) => number === sale.number)?.isDuplicate) own.push(invoice);
  }
  const allocated = tracks.filter((track) => track.allocated);
  refuseOwnNumber(sale, own, allocated);
}

/** Enters an invoice that another system issued, and refunds lines of it. A refusal keeps neither. */
export function giveOutsideAllowance(
  context: Context,
  sale: OutsideSale,
  request: AllowanceRequest,
  idempotency: Idempotency,
): Promise<{ allowance: Allowance; replayed: boolean }> {
  const notes = acceptNotes(request);
  const outsideInvoice = headOf(sale);
  return context.store.transaction(async (trx) => {
    const entered = await trx.outsideInvoices.lockFor(sale);
    const { resultId, replayed } = await once(trx, idempotency, entered.id, async () => {
      await checkNumber(trx, sale);
      const earlier = await trx.allowances.headsOf(entered.id);
      if (earlier.some(({ status }) => status === 'issued')) refuseOtherTerms(entered.sale, sale);
      const balance = await afterAllowances(trx, entered.id, outsideOpeningBalance(sale));
      const refund = refundFrom(balance, request);
      // A correction keeps the id, so that its allowance waits for the void of the mistaken one.
      await trx.outsideInvoices.save(entered.id, sale);
      const invoice = { ...outsideHeading(outsideInvoice), id: entered.id };
      const given = {
        ...refund,
        ...notes,
        id: uuid(),
        issuedBy: idempotency.caller,
        outsideInvoice,
      };
      await issueAllowance(context, trx, invoice, given);
      return given.id;
    });
    return { allowance: toAllowance(await trx.allowances.get(resultId)), replayed };
  });
}
