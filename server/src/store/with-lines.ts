import type { Page } from '@einvoice/core/api/page';
import { total } from '@einvoice/core/money';
import { eachItem, readPage, withinBytes, type Paging } from './paging';
import type { Query } from './query';
import { SellerTable, type Row } from './table';

type Sized = Pick<Row<'allowances'>, 'id' | 'position' | 'itemsBytes'>;

/** These are read alike, since one row of any of them can have 10 MB of lines. */
export abstract class TableWithLines<
  Name extends 'allowances' | 'offers' | 'invoiceVersions',
> extends SellerTable<Name> {
  withIds(ids: string[]): Promise<Row<Name>[]> {
    return this.rows().whereRaw('id = any (?)', [ids]).orderBy('position');
  }

  /** A page that ends early if its lines are long. `beforeReading` is told their size. */
  async page(
    filter: Partial<Row<Name>>,
    paging: Paging,
    beforeReading?: (bytes: number) => Promise<void>,
  ): Promise<Page<Row<Name>>> {
    const rows = this.rows().where(filter) as unknown as Query<Sized>;
    const sized = await readPage(rows.select('id', 'position', 'itemsBytes'), paging);
    const { items, nextCursor } = withinBytes(sized);
    await beforeReading?.(total(items, 'itemsBytes'));
    const whole = await this.withIds(items.map(({ id }) => id));
    return { items: paging.oldestFirst ? whole : whole.reverse(), nextCursor };
  }

  /** Oldest first. */
  each(filter: Partial<Row<Name>>): AsyncIterable<Row<Name>> {
    return eachItem((cursor) => this.page(filter, { cursor, oldestFirst: true }));
  }
}
