import type { Takings } from '@einvoice/core/api/takings';
import { takingsFrom } from '@einvoice/core/takings';
import { taiwanDate } from '@einvoice/core/time';
import type { Context } from '../context';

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
