import type { Page, PageQuery } from '@einvoice/core/api/page';
import type { NumberRange } from '@einvoice/core/api/track';
import type { Allocation } from '@einvoice/core/tracks/track';
import { mapPage, readPage } from './paging';
import type { Query } from './query';
import { only, SellerTable, SharedTable, type Row } from './table';

type StoredTrack = Row<'tracks'>;

export interface TrackRow extends Omit<StoredTrack, 'strays'> {
  /** Its foreign numbers, merged. `nextNo` may lie among them. */
  foreign: NumberRange[];
}

export type TrackChanges = Partial<Omit<TrackRow, 'id' | 'position' | 'sellerId'>>;

type NewTrackRow = Allocation &
  Pick<TrackRow, 'firstNo' | 'nextNo' | 'lastNo' | 'foreign' | 'source' | 'state' | 'createdAt'> &
  Partial<Pick<TrackRow, 'allocated' | 'deleted' | 'allotment' | 'headTaxId'>>;

type AssignedFilter = Partial<Pick<TrackRow, 'id' | 'period' | 'shareSealed'>>;

export const toTrackRow = ({ strays, ...track }: StoredTrack): TrackRow => ({
  ...track,
  foreign: strays,
});

const read = async (query: Promise<StoredTrack[]>): Promise<TrackRow[]> =>
  (await query).map(toTrackRow);

const overlapping = (tracks: Query<StoredTrack>, range: Allocation): Query<StoredTrack> =>
  tracks
    .where({ period: range.period, prefix: range.prefix })
    .where('startNo', '<=', range.endNo)
    .where('endNo', '>=', range.startNo);

// A closed period that has been given a new track was closed too early, and is in use again.
const LATEST_ENTRY = /* sql */ `
  with active as (select * from tracks where seller_id = :sellerId and state = 'active' and period >= :period)
  select greatest(
    (select max(last_sale_at) from active),
    (select closed_at from closed_periods where seller_id = :sellerId and period = :period
      and not exists (select from active where period = :period))
  ) as at
`;

// A head office that has handed all its numbers over has no track, and must still report the shares.
const UNCLOSED_PERIODS = /* sql */ `
  select period from tracks
  where seller_id = :sellerId and period <= :last and state <> 'sealed' and (state <> 'waiting'
    or not exists (select from closed_periods where seller_id = :sellerId and period = tracks.period))
  union
  select period from tracks
  where source = 'assigned' and head_tax_id = (select tax_id from sellers where id = :sellerId)
    and period <= :last and not share_sealed
  order by period
`;

/** Lists are in the order of use. Locking a period's tracks is taking its numbering lock. */
export class Tracks extends SellerTable<'tracks'> {
  protected readonly name = 'tracks';

  private inPeriods(periods: string[]): Query<StoredTrack> {
    return this.rows().whereIn('period', periods).orderBy('position');
  }

  async page({ period, ...paging }: PageQuery & { period?: string }): Promise<Page<TrackRow>> {
    const tracks = this.rows().where({ deleted: false, ...(period && { period }) });
    return mapPage(await readPage(tracks, paging), toTrackRow);
  }

  /** With the deleted ones, whose numbers must still be reported. */
  of(periods: string[]): Promise<TrackRow[]> {
    return read(this.inPeriods(periods));
  }

  usedBetween(first: string, last: string): Promise<TrackRow[]> {
    return read(this.rows().whereBetween('period', [first, last]).whereRaw('next_no > first_no'));
  }

  /** The latest period first. */
  withPrefix(prefix: string): Promise<TrackRow[]> {
    return read(this.rows().where({ prefix }).orderBy('period', 'desc'));
  }

  activeOrWaiting(): Promise<TrackRow[]> {
    const tracks = this.rows().where({ deleted: false }).whereIn('state', ['active', 'waiting']);
    return read(tracks.orderBy('position'));
  }

  /** The booklets that a restore brought back, of tracks that must be imported again. */
  recovered(): Promise<TrackRow[]> {
    return read(this.rows().where({ source: 'recovered' }).orderBy('position'));
  }

