import { splitNumber } from '@einvoice/core/invoice-number';
import { invalidField, Refusal } from '@einvoice/core/refusal';
import { tidyCode } from '@einvoice/core/text';
import { contains, rangeLabel, type Allocation } from '@einvoice/core/tracks/track';
import type { Context } from '../context';
import { labelPeriod, missingNumbers } from './numbers';

function readNumber(field: string, typed: string): { prefix: string; serial: number } {
  const number = tidyCode(typed).replace('-', '');
  if (/^[A-Z]{2}\d{8}$/.test(number)) return splitNumber(number);
  throw invalidField(field, 'invalid_format', 'Must be 2 letters and 8 digits, as AB10000001.');
}

/** Takes the operator's word for what the platform shows of numbers that are missing here. */
export async function settleMissingNumbers(
  { store }: Context,
  numbers: { first: string; last: string },
  as: 'used' | 'blank',
): Promise<Allocation> {
  const { prefix, serial: startNo } = readNumber('first', numbers.first);
  const { prefix: lastPrefix, serial: endNo } = readNumber('last', numbers.last);
  if (lastPrefix !== prefix || endNo < startNo) {
    throw invalidField(
      'last',
      'outside_range',
      'Must have the letters of the first, and not be below it.',
    );
  }
  const missing = [];
  for (const period of new Set(
    (await store.tracks.withPrefix(prefix)).map((track) => track.period),
  )) {
    missing.push(...missingNumbers(await store.snapshot((tables) => labelPeriod(tables, period))));
  }
  const found = missing.find(
    (range) => range.prefix === prefix && contains(range, { startNo, endNo }),
  );
  if (!found) {
    const known =
      missing.slice(0, 20).map(rangeLabel).join(', ') || `none that begin with ${prefix}`;
    throw new Refusal(
      'invalid_input',
      `Not all of these numbers are missing. Missing are: ${known}.`,
    );
  }
  await store.transaction(async (trx) => {
    await trx.lostNumbers.add([{ trackId: found.trackId, startNo, endNo, blank: as === 'blank' }]);
    await trx.blankChanges.add(found.period);
  });
  return { period: found.period, prefix, startNo, endNo };
}
