export { useAction, type Action } from './action';
export { useDevice } from './device';
export { useInvoice } from './invoice';
export { savePreferences, usePreferences, type Language } from './preferences';
export { usePagedQuery, useServerQuery, type PagedQuery } from './queries';
export {
  useAlerts,
  useBackend,
  useCan,
  useHealth,
  useIsDemo,
  usePrinter,
  useReachable,
  useSession,
} from './server';
export { disconnect } from './session';
export { readJson, useStores } from './stores';
