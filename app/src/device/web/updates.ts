import { MINUTE } from '@einvoice/core/time';
import { registerSW } from 'virtual:pwa-register';
import type { Updates } from '../device';
import { reloadUnasked } from './unload';

const CHECK_MS = 15 * MINUTE;

/** A browser looks for a new version only when a page loads, and a till stays open for weeks. */
function keepChecking(registration?: ServiceWorkerRegistration): void {
  // A check fails while the server is away, and the next one makes up for it.
  setInterval(() => void registration?.update().catch(() => {}), CHECK_MS);
}

/** Registers the service worker, which keeps the app for offline use and fetches its successor. */
export const watchForUpdates = (): Updates => ({
  ready: new Promise((resolve) => {
    registerSW({
      onRegisteredSW: (_url, registration) => keepChecking(registration),
      // Left alone, the library would reload a till in mid-sale.
      onNeedReload: resolve,
    });
  }),
  restart: reloadUnasked,
});
