import type { MessageState, MessageType } from '@einvoice/core/api/message';
import { taiwanDate } from '@einvoice/core/time';
import { SellerTable, SharedTable, type NewRow, type Row } from './table';

/**
 * One file written for a message, and what became of it.
 * - `stagedAt` and `takenAt` are by our clock, and `batchSentAt` by Turnkey's.
 * - `sentOn` is the day of its batch, or until that is known, the day that it was seen to leave.
 * - `judgedByFile` says that its verdict named the file. One that names only the number may be about
 *   another system's invoice.
 */
export type Attempt = Row<'attempts'>;

/** An attempt, with its message's state and time and its invoice's period. */
export interface Candidate extends Attempt {
  state: MessageState;
  createdAt: string;
  period: string | null;
  /** `stagedAt`, unless our clock had leapt ahead by then. */
  stagedFrom: string;
}

interface Sought {
  ids: string[];
  references: string[];
  /** For reports, whose verdicts name nothing. */
  types: MessageType[];
}

// "offset 0" keeps it to one look-up for each attempt.
const CANDIDATES = /* sql */ `
  select *, least(staged_at, (select trusted_time from installation)) as staged_from
  from attempts, lateral (
    select state, created_at, (select period from invoices where id = invoice_id)
    from messages where id = message_id offset 0
  ) as message
  where seller_id = :sellerId and (id = any (:ids) or reference = any (:references) or (:anyTypes and type = any (:types)))
  order by position
`;

export class Attempts extends SellerTable<'attempts'> {
  protected readonly name = 'attempts';

  /** Oldest first. */
  candidates(sought: Sought): Promise<Candidate[]> {
    return this.sql(CANDIDATES, { ...sought, anyTypes: sought.types.length > 0 });
  }

  async rejectedIn(batchId: string): Promise<string[]> {
    const rejected = await this.rows().where({ batchId, outcome: 'rejected' }).select('id');
    return rejected.map(({ id }) => id);
  }

  async firstAccepted(references: [string, string], stagedFrom: Date): Promise<string | undefined> {
    const accepted = this.rows().where({ outcome: 'accepted' }).where('stagedAt', '>=', stagedFrom);
    return (await accepted.whereBetween('reference', references).orderBy('reference').first())
      ?.reference;
  }

  /** Whether a message that was sent on that day is still without a verdict. */
  async anyUnansweredOn(day: string): Promise<boolean> {
    const unanswered = await this.sql(
      `select from messages where seller_id = :sellerId and state = 'taken'
         and (select sent_on from attempts where id = attempt_id) = :day limit 1`,
      { day },
    );
    return unanswered.length > 0;
  }

  add(attempts: NewRow<'attempts'>[]): Promise<void> {
    return this.insert(attempts);
  }

  async markTaken(ids: string[], at: Date): Promise<void> {
    await this.rows()
      .whereRaw('id = any (?)', [ids])
      .update({ takenAt: at.toISOString(), sentOn: taiwanDate(at) });
  }

  saveVerdicts(attempts: Attempt[]): Promise<void> {
    return this.updateEach(
      attempts.map((attempt) => {
        const { id, outcome, judgedByFile, code, reason, batchId, batchSentAt, sentOn } = attempt;
        return { id, outcome, judgedByFile, code, reason, batchId, batchSentAt, sentOn };
      }),
    );
  }
}

/** The files in Turnkey's folder are all sellers'. */
export class AllAttempts extends SharedTable<'attempts'> {
  protected readonly name = 'attempts';

  /** By the number of an allowance, which no two sellers share. */
  async sellersOf(references: string[]): Promise<Map<string, number>> {
    const sent = this.rows().whereRaw('reference = any (?)', [references]);
    const found = await sent.select('reference', 'sellerId');
    return new Map(found.map(({ reference, sellerId }) => [reference, sellerId]));
  }

  async knownAmong(ids: string[]): Promise<string[]> {
    return (await this.rows().whereRaw('id = any (?)', [ids]).select('id')).map(({ id }) => id);
  }
}
