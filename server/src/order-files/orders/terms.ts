import type { AmountPart } from '@einvoice/core/api/order-file';
import type { ReadingJob } from '../job';
import type { Layout } from '../layouts/layout';

/** What holds for all the orders of a file. */
export interface Terms extends Pick<ReadingJob, 'rules' | 'zeroTaxReason'> {
  layout: Layout;
  /** Those that go on the invoice. */
  parts: AmountPart[];
}
