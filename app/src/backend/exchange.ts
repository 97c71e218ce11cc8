import { NoAnswer } from './errors';

const TIMEOUT_MS = 15_000;

// iOS gives only a localised description of the failure.
const TLS_FAILURE = /SSL|TLS|certificat|trust anchor|憑證|安全連線/i;

// After an error React Native empties `response`, but not `responseText`.
const failedOnTls = (xhr: XMLHttpRequest): boolean =>
  xhr.responseType === 'text' && TLS_FAILURE.test(xhr.responseText);

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  body?: string | Uint8Array;
  responseType: 'text' | 'arraybuffer';
}

/**
 * One request and its reply, given up after 15 s of silence, so a large file may take longer.
 * A phone's `fetch` hides why a request failed; `XMLHttpRequest` leaves the system's words behind.
 */
export function exchange(request: HttpRequest): Promise<XMLHttpRequest> {
  const xhr = new XMLHttpRequest();
  let timer: ReturnType<typeof setTimeout>;
  function waitAgain(): void {
    clearTimeout(timer);
    timer = setTimeout(() => xhr.abort(), TIMEOUT_MS);
  }

  return new Promise<XMLHttpRequest>((resolve, reject) => {
    xhr.open(request.method, request.url);
    xhr.responseType = request.responseType;
    for (const [name, value] of Object.entries(request.headers)) xhr.setRequestHeader(name, value);
    xhr.onprogress = xhr.upload.onprogress = waitAgain;
    xhr.onload = () => resolve(xhr);
    // When iOS gives up on a connection, React Native fires `timeout` and no `error`.
    xhr.onabort = xhr.ontimeout = () => reject(new NoAnswer('unreachable'));
    xhr.onerror = () => reject(new NoAnswer(failedOnTls(xhr) ? 'tls' : 'unreachable'));
    waitAgain();
    xhr.send(request.body);
  }).finally(() => clearTimeout(timer));
}
