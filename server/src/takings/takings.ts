import type { Takings, TakingsPrintRequest } from '@einvoice/core/api/takings';
import { closeOfTill, takingsFrom } from '@einvoice/core/takings';
import { taiwanDate } from '@einvoice/core/time';
import type { Context } from '../context';
import { platformMarks, type Content } from '../proofs/paper';

export const takingsOf = (
  { store, clock }: Context,
  date = taiwanDate(clock()),
): Promise<Takings> =>
  store.snapshot(async ({ takings }) =>
    takingsFrom(
      date,
      ...(await Promise.all([takings.entriesOn(date), takings.endNumbersOn(date)])),
    ),
  );

export async function takingsSlip(
  context: Context,
  { date, issuedBy }: Omit<TakingsPrintRequest, 'printer'>,
): Promise<Content> {
  const takings = await takingsOf(context, date ?? undefined);
  const paper = {
    seller: context.seller,
    marks: platformMarks(context.settings),
    date: takings.date,
    till: issuedBy ?? null,
    close: closeOfTill(takings, issuedBy),
    printedAt: context.clock().toISOString(),
  };
  return { form: 'day-close', paper };
}
