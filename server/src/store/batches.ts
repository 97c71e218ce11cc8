import type { DayCounts } from '@einvoice/core/api/message';
import { SellerTable, type Row } from './table';

type BatchRow = Row<'batches'>;

/** What Turnkey sent together: the rejection that named no message, and the platform's counts. */
export class Batches extends SellerTable<'batches'> {
  protected readonly name = 'batches';

  withIds(ids: string[]): Promise<BatchRow[]> {
    return this.rows().whereIn('id', ids);
  }

  /** Gives a new batch its place among the attempts. No later attempt can have been in it. */
  async addOnce(id: string): Promise<void> {
    await this.upsert({ id }).ignore();
  }

  async saveRejection(
    id: string,
    { code, reason }: Pick<BatchRow, 'code' | 'reason'>,
  ): Promise<void> {
    await this.upsert({ id, code, reason }, ['id', 'sellerId']).merge();
  }

  async saveCounts(id: string, sentOn: string, counts: DayCounts): Promise<void> {
    await this.upsert({ id, sentOn, ...counts }, ['id', 'sellerId']).merge();
  }
}
