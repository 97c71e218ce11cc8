import type { ImportChoices } from '@einvoice/core/api/order-file';
import { SellerTable } from '../table';

/** How the seller has said that each kind of file is to be read. */
export class RememberedChoices extends SellerTable<'importChoices'> {
  protected readonly name = 'importChoices';

  async byKind(): Promise<Map<string, ImportChoices>> {
    return new Map((await this.rows()).map(({ kind, choices }) => [kind, choices]));
  }

  async remember(kind: string, choices: ImportChoices): Promise<void> {
    await this.upsert({ kind, choices }, ['sellerId', 'kind']).merge();
  }
}
