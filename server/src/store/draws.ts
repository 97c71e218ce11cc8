import { SellerTable } from './table';

export class Draws extends SellerTable<'draws'> {
  protected readonly name = 'draws';
}
