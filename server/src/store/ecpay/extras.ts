import { SellerTable, type NewRow, type Row } from '../table';

export type NewExtras = NewRow<'ecpayExtras'>;

export class EcpayExtras extends SellerTable<'ecpayExtras'> {
  protected readonly name = 'ecpayExtras';

  withKeys(keys: string[]): Promise<Row<'ecpayExtras'>[]> {
    return this.rows().whereIn('key', keys);
  }

  add(rows: NewExtras[]): Promise<void> {
    return this.insert(rows);
  }

  async remove(key: string): Promise<void> {
    await this.rows().where({ key }).delete();
  }
}
