import type { MessageType } from '@einvoice/core/api/message';
import type { Attempt } from './attempts';
import { SharedTable, type NewRow, type Row } from './table';

export type ReportResult = Row<'reportResults'>;

export interface ReportAttempt extends Attempt {
  /** The head office that handed its numbers over, if one did. */
  assignedBy: string | null;
  /** False once its message was resent or settled. Its result may still come. */
  isAwaited: boolean;
}

const ATTEMPTS = /* sql */ `
  select * from attempts, lateral (
    select content ->> 'assignedBy' as assigned_by,
      state in ('pending', 'taken') and attempt_id is not distinct from attempts.id as is_awaited
    from messages where id = message_id
  ) as message
  where type = :type and (outcome is null or batch_id = :batchId) order by position
`;

/** The results whose batch no attempt is known to have been in. */
export const UNCLAIMED_RESULTS = /* sql */ `
  select * from report_results where batch_id not in (
    select batch_id from attempts where (type = 'E0401' or type = 'E0402') and batch_id is not null
  )
`;

/** They are no one seller's: a result that names a head office may be about any of its branches. */
export class ReportResults extends SharedTable<'reportResults'> {
  protected readonly name = 'reportResults';

  async addOnce(result: NewRow<'reportResults'>): Promise<void> {
    await this.upsert(result).ignore();
  }

  /** Oldest first. */
  unclaimed(): Promise<ReportResult[]> {
    return this.sql(`${UNCLAIMED_RESULTS} order by position`);
  }

  async addressees(type: MessageType): Promise<string[]> {
    const rows = await this.rows().where({ type }).distinct().select('addressee');
    return rows.map(({ addressee }) => addressee);
  }

  /** All sellers' that have no verdict, and those that have this batch's. Oldest first. */
  attempts(type: MessageType, batchId: string | null = null): Promise<ReportAttempt[]> {
    return this.sql(ATTEMPTS, { type, batchId });
  }
}
