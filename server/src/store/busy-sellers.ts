import { MESSAGE_TYPES } from '@einvoice/core/api/message';
import { isReport } from '@einvoice/core/transmission/message-kinds';
import { IN_DOUBT } from './messages/in-transit';
import type { SellerRow } from './sellers';
import { SharedTable } from './table';

// The order makes it one probe of an index for each seller, however long a backlog is.
const highest = (column: string, condition: string): string => /* sql */ `(
  select ${column} from messages where seller_id = sellers.id and ${condition} order by 1 desc limit 1
)`;

const LAST_UNSTAGED = highest(
  'position',
  "state = 'pending' and attempt_id is null and not waiting",
);
const LAST_ON_OFFER = highest('staging_order', "state = 'pending' and attempt_id is not null");
const LAST_UNANSWERED = highest('staging_order', "state = 'taken'");

/** Finds the sellers for whom a background job has work, so that the idle ones cost it nothing. */
export class BusySellers extends SharedTable<'sellers'> {
  protected readonly name = 'sellers';

  private having(condition: string, bindings: Record<string, unknown> = {}): Promise<SellerRow[]> {
    return this.sql(`select * from sellers where ${condition} order by id`, bindings);
  }

  /** A report that waits counts too, since it is the hand-off that lets it go. */
  sending(): Promise<SellerRow[]> {
    return this.having(
      `${LAST_UNSTAGED} is not null
        or id in (select seller_id from messages where state = 'pending' and type = any (:reports) and waiting)`,
      { reports: MESSAGE_TYPES.filter(isReport) },
    );
  }

  /** Each with the staging order of its last file that Turnkey has yet to collect. */
  offering(): Promise<(SellerRow & { lastOnOffer: number })[]> {
    return this.sql(
      `select * from sellers, lateral ${LAST_ON_OFFER} as offered (last_on_offer) order by id`,
    );
  }

  withdrawing(): Promise<SellerRow[]> {
    return this.having('id in (select seller_id from messages where withdrawing)');
  }

  awaitingVerdicts(inDoubtSince: Date): Promise<SellerRow[]> {
    return this.having(
      `${LAST_UNANSWERED} is not null or ${LAST_ON_OFFER} is not null
        or id in (select seller_id from messages where ${IN_DOUBT} and updated_at > :inDoubtSince)`,
      { inDoubtSince },
    );
  }

  /** Those with an open track or share up to that period, or with blank reports that need another look. */
  closing(lastPeriod: string): Promise<SellerRow[]> {
    return this.having(
      `id in (select seller_id from tracks where period <= :lastPeriod and state <> 'sealed')
        or tax_id in (select head_tax_id from tracks
          where source = 'assigned' and period <= :lastPeriod and not share_sealed)
        or id in (select seller_id from blank_changes)`,
      { lastPeriod },
    );
  }
}
