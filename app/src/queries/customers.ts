import type { Customer } from '@einvoice/core/api/customer';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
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

/** Null for a buyer who is not known, and while there is no tax ID. */
export const useCustomer = (taxId: string | null): UseQueryResult<Customer | null> =>
  useServerQuery(
    ['customer', taxId],
    async (backend) => {
      if (!taxId) return null;
      const { items } = await backend.listCustomers({ query: { q: taxId } });
      return items.find((customer) => customer.taxId === taxId) ?? null;
    },
    // It fills in a form, where details from before a correction would stay.
    { gcTime: 0 },
  );

export function useSaveCustomer(onDone: (saved: Customer) => void): Action<Customer> {
  const backend = useBackend();
  return useAction(({ taxId, ...body }) => backend.saveCustomer({ taxId, body }), onDone);
}

export function useDeleteCustomer(taxId: string, onDone: () => void): Action {
  const backend = useBackend();
  return useAction(() => backend.deleteCustomer({ taxId }), onDone);
}
