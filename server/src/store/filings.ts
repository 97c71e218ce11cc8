import type { FiledChanges } from '@einvoice/core/api/period';
import { SellerTable, type Row } from './table';

export interface Filing {
  period: string;
  filedAt: string | null;
  changes: FiledChanges | null;
}

const toFiling = ({ period, filedAt, changes, figuresBefore }: Row<'filings'>): Filing => ({
  period,
  filedAt,
  changes: figuresBefore && { count: changes, before: figuresBefore },
});

/** Whether each period's tax return has been filed, and what has changed since. */
export class Filings extends SellerTable<'filings'> {
  protected readonly name = 'filings';

  async of(period: string): Promise<Filing> {
    const row = await this.rows().where({ period }).first();
    return row ? toFiling(row) : { period, filedAt: null, changes: null };
  }

  async changed(): Promise<Filing[]> {
    return (await this.rows().whereNotNull('figuresBefore').orderBy('period')).map(toFiling);
  }

  /** Only under the lock named filing. */
  async save({ period, filedAt, changes }: Filing): Promise<void> {
    const row = {
      period,
      filedAt,
      changes: changes?.count ?? 0,
      figuresBefore: changes?.before ?? null,
    };
    await this.upsert(row, ['sellerId', 'period']).merge();
  }
}
