import { SellerTable, WHOLE_PERIOD, type NewRow, type Row } from './table';

type Tally = NewRow<'allowanceTallies'>;

const DIFFERENCES = /* sql */ `
  with compared as (
    select period, 1 as count, taxable_amount, zero_rated_amount, exempt_amount, tax_amount, total_amount
    from allowances where seller_id = :sellerId and period = :period and status = 'issued'
    union all
    select period, -count, -taxable_amount, -zero_rated_amount, -exempt_amount, -tax_amount, -total_amount
    from allowance_tallies where seller_id = :sellerId and period = :period
  ), differences as (
    select period, sum(count) as count, sum(taxable_amount) as taxable_amount,
      sum(zero_rated_amount) as zero_rated_amount, sum(exempt_amount) as exempt_amount,
      sum(tax_amount) as tax_amount, sum(total_amount) as total_amount
    from compared group by period
  )
  select * from differences
  where (count, taxable_amount, zero_rated_amount, exempt_amount, tax_amount, total_amount) <> (0, 0, 0, 0, 0, 0)
`;

const ADD = /* sql */ `
  insert into allowance_tallies as tallies (
    seller_id, period, count, taxable_amount, zero_rated_amount, exempt_amount, tax_amount, total_amount
  ) values (
    :sellerId, :period, :count, :taxableAmount, :zeroRatedAmount, :exemptAmount, :taxAmount, :totalAmount
  ) on conflict (seller_id, period) do update set count = tallies.count + excluded.count,
    taxable_amount = tallies.taxable_amount + excluded.taxable_amount,
    zero_rated_amount = tallies.zero_rated_amount + excluded.zero_rated_amount,
    exempt_amount = tallies.exempt_amount + excluded.exempt_amount,
    tax_amount = tallies.tax_amount + excluded.tax_amount,
    total_amount = tallies.total_amount + excluded.total_amount
`;

/** The sums of each period's live allowances, which a trigger keeps. */
export class AllowanceTallies extends SellerTable<'allowanceTallies'> {
  protected readonly name = 'allowanceTallies';

  of(period: string): Promise<Row<'allowanceTallies'>[]> {
    return this.rows().where({ period });
  }

  /** What must be added for the period's tally to agree with its allowances. */
  differences(period: string): Promise<Tally[]> {
    return this.sql<Tally>(DIFFERENCES, { period }).options(WHOLE_PERIOD);
  }

  async add(differences: Tally[]): Promise<void> {
    for (const difference of differences) await this.sql(ADD, difference);
  }
}
