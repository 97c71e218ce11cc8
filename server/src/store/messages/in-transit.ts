import type { MessageType } from '@einvoice/core/api/message';
import type { Query } from '../query';
import { UNCLAIMED_RESULTS } from '../report-results';
import { exists, only, SellerTable, SharedTable } from '../table';
import type { MessageRow } from './messages';

export type UnstagedMessage = MessageRow & { bytes: number };

/** A message that has a file. */
export interface StagedMessage extends Pick<MessageRow, 'id' | 'type' | 'reference' | 'createdAt'> {
  attemptId: string;
  /** Files are committed in this order. */
  stagingOrder: number;
}

/** Those in one state, or those whose outcome may yet change and that have changed since a time. */
export type StagedFilter = { state: 'pending' | 'taken' } | { inDoubtSince: Date };

export const IN_DOUBT = "(state in ('failed', 'withdrawn', 'abandoned') or settled_by is not null)";

const staged = (messages: Query<MessageRow>): Query<MessageRow, StagedMessage> =>
  messages
    .whereNotNull('attemptId')
    .select('id', 'type', 'reference', 'createdAt', 'attemptId', 'stagingOrder') as Query<
    MessageRow,
    StagedMessage
  >;

// The size is that of the lines as stored, which for a long invoice is compressed.
const LOCK_UNSTAGED = /* sql */ `
  select *, coalesce((select pg_column_size(items) from invoices where id = invoice_id), 0)
    + coalesce((select items_bytes from allowances where id = allowance_id), 0) as bytes
  from messages
  where seller_id = :sellerId and state = 'pending' and attempt_id is null and not waiting
    and type = any (:types)
  order by position limit :limit for no key update skip locked
`;

const MARK_STAGED = /* sql */ `
  update messages
  set attempt_id = staged.attempt_id, staging_order = nextval('staging_order'), waiting = false,
    updated_at = :at
  from unnest(:messageIds::uuid[], :attemptIds::uuid[]) as staged (id, attempt_id)
  where seller_id = :sellerId and messages.id = staged.id
`;

// A report whose result may be another seller's can stay in doubt, and must not hold the next one back.
const RELEASE_NEXT = /* sql */ `
  with open as (
    select id, position, waiting from messages
    where seller_id = :sellerId and type = :type and state in ('pending', 'taken')
      and not (state = 'taken' and exists (
        select from (${UNCLAIMED_RESULTS}) as results
        where type = :type and addressee in ('', (select tax_id from sellers where id = :sellerId))
          and position > (select position from attempts where id = attempt_id)
      ))
  )
  update messages set waiting = false
  where id = (select id from open order by position limit 1)
    and not exists (select from open where not waiting)
` as const;

/** The messages on their way to Turnkey and back. */
export class MessagesInTransit extends SellerTable<'messages'> {
  protected readonly name = 'messages';

  /** The oldest that may go and have no file yet, apart from any that another has locked. */
  lockUnstaged(types: MessageType[], limit: number): Promise<UnstagedMessage[]> {
    return this.sql(LOCK_UNSTAGED, { types, limit });
  }

  lockFirstAbout(invoiceId: string): Promise<MessageRow> {
    return only(this.rows().where({ invoiceId }).orderBy('position').forNoKeyUpdate(), 'message');
  }

  lockFileless(type: MessageType, reference: string): Promise<MessageRow | undefined> {
    return this.rows()
      .where({ type, reference, attemptId: null })
      .whereIn('state', ['pending', 'withdrawn'])
      .orderBy('position')
      .forNoKeyUpdate()
      .first();
  }

  async markStaged(attempts: { id: string; messageId: string }[], at: string): Promise<void> {
    await this.sql(MARK_STAGED, {
      messageIds: attempts.map(({ messageId }) => messageId),
      attemptIds: attempts.map(({ id }) => id),
      at,
    });
  }

  /** Lets the oldest message of the type go, if none is under way. */
  async releaseNext(type: MessageType): Promise<void> {
    await this.sql(RELEASE_NEXT, { type });
  }

  /** The next ones in the order of staging. */
  stagedAfter(stagingOrder: number, filter: StagedFilter, limit: number): Promise<StagedMessage[]> {
    const messages =
      'state' in filter
        ? this.rows().where(filter)
        : this.rows().whereRaw(IN_DOUBT).where('updatedAt', '>', filter.inDoubtSince);
    return staged(messages)
      .where('stagingOrder', '>', stagingOrder)
      .orderBy('stagingOrder')
      .limit(limit);
  }

  withdrawing(filter: { invoiceId?: string }): Promise<Pick<MessageRow, 'id'>[]> {
    return this.rows().whereRaw('withdrawing').where(filter).select('id');
  }
}

/** All sellers share the staging folder, so no one seller can say that a file in it is unwanted. */
export class AllMessages extends SharedTable<'messages'> {
  protected readonly name = 'messages';

  /** Those that still want these attempts sent. A file's place overrules a wrong "taken". */
  private wantingQuery(attemptIds: string[]): Query<MessageRow, StagedMessage> {
    return staged(this.rows())
      .whereRaw('id = any (array(select message_id from attempts where id = any (?)))', [
        attemptIds,
      ])
      .whereRaw('attempt_id = any (?)', [attemptIds])
      .whereRaw("state not in ('uploaded', 'failed', 'withdrawn', 'abandoned')");
  }

  hasPending(type: MessageType): Promise<boolean> {
    return exists(this.rows().where({ state: 'pending', type }).select('id'));
  }

  wanting(attemptIds: string[]): Promise<StagedMessage[]> {
    return this.wantingQuery(attemptIds);
  }

  /** Oldest first, without those that are being withdrawn or that another has locked. */
  lockWanting(attemptIds: string[]): Promise<StagedMessage[]> {
    const messages = this.wantingQuery(attemptIds).where({ withdrawing: false });
    return messages.orderBy('position').forNoKeyUpdate().skipLocked();
  }
}
