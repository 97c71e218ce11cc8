import { exists, SellerTable } from './table';

const TAKE_CLOSED = /* sql */ `
  with changes as (delete from blank_changes where seller_id = :sellerId returning period)
  select period from closed_periods where seller_id = :sellerId and period in (table changes)
`;

/** Triggers note here the periods whose blank reports need another look, so that none is polled. */
export class BlankChanges extends SellerTable<'blankChanges'> {
  protected readonly name = 'blankChanges';

  any(): Promise<boolean> {
    return exists(this.rows());
  }

  add(period: string): Promise<void> {
    return this.insert([{ period }]);
  }

  /** Clears them all, and gives the closed periods among them. */
  async takeClosed(): Promise<string[]> {
    return (await this.sql<{ period: string }>(TAKE_CLOSED)).map(({ period }) => period);
  }
}
