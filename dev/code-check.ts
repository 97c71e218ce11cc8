import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { listenOnLoopback } from './loopback';

/** The codes that the stand-in says do not exist. All others do. */
export const UNKNOWN_CODES = ['/NOTREAL', '0000000'];

export interface CodeCheck {
  /** The settings that point a server at it. */
  env: Record<string, string>;
  /** The codes that it was asked about. */
  asked: string[];
  /** `blocking` is a firewall that answers in the service's place. */
  mood: 'answering' | 'failing' | 'silent' | 'blocking';
  close(): void;
}

const APP_ID = 'STAND-IN';

/** Stands in for the tax authority's check of mobile barcodes and donation codes. */
export async function startCodeCheck(): Promise<CodeCheck> {
  const server = createServer((request, response) => void serve(request, response));

  async function serve(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const form = new URLSearchParams(await text(request));
    const code = form.get(form.get('action') === 'bcv' ? 'barCode' : 'pCode');
    if (code) check.asked.push(code);
    if (check.mood === 'silent') return;
    if (check.mood === 'blocking') return void response.writeHead(403).end('<h1>Forbidden</h1>');
    response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify(answer(form, code)));
  }

  /** A failure comes with HTTP 200 too. Its code is a number, and that of a success is text. */
  function answer(form: URLSearchParams, code: string | null): object {
    if (check.mood === 'failing') return { code: 500, msg: '系統執行錯誤' };
    if (form.get('appId') !== APP_ID)
      return { code: 998, msg: 'appID 不符合規定 (停權或尚未申請)' };
    const TxID = form.get('TxID');
    if (!code || form.get('version') !== '1.0' || !TxID) return { code: 903, msg: '參數錯誤' };
    const isExist = UNKNOWN_CODES.includes(code) ? 'N' : 'Y';
    return { v: '1.0', code: '200', msg: '執行成功', TxID, isExist };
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
