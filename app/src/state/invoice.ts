import type { Invoice } from '@einvoice/core/api/invoice';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerQuery } from './queries';

const POLL_MS = 2_000;

/** Follows the invoice, so that a verdict or another till's void shows by itself. */
export const useInvoice = (id: string): UseQueryResult<Invoice> =>
  useServerQuery(['invoice', id], (backend) => backend.invoice(id), { refetchInterval: POLL_MS });
