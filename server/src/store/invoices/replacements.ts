import type { Invoice } from '@einvoice/core/api/invoice';
import { IMPORT_KEY_PREFIX } from '../orders';
import { SellerTable } from '../table';

export type Replaceable = Pick<Invoice, 'id' | 'status' | 'replacement'>;

// An import, or a program that sends no `replaces`, is known by the order that it invoices after the
// void. An order may be invoiced in parts, so the program's invoice must also have the same total.
const REPLACEMENTS = /* sql */ `
  select old.id, old.status, to_json(found) as replacement from invoices as old
  left join lateral (
    (select id, number from invoices where replaces = old.id)
    union all (
      select id, number from invoices
      where order_id = old.order_id and seller_id = :sellerId and position > old.position
        and replaces is null and issued_at >= old.voided_at
        and (total_amount = old.total_amount or starts_with(idempotency_key, :importPrefix))
      order by position
    ) limit 1
  ) as found on true
  where old.id = any (:ids::uuid[]) and old.seller_id = :sellerId
`;

/** Which invoice was issued in place of a voided one. */
export class Replacements extends SellerTable<'invoices'> {
  protected readonly name = 'invoices';

  /** By invoice ID, for those that exist. */
  async find(ids: string[]): Promise<Map<string, Replaceable>> {
    if (ids.length === 0) return new Map();
    const found = await this.sql<Replaceable>(REPLACEMENTS, {
      ids,
      importPrefix: IMPORT_KEY_PREFIX,
    });
    return new Map(found.map((each) => [each.id, each]));
  }

  async of({ id, status }: Replaceable): Promise<Invoice['replacement']> {
    if (status !== 'voided') return undefined;
    return (await this.find([id])).get(id)?.replacement ?? undefined;
  }
}
