import { SellerTable, type NewRow } from './table';

/** A key that has done something. `resultId` is what it made: an invoice, an allowance or a print. */
export type IdempotencyRecord = NewRow<'submissions'>;

// The limit keeps this one index probe for each key, whatever the planner believes of the table.
const FIND = /* sql */ `
  select found.* from unnest(:callers::text[], :keys::text[]) as asked (caller, key), lateral (
    select caller, key, fingerprint, invoice_id, result_id from submissions
    where seller_id = :sellerId and caller = asked.caller and key = asked.key limit 1
  ) as found
`;

/** They are kept for good. The table's name calls them submissions. */
export class IdempotencyRecords extends SellerTable<'submissions'> {
  protected readonly name = 'submissions';

  find(asked: Pick<IdempotencyRecord, 'caller' | 'key'>[]): Promise<IdempotencyRecord[]> {
    return this.sql(FIND, {
      callers: asked.map(({ caller }) => caller),
      keys: asked.map(({ key }) => key),
    });
  }

  add(records: IdempotencyRecord[]): Promise<void> {
    return this.insert(records);
  }
}
