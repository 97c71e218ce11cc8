import type { Invoice, IssueRequest } from '@einvoice/core/api/invoice';
import { MAX_PAGE_SIZE } from '@einvoice/core/api/page';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { v4 as uuid } from 'uuid';
import type { Backend } from '../backend/backend';
import { isDefinite } from '../backend/errors';
import { slotHook, type Slot } from '../state/slot';
import { useHealth } from './health';
import { useBackend, useServerQuery } from './server-query';

/**
 * The idempotency key of the sale in hand. It is stored before it is first sent, and given up only
 * when the cashier has been shown its invoice. Until then every submit carries it, whatever was
 * edited, so the server makes one invoice at most.
 */
interface SaleKey {
  key: string;
  /** The API key's name, within which the server knows the key. */
  issuedBy: string;
  /** A reissue outlasts a reload, and must end if it was issued. Version 0.1.0 stored none. */
  formName?: string;
  /** Whether any submit has gone without a definite answer. */
  inDoubt: boolean;
}

export type LastSale =
  | { outcome: 'answered' | 'unknown' | 'not_issued' }
  | { outcome: 'issued'; invoice: Invoice; formName?: string };

export const isAccountedFor = (last: LastSale | undefined): boolean =>
  last?.outcome === 'answered' || last?.outcome === 'not_issued';

const LAST_SALE = ['last-sale'];
const LOOK_UP_MS = 2_000;

const useKeySlot = slotHook<SaleKey>('sale-key');

/** What became of this window's last sale. It asks until the cashier has been told. */
export function useLastSale({ enabled }: { enabled: boolean }): UseQueryResult<LastSale> {
  const slot = useKeySlot();
  const { keyName } = useHealth();
  return useServerQuery(LAST_SALE, (backend) => lookUpLastSale(backend, slot, keyName), {
    enabled,
    gcTime: 0,
    refetchInterval: ({ state }) => state.data?.outcome !== 'answered' && LOOK_UP_MS,
  });
}

/** When the seller's newest invoice was issued, at any till. Null if it has none. */
export const useLastSaleTime = (): UseQueryResult<string | null> =>
  useServerQuery(
    ['last-sale-time'],
    async (backend) => {
      const { items } = await backend.listInvoices({ query: { limit: 1 } });
      return items[0]?.issuedAt ?? null;
    },
    { gcTime: 0 },
  );

interface Sales {
  submit: (request: IssueRequest, formName: string) => Promise<Invoice>;
  /** The cashier has seen the invoice, so the next sale gets a new idempotency key. */
  acknowledge: () => Promise<void>;
  note: (lastSale: LastSale) => void;
}

export function useSales(): Sales {
  const backend = useBackend();
  const slot = useKeySlot();
  const issuedBy = useHealth().keyName;
  const queryClient = useQueryClient();
  const note = (lastSale: LastSale): void => void queryClient.setQueryData(LAST_SALE, lastSale);
  return {
    note,
    submit: (request, formName) => submitSale(backend, slot, request, { issuedBy, formName }),
    async acknowledge() {
      await slot.clear();
      await queryClient.cancelQueries({ queryKey: LAST_SALE });
      note({ outcome: 'answered' });
    },
  };
}

async function submitSale(
  backend: Backend,
  slot: Slot<SaleKey>,
  request: IssueRequest,
  sender: Pick<SaleKey, 'issuedBy' | 'formName'>,
): Promise<Invoice> {
  const held = (await slot.read()) ?? { key: uuid(), inDoubt: false };
  await slot.write({ ...held, ...sender, inDoubt: true });
  try {
    return await backend.issueInvoice({ body: request, key: held.key });
  } catch (error) {
    // A refusal answers this submit, and says nothing about an earlier one.
    if (isDefinite(error)) await slot.write({ ...held, issuedBy: sender.issuedBy });
    throw error;
  }
}

async function lookUpLastSale(
  backend: Backend,
  slot: Slot<SaleKey>,
  caller: string,
): Promise<LastSale> {
  const held = await slot.read();
  if (!held) return { outcome: 'answered' };
  try {
    const invoice = await findInvoice(backend, held, caller);
    if (invoice) return { outcome: 'issued', invoice, formName: held.formName };
    return { outcome: held.inDoubt ? 'not_issued' : 'answered' };
  } catch {
    return { outcome: held.inDoubt ? 'unknown' : 'answered' };
  }
}

async function findInvoice(
  backend: Backend,
  { key, issuedBy }: SaleKey,
  caller: string,
): Promise<Invoice | undefined> {
  // After a change of API key, only the former key's own invoices can tell.
  const query = issuedBy === caller ? { idempotencyKey: key } : { issuedBy, limit: MAX_PAGE_SIZE };
  const { items } = await backend.listInvoices({ query });
  const found = items.find(({ idempotencyKey }) => idempotencyKey === key);
  return found && backend.getInvoice({ id: found.id });
}
