import type { Credentials } from '@einvoice/core/connection';
import type { NamedFile } from '../device/device';
import type { Backend } from './backend';
import { callServer, type Call, type Contact } from './client';
import { fileOf, jsonOf } from './replies';

// An id may come from a link, and must stay one segment of the path.
const path = (fixed: TemplateStringsArray, ...segments: string[]): string =>
  String.raw(fixed, ...segments.map(encodeURIComponent));

export function httpBackend(
  credentials: Credentials,
  onContact?: (contact: Contact) => void,
): Backend {
  const send = (call: Call): Promise<XMLHttpRequest> => callServer(credentials, call, onContact);

  async function get<Body>(path: string, query?: object): Promise<Body> {
    return jsonOf(await send({ method: 'GET', path, query }));
  }

  async function post<Body>(path: string, json?: object, idempotencyKey?: string): Promise<Body> {
    const content = json && { type: 'application/json', body: JSON.stringify(json) };
    return jsonOf(await send({ method: 'POST', path, content, idempotencyKey }));
  }

  async function upload<Body>(path: string, csv: NamedFile): Promise<Body> {
    const content = { type: 'text/csv', body: csv.bytes };
    return jsonOf(await send({ method: 'POST', path, content }));
  }

  async function download(path: string, name: string, query?: object): Promise<NamedFile> {
    return fileOf(await send({ method: 'GET', path, query, responseType: 'arraybuffer' }), name);
  }

  async function remove(path: string, query?: object): Promise<void> {
    await send({ method: 'DELETE', path, query });
  }

  return {
    health: () => get('/health'),
    alerts: () => get('/alerts'),

    invoices: (query) => get('/invoices', query),
    invoice: (id) => get(path`/invoices/${id}`),
    issue: (request, key) => post('/invoices', request, key),
    voidInvoice: (id, reason, key) => post(path`/invoices/${id}/void`, { reason }, key),
    annulInvoice: (id, reason, key) => post(path`/invoices/${id}/annul`, { reason }, key),
    takings: (date) => get('/takings', { date }),
    soldItems: (q) => get('/items', { q }),

    invoiceFile: (id, file, print) => download(path`/invoices/${id}/${file}`, file, { print }),
    prints: (id) => get(path`/invoices/${id}/prints`),
    printInvoice: (id, request, key) => post(path`/invoices/${id}/prints`, request, key),
    cancelPrint: (id, printId, confirm) =>
      post(path`/invoices/${id}/prints/${printId}/cancel`, confirm ? { confirm } : undefined),

    allowances: (query) => get('/allowances', query),
    allowance: (id) => get(path`/allowances/${id}`),
    giveAllowance: (id, request, key) => post(path`/invoices/${id}/allowances`, request, key),
    voidAllowance: (id, reason, key) => post(path`/allowances/${id}/void`, { reason }, key),
    allowanceFile: (id, file) => download(path`/allowances/${id}/${file}`, file),
    printAllowance: (id, printer, key) => post(path`/allowances/${id}/prints`, { printer }, key),

    tracks: (query) => get('/tracks', query),
    addTrack: (request) => post('/tracks', request),
    importTracks: (file) => upload('/tracks/import?wait=true', file),
    startTrack: (id, firstNo, lastNo) => post(path`/tracks/${id}/start`, { firstNo, lastNo }),
    stopTrack: (id, retirement) => post(path`/tracks/${id}/stop`, retirement),
    deleteTrack: (id, retirement) => remove(path`/tracks/${id}`, retirement),

    transmissionSummary: () => get('/transmission/summary'),
    messages: (query) => get('/transmission/messages', query),
    messageXml: (id) => download(path`/transmission/messages/${id}/xml`, 'message.xml'),
    resend: (id, request) => post(path`/transmission/messages/${id}/resend`, request),
    resendAll: () => post('/transmission/resend'),
    settle: (id, settlement) => post(path`/transmission/messages/${id}/settle`, settlement),
    reconciledDays: (query) => get('/transmission/days', query),

    period: (period) => get(path`/periods/${period}`),
    closePeriod: (period) => post(path`/periods/${period}/close`),
    periodFile: (period, file) => download(path`/periods/${period}/${file}`, file),

    keys: (query) => get('/keys', query),
    createKey: (request) => post('/keys', request),
    rotateKey: (id) => post(path`/keys/${id}/rotate`),
    revokeKey: (id) => remove(path`/keys/${id}`),
  };
}
