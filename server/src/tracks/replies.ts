import type { Track } from '@einvoice/core/api/track';
import { undoableSkips } from '@einvoice/core/tracks/skips';
import { trackLevel } from '@einvoice/core/tracks/track';
import type { TrackRow } from '../store/tracks';
import { nextFree } from './numbering';

/** The head office that a branch's track came from. */
export const assignerOf = ({ source, headTaxId }: TrackRow): string | undefined =>
  source === 'assigned' && headTaxId ? headTaxId : undefined;

export const toTrack = (row: TrackRow, now: Date): Track => ({
  id: row.id,
  period: row.period,
  prefix: row.prefix,
  startNo: row.startNo,
  endNo: row.endNo,
  firstNo: row.firstNo,
  lastNo: row.lastNo,
  nextNo: nextFree(row),
  skips: row.state === 'sealed' ? [] : undoableSkips(row),
  source: row.source,
  assignedBy: assignerOf(row),
  state: row.state,
  createdAt: row.createdAt,
  ...trackLevel(row, now),
});
