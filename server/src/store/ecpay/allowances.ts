import { SellerTable, type NewRow, type Row } from '../table';

export type StatedAllowance = Row<'ecpayAllowances'>;

type Earlier = Pick<StatedAllowance, 'id' | 'number' | 'requestId' | 'answered'>;

const STILL_STANDING = `(
  exists (select from allowances where id = ecpay_allowances.id and status = 'issued')
  or exists (select from offers where id = ecpay_allowances.id and state = 'waiting'))`;

export class EcpayAllowances extends SellerTable<'ecpayAllowances'> {
  protected readonly name = 'ecpayAllowances';

  find(id: string): Promise<StatedAllowance | undefined> {
    return this.rows().where({ id }).first();
  }

  /** The live allowances and waiting offers that such a request has made. */
  madeBy(fingerprint: string): Promise<Earlier[]> {
    const alike = this.rows().where({ fingerprint }).whereRaw(STILL_STANDING);
    return alike.select('id', 'number', 'requestId', 'answered');
  }

  add(allowance: NewRow<'ecpayAllowances'>): Promise<void> {
    return this.insert([allowance]);
  }

  async markAnswered(id: string): Promise<void> {
    await this.rows().where({ id }).update({ answered: true });
  }
}
