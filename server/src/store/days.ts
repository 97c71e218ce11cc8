import { DAY, dayStart, later } from '@einvoice/core/time';
import type { Days } from './invoice-tallies';
import type { Query } from './query';

/** Keeps the invoices or allowances that are dated on these days. */
export const issuedOn = <Row extends { issuedAt: string }>(
  documents: Query<Row>,
  [from, to]: Days,
): Query<Row> =>
  documents
    .where('issuedAt', '>=', dayStart(from))
    .where('issuedAt', '<', later(dayStart(to), DAY));