  /** Lowest first. */
  overlapping(range: Allocation, filter: { deleted?: false } = {}): Promise<TrackRow[]> {
    return read(overlapping(this.rows(), range).where(filter).orderBy('startNo'));
  }

  /** What a right clock cannot be behind: the last sale, and the closing of the period that it shows. */
  async latestEntryAt(period: string): Promise<Date | null> {
    const [row] = await this.sql<{ at: string | null }>(LATEST_ENTRY, { period });
    return row?.at ? new Date(row.at) : null;
  }

  /** A closed period is among them again once a track that was waiting has had its answer. */
  async unclosedPeriods(last: string): Promise<string[]> {
    const rows = await this.sql<{ period: string }>(UNCLOSED_PERIODS, { last });
    return rows.map(({ period }) => period);
  }

  async find(id: string): Promise<TrackRow | undefined> {
    return (await read(this.rows().where({ id })))[0];
  }

  lock(id: string): Promise<TrackRow> {
    return only(read(this.rows().where({ id, deleted: false }).forUpdate()), 'track');
  }

  async periods(): Promise<string[]> {
    return (await this.rows().distinct().select('period')).map(({ period }) => period);
  }

  lockPeriods(periods: string[]): Promise<TrackRow[]> {
    return read(this.inPeriods(periods).forNoKeyUpdate());
  }

  /** Gives nothing if the range overlaps a track of any seller. */
  async add({ foreign, ...track }: NewTrackRow): Promise<TrackRow | undefined> {
    const [added] = await this.upsert(track).ignore().returning('*');
    return added && this.update(toTrackRow(added), { foreign });
  }

  /** Gives the locked track as it stands afterwards. */
  async update(track: TrackRow, changes: TrackChanges): Promise<TrackRow> {
    const { foreign, ...columns } = changes;
    await this.updateEach([{ id: track.id, ...columns, ...(foreign && { strays: foreign }) }]);
    return { ...track, ...changes };
  }

  /** Nobody has said which numbers of a waiting track are ours, so it goes on waiting. */
  async seal(period: string): Promise<void> {
    await this.lockPeriods([period]);
    await this.rows()
      .where({ period })
      .whereIn('state', ['active', 'stopped'])
      .update({ state: 'sealed' });
  }

  async remove(id: string): Promise<void> {
    await this.rows().where({ id }).delete();
  }

  removeDeleted(range: Allocation): Promise<TrackRow[]> {
    return read(overlapping(this.rows(), range).where({ deleted: true }).delete('*'));
  }
}

/** For the clock, which all sellers share, and for the ranges that a head office shares with its branches. */
export class AllTracks extends SharedTable<'tracks'> {
  protected readonly name = 'tracks';

  private assigned(headTaxId: string, filter: AssignedFilter): Query<StoredTrack> {
    return this.rows().where({ source: 'assigned', headTaxId, ...filter });
  }

  /** The branches' tracks, with those that they have deleted. */
  assignedBy(headTaxId: string, filter: AssignedFilter): Promise<TrackRow[]> {
    return read(this.assigned(headTaxId, filter).orderBy('position'));
  }

  /** The same, of one range. */
  assignedFrom(headTaxId: string, range: Allocation): Promise<TrackRow[]> {
    return read(overlapping(this.assigned(headTaxId, {}), range).orderBy('startNo'));
  }

  async sealShares(headTaxId: string, period: string): Promise<void> {
    await this.assigned(headTaxId, { period, shareSealed: false }).update({ shareSealed: true });
  }

  /** Lowest first. */
  overlapping(range: Allocation): Promise<TrackRow[]> {
    return read(overlapping(this.rows(), range).orderBy('startNo'));
  }

  async redateSalesAfter(limit: Date, now: Date): Promise<void> {
    await this.rows()
      .where({ state: 'active' })
      .where('lastSaleAt', '>', limit)
      .update({ lastSaleAt: now.toISOString() });
  }

  /** To tell whose a number is. The latest period comes first. */
  withPrefixes(prefixes: string[]): Promise<TrackRow[]> {
    return read(this.rows().whereIn('prefix', prefixes).orderBy('period', 'desc'));
  }
}
