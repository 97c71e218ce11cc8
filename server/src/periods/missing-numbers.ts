import {
  invoiceNumber,
  isInvoiceNumber,
  NUMBER_SHAPE,
  splitNumber,
  tidyNumber,
} from '@einvoice/core/invoice-number';
import { periodStart } from '@einvoice/core/period';
import { invalidField, Refusal } from '@einvoice/core/refusal';
import { contains, rangeLabel, type Allocation } from '@einvoice/core/tracks/track';
import type { Context } from '../context';
import type { Store } from '../store/store';
import type { TrackRow } from '../store/tracks';
import { markOf, writeMark } from '../tracks/marks';
import { refuseIfBehind } from '../tracks/restore-guard';
import { labelPeriod, missingNumbers } from './numbers';

type Numbers = Omit<Allocation, 'period'>;

function readNumber(field: string, typed: string): { prefix: string; serial: number } {
  const number = tidyNumber(typed);
  if (isInvoiceNumber(number)) return splitNumber(number);
  throw invalidField(field, 'invalid_format', NUMBER_SHAPE);
}

function readRange(first: string, last: string): Numbers {
  const { prefix, serial: startNo } = readNumber('first', first);
  const { prefix: lastPrefix, serial: endNo } = readNumber('last', last);
  if (lastPrefix === prefix && endNo >= startNo) return { prefix, startNo, endNo };
  throw invalidField(
    'last',
    'outside_range',
    'Must have the letters of the first, and not be below it.',
  );
}

async function trackThatMisses(store: Store, asked: Numbers): Promise<TrackRow> {
  const tracks = await store.tracks.withPrefix(asked.prefix);
  if (tracks.length === 0)
    throw new Refusal('invalid_input', `No track begins with ${asked.prefix}.`);
  const missing = [];
  for (const period of new Set(tracks.map((track) => track.period))) {
    missing.push(...missingNumbers(await store.snapshot((tables) => labelPeriod(tables, period))));
  }
  const found = missing.find((range) => range.prefix === asked.prefix && contains(range, asked));
  const track = tracks.find(({ id }) => id === found?.trackId);
  if (track) return track;
  const known = missing.slice(0, 20).map(rangeLabel).join(', ') || 'none';
  throw new Refusal(
    'invalid_input',
    `Not all of these numbers are missing. Missing are: ${known}.`,
  );
}

/** The record of an invoice's file may have outlived the invoice. */
async function refuseAccepted(
  store: Store,
  { period, prefix, startNo, endNo }: Allocation,
): Promise<void> {
  const accepted = await store.attempts.firstAccepted(
    [invoiceNumber(prefix, startNo), invoiceNumber(prefix, endNo)],
    periodStart(period),
  );
  if (accepted) {
    throw new Refusal(
      'invalid_input',
      `${accepted} is not blank: the platform accepted it from this server.`,
    );
  }
}

/** Takes the operator's word for what the platform shows of numbers that are missing here. */
export async function settleMissingNumbers(
  context: Context,
  { first, last }: { first: string; last: string },
  as: 'used' | 'blank',
): Promise<Allocation> {
  const { store } = context;
  const { prefix, startNo, endNo } = readRange(first, last);
  await refuseIfBehind(context);
  const track = await trackThatMisses(store, { prefix, startNo, endNo });
  const range = { period: track.period, prefix, startNo, endNo };
  if (as === 'blank') await refuseAccepted(store, range);
  // With the mark, the track cannot go back over these numbers unnoticed.
  await writeMark(context, markOf(track, endNo));
  await store.transaction(async (trx) => {
    await trx.lostNumbers.add([{ trackId: track.id, startNo, endNo, blank: as === 'blank' }]);
    await trx.blankChanges.add(track.period);
  });
  return range;
}
