import { HOUR } from '@einvoice/core/time';
import type { Prize } from '@einvoice/core/winners/claim';
import { hasLapsed, isBuyersPrize } from '@einvoice/core/winners/duties';
import type { Context } from '../context';
import { recordEvents, type EventDraft } from '../events/history';
import type { Transaction } from '../store/store';

/** Until then, a winner whose mail is on its way does not count as unreached. */
export const TIME_TO_MAIL = HOUR;

/** Writes new and changed prizes into their invoices' histories. `earlier` is what was stored before. */
export async function recordPrizes(
  context: Context,
  trx: Transaction,
  { prizes, earlier, by }: { prizes: Prize[]; earlier: Prize[]; by: string | null },
): Promise<void> {
  const now = context.clock();
  const known = new Set(earlier.map(({ invoiceId }) => invoiceId));
  const ids = prizes.flatMap(({ invoiceId }) => invoiceId ?? []);
  const announced = new Set(await trx.events.wonAmong(ids.filter((id) => known.has(id))));

  const events: EventDraft[] = [];
  for (const prize of prizes) {
    const { invoiceId, claim, prizeAmount } = prize;
    if (!invoiceId) continue;
    const event = { invoiceId, at: now.toISOString(), subject: 'prize', by } as const;
    if (known.has(invoiceId)) {
      events.push({ ...event, to: 'changed', note: `${claim} ${prizeAmount}` });
    }
    // A web shop congratulates its buyer on this event, so a donor's invoice has none.
    if (isBuyersPrize(prize) && !hasLapsed(prize, now) && !announced.has(invoiceId)) {
      events.push({ ...event, to: 'won', note: String(prizeAmount) });
    }
  }
  await recordEvents(context, trx, events);
}
