import type { Page } from '@einvoice/core/api/page';
import type { WinnerQuery, WinnerTask } from '@einvoice/core/api/winner';
import type { DrawnInvoice, Prize } from '@einvoice/core/winners/claim';
import { readPage } from './paging';
import type { Changes } from './query';
import { exists, SellerTable, type Row } from './table';

export type WinnerRow = Row<'winners'>;

// prettier-ignore
const PRIZE_COLUMNS = [
  'period', 'number', 'invoiceId', 'prizeAmount', 'claim', 'claimFrom', 'claimUntil', 'owedElsewhere',
] as const;

const TASKS: Record<WinnerTask, string> = {
  notify: 'to_notify and claim_until >= :today',
  print: 'to_print and claim_until >= :today',
  post: 'to_post and claim_until >= :today',
  unknown: "claim = 'unknown'",
};

const LOCK_INVOICES = /* sql */ `
  select id, number, issued_at, random_code, status, type, buyer_email,
    carrier_type, carrier_type_code, donation_code, print_proof
  from invoices where seller_id = :sellerId and period = :period and number = any (:numbers)
  order by id for no key update
`;

const SAVE = /* sql */ `
  :insertion on conflict (number, period, seller_id) do update set invoice_id = excluded.invoice_id,
    prize_amount = excluded.prize_amount, claim = excluded.claim, claim_from = excluded.claim_from,
    claim_until = excluded.claim_until, owed_elsewhere = excluded.owed_elsewhere,
    unreached_from = least(winners.unreached_from, excluded.unreached_from)
  where winners.seller_id = :sellerId
`;

// Refusals are few, so the second count begins with them.
const UNREACHED = /* sql */ `
  select (
    select count(*) from winners
    where seller_id = :sellerId and period = :period and to_notify and unreached_from <= :now
  ) + (
    select count(distinct invoice_id) from mail_refusals where seller_id = :sellerId and (
      select period = :period and to_notify and unreached_from > :now
      from winners where invoice_id = mail_refusals.invoice_id
    )
  ) as count
`;

const ADDRESSED = /* sql */ `
  select count(*) from winners
  where seller_id = :sellerId and period = :period and addressed_at <= :until and (to_print or to_post)
`;

const NOT_OWED = /* sql */ `
  select period, count(*), min(number) as number from winners
  where seller_id = :sellerId and printed_at is not null and claim <> 'proof' and claim_until >= :today
  group by period order by period
`;

/** A winner is changed only under its invoice's lock. */
export class Winners extends SellerTable<'winners'> {
  protected readonly name = 'winners';

  ofInvoice(invoiceId: string): Promise<WinnerRow | undefined> {
    return this.rows().where({ invoiceId }).first();
  }

  /** Looks only between the `positions`, so that other periods' winners cost nothing. */
  page(
    { period, task, ...paging }: WinnerQuery,
    positions: [number, number],
    today: string,
  ): Promise<Page<WinnerRow>> {
    const rows = this.rows()
      .where(period ? { period } : {})
      .whereBetween('position', positions)
      .whereRaw(task ? TASKS[task] : "claim <> 'unknown'", { today });
    return readPage(rows, paging);
  }

  prizes(period: string, numbers: string[]): Promise<Prize[]> {
    return this.rows()
      .where({ period })
      .whereRaw('number = any (?)', [numbers])
      .select(...PRIZE_COLUMNS);
  }

  /** Whether anybody's mail may still be on its way. */
  anyBeingMailed(period: string, now: Date): Promise<boolean> {
    const waiting = this.rows().where({ period, toNotify: true }).where('unreachedFrom', '>', now);
    return exists(waiting.orderBy('unreachedFrom'));
  }

  /** How many have not been told, and have no mail on its way to them. */
  async countUnreached(period: string, now: Date): Promise<number> {
    const [unreached] = await this.sql<{ count: number }>(UNREACHED, { period, now });
    return unreached?.count ?? 0;
  }

  /** How many had given an address by then, and still wait for their proof. */
  async countAddressed(period: string, until: Date): Promise<number> {
    const [addressed] = await this.sql<{ count: number }>(ADDRESSED, { period, until });
    return addressed?.count ?? 0;
  }

  /** By period, the originals that could still claim a prize for which none is owed any more. */
  originalsNotOwed(today: string): Promise<{ period: string; count: number; number: string }[]> {
    return this.sql(NOT_OWED, { today });
  }

  lockInvoices(period: string, numbers: string[]): Promise<DrawnInvoice[]> {
    return this.sql(LOCK_INVOICES, { period, numbers });
  }

  /** Adds them, or changes the prizes and keeps what the seller has done about them. */
  async save(prizes: (Prize & Pick<WinnerRow, 'unreachedFrom'>)[]): Promise<void> {
    if (prizes.length > 0) await this.sql(SAVE, { insertion: this.insertion('winners', prizes) });
  }

  async update(invoiceId: string, changes: Changes<WinnerRow>): Promise<void> {
    await this.rows().where({ invoiceId }).update(changes);
  }
}
