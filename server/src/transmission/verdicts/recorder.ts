import { sum } from '@einvoice/core/money';
import type { Context } from '../../context';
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
import type { Portion } from './division';

const SPECIAL_TAX = 8;

/** Is shown what one of Turnkey's files holds, and records what is its seller's. */
export interface Recorder {
  take(inbound: Portion | Exclude<Inbound, { kind: 'unknown' | 'result' }>): Promise<unknown>;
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

/** `predatesUs`: the file is from before we used the folder, so its unknown numbers are no surprise. */
export function createRecorder(context: Context, predatesUs: boolean): Recorder {
  const unrecorded: BatchResult[] = [];
  const counted: CountedBatch[] = [];

  async function takeResult({ result, isOurs }: Portion): Promise<void> {
    const { batch, counts } = result;
    unrecorded.push(result);
    if (isOurs) {
      if (counts) counted.push({ batch, counts });
      await noteForeignNumbers(context, result, predatesUs);
    }
    if (sum(unrecorded.map((each) => each.verdicts.length || 1)) >= CHUNK_SIZE) {
      await recordResults(context, unrecorded.splice(0));
    }
  }

  return {
    take(inbound) {
      switch (inbound.kind) {
        case 'allocation':
          return importRanges(context, inbound.ranges);
        case 'result':
          return takeResult(inbound);
        case 'winners':
          return importPrizes(context, inbound.prizes, null);
      }
    },
    async finish() {
      await recordResults(context, unrecorded);
      await recordCounts(context, counted);
    },
  };
}
