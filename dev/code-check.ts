import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { listenOnLoopback } from './loopback';

/** The codes that the stand-in says do not exist. All others do. */
export const UNKNOWN_CODES = ['/NOTREAL', '0000000'];

export interface CodeCheck {
  /** The settings that point a server at it. */
  env: Record<string, string>;
  /** The codes that it was asked about. */
  asked: string[];
  mood: 'answering' | 'failing' | 'silent';
  close(): void;
}

const APP_ID = 'STAND-IN';

/** Stands in for the tax authority's check of mobile barcodes and donation codes. */
export async function startCodeCheck(): Promise<CodeCheck> {
  const server = createServer(async (request, response) => {
    const form = new URLSearchParams(await text(request));
    const code = form.get(form.get('action') === 'bcv' ? 'barCode' : 'pCode');
    if (code) check.asked.push(code);
    if (check.mood === 'silent') return;
    response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify(answer(form, code)));
  });

  function answer(form: URLSearchParams, code: string | null): object {
    if (check.mood === 'failing') return { code: 500 };
    if (form.get('appId') !== APP_ID) return { code: 998 };
    if (!code || form.get('version') !== '1.0' || !form.get('TxID')) return { code: 903 };
    return { code: '200', isExist: UNKNOWN_CODES.includes(code) ? 'N' : 'Y' };
  }

  const port = await listenOnLoopback(server);
  const check: CodeCheck = {
    env: { CODE_CHECK_URL: `http://127.0.0.1:${port}`, CODE_CHECK_APP_ID: APP_ID },
    asked: [],
    mood: 'answering',
    close: () => server.close().closeAllConnections(),
  };
  return check;
}
