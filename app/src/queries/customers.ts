import type { Customer, CustomerDetails } from '@einvoice/core/api/customer';
import { invalidField } from '@einvoice/core/refusal';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { Backend } from '../backend/backend';
import { useAction, type Action } from './action';
import { useBackend, usePagedQuery, useServerQuery, type PagedQuery } from './server-query';

/** Everyone, or those whose name holds `q` or whose tax ID begins with it. */
export const useCustomers = (q: string): PagedQuery<Customer> =>
  usePagedQuery(['customers', q], (backend, cursor) =>
    backend.listCustomers({ query: { q, cursor } }),
  );

/** The first few who match, to offer under a field. It asks nothing while `q` is empty. */
export const useCustomerMatches = (q: string): UseQueryResult<Customer[]> =>
  useServerQuery(
    ['customer-matches', q],
    async (backend) => (q ? (await backend.listCustomers({ query: { q, limit: 5 } })).items : []),
    { placeholderData: keepPreviousData },
  );

async function findCustomer(backend: Backend, taxId: string): Promise<Customer | null> {
  const { items } = await backend.listCustomers({ query: { q: taxId } });
  return items.find((customer) => customer.taxId === taxId) ?? null;
}

/** Null for a buyer who is not known, and while there is no tax ID. */
export const useCustomer = (taxId: string | null): UseQueryResult<Customer | null> =>
  useServerQuery(
    ['customer', taxId],
    async (backend) => (taxId ? findCustomer(backend, taxId) : null),
    // It fills in a form, where details from before a correction would stay.
    { gcTime: 0 },
  );

/** Adds a customer, or corrects the one who had `formerTaxId`. It overwrites nobody else. */
export function useSaveCustomer(
  formerTaxId: string | undefined,
  onDone: () => void,
): Action<CustomerDetails> {
  const backend = useBackend();
  return useAction(async ({ taxId, ...body }) => {
    const isNew = taxId !== formerTaxId;
    if (isNew && (await findCustomer(backend, taxId))) {
      throw invalidField('taxId', 'duplicate', 'Is a customer already.');
    }
    await backend.saveCustomer({ taxId, body });
    if (isNew && formerTaxId) await backend.deleteCustomer({ taxId: formerTaxId });
  }, onDone);
}

export function useDeleteCustomer(): (taxId: string) => Promise<unknown> {
  const backend = useBackend();
  return (taxId) => backend.deleteCustomer({ taxId });
}
