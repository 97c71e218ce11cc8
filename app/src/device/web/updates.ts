import { MINUTE } from '@einvoice/core/time';
import { registerSW } from 'virtual:pwa-register';
import type { Updates } from '../device';

const CHECK_MS = 15 * MINUTE;

/** A browser looks for a new version only when a page loads, and a till stays open for weeks. */
function keepChecking(registration?: ServiceWorkerRegistration): void {
  // A check fails while the server is away, and the next one makes up for it.
  setInterval(() => void registration?.update().catch(() => {}), CHECK_MS);
}

/** Registers the service worker, which keeps the app for offline use and fetches its successor. */
export function watchForUpdates(): Updates {
  let activate: () => Promise<void>;
  const ready = new Promise<void>((resolve) => {
    activate = registerSW({
      onRegisteredSW: (_url, registration) => keepChecking(registration),
      onNeedRefresh: resolve,
      // Left alone, the library reloads every window, and one of them may be in mid-sale.
      onNeedReload: () => {},
    });
  });

  async function restart(): Promise<void> {
    const registration = await navigator.serviceWorker.getRegistration();
    // Another window may have started the new version already.
    if (!registration?.waiting) return location.reload();
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
    await activate();
  }

  return { ready, restart };
}
