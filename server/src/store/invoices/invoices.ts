import { notFound } from '@einvoice/core/refusal';
import type { SoldItem } from '@einvoice/core/api/invoice';
import type { TransmissionCopy } from '@einvoice/core/transmission/chain';
import { DUPLICATE_CODES } from '@einvoice/core/transmission/error-advice';
import { DROPPED_STATES } from '@einvoice/core/transmission/message';
import { runsOf, type NumberRun } from '../number-runs';
import type { Changes } from '../query';
import type { SellerDetails } from '../sellers';
import { only, SellerTable, SharedTable, WHOLE_PERIOD, type NewRow } from '../table';
import { HEAD_COLUMNS, type InvoiceHead, type InvoiceRow } from './columns';

const DROPPED = /* sql */ `
  select number, exists (
    select from attempts where reference = number and code = any (:duplicates)
      and (select invoice_id from messages where id = message_id) = invoices.id
  ) as is_duplicate
  from invoices where seller_id = :sellerId and period = :period and transmission = any (:dropped)
`;

const BYTES = /* sql */ `
  select octet_length(items::text)
    + (select coalesce(sum(items_bytes), 0) from allowances where invoice_id = :id) as bytes
  from (select id, seller_id, items from invoices union all select id, seller_id, sale from outside_invoices) as either
  where seller_id = :sellerId and id = :id
`;

// The limits keep the cost the same however much, and however long, the shop has sold.
const SOLD_ITEMS = /* sql */ `
  with recent as (
    select position, status, prices_include_tax, items from invoices
    where seller_id = :sellerId order by position desc limit 1000
  ), lines as (
    select position, prices_include_tax, line.*
    from recent, json_to_recordset(items) as line (description text, "unitPrice" text, "taxType" text)
    where status = 'issued' limit 5000
  )
  select description, "unitPrice", "taxType", prices_include_tax
  from lines where strpos(lower(description), lower(:part)) > 0
  group by position, 1, 2, 3, 4 order by position desc, description
`;

const MEMBER_CARRIERS = /* sql */ `
  select carrier_code as id, member_id from invoices
  where seller_id = :sellerId and lower(buyer_email) = :address and carrier_type = 'member' and type = 'B2C'
  group by 1, 2 order by max(position) desc limit :limit
`;

// The history still has a refusal that the shop has given up on. Grouping first keeps the cost to
// about one look at the history for each address.
const MEMBER_ADDRESSES = /* sql */ `
  with theirs as materialized (
    select lower(buyer_email) as address, array_agg(id) as ids from invoices
    where seller_id = :sellerId and member_id = :memberId and buyer_email is not null
      and type = 'B2C' and status = 'issued'
    group by 1
  )
  select address from theirs where exists (
    select from unnest(ids) as invoice (id) where 'refused' is distinct from (
      select "to" from events
      where invoice_id = invoice.id and subject = 'mail' and "to" in ('requested', 'sent', 'refused')
      order by position desc limit 1
    )
  ) limit 2
`;

export interface MemberCarrier {
  id: string;
  /** Null for the carrier of an address. */
  memberId: string | null;
}

export class Invoices extends SellerTable<'invoices'> {
  protected readonly name = 'invoices';

  get(id: string): Promise<InvoiceRow> {
    return only(this.rows().where({ id }), 'invoice');
  }

  getHead(id: string): Promise<InvoiceHead> {
    return only(this.heads([id]), 'invoice');
  }

  withIds(ids: string[]): Promise<InvoiceRow[]> {
    return this.rows().whereRaw('id = any (?)', [ids]);
  }

  heads(ids: string[]): Promise<InvoiceHead[]> {
    return this.rows()
      .whereRaw('id = any (?)', [ids])
      .select(...HEAD_COLUMNS);
  }

  /** Whatever changes an invoice, its allowances, its messages or its prints takes this lock first. */
  lock(id: string): Promise<InvoiceHead> {
    return only(this.lockIfAny(id), 'invoice');
  }

  lockIfAny(id: string): Promise<InvoiceHead[]> {
    return this.rows()
      .where({ id })
      .forNoKeyUpdate()
      .select(...HEAD_COLUMNS);
  }

