import type { NumberRange } from '@einvoice/core/api/track';
import type { SellerSql } from './table';

export type NumberRun = NumberRange & { prefix: string };

/**
 * Turns a query's invoice numbers into runs of consecutive ones. Within a run, a number less its
 * place in the order stays the same, which is what they are grouped by.
 */
export const runsOf = (numbers: SellerSql): SellerSql => `
  select prefix, min(serial) as start_no, max(serial) as end_no from (
    select left(number, 2) as prefix, right(number, 8)::integer as serial,
      row_number() over (order by number rows current row) as place
    from (${numbers}) as numbers
  ) as placed group by prefix, serial - place
`;
