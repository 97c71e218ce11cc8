export { useAction, type Action } from './action';
export { disconnect } from './connection';
export { useDevice } from './device';
export { useInvoice } from './invoice';
export { savePreferences, usePreferences } from './preferences';
export { usePagedQuery, useServerQuery, type PagedQuery } from './queries';
export {
  useAlerts,
  useBackend,
  useCan,
  useHealth,
  useIsDemo,
  useKeyRefused,
  usePrinter,
  useReachable,
  useServerClock,
  useSession,
} from './server';
export { readJson, useStores } from './stores';
