import type { Allowance, AllowanceRequest } from '@einvoice/core/api/allowance';
import type { Invoice } from '@einvoice/core/api/invoice';
import type { AllowanceFile } from '@einvoice/core/api/print';
import type { UseQueryResult } from '@tanstack/react-query';
import { fileAt } from '../backend/backend';
import type { Device, NamedFile } from '../device/device';
import { useAction, type Action } from './action';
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

/**
 * The idempotency key names the allowance's place on its invoice. So it is the same after an edit
 * or a restart, with nothing stored, until the cashier has seen the allowance that took that place.
 */
const refundKey = ({ id, allowances }: Invoice): string =>
  `allowance ${id} ${allowances.length + 1}`;

export function useGiveAllowance(
  invoice: Invoice,
  onDone: (given: Allowance) => void,
): Action<AllowanceRequest> {
  const backend = useBackend();
  return useAction(
    (body) => backend.giveAllowance({ id: invoice.id, body, key: refundKey(invoice) }),
    onDone,
  );
}

/** It runs with the reason. */
export function useVoidAllowance(id: string, onDone: () => void): Action<string> {
  const backend = useBackend();
  return useAction((reason, key) => backend.voidAllowance({ id, body: { reason }, key }), onDone);
}

/** Only its invoice knows the buyer. False until that has been read. */
export const useIsForBusiness = ({ invoiceId: id }: Allowance): boolean =>
  useServerQuery(['invoice-type', id], async (backend) => (await backend.getInvoice({ id })).type, {
    staleTime: 'static',
  }).data === 'B2B';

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
