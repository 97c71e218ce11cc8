import { SellerTable, type NewRow, type Row } from '../table';

export type DelayRow = Row<'ecpayDelays'>;

/** Which draft a client means by its `Tsr`. */
export class EcpayDelays extends SellerTable<'ecpayDelays'> {
  protected readonly name = 'ecpayDelays';

  find(tsr: string): Promise<DelayRow | undefined> {
    return this.rows().where({ tsr }).first();
  }

  async save(delay: NewRow<'ecpayDelays'>): Promise<void> {
    await this.upsert(delay, ['tsr', 'sellerId']).merge();
  }
}
