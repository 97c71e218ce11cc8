import { SellerTable } from '../table';

// A test compiles this file, and fails if any of the expected errors does not come.

// @ts-expect-error There is no such table.
export abstract class Misspelt extends SellerTable<'invoicez'> {}

export class Mistaken extends SellerTable<'invoices'> {
  protected readonly name = 'invoices';

  queries = [
    this.rows().where({ status: 'issued' }).select('number'),
    // @ts-expect-error There is no such column.
    this.rows().where({ nope: 1 }),
    // @ts-expect-error There is no such column.
    this.rows().select('nope'),
    // @ts-expect-error There is no such status.
    this.rows().where({ status: 'paid' }),
    // @ts-expect-error No row changes its seller.
    this.rows().update({ sellerId: 2 }),
    // @ts-expect-error Columns without a default are left out.
    this.insert([{ number: 'AB00000001' }]),
    // @ts-expect-error It does not use the seller.
    this.sql('select * from invoices'),
  ];
}
