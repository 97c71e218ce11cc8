import type { InvoiceOutline } from '@einvoice/core/imports/difference';
import { EMAIL_CHANGE } from '@einvoice/core/invoices/buyer';
import { SellerTable, type Row } from './table';

/** What an order has here: its newest live invoice or else a voided one, and a draft that is held. */
export interface OrderUse {
  orderId: string;
  invoice: Pick<Row<'invoices'>, 'id' | 'number' | 'status' | 'idempotencyKey'> | null;
  draftId: string | null;
}

// The limits keep this to index probes, whatever the planner believes of the tables.
export const USES = /* sql */ `
  select asked as order_id, to_json(invoice) as invoice, draft.id as draft_id
  from unnest(:orderIds::text[]) as asked
  left join lateral (
    select id, number, status, idempotency_key as "idempotencyKey" from invoices
    where order_id = asked and seller_id = :sellerId order by status <> 'issued', position desc limit 1
  ) as invoice on true
  left join lateral (
    select id, state from drafts
    where order_id = asked and seller_id = :sellerId order by state <> 'held' limit 1
  ) as draft on draft.state = 'held'
  where invoice.id is not null or draft.id is not null
`;

const OUTLINES = /* sql */ `
  select invoice.* from unnest(:ids::uuid[]) as asked, lateral (
    select id, total_amount, buyer_tax_id, buyer_name, buyer_email, carrier_code, donation_code,
      items -> 0 ->> 'description' as description,
      starts_with(idempotency_key, :importPrefix) as is_imported,
      (
        select coalesce(sum(total_amount), 0)::bigint from allowances
        where invoice_id = asked and status = 'issued'
      ) as refunded_amount,
      (
        select sale::jsonb || jsonb_build_object('description', items -> 0 ->> 'description')
        from invoice_versions where invoice_id = asked order by version limit 1
      ) as first_version,
      array(
        select split_part(note, :emailChange, 1) from events
        where invoice_id = asked and subject = 'mail' and "to" = 'requested'
      ) as former_emails
    from invoices where id = asked and seller_id = :sellerId limit 1
  ) as invoice
`;

/** How the idempotency keys of imported invoices begin. */
export const IMPORT_KEY_PREFIX = 'import:';

/** An order has no table. It is what invoices and drafts name. */
export class Orders extends SellerTable<'invoices'> {
  protected readonly name = 'invoices';

  /** By order ID, for those that have anything. */
  async uses(named: { orderId: string | null }[]): Promise<Map<string | null, OrderUse>> {
    const orderIds = named.flatMap(({ orderId }) => orderId ?? []);
    const uses = orderIds.length > 0 ? await this.sql<OrderUse>(USES, { orderIds }) : [];
    return new Map(uses.map((use) => [use.orderId, use]));
  }

  /** By invoice ID. */
  async outlines(ids: string[]): Promise<Map<string | null, InvoiceOutline>> {
    if (ids.length === 0) return new Map();
    const bindings = { ids, importPrefix: IMPORT_KEY_PREFIX, emailChange: EMAIL_CHANGE };
    const found = await this.sql<InvoiceOutline & { id: string }>(OUTLINES, bindings);
    return new Map(found.map((invoice) => [invoice.id, invoice]));
  }
}
