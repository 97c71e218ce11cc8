import { only, SellerTable, type NewRow, type Row } from './table';

export type ProductRow = Row<'products'>;

const REORDER = /* sql */ `
  update products set "order" = place from (
    select id, row_number() over (order by asked.place, "order", id) as place
    from products left join unnest(:ids::uuid[]) with ordinality as asked (id, place) using (id)
    where seller_id = :sellerId
  ) as placed where products.id = placed.id and "order" <> place
`;

export class Products extends SellerTable<'products'> {
  protected readonly name = 'products';

  /** In the menu's order. */
  all(): Promise<ProductRow[]> {
    return this.rows().orderBy('order').orderBy('id');
  }

  withBarcode(barcode: string): Promise<ProductRow | undefined> {
    return this.rows().where({ barcode }).first();
  }

  extent(): Promise<{ count: number; lastOrder: number }> {
    return only(
      this.sql(
        'select count(*), coalesce(max("order"), 0) as last_order from products where seller_id = :sellerId',
      ),
      'menu',
    );
  }

  /** `xmin` names the transaction that last wrote a row. */
  version(): Promise<{ version: string }> {
    return only(
      this.sql(
        `select concat(count(*), '-', sum(xmin::text::bigint)) as version from products where seller_id = :sellerId`,
      ),
      'menu',
    );
  }

  add(products: NewRow<'products'>[]): Promise<void> {
    return this.insert(products);
  }

  update(id: string, changes: Partial<NewRow<'products'>>): Promise<ProductRow> {
    return only(this.rows().where({ id }).update(changes, '*'), 'product');
  }

  replace(products: NewRow<'products'>[]): Promise<void> {
    return this.updateEach(products);
  }

  async delete(id: string): Promise<void> {
    await only(this.rows().where({ id }).delete('*'), 'product');
  }

  /** Puts these first, and numbers the whole menu afresh. */
  async reorder(ids: string[]): Promise<void> {
    await this.sql(REORDER, { ids });
  }
}
