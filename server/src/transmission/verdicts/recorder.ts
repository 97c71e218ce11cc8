import { sum } from '@einvoice/core/money';
import { Refusal } from '@einvoice/core/refusal';
import type { Context } from '../../context';
import { FIRST_SELLER_ID } from '../../store/sellers';
import { importTracks } from '../../tracks/import';
import type { AssignedRange } from '../../turnkey/inbox/allocations';
import type { Inbound } from '../../turnkey/inbox/readers';
import type { BatchResult } from '../../turnkey/inbox/results';
import { importPrizes } from '../../winners/import';
import { CHUNK_SIZE } from '../chunks';
import {
  noteForeignNumbers,
  recordCounts,
  recordResults,
  type CountedBatch,
} from './batch-results';

const SPECIAL_TAX = 8;

/** Is shown all that one of Turnkey's files holds, and records what is its seller's. */
export interface Recorder {
  take(inbound: Exclude<Inbound, { kind: 'unknown' }>): Promise<unknown>;
  finish(): Promise<void>;
}

/** One Turnkey may serve several sellers, and ours may have special-tax numbers for another system. */
async function importRanges(context: Context, ranges: AssignedRange[]): Promise<void> {
  const rows = ranges
    .map((range, index) => ({ ...range, row: index + 1 }))
    .filter(({ sellerTaxId }) => sellerTaxId === context.seller.taxId)
    .filter(({ invoiceType }) => invoiceType !== SPECIAL_TAX);
  if (rows.length > 0) await importTracks(context, rows, 'e0501');
}

const isAddressedTo = ({ seller }: Context, taxIds: string[]): boolean =>
  taxIds.length > 0 ? taxIds.includes(seller.taxId) : seller.id === FIRST_SELLER_ID;

/** `predatesUs`: the file is from before we used the folder, so its unknown numbers are no surprise. */
export function createRecorder(context: Context, predatesUs: boolean): Recorder {
  const unrecorded: BatchResult[] = [];
  const counted: CountedBatch[] = [];
  let refusal: Refusal | undefined;

  // It is told at the end, so that the other sellers in the file still get their ranges.
  function keepRefusal(error: Error): void {
    if (!(error instanceof Refusal)) throw error;
    refusal ??= error;
  }

  async function takeResult(result: BatchResult, taxIds: string[]): Promise<void> {
    const { batch, counts, verdicts } = result;
    if (isAddressedTo(context, taxIds)) {
      unrecorded.push(result);
      if (counts) counted.push({ batch, counts });
      await noteForeignNumbers(context, result, predatesUs);
    } else {
      // Another's counts and blank reports are not ours, but a head office may send our documents.
      unrecorded.push({ ...result, verdicts: verdicts.filter(({ reference }) => reference) });
    }
    if (sum(unrecorded.map((each) => each.verdicts.length || 1)) >= CHUNK_SIZE) {
      await recordResults(context, unrecorded.splice(0));
    }
  }

  return {
    take(inbound) {
      switch (inbound.kind) {
        case 'allocation':
          return importRanges(context, inbound.ranges).catch(keepRefusal);
        case 'result':
          return takeResult(inbound.result, inbound.taxIds);
        case 'winners':
          return importPrizes(context, inbound.prizes, null);
      }
    },
    async finish() {
      await recordResults(context, unrecorded);
      await recordCounts(context, counted);
      if (refusal) throw refusal;
    },
  };
}
