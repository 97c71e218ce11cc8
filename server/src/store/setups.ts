import assert from 'node:assert';
import type { OptionalPart } from '@einvoice/core/api/health';
import type { Setup } from '@einvoice/core/api/setup';
import { SellerTable, type NewRow, type Row } from './table';

/** What the checklist is ticked from. */
export interface Progress
  extends
    Omit<Row<'setups'>, 'sellerId'>,
    Pick<Row<'sellers'>, 'withdrawalAnswer'>,
    Pick<Row<'installation'>, 'alertMailReached'>,
    Pick<Setup, 'upload'> {
  hasTrack: boolean;
  hasPrinted: boolean;
  hasOtherSellers: boolean;
}

const PROGRESS = /* sql */ `
  select coalesce(dismissed, false) as dismissed, coalesce(skipped, '{}') as skipped,
    certificate_expires_on, withdrawal_answer, alert_mail_reached,
    exists (
      select from tracks where seller_id = :sellerId and not deleted and state <> 'waiting'
    ) as has_track,
    exists (select from prints where seller_id = :sellerId and state <> 'cancelled') as has_printed,
    exists (select from sellers where id <> :sellerId) as has_other_sellers,
    coalesce((
      select wanted from unnest(array['uploaded', 'failed', 'taken', 'pending'])
        with ordinality as states (wanted, rank),
      lateral (
        select from messages where state = wanted and type = 'F0401' and seller_id = :sellerId
        order by position limit 1
      ) as found
      order by rank limit 1
    ), 'none') as upload
  from installation, sellers left join setups on seller_id = sellers.id where sellers.id = :sellerId
`;

const PARTS_IN_USE = /* sql */ `
  select 'drafts' as part where exists (select from drafts where seller_id = :sellerId)
  union all select 'imports' where exists (select from imports where seller_id = :sellerId)
  union all select 'products' where exists (select from products where seller_id = :sellerId)
  union all select 'customers' where exists (
    select from customers where seller_id = :sellerId and corrected_at is not null
  )
`;

/** One row, once the owner has said anything in the checklist. */
export class Setups extends SellerTable<'setups'> {
  protected readonly name = 'setups';

  async progress(): Promise<Progress> {
    return (await this.sql<Progress>(PROGRESS))[0] ?? assert.fail();
  }

  async partsInUse(): Promise<OptionalPart[]> {
    return (await this.sql<{ part: OptionalPart }>(PARTS_IN_USE)).map(({ part }) => part);
  }

  async certificateExpiry(): Promise<string | null> {
    return (await this.rows().first())?.certificateExpiresOn ?? null;
  }

  async save(changes: NewRow<'setups'>): Promise<void> {
    await this.upsert(changes, ['sellerId']).merge();
  }
}
