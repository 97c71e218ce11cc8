import type { OpenGroup } from '@einvoice/core/alerts/messages';
import { MESSAGE_STATES, type MessageState, type MessageType } from '@einvoice/core/api/message';
import type { Page } from '@einvoice/core/api/page';
import { OPEN_STATES } from '@einvoice/core/transmission/message';
import { pageOf, toPage, type Paging } from '../paging';
import { only, SellerTable, type NewRow, type Row } from '../table';

export type MessageRow = Row<'messages'>;
export type MessageChanges = Partial<NewRow<'messages'>> & { id: string };

export interface MessageFilter {
  states: readonly MessageState[];
  types: readonly MessageType[];
  invoiceId?: string;
}

const OPEN_GROUPS = /* sql */ `
  select state, type, state = 'pending' and attempt_id is not null as offered,
    case when due_at < :now then 'missed' when due_at < :near then 'near' end as deadline,
    min(due_at) as due_at, min(updated_at) as since, count(*)
  from messages where seller_id = :sellerId and state = any (:open)
  group by 1, 2, 3, 4, date_trunc('minute', updated_at)
`;

// A page of each state and type that is asked for, so that one index serves every filter.
const PAGE_OF_EACH = /* sql */ `
  select messages.* from unnest(:states::text[]) as states (name), unnest(:types::text[]) as types (name),
    lateral :page as messages
  where seller_id = :sellerId
`;

const LOCK_INVOICES = /* sql */ `
  with named as (
    select invoice_id from messages where seller_id = :sellerId and id = any (:ids)
  ), own as (
    select from invoices where id = any (array(table named)) order by id for no key update
  ), outside as (
    select from outside_invoices where id = any (array(table named)) order by id for no key update
  )
  select from own union all select from outside
`;

export class Messages extends SellerTable<'messages'> {
  protected readonly name = 'messages';

  get(id: string): Promise<MessageRow> {
    return only(this.rows().where({ id }), 'message');
  }

  /** Oldest first. Their states hold still while the invoices are locked. */
  about(invoiceIds: (string | null)[]): Promise<MessageRow[]> {
    return this.rows().whereRaw('invoice_id = any (?)', [invoiceIds]).orderBy('position');
  }

  /** The later messages that rest on the invoice or allowance that this one is about. */
  after({ invoiceId, allowanceId, position }: MessageRow): Promise<MessageRow[]> {
    return this.rows()
      .where({ invoiceId, ...(allowanceId && { allowanceId }) })
      .where('position', '>', position)
      .orderBy('position');
  }

  async page(
    { states, types, invoiceId }: MessageFilter,
    paging: Paging,
  ): Promise<Page<MessageRow>> {
    const messages = this.rows();
    if (invoiceId) {
      const chain = messages.where({ invoiceId }).whereIn('state', states).whereIn('type', types);
      return toPage(await pageOf(chain, paging), paging);
    }
    const page = pageOf(messages.whereRaw('state = states.name and type = types.name'), paging);
    const pages = this.sql(PAGE_OF_EACH, { states, types, page });
    return toPage(await pageOf(this.rows().fromRaw('(?) as messages', [pages]), paging), paging);
  }

  /** Oldest first. Naming every state lets the index find them. */
  reportsOn(period: string, type: MessageType): Promise<MessageRow[]> {
    return this.rows()
      .whereIn('state', MESSAGE_STATES)
      .where({ type })
      .whereRaw('starts_with(reference, ?)', [period])
      .orderBy('position');
  }

  async failedIds(): Promise<string[]> {
    return (await this.rows().where({ state: 'failed' }).select('id')).map(({ id }) => id);
  }

  latestFailed(limit: number): Promise<MessageRow[]> {
    const failed = this.rows().where({ state: 'failed' });
    return failed.orderBy('updatedAt', 'desc').orderBy('type').orderBy('position').limit(limit);
  }

  /** Each code among the failed messages, with each day on which it struck. */
  failureCauses(): Promise<{ day: string; rejectCode: string | null }[]> {
    return this.sql(`
      select distinct date(updated_at at time zone interval '+08:00') as day, reject_code
      from messages where seller_id = :sellerId and state = 'failed'
    `);
  }

  openGroups(now: Date, near: Date): Promise<OpenGroup[]> {
    return this.sql(OPEN_GROUPS, { now, near, open: OPEN_STATES });
  }

  openCounts(types: MessageType[]): Promise<{ state: MessageState; count: number }[]> {
    return this.sql(
      `select state, count(*) from messages
       where seller_id = :sellerId and state = any (:open) and type = any (:types) group by 1`,
      { open: OPEN_STATES, types },
    );
  }

  /** Locks the messages' invoices and then the messages: the order that every writer keeps. */
  async lock(ids: string[]): Promise<MessageRow[]> {
    await this.sql(LOCK_INVOICES, { ids });
    return this.rows().whereRaw('id = any (?)', [ids]).orderBy('id').forNoKeyUpdate();
  }

  lockOne(id: string): Promise<MessageRow> {
    return only(this.lock([id]), 'message');
  }

  add(messages: NewRow<'messages'>[]): Promise<void> {
    return this.insert(messages);
  }

  update(changes: MessageChanges[]): Promise<void> {
    return this.updateEach(changes);
  }
}
