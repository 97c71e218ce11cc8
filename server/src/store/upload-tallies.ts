import { total } from '@einvoice/core/money';
import { SellerTable } from './table';

/** Uploaded messages other than invoices, by the day that they were queued. A trigger keeps them. */
export class UploadTallies extends SellerTable<'uploadTallies'> {
  protected readonly name = 'uploadTallies';

  async count(from: string, before: string): Promise<number> {
    return total(await this.rows().where('day', '>=', from).where('day', '<', before), 'count');
  }
}
