import { createStore, type StoreApi } from 'zustand';
import { perSeller, type SellerStorage } from './per-seller';
import { readJson } from './stores';

/** The invoices whose "Void and reissue" was confirmed on this device, and has not been finished. */
interface OwedReissues {
  store: StoreApi<{ ids: string[] }>;
  add: (id: string) => Promise<void>;
  drop: (id: string) => Promise<void>;
}

const NAME = 'owed-reissues';

/** They are stored, so that neither a reload nor a closed app leaves a voided sale without an invoice. */
function openOwedReissues(storage: SellerStorage): OwedReissues {
  const store = createStore(() => ({ ids: [] as string[] }));
  const read = async (): Promise<string[]> => (await readJson<string[]>(storage, NAME)) ?? [];
  let last = read().then((ids) => store.setState({ ids }));

  // Each change starts from what is stored, since another window may have changed that.
  async function change(id: string, isOwed: boolean): Promise<void> {
    const others = (await read()).filter((other) => other !== id);
    const ids = isOwed ? [...others, id] : others;
    store.setState({ ids });
    await (ids.length > 0 ? storage.set(NAME, JSON.stringify(ids)) : storage.remove(NAME));
  }
  function inTurn(id: string, isOwed: boolean): Promise<void> {
    const next = (): Promise<void> => change(id, isOwed);
    return (last = last.then(next, next));
  }
  return { store, add: (id) => inTurn(id, true), drop: (id) => inTurn(id, false) };
}

export const useOwedReissues = perSeller(openOwedReissues);
