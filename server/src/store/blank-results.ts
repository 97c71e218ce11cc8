import type { Attempt } from './attempts';
import { SharedTable, type NewRow, type Row } from './table';

export type BlankResult = Row<'blankResults'>;

/** The file of a blank report, with the head office that handed its numbers over, if one did. */
export type BlankAttempt = Attempt & { assignedBy: string | null };

const ATTEMPTS = /* sql */ `
  select *, (select content ->> 'assignedBy' from messages where id = message_id) as assigned_by
  from attempts where type = 'E0402' and (outcome is null or batch_id = :batchId) order by position
`;

const UNCLAIMED = /* sql */ `
  select * from blank_results
  where batch_id not in (select batch_id from attempts where type = 'E0402' and batch_id is not null)
  order by position
`;

/** They are no one seller's: a result that names a head office may be about any of its branches. */
export class BlankResults extends SharedTable<'blankResults'> {
  protected readonly name = 'blankResults';

  async addOnce(result: NewRow<'blankResults'>): Promise<void> {
    await this.upsert(result).ignore();
  }

  /** Those whose batch no attempt is known to have been in. Oldest first. */
  unclaimed(): Promise<BlankResult[]> {
    return this.sql(UNCLAIMED);
  }

  async addressees(): Promise<string[]> {
    return (await this.rows().distinct().select('addressee')).map(({ addressee }) => addressee);
  }

  /** All sellers' that have no verdict, and those that have this batch's. Oldest first. */
  attempts(batchId: string | null = null): Promise<BlankAttempt[]> {
    return this.sql(ATTEMPTS, { batchId });
  }
}
