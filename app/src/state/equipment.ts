import { createStore, useStore } from 'zustand';
import { perSeller } from './per-seller';
import { savePreferences, usePreferences, type Preferences } from './preferences';
import { useScope } from './session';
import { readJson } from './stores';

// Each seller has its own printer and drawer. The home seller's are among the preferences.
type Equipment = Pick<Preferences, 'printer' | 'drawer'>;

const STORED_AS = 'equipment';

const useOwnEquipment = perSeller((storage) => {
  const chosen = createStore<Equipment>(() => ({ printer: null, drawer: null }));
  void readJson<Equipment>(storage, STORED_AS).then((stored) => stored && chosen.setState(stored));
  function save(change: Partial<Equipment>): Promise<void> {
    chosen.setState(change);
    return storage.set(STORED_AS, JSON.stringify(chosen.getState()));
  }
  return { chosen, save };
});

export function useEquipment(kind: keyof Equipment): string | null {
  const { chosen } = useOwnEquipment();
  return useStore(useScope() ? chosen : usePreferences, (equipment) => equipment[kind]);
}

export function useSaveEquipment(): (change: Partial<Equipment>) => Promise<void> {
  const { save } = useOwnEquipment();
  return useScope() ? save : savePreferences;
}
