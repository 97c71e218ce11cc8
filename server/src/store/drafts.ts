import type { DraftQuery } from '@einvoice/core/api/draft';
import type { Page, PageQuery } from '@einvoice/core/api/page';
import type { Setback } from '@einvoice/core/api/problem';
import { readPage, withinBytes } from './paging';
import type { Query } from './query';
import { only, SellerTable, SharedTable, type NewRow, type Row } from './table';

export type DraftRow = Row<'drafts'>;

// prettier-ignore
const HEAD_COLUMNS = [
  'id', 'sellerId', 'position', 'state', 'revision', 'createdAt', 'createdBy', 'issueAt',
  'failure', 'closedAt', 'invoiceId', 'invoiceNumber', 'orderId', 'description', 'sale', 'warnings', 'itemsBytes',
] as const;

/** Without its lines, which may be megabytes. */
export type DraftHead = Pick<DraftRow, (typeof HEAD_COLUMNS)[number]>;

export type DraftRevision = Pick<DraftRow, 'id' | 'revision'>;

export type DraftChange = Partial<NewRow<'drafts'>> & { id: string };

const COUNT_FAILED = /* sql */ `
  select count(*) from drafts
  where seller_id = :sellerId and (failure is not null or state = 'held' and issue_at <= :now)
    and exists (select from drafts where seller_id = :sellerId and failure is not null)
`;

export class Drafts extends SellerTable<'drafts'> {
  protected readonly name = 'drafts';

  get(id: string): Promise<DraftRow> {
    return only(this.rows().where({ id }), 'draft');
  }

  getHead(id: string): Promise<DraftHead> {
    return only(this.#heads().where({ id }), 'draft');
  }

  /** Those that have not been changed since, whole. */
  async asRead(read: DraftRevision[]): Promise<DraftRow[]> {
    const revisions = new Map(read.map(({ id, revision }) => [id, revision]));
    const drafts = await this.rows()
      .whereIn('id', [...revisions.keys()])
      .orderBy('position');
    return drafts.filter(({ id, revision }) => revisions.get(id) === revision);
  }

  page({ state, orderId, failed, ...paging }: DraftQuery): Promise<Page<DraftHead>> {
    const heads = this.#heads().where({ ...(state && { state }), ...(orderId && { orderId }) });
    return readPage(failed ? heads.whereNotNull('failure') : heads, paging);
  }

  /** Oldest first. */
  async due(now: Date, paging: PageQuery): Promise<Page<DraftHead>> {
    const due = this.#heads().where({ state: 'held' }).where('issueAt', '<=', now);
    return withinBytes(await readPage(due, { ...paging, oldestFirst: true }));
  }

  /** Once any has failed, all that are due count, since those behind it may not have been tried. */
  async countFailed(now: Date): Promise<number> {
    return (await this.sql<{ count: number }>(COUNT_FAILED, { now }))[0]?.count ?? 0;
  }

  lock(id: string): Promise<DraftHead> {
    return only(this.#heads().where({ id }).forNoKeyUpdate(), 'draft');
  }

  lockAll(ids: string[]): Promise<(DraftRevision & Pick<DraftRow, 'state'>)[]> {
    const drafts = this.rows().whereRaw('id = any (?)', [ids]).orderBy('id');
    return drafts.select('id', 'revision', 'state').forNoKeyUpdate();
  }

  add(draft: NewRow<'drafts'>): Promise<void> {
    return this.insert([draft]);
  }

  update(changes: DraftChange[]): Promise<void> {
    return this.updateEach(changes);
  }

  /** Does nothing if the draft has been changed, issued or dropped since. */
  async noteFailure({ id, revision }: DraftRevision, failure: Setback): Promise<void> {
    await this.rows().where({ id, revision, state: 'held' }).update({ failure });
  }

  /** Makes those that are due wait for a call, and gives how many they are. */
  pauseDue(now: Date, failure: Setback): Promise<number> {
    const due = this.rows().where({ state: 'held' }).where('issueAt', '<=', now);
    return due.update({ issueAt: null, failure });
  }

  #heads(): Query<DraftRow, DraftHead> {
    return this.rows().select(...HEAD_COLUMNS);
  }
}

/** One look finds whose drafts are due, however many sellers there are. */
export class AllDrafts extends SharedTable<'drafts'> {
  protected readonly name = 'drafts';

  sellersWithDue(now: Date): Promise<{ sellerId: number }[]> {
    const due = this.rows().where({ state: 'held' }).where('issueAt', '<=', now);
    return due.distinct().select('sellerId');
  }
}
