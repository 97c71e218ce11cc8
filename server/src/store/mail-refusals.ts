import { SellerTable } from './table';

export class MailRefusals extends SellerTable<'mailRefusals'> {
  protected readonly name = 'mailRefusals';
}
