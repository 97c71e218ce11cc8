export { disconnect } from './connection';
export { useDevice } from './device';
export { savePreferences, usePreferences } from './preferences';
export {
  useIsDemo,
  useKeyRefused,
  useReachable,
  useSeller,
  useSellers,
  useSession,
  useSeveralSellers,
} from './session';
export { readJson, useStores } from './stores';
