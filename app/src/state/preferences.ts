import type { Payment } from '@einvoice/core/api/invoice';
import { create } from 'zustand';
import type { Language } from '../i18n';
import { useDevice } from './device';
import { readJson, useStores } from './stores';

export interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  /** One of the server's printers. Null is the system's print dialog. */
  printer: string | null;
  /** Whether the prices typed for a business buyer include tax. */
  pricesIncludeTax: boolean;
  /** Whether a business invoice's order ID, units and date were last left unfolded. */
  unfoldsForBusiness: boolean;
  /** Whether the method of payment stands beside Submit. The next two count only if it does. */
  asksPayment: boolean;
  /** The method that each sale starts with. */
  usualPayment: Payment | null;
  /** The printer whose drawer a cash sale opens. */
  drawer: string | null;
}

const STORED_AS = 'preferences';
const DEFAULTS: Preferences = {
  language: null,
  printer: null,
  pricesIncludeTax: false,
  unfoldsForBusiness: false,
  asksPayment: false,
  usualPayment: 'cash',
  drawer: null,
};

export const usePreferences = create<Preferences>(() => DEFAULTS);

export function usePreferredLanguage(): Language {
  const device = useDevice();
  const chosen = usePreferences(({ language }) => language);
  return chosen ?? (device.language.startsWith('zh') ? 'zh' : 'en');
}

export const useUsualPayment = (): Payment | null =>
  usePreferences(({ asksPayment, usualPayment }) => (asksPayment ? usualPayment : null));

export async function loadPreferences(): Promise<void> {
  const stored = await readJson<Preferences>(useStores.getState().storage, STORED_AS);
  usePreferences.setState({ ...DEFAULTS, ...stored });
}

export function savePreferences(change: Partial<Preferences>): Promise<void> {
  usePreferences.setState(change);
  return useStores.getState().storage.set(STORED_AS, JSON.stringify(usePreferences.getState()));
}
