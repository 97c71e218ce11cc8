import type { BlankNumbers, PeriodReport } from '@einvoice/core/api/period';
import { countNumbers, merge } from '@einvoice/core/tracks/ranges';
import { SellerTable, type Row } from './table';

export type BlankReportRow = Row<'blankReports'>;

/** The numbers that each blank report stands for. Those that a later report replaces are taken out. */
export class BlankReports extends SellerTable<'blankReports'> {
  protected readonly name = 'blankReports';

  of(period: string): Promise<BlankReportRow[]> {
    return this.rows().where({ period });
  }

  /** Oldest first. */
  statesIn(period: string): Promise<PeriodReport['blankReports']> {
    return this.sql(
      `select id, prefix, count, state from blank_reports join messages on id = message_id
       where blank_reports.seller_id = :sellerId and period = :period order by position`,
      { period },
    );
  }

  /** With no ranges, the message stands for nothing any more. */
  async save(messageId: string, { period, prefix, ranges }: BlankNumbers): Promise<void> {
    await this.rows().where({ messageId }).delete();
    if (ranges.length === 0) return;
    await this.insert([
      { messageId, period, prefix, ranges: merge(ranges), count: countNumbers(ranges) },
    ]);
  }
}
