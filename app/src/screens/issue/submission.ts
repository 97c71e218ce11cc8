import type { Invoice, InvoiceRequest } from '@einvoice/core/api/invoice';
import { useQueryClient } from '@tanstack/react-query';
import { fieldErrors, isDefinite } from '../../backend/errors';
import type { Store } from '../../device/device';
import { useAppNavigation } from '../../navigation/routes';
import {
  useAction,
  useBackend,
  useDevice,
  useHealth,
  useReachable,
  useServerQuery,
  useStores,
} from '../../state';
import { describes, requestOf } from './draft';
import { showFaults, useSaleForm } from './form';
import { lookUpLastSale, submitSale, type LastSale, type SaleKey } from './sale-key';
import { windowSlot, type Slot } from './slot';
import { keepDraft, useTill } from './till';

const LAST_SALE = ['last-sale'];
const LOOK_UP_MS = 2_000;

const slots = new WeakMap<Store, Slot<SaleKey>>();

function useKeySlot(): Slot<SaleKey> {
  const { storage } = useStores();
  const { claim } = useDevice();
  const slot = slots.get(storage) ?? windowSlot<SaleKey>('sale-key', storage, claim);
  slots.set(storage, slot);
  return slot;
}

export interface Submission {
  /** False while the server is away, or the last sale is not accounted for. */
  ready: boolean;
  busy: boolean;
  error: unknown;
  lastSale: LastSale | undefined;
  submit(): void;
  /** The two ways on from a last sale that turns out to have been issued. */
  openLastSale(invoice: Invoice): void;
  startAnother(invoice: Invoice): void;
}

export function useSubmission(draftName: string): Submission {
  const form = useSaleForm();
  const navigation = useAppNavigation();
  const queries = useQueryClient();
  const backend = useBackend();
  const slot = useKeySlot();
  const { keyName, features } = useHealth();
  const noteLastSale = (lastSale: LastSale): unknown => queries.setQueryData(LAST_SALE, lastSale);

  async function acknowledge(invoice: Invoice): Promise<void> {
    await slot.clear();
    await queries.cancelQueries({ queryKey: LAST_SALE });
    noteLastSale({ outcome: 'answered' });
    useTill.setState({ lastIssued: invoice });
  }

  async function showResult(invoice: Invoice, formIsSpent: boolean): Promise<void> {
    if (formIsSpent) keepDraft(draftName, undefined);
    queries.setQueryData(['invoice', invoice.id], invoice);
    navigation.replace('Invoice', { id: invoice.id, issued: true });
    await acknowledge(invoice);
  }

  const sending = useAction(async (request: InvoiceRequest) => {
    const invoice = await submitSale(backend, slot, request, keyName).catch((error: unknown) => {
      if (!isDefinite(error)) noteLastSale({ outcome: 'unknown' });
      showFaults(form, fieldErrors(error));
      throw error;
    });
    // If the cashier has gone elsewhere, the key stays, and the next look-up tells them.
    if (navigation.isFocused()) await showResult(invoice, true);
  });

  const lastSale = useServerQuery(LAST_SALE, () => lookUpLastSale(backend, slot, keyName), {
    enabled: !sending.busy,
    gcTime: 0,
    refetchInterval: ({ state }) => state.data?.outcome !== 'answered' && LOOK_UP_MS,
  });
  const outcome = lastSale.data?.outcome;
  const ready = useReachable() && (outcome === 'answered' || outcome === 'not_issued');

  return {
    ready,
    busy: sending.busy,
    error: sending.error ?? lastSale.error,
    lastSale: sending.busy ? undefined : lastSale.data,
    submit() {
      if (ready) void form.handleSubmit((draft) => sending.run(requestOf(draft)))();
    },
    openLastSale: (invoice) =>
      void showResult(invoice, describes(form.getValues(), invoice, features)),
    startAnother: (invoice) => void acknowledge(invoice).then(sending.reset),
  };
}
