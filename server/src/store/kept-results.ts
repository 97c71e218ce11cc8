import { SellerTable, type NewRow, type Row } from './table';

/** The idempotency records of the requests that are about no invoice. They are kept for good. */
export class KeptResults extends SellerTable<'keptResults'> {
  protected readonly name = 'keptResults';

  find(caller: string, key: string): Promise<Row<'keptResults'> | undefined> {
    return this.rows().where({ caller, key }).first();
  }

  add(record: NewRow<'keptResults'>): Promise<void> {
    return this.insert([record]);
  }
}
