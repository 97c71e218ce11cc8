import { claimsEndAt } from '@einvoice/core/deadline';
import { DAY, later, latest } from '@einvoice/core/time';
import { lastDrawnPeriod } from '@einvoice/core/winners/last-draw';
import type { ServerContext } from '../../context';
import type { ResultFile } from '../../store/result-files';
import { isNamedAsWinners } from '../../turnkey/inbox/inbox';

/** No prize can be claimed this long after its draw. */
const LOOK_BACK = 110 * DAY;

export const isWinnerList = ({ damagedKind, path }: ResultFile): boolean =>
  damagedKind === 'E0504' || isNamedAsWinners(path);

/**
 * Whatever a file of more than a week ago left unsettled has long had an alert of its own.
 * But nothing else tells of the winners in a list, so that matters for as long as they can claim.
 */
function mattersUntil(file: ResultFile): Date {
  const weekLater = later(file.readAt, 7 * DAY);
  if (!isWinnerList(file)) return weekLater;
  return latest(weekLater, claimsEndAt(lastDrawnPeriod(file.readAt)));
}

export async function unreadableFiles({ store, clock }: ServerContext): Promise<ResultFile[]> {
  const files = await store.resultFiles.unreadableSince(later(clock(), -LOOK_BACK));
  return files.filter((file) => clock() < mattersUntil(file));
}
