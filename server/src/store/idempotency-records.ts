import { SellerTable, type NewRow } from './table';

/** A key that has done something. `resultId` is what it made: an invoice, an allowance or a print. */
export type IdempotencyRecord = NewRow<'submissions'>;

// The limit keeps this one index probe for each key, whatever the planner believes of the table.
export const FIND_RECORDS = /* sql */ `
  select found.* from unnest(:callers::text[], :keys::text[]) as asked (caller, key), lateral (
    select caller, key, fingerprint, invoice_id as "invoiceId", result_id as "resultId"
    from submissions
    where seller_id = :sellerId and caller = asked.caller and key = asked.key limit 1
  ) as found
`;

type Key = Pick<IdempotencyRecord, 'caller' | 'key'>;

export const keyBindings = (asked: Key[]): { callers: string[]; keys: string[] } => ({
  callers: asked.map(({ caller }) => caller),
  keys: asked.map(({ key }) => key),
});

/** They are kept for good. The table's name calls them submissions. */
export class IdempotencyRecords extends SellerTable<'submissions'> {
  protected readonly name = 'submissions';

  find(asked: Key[]): Promise<IdempotencyRecord[]> {
    return this.sql(FIND_RECORDS, keyBindings(asked));
  }

  add(records: IdempotencyRecord[]): Promise<void> {
    return this.insert(records);
  }
}
