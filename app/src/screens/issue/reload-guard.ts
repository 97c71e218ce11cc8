import { useEffect } from 'react';
import { useDevice } from '../../state';
import { useOwedReissues } from '../../state/owed-reissues';
import { useStores } from '../../state/stores';
import { isBlank } from './line-values';
import { useTillStore, type TillStore } from './till';

const guarded = new WeakSet<TillStore>();

const hasLines = (till: TillStore): boolean =>
  Object.values(till.getState().forms).some((form) => form && !form.items.every(isBlank));

/**
 * A reload would lose the sale in hand and any reissue that is owed, so a browser asks first. Both are
 * kept behind other screens and sellers, so the guard outlasts its screen, and ends with the connection.
 */
export function useReloadGuard(): void {
  const { askBeforeUnload } = useDevice();
  const till = useTillStore();
  const owed = useOwedReissues();
  useEffect(() => {
    if (guarded.has(till)) return;
    guarded.add(till);
    const stopAsking = askBeforeUnload(() => hasLines(till) || owed.getState().invoices.length > 0);
    const unsubscribe = useStores.subscribe(() => {
      stopAsking();
      unsubscribe();
    });
  }, [askBeforeUnload, till, owed]);
}
