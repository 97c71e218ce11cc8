import type { Call } from '../call';
import { ownFault } from '../faults';
import { allowanceQueries } from './allowance-queries';
import { allowanceVoids } from './allowance-voids';
import { allowanceCalls } from './allowances';
import { checkCalls } from './checks';
import { delayCalls } from './delays';
import { invoiceQueries } from './invoice-queries';
import { invoiceCalls } from './invoices';
import { GetIssueList } from './list';
import { InvoiceNotify } from './notify';
import { InvoicePrint } from './print';
import { trackCalls } from './tracks';

/** By the name in the path. */
export const CALLS: Record<string, Call> = {
  ...invoiceCalls,
  ...delayCalls,
  ...allowanceCalls,
  ...allowanceVoids,
  ...invoiceQueries,
  ...allowanceQueries,
  ...checkCalls,
  ...trackCalls,
  GetIssueList,
  InvoiceNotify,
  InvoicePrint,
};

export const UNKNOWN_CALL: Call = {
  role: 'readonly',
  answer: () => Promise.reject(ownFault('not_found', '本伺服器不支援這支 API。')),
};
