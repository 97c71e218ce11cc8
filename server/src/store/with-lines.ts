import type { Page } from '@einvoice/core/api/page';
import { total } from '@einvoice/core/money';
import { readPage, type Paging } from './paging';
import type { Query } from './query';
import { SellerTable, type Row } from './table';

type Sized = Pick<Row<'allowances'>, 'id' | 'position' | 'itemsBytes'>;

const PAGE_BYTES = 1_000_000;

/** These are read alike, since one row of any of them can have 10 MB of lines. */
export abstract class TableWithLines<
  Name extends 'allowances' | 'offers' | 'invoiceVersions',
> extends SellerTable<Name> {
  withIds(ids: string[]): Promise<Row<Name>[]> {
    return this.rows().whereRaw('id = any (?)', [ids]).orderBy('position');
  }

  /** A page that ends early once its lines pass `PAGE_BYTES`. `beforeReading` is told their size. */
  async page(
    filter: Partial<Row<Name>>,
    paging: Paging,
    beforeReading?: (bytes: number) => Promise<void>,
  ): Promise<Page<Row<Name>>> {
    const rows = this.rows().where(filter) as unknown as Query<Sized>;
    const { items, nextCursor } = await readPage(
      rows.select('id', 'position', 'itemsBytes'),
      paging,
    );
    const fitting = items.filter((_, at) => total(items.slice(0, at), 'itemsBytes') < PAGE_BYTES);
    await beforeReading?.(total(fitting, 'itemsBytes'));
    const refunds = await this.withIds(fitting.map(({ id }) => id));
    return {
      items: paging.oldestFirst ? refunds : refunds.reverse(),
      nextCursor: fitting.length < items.length ? String(fitting.at(-1)?.position) : nextCursor,
    };
  }

  /** Oldest first, with only a page of them in memory. */
  async *each(filter: Partial<Row<Name>>): AsyncIterable<Row<Name>> {
    let cursor: string | undefined;
    do {
      const page = await this.page(filter, { cursor, oldestFirst: true });
      yield* page.items;
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
}
