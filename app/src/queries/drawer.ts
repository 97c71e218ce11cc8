import { usePreferences } from '../state';
import { useEquipment } from '../state/equipment';
import { useAction, type Action } from './action';
import { useHealth } from './health';
import { useBackend } from './server-query';

/** The printer whose drawer a cash sale opens, while the server still has it. */
export function useDrawer(): string | null {
  const drawer = useEquipment('drawer');
  const chosen = usePreferences(({ asksPayment }) => asksPayment && drawer);
  return useHealth().features.printers.find((name) => name === chosen) ?? null;
}

/** It runs with the printer's name. `onFailure` is called even if the screen has been left. */
export function useOpenDrawer(onFailure: () => void): Action<string> {
  const backend = useBackend();
  return useAction((printer) =>
    backend.openDrawer({ body: { printer } }).catch((error: unknown) => {
      onFailure();
      throw error;
    }),
  );
}
