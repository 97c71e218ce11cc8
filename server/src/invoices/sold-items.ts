import type { SoldItem } from '@einvoice/core/api/invoice';
import type { Page } from '@einvoice/core/api/page';
import type { Knex } from 'knex';

// Bounds that keep the cost the same however much, and however long, the shop has sold.
const RECENT_INVOICES = 1000;
const RECENT_LINES = 5000;
const SUGGESTIONS = 20;

/**
 * What was sold lately with `q` in its description, most often sold first. Voided invoices are left
 * out, since a wrong price or tax type is often why they were voided.
 */
export async function soldItems(db: Knex, q = ''): Promise<Page<SoldItem>> {
  const items = await db.raw(
    `with lines as (
       select position, prices_include_tax, line.*
       from (select position, status, prices_include_tax, items from invoices order by position desc limit ?) recent,
         json_to_recordset(items) as line (description text, "unitPrice" text, "taxType" text)
       where status = 'issued'
       limit ?
     ), latest as (
       select distinct on (description) *, count(*) over (partition by description) as sold
       from lines where strpos(lower(description), lower(?)) > 0
       order by description, position desc
     )
     select description, "unitPrice", "taxType", prices_include_tax
     from latest order by sold desc, position desc limit ?`,
    [RECENT_INVOICES, RECENT_LINES, q.trim(), SUGGESTIONS],
  );
  return { items, nextCursor: null };
}