  numbered(
    number: string,
    periods: string[],
  ): Promise<Pick<InvoiceRow, 'id' | 'number' | 'period'>[]> {
    return this.rows()
      .where({ number })
      .whereIn('period', periods)
      .select('id', 'number', 'period');
  }

  /** The size of its lines and its allowances' lines, for an outside invoice too. Zero if there is none. */
  async bytes(id: string | null): Promise<number> {
    return (await this.sql<{ bytes: number }>(BYTES, { id }))[0]?.bytes ?? 0;
  }

  /** The numbers that have an invoice. */
  numbersIn(period: string): Promise<NumberRun[]> {
    return this.sql<NumberRun>(
      runsOf('select number from invoices where seller_id = :sellerId and period = :period'),
      { period },
    ).options(WHOLE_PERIOD);
  }

  /** Those withdrawn or abandoned. A duplicate was refused because the platform has its number. */
  droppedIn(period: string): Promise<{ number: string; isDuplicate: boolean }[]> {
    return this.sql(DROPPED, { period, dropped: DROPPED_STATES, duplicates: DUPLICATE_CODES });
  }

  /**
   * The latest lines with this in their description, newest first. Voided invoices are left out,
   * since a wrong price or tax type is often why they were voided.
   */
  soldItems(part: string): Promise<SoldItem[]> {
    return this.sql(SOLD_ITEMS, { part });
  }

  /** The member carriers of consumers' invoices that have this lower-case address, latest first. */
  memberCarriersAt(address: string, limit: number): Promise<MemberCarrier[]> {
    return this.sql(MEMBER_CARRIERS, { address, limit });
  }

  /**
   * In lower case, or null unless the member's invoices have exactly one. A business's invoices are left
   * out, since they often go to its accounts department. So are voided ones, which may have named the
   * wrong member, and those whose last mail was refused.
   */
  async soleAddressOf(memberId: string): Promise<string | null> {
    const [one, other] = await this.sql<{ address: string }>(MEMBER_ADDRESSES, { memberId });
    return one && !other ? one.address : null;
  }

  async update(id: string, changes: Changes<InvoiceRow>): Promise<void> {
    await this.rows().where({ id }).update(changes);
  }

  /** Unlike `update`, it takes lists for the JSON columns. */
  correct(content: Partial<NewRow<'invoices'>> & { id: string }): Promise<void> {
    return this.updateEach([content]);
  }

  copyTransmission(copies: TransmissionCopy[]): Promise<void> {
    return this.updateEach(copies);
  }

  async restateSeller(ids: string[], details: SellerDetails): Promise<void> {
    await this.rows().whereRaw('id = any (?)', [ids]).update(details);
  }

  /** For those of release 0.1.0 that had no XML to take the details from. */
  async fillInSeller(details: SellerDetails): Promise<void> {
    await this.rows().where({ sellerName: '' }).options(WHOLE_PERIOD).update(details);
  }
}

const IDENTIFY_EITHER = /* sql */ `
  select found.*, tax_id as seller_tax_id from (
    select id, seller_id, number, order_id, false as is_outside from invoices where id = any (:ids)
    union all
    select id, seller_id, number, sale ->> 'orderId', true from outside_invoices where id = any (:ids)
  ) as found join sellers on sellers.id = seller_id
`;

type Identity = Pick<InvoiceRow, 'id' | 'sellerId' | 'number' | 'orderId'> & {
  sellerTaxId: string;
  isOutside: boolean;
};

export type Identify = (invoiceId: string) => Identity;

/** A queued notice or a buyer's link names only its invoice. */
export class AllInvoices extends SharedTable<'invoices'> {
  protected readonly name = 'invoices';

  /** Finds an outside invoice too. */
  async identifyEither(about: { invoiceId: string }[]): Promise<Identify> {
    const ids = about.map(({ invoiceId }) => invoiceId);
    const found = await this.sql<Identity>(IDENTIFY_EITHER, { ids });
    return (invoiceId) => {
      const identity = found.find(({ id }) => id === invoiceId);
      if (!identity) throw notFound('invoice');
      return identity;
    };
  }

  identify(id: string): Promise<Pick<InvoiceRow, 'sellerId' | 'linkVersion'>> {
    return only(this.rows().where({ id }).select('sellerId', 'linkVersion'), 'invoice');
  }
}
