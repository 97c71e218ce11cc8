import { SellerTable, type NewRow, type Row } from './table';

/** What each idempotency key has done, of those that came with booklets to hand over or take back. */
export class Handovers extends SellerTable<'handovers'> {
  protected readonly name = 'handovers';

  find(caller: string, key: string): Promise<Row<'handovers'> | undefined> {
    return this.rows().where({ caller, key }).first();
  }

  add(record: NewRow<'handovers'>): Promise<void> {
    return this.insert([record]);
  }
}
