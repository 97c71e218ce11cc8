import { invoiceNumber } from '@einvoice/core/invoice-number';
import { tidyCode } from '@einvoice/core/text';
import { allocationOf, overlaps, rangeLabel } from '@einvoice/core/tracks/track';
import { issuesInvoice } from '@einvoice/core/transmission/message-kinds';
import type { Context, ServerContext } from '../../context';
import { SetupError } from '../../settings';
import { FIRST_SELLER_ID } from '../../store/sellers';
import { reaches, readMarks, sellersWithMarks, writeMark, type Mark } from '../../tracks/marks';
import { lostDocuments, type LostDocument } from './lost-documents';
import { marksIn } from './reconcile';
import { recoverFiles, type FoundFiles, type UnknownFile } from './unknown-files';

/** By the id of the seller whose track holds them. The first seller gets any other, and refuses it. */
export async function numbersBySeller(
  { store }: ServerContext,
  typed: string[],
): Promise<Map<number, string[]>> {
  const numbers = typed.map((number) => tidyCode(number));
  const tracks = await store.allSellers.tracks.withPrefixes(
    numbers.map((number) => number.slice(0, 2)),
  );
  return Map.groupBy(numbers, (number) => {
    const track = tracks.find((each) => overlaps(each, allocationOf(each.period, number)));
    return track?.sellerId ?? FIRST_SELLER_ID;
  });
}

/** A seller that was added after the backup, and what it has left behind. */
export interface MissingSeller {
  taxId: string;
  files: UnknownFile[];
  /** The highest number that it gave out from each range. */
  lastNumbers: string[];
  lost: LostDocument[];
}

/** No seller has this id, so its store is empty. */
const NO_SELLER_ID = 0;

async function refuseIfAnothers({ store, seller }: Context, marks: Mark[]): Promise<void> {
  const tracks = await store.allSellers.tracks.withPrefixes(marks.map(({ prefix }) => prefix));
  const track = tracks.find((each) => marks.some((mark) => reaches(mark, each)));
  if (!track) return;
  throw new SetupError(
    `The backup lacks the seller ${seller.taxId}, which has sold from ${rangeLabel(track)}. ` +
      'Add that seller again, then run this again, before anything more is sold.',
  );
}

async function traceSeller(
  first: Context,
  taxId: string,
  found: FoundFiles,
): Promise<MissingSeller> {
  const context = {
    ...first,
    seller: { ...first.seller, id: NO_SELLER_ID, taxId },
    store: first.store.ofSeller(NO_SELLER_ID),
  };
  const files = await recoverFiles(context, found);
  const implied = await marksIn(files.filter(({ type }) => issuesInvoice(type)));
  const marks = [...(await readMarks(context)), ...implied];
  // It may be added again after Turnkey has cleared these files out. Its marks then stop it.
  for (const mark of implied) await writeMark(context, mark);
  await refuseIfAnothers(context, marks);
  const lastNumbers = marks.map(({ prefix, highestNo }) => invoiceNumber(prefix, highestNo));
  const traced = new Set(
    files.filter(({ type }) => issuesInvoice(type)).map(({ reference }) => reference),
  );
  const last = new Set(lastNumbers.sort());
  const lost = await lostDocuments(context.store, files, [...last.difference(traced)]);
  return { taxId, files, lastNumbers: [...last], lost };
}

export async function traceMissingSellers(
  first: Context,
  found: FoundFiles,
): Promise<MissingSeller[]> {
  const known = new Set((await first.store.sellers.all()).map(({ taxId }) => taxId));
  const traced = new Set([...found.keys(), ...(await sellersWithMarks(first))]);
  const missing = await Array.fromAsync(traced.difference(known), (taxId) =>
    traceSeller(first, taxId, found),
  );
  // One that never sold has left only an empty folder.
  return missing.filter(({ files, lastNumbers }) => files.length + lastNumbers.length > 0);
}
