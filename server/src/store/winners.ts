import type { Changes } from './query';
import { SellerTable, type Row } from './table';

export type WinnerRow = Row<'winners'>;

/** A winner is changed only under its invoice's lock. */
export class Winners extends SellerTable<'winners'> {
  protected readonly name = 'winners';

  ofInvoice(invoiceId: string): Promise<WinnerRow | undefined> {
    return this.rows().where({ invoiceId }).first();
  }

  async update(invoiceId: string, changes: Changes<WinnerRow>): Promise<void> {
    await this.rows().where({ invoiceId }).update(changes);
  }
}
