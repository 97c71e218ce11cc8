import { exists, SellerTable, SharedTable, type NewRow, type Row } from './table';

export type EventRow = Row<'events'>;

const ACCEPTED_AFTER_ALL = /* sql */ `
  select subject, coalesce(
    (select number from allowances where id = allowance_id),
    (select number from invoices where id = events.invoice_id)
  ) as number
  from events where seller_id = :sellerId and "from" = 'abandoned' and at > :since order by at desc
`;

/** The invoices' histories. */
export class Events extends SellerTable<'events'> {
  protected readonly name = 'events';

  of(invoiceId: string): Promise<EventRow[]> {
    return this.rows().where({ invoiceId }).orderBy('position');
  }

  /** Those of the invoices whose history says that they have won. */
  async wonAmong(invoiceIds: string[]): Promise<string[]> {
    const won = await this.rows()
      .whereRaw('invoice_id = any (?)', [invoiceIds])
      .where({ subject: 'prize', to: 'won' })
      .select('invoiceId');
    return won.map(({ invoiceId }) => invoiceId);
  }

  isMailRequestedAfter(invoiceId: string, position: number): Promise<boolean> {
    const requests = this.rows().where({
      invoiceId,
      subject: 'mail',
      to: 'requested',
      mailing: null,
    });
    return exists(requests.where('position', '>', position));
  }

  isCorrectedAfter(invoiceId: string, position: number): Promise<boolean> {
    const corrections = this.rows().where({ invoiceId, subject: 'invoice', to: 'corrected' });
    return exists(corrections.where('position', '>', position));
  }

  /** The messages that the platform accepted after they were abandoned, with their documents. */
  acceptedAfterAll(since: Date): Promise<(Pick<EventRow, 'subject'> & { number: string })[]> {
    return this.sql(ACCEPTED_AFTER_ALL, { since });
  }

  add(events: NewRow<'events'>[]): Promise<void> {
    return this.insert(events);
  }
}

// The order keeps it on the index, even when the statistics are those of a backlog.
const FIRST_AWAITING = /* sql */ `
  select from events where awaits_notices order by subject = 'prize', position limit 1
`;

// No index begins with the position, so the locked rows are found again by their place in the table.
const TAKE_AWAITING = /* sql */ `
  with taken as (
    update events set awaits_notices = false
    where ctid = any (array(
      select ctid from events where awaits_notices
      order by subject = 'prize', position limit :limit for update skip locked
    ))
    returning *
  )
  select *, coalesce(
    (select buyer_email is not null from invoices where id = invoice_id),
    (select outside_invoice ->> 'buyerEmail' is not null from allowances where id = allowance_id)
  ) as has_buyer_email
  from taken order by position
`;

export type AwaitingEvent = EventRow & { hasBuyerEmail: boolean };

/** All sellers' notices leave through the same queues. */
export class AllEvents extends SharedTable<'events'> {
  protected readonly name = 'events';

  async isAnyAwaiting(): Promise<boolean> {
    return (await this.sql(FIRST_AWAITING)).length > 0;
  }

  /**
   * The oldest that await their notices, but prizes last, since a whole list comes at once.
   * They wait no longer once the transaction commits.
   */
  takeAwaiting(limit: number): Promise<AwaitingEvent[]> {
    return this.sql(TAKE_AWAITING, { limit });
  }
}
