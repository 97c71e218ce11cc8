export interface Credentials {
  serverUrl: string;
  apiKey: string;
}

// React Native's URL accepts any text, so the address has a rule of its own.
const ADDRESS = /^(https?):\/\/([a-z\d.-]+|\[[a-f\d:]+\])(?::(\d{1,5}))?(\/[\w.~/-]*)?$/i;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

/** The address without a trailing slash, or null. The key travels in clear only to loopback. */
export function readServerUrl(text: string): string | null {
  const [address, scheme = '', host = '', port] = ADDRESS.exec(text.trim()) ?? [];
  if (!address || Number(port) > 65535) return null;
  const safe = scheme.toLowerCase() === 'https' || LOOPBACK.test(host);
  return safe ? address.replace(/\/+$/, '') : null;
}

const LINK_START = 'einvoice-key ';

/** What a new key's QR code holds. It is no URL, so that no camera app sends it anywhere. */
export const keyLink = ({ serverUrl, apiKey }: Credentials): string =>
  `${LINK_START}${serverUrl} ${apiKey}`;

export function readKeyLink(text: string): Credentials | null {
  if (!text.startsWith(LINK_START)) return null;
  const [address = '', apiKey] = text.slice(LINK_START.length).trim().split(' ');
  const serverUrl = readServerUrl(address);
  return serverUrl && apiKey ? { serverUrl, apiKey } : null;
}
