import type { Allowance } from '@einvoice/core/api/allowance';
import type { Invoice } from '@einvoice/core/api/invoice';
import type { Message } from '@einvoice/core/api/message';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerQuery } from '../../state';

export type Document = Invoice | Allowance;

/** The invoice or allowance that a message is about. A blank report has none. */
export const useDocument = ({
  id,
  invoiceId,
  allowanceId,
}: Message): UseQueryResult<Document | null> =>
  useServerQuery<Document | null>(['message-document', id], async (backend) => {
    if (allowanceId) return backend.allowance(allowanceId);
    return invoiceId ? backend.invoice(invoiceId) : null;
  });
