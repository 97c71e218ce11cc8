import type { Presence } from '../device';

function currentPresence(): Presence {
  if (document.visibilityState === 'hidden') return 'background';
  // A phone's page loses focus in the app switcher. A desktop window without focus is still in use.
  return matchMedia('(pointer: coarse)').matches && !document.hasFocus() ? 'inactive' : 'active';
}

export function onPresence(listener: (presence: Presence) => void): () => void {
  const listening = new AbortController();
  const options = { signal: listening.signal };
  const report = (): void => listener(currentPresence());
  document.addEventListener('visibilitychange', report, options);
  window.addEventListener('focus', report, options);
  window.addEventListener('blur', report, options);
  return () => listening.abort();
}
