import { SellerTable } from './table';

const REPLACE = /* sql */ `
  with cleared as (delete from mailed_alerts where seller_id = :sellerId and id <> all (:kept))
  insert into mailed_alerts (seller_id, id) select :sellerId, unnest(:ids::text[])
  on conflict do nothing returning id
`;

/** The standing alerts that the merchant has been told of. */
export class MailedAlerts extends SellerTable<'mailedAlerts'> {
  protected readonly name = 'mailedAlerts';

  /** Keeps just these and any that are `spared`, and gives those of them that are new. */
  async replace(ids: string[], spared: string[] = []): Promise<string[]> {
    const kept = [...ids, ...spared];
    return (await this.sql<{ id: string }>(REPLACE, { ids, kept })).map(({ id }) => id);
  }
}
