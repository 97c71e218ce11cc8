import type { Page, PageQuery } from '@einvoice/core/api/page';
import { readPage } from './paging';
import { SellerTable, type Row } from './table';

const ADD_UP_BATCHES = /* sql */ `
  insert into sending_days (seller_id, date, platform)
  select seller_id, sent_on,
    json_build_object('sent', sum(sent), 'accepted', sum(accepted), 'failed', sum(failed))
  from batches where seller_id = :sellerId and sent_on = any (:days) group by 1, 2 order by 2
  on conflict (seller_id, date) do update set platform = excluded.platform
`;

/** Our counts for each day, which a trigger keeps, and the platform's. */
export class SendingDays extends SellerTable<'sendingDays'> {
  protected readonly name = 'sendingDays';

  page(paging: PageQuery): Promise<Page<Row<'sendingDays'>>> {
    return readPage(this.rows().whereRaw('(sent > 0 or platform is not null)'), paging);
  }

  async addUpBatches(days: string[]): Promise<void> {
    await this.sql(ADD_UP_BATCHES, { days });
  }
}
