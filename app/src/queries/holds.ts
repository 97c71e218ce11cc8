import type { Draft, DraftRequest } from '@einvoice/core/api/draft';
import { useQueryClient } from '@tanstack/react-query';
import { slotHook } from '../state/slot';
import { useBackend, useServerQuery } from './server-query';

const IN_DOUBT = ['hold-in-doubt'];

/** The idempotency key of a sale that may have been held. It outlasts a reload, unlike the sale. */
const useKeySlot = slotHook<string>('hold-key');

interface Holds {
  /** Whether this window has asked for a draft, and the cashier has not learnt what became of it. */
  inDoubt: boolean;
  hold: (body: DraftRequest, key: string) => Promise<Draft>;
  endDoubt: () => Promise<void>;
}

export function useHolds(): Holds {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const slot = useKeySlot();
  const { data = false } = useServerQuery(IN_DOUBT, async () => (await slot.read()) !== null);
  return {
    inDoubt: data,
    async hold(body, key) {
      await slot.write(key);
      return backend.createDraft({ body, key });
    },
    async endDoubt() {
      await slot.clear();
      await queryClient.cancelQueries({ queryKey: IN_DOUBT });
      queryClient.setQueryData(IN_DOUBT, false);
    },
  };
}
