import type { Allowance, AllowanceRequest } from '@einvoice/core/api/allowance';
import type { Invoice } from '@einvoice/core/api/invoice';
import type { AllowanceFile } from '@einvoice/core/api/print';
import type { VoidRequest } from '@einvoice/core/api/terms';
import type { UseQueryResult } from '@tanstack/react-query';
import { fileAt } from '../backend/backend';
import type { Device, NamedFile } from '../device/device';
import { useAction, type Action } from './action';
import { offerEvents } from './offers';
import { useBackend, usePagedQuery, useServerQuery, type PagedQuery } from './server-query';

const POLL_MS = 5_000;

export const useAllowances = (period: string | undefined): PagedQuery<Allowance> =>
  usePagedQuery(['allowances', period], (backend, cursor) =>
    backend.listAllowances({ query: { period, cursor } }),
  );

export const useAllowance = (id: string): UseQueryResult<Allowance> =>
  useServerQuery(['allowance', id], (backend) => backend.getAllowance({ id }), {
    refetchInterval: POLL_MS,
  });

/** How many were given or offered. An offer that is agreed to keeps its id, and so counts once. */
export const refundCount = (invoice: Invoice): number =>
  new Set([
    ...invoice.allowances.map(({ id }) => id),
    ...offerEvents(invoice).map(({ allowanceId }) => allowanceId),
  ]).size;

/**
 * The idempotency key names the refund's place on its invoice. So it is the same after an edit, a
 * restart or a switch between giving and offering, with nothing stored, until the cashier has seen
 * the refund that took that place.
 */
const refundKey = (invoice: Invoice): string =>
  `allowance ${invoice.id} ${refundCount(invoice) + 1}`;

export type RefundWay = 'give' | 'offer';

export function useRefund(
  invoice: Invoice,
  onDone: (id: string, way: RefundWay) => void,
): Action<{ way: RefundWay; body: AllowanceRequest }> {
  const backend = useBackend();
  return useAction(
    async ({ way, body }) =>
      backend[`${way}Allowance`]({ id: invoice.id, body, key: refundKey(invoice) }),
    ({ id }, { way }) => onDone(id, way),
  );
}

export function useVoidAllowance(id: string, onDone: () => void): Action<VoidRequest> {
  const backend = useBackend();
  return useAction((body, key) => backend.voidAllowance({ id, body, key }), onDone);
}

/** Only its invoice knows the buyer. False until that has been read. */
export const useIsForBusiness = ({ id, invoiceId, outsideInvoice }: Allowance): boolean =>
  useServerQuery(
    ['buyer-type', id],
    async (backend) => (outsideInvoice ?? (await backend.getInvoice({ id: invoiceId }))).type,
    { staleTime: 'static' },
  ).data === 'B2B';

export const useSlipPreview = (id: string, file: AllowanceFile): UseQueryResult<NamedFile> =>
  useServerQuery(
    ['slip', id, file],
    (backend) => backend[fileAt(`/allowances/:id/${file}`)]({ id }),
    {
      gcTime: 0,
      staleTime: 'static',
    },
  );

/** Hands a file of the slip to the device's save or share dialog. */
export function useDeliverSlip({ id, number }: Allowance): Action<[AllowanceFile, Device['save']]> {
  const backend = useBackend();
  return useAction(async ([file, deliver]) => {
    const drawn = await backend[fileAt(`/allowances/:id/${file}`)]({ id });
    await deliver({ ...drawn, name: `${number}-${file}` });
  });
}
