import { useEffect } from 'react';
import { useDevice } from '../../state';
import { useStores } from '../../state/stores';
import { isBlank } from './line-values';
import { useTillStore, type TillStore } from './till';

const guarded = new WeakSet<TillStore>();

const hasLines = (till: TillStore): boolean =>
  Object.values(till.getState().forms).some((form) => form && !form.items.every(isBlank));

/**
 * A reload would lose the sale in hand, so a browser asks first. The till keeps that sale behind other
 * screens and sellers, so the guard outlasts its screen, and ends with the connection.
 */
export function useReloadGuard(): void {
  const { askBeforeUnload } = useDevice();
  const till = useTillStore();
  useEffect(() => {
    if (guarded.has(till)) return;
    guarded.add(till);
    const stopAsking = askBeforeUnload(() => hasLines(till));
    const unsubscribe = useStores.subscribe(() => {
      stopAsking();
      unsubscribe();
    });
  }, [askBeforeUnload, till]);
}
