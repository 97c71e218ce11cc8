import { SellerTable } from './table';

// An allowance may fall in a period that has no track.
const ALL_PERIODS = /* sql */ `
  select period from tracks where seller_id = :sellerId
  union select period from allowance_tallies where seller_id = :sellerId
  union select period from allowances where seller_id = :sellerId
  order by period
`;

export class ClosedPeriods extends SellerTable<'closedPeriods'> {
  protected readonly name = 'closedPeriods';

  async closedAt(period: string): Promise<string | undefined> {
    return (await this.rows().where({ period }).first())?.closedAt;
  }

  /** Every period that has books, closed or not. */
  async withOpenOnes(): Promise<string[]> {
    return (await this.sql<{ period: string }>(ALL_PERIODS)).map(({ period }) => period);
  }

  async addOnce(period: string, at: Date): Promise<void> {
    await this.upsert({ period, closedAt: at.toISOString() }).ignore();
  }
}
