import { exists, SellerTable } from './table';

/** Periods that lack documents which a restored backup has lost. */
export class IncompletePeriods extends SellerTable<'incompletePeriods'> {
  protected readonly name = 'incompletePeriods';

  has(period: string): Promise<boolean> {
    return exists(this.rows().where({ period }));
  }

  async add(periods: string[]): Promise<void> {
    if (periods.length > 0) await this.upsert(periods.map((period) => ({ period }))).ignore();
  }
}
