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

const DEFAULT_PORTS: Record<string, string> = { http: '80', https: '443' };

/** The origin of a valid address, as a browser writes it. */
export function originOf(serverUrl: string): string {
  const [, scheme = '', host, port] = ADDRESS.exec(serverUrl.toLowerCase()) ?? [];
  return `${scheme}://${host}${port && port !== DEFAULT_PORTS[scheme] ? `:${port}` : ''}`;
}

/** Empty for an address that is only an origin. */
export const pathOf = (serverUrl: string): string => ADDRESS.exec(serverUrl)?.[4] ?? '';

/** For the API's own address, which ends in `/v1` or `/v1/health`, the server's. Otherwise null. */
export function withoutApiPath(serverUrl: string): string | null {
  const [apiPath] = /\/v1(\/health)?$/i.exec(pathOf(serverUrl)) ?? [];
  return apiPath ? serverUrl.slice(0, -apiPath.length) : null;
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
