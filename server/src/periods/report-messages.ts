import type { Share } from '@einvoice/core/api/period';
import { blankReportDueAt } from '@einvoice/core/deadline';
import type { Context } from '../context';
import type { BlankReport } from '../db/column-types';
import { queueMessage } from '../outbox/queue';
import type { MessageRow } from '../store/messages/messages';
import type { Transaction } from '../store/store';

/** Both reports on a period's numbers have the same deadline. Gives the message's id. */
export const queueReport = (
  { clock }: Context,
  trx: Transaction,
  type: 'E0401' | 'E0402',
  content: BlankReport | Share,
): Promise<string> =>
  queueMessage(trx, {
    type,
    reference: content.period + content.prefix,
    invoiceId: null,
    allowanceId: null,
    content,
    createdAt: clock().toISOString(),
    dueAt: blankReportDueAt(content.period).toISOString(),
  });

/** It has a file, and no verdict yet. */
export const isUnderWay = ({ state, attemptId }: MessageRow): boolean =>
  state === 'taken' || (state === 'pending' && attemptId !== null);
