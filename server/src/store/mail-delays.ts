import { HOUR, later } from '@einvoice/core/time';
import { SellerTable, type Row } from './table';

const NOTE = /* sql */ `
  insert into mail_delays as known (seller_id, since, tried_at, cause) values (:sellerId, :now, :now, :cause)
  on conflict (seller_id) do update set tried_at = excluded.tried_at, cause = excluded.cause,
    since = case when known.tried_at > :staleAt then known.since else excluded.since end
`;

/** Waiting mail is tried every hour. So if nothing has failed for two, nothing waits. */
const staleAt = (now: Date): Date => later(now, -2 * HOUR);

/** One row, for as long as the mail server takes nothing. */
export class MailDelays extends SellerTable<'mailDelays'> {
  protected readonly name = 'mailDelays';

  current(now: Date): Promise<Row<'mailDelays'> | undefined> {
    return this.rows().where('triedAt', '>', staleAt(now)).first();
  }

  async note(cause: string, now: Date): Promise<void> {
    await this.sql(NOTE, { cause, now, staleAt: staleAt(now) });
  }

  async clear(): Promise<void> {
    await this.rows().delete();
  }
}
