import { only, SharedTable, type Row } from './table';

export type Installation = Pick<Row<'installation'>, 'id' | 'platform' | 'sellerTaxId'>;

export type Secrets = Pick<Row<'installation'>, 'linkKey' | 'carrierKey'>;

// The record begins with the first track, so that a wrong date during set-up leaves no trace.
const TRUSTED_TIME = /* sql */ `
  select greatest(
    coalesce(trusted_time, (select min(created_at) from tracks)),
    (select max(created_at) from sellers, lateral (
      select created_at from messages
      where seller_id = sellers.id and state = 'uploaded' and type = 'F0401' and settled_by is null
      order by position desc limit 1
    ) as accepted)
  ) as trusted from installation
`;

/** Its one row says whose database this is. */
export class InstallationTable extends SharedTable<'installation'> {
  protected readonly name = 'installation';

  find(): Promise<Installation | undefined> {
    return this.rows().select('id', 'platform', 'sellerTaxId').first();
  }

  /** Gives the row that stands, which is an earlier one if there was any. */
  async addOnce(installation: Installation): Promise<Installation> {
    await this.upsert(installation).ignore();
    return only(this.rows().select('id', 'platform', 'sellerTaxId'), 'installation');
  }

  secrets(): Promise<Secrets> {
    return only(this.rows().select('linkKey', 'carrierKey'), 'installation');
  }

  async noteAlertMailReached(addresses: string | null): Promise<void> {
    await this.rows().update({ alertMailReached: addresses });
  }

  /** The latest time that has surely come: the one on record, or that of an accepted invoice. */
  async trustedTime(): Promise<Date | null> {
    const [row] = await this.sql<{ trusted: string | null }>(TRUSTED_TIME);
    return row?.trusted ? new Date(row.trusted) : null;
  }

  /** Records, to the minute, that this time has come. */
  async trustTime(time: Date): Promise<void> {
    await this.rows()
      .whereRaw("(trusted_time is null or trusted_time + interval '1 minute' < ?)", [time])
      .update({ trustedTime: time.toISOString() });
  }
}
