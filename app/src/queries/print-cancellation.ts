import type { Print } from '@einvoice/core/api/print';
import { isOwnPrint } from '@einvoice/core/invoices/prints';
import { useState } from 'react';
import { useSellerStorage } from '../state/per-seller';
import { useAction, type Action } from './action';
import { useCan, useHealth } from './health';
import { useBackend } from './server-query';
import { dropUndelivered } from './undelivered-prints';

interface Cancellation {
  start: Action;
  /** The original that the cashier must be asked about. */
  original: Print | undefined;
  /** It runs with whether that original came out. */
  answer: Action<boolean>;
  dismiss: () => void;
}

export function useMayCancel(): (print: Pick<Print, 'printedBy' | 'createdAt'>) => boolean {
  const { keyName, serverTime } = useHealth();
  const isAdmin = useCan('admin');
  return (print) => isAdmin || isOwnPrint(print, keyName, serverTime);
}

/**
 * Cancels a print. The original is freed at once only if it is this print and this key's own.
 * Otherwise it is asked about: it may have failed too, or be in a buyer's hands.
 */
export function useCancelPrint(
  invoiceId: string,
  printId: string,
  onCancelled: (print: Print) => void,
): Cancellation {
  const backend = useBackend();
  const storage = useSellerStorage();
  const { keyName, serverTime } = useHealth();
  const mayCancel = useMayCancel();
  const [inDoubt, setInDoubt] = useState<Print[]>([]);
  const original = inDoubt.find(({ copy }) => copy === 'original');
  const cancel = (print: string, confirm: boolean): Promise<Print> =>
    backend.cancelPrint({ id: invoiceId, printId: print, body: { confirm } });

  const start = useAction(async () => {
    // Its file may still be on its way, and must not be handed over once the original is free.
    await dropUndelivered(backend, storage, invoiceId);
    const { items } = await backend.listPrints({ id: invoiceId });
    // A winner's copies from before the draw are not in question.
    const forPrize = items.find(({ id }) => id === printId)?.forPrize;
    const open = items.filter(
      (print) => print.state !== 'cancelled' && print.forPrize === forPrize && mayCancel(print),
    );
    const first = open.find(({ copy }) => copy === 'original');
    if (first && !(first.id === printId && isOwnPrint(first, keyName, serverTime)))
      setInDoubt(open);
    // With no original at stake, an administrator's tap is confirmation enough.
    else onCancelled(await cancel(printId, !first));
  });

  const answer = useAction(async (originalCameOut: boolean) => {
    const failed = inDoubt.filter(
      ({ id, copy }) => !originalCameOut || (id === printId && copy === 'reprint'),
    );
    const [cancelled] = await Promise.all(failed.map(({ id }) => cancel(id, true)));
    setInDoubt([]);
    if (cancelled) onCancelled(cancelled);
  });

  return { start, original, answer, dismiss: () => setInDoubt([]) };
}
