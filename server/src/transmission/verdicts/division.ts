import type { DayCounts } from '@einvoice/core/api/message';
import { periodOf, periodOfDate } from '@einvoice/core/period';
import { allocationOf, overlaps } from '@einvoice/core/tracks/track';
import { isAboutInvoice } from '@einvoice/core/transmission/message-kinds';
import type { Context, ServerContext } from '../../context';
import type { BatchResult } from '../../turnkey/inbox/results';
import type { BatchVerdict } from '../../turnkey/verdict';
import { sendersOf } from '../senders';

// Turnkey may send a branch's messages as its head office's, in the same batch as the head office's
// own. So a result is divided by whose numbers it names, and not by the party that it names. That
// party gets the rest: the numbers that are nobody's here, and whatever is counted but not listed.

/** What a result says to one seller. */
export interface Portion {
  kind: 'result';
  result: BatchResult;
  /** False if the sender is some other business, whose counts and unknown numbers are not ours. */
  isOurs: boolean;
}

type OwnerFinder = (verdict: BatchVerdict) => number | undefined;

/** An invoice number is its track's seller's, even if another system sent it. */
async function ownerFinder(
  { store, clock }: ServerContext,
  verdicts: BatchVerdict[],
): Promise<OwnerFinder> {
  const references = verdicts.flatMap(({ reference }) => reference || []);
  if (references.length === 0) return () => undefined;
  if (!verdicts.some(({ type }) => isAboutInvoice(type))) {
    const senders = await store.allSellers.attempts.sellersOf(references);
    return ({ reference }) => senders.get(reference ?? '');
  }
  const prefixes = new Set(references.map((number) => number.slice(0, 2)));
  const tracks = await store.allSellers.tracks.withPrefixes([...prefixes]);
  return ({ reference, date, batch }) => {
    const period = date ? periodOfDate(date) : periodOf(batch.sentAt ?? clock());
    const holding = tracks.filter((track) =>
      overlaps(track, allocationOf(track.period, reference ?? '')),
    );
    // The date may be a void's own, which is later than its invoice's.
    return (holding.find((track) => track.period <= period) ?? holding.at(-1))?.sellerId;
  };
}

function countsOf(verdicts: BatchVerdict[]): DayCounts {
  const accepted = verdicts.filter(({ outcome }) => outcome === 'accepted').length;
  return { sent: verdicts.length, accepted, failed: verdicts.length - accepted };
}

/** Null if the others' documents are all that the batch held. */
function countsLeft(all: DayCounts, others: DayCounts): DayCounts | null {
  const left = {
    sent: all.sent - others.sent,
    accepted: all.accepted - others.accepted,
    failed: all.failed - others.failed,
  };
  return others.sent === 0 || Object.values(left).some(Boolean) ? left : null;
}

/** Gives a portion to each seller that may have had a message in the batch. `taxIds` are the parties named. */
export async function divideResult(
  server: ServerContext,
  sellers: Context[],
  { result, taxIds }: { result: BatchResult; taxIds: string[] },
): Promise<Map<Context, Portion>> {
  const isParty = (taxId: string): boolean => taxIds.length === 0 || taxIds.includes(taxId);
  const addressee = sellers.find(({ seller }) => isParty(seller.taxId));
  const served = sellers.filter((context) => sendersOf(context).some(isParty));
  const isOurs = served.length > 0;
  if (addressee && sellers.length === 1)
    return new Map([[addressee, { kind: 'result', result, isOurs }]]);

  const ownerOf = await ownerFinder(server, result.verdicts);
  const byOwner = Map.groupBy(
    result.verdicts,
    (verdict) => ownerOf(verdict) ?? addressee?.seller.id,
  );
  const notAddressees = [...byOwner].flatMap(([id, some]) =>
    id === addressee?.seller.id ? [] : some,
  );

  const portions = new Map<Context, Portion>();
  for (const context of sellers) {
    const verdicts = byOwner.get(context.seller.id) ?? [];
    // A ProcessResult need not name all that it is about, as a summary does.
    const mayBeMeant = result.counts ? context === addressee : served.includes(context);
    if (verdicts.length === 0 && !mayBeMeant) continue;
    const counts =
      result.counts &&
      (context === addressee
        ? countsLeft(result.counts, countsOf(notAddressees))
        : countsOf(verdicts));
    portions.set(context, { kind: 'result', result: { ...result, verdicts, counts }, isOurs });
  }
  return portions;
}
