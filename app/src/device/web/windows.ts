// How a browser's tabs and windows share one device.

const NAME = 'einvoice-secrets';

const channel = new BroadcastChannel(NAME);

/** An insecure page has no locks, but neither can it connect to a server. */
export const runExclusive = <Result>(task: () => Promise<Result>): Promise<Result> =>
  isSecureContext ? navigator.locks.request(NAME, task) : task();

/** The message is empty: each window reads the secrets for itself. */
export const announceSecretsChange = (): void => channel.postMessage(null);

export function onSecretsChange(listener: () => void): () => void {
  channel.addEventListener('message', listener);
  return () => channel.removeEventListener('message', listener);
}
