import { PROBLEM_STATUS, type Problem } from '@einvoice/core/api/problem';
import { Refusal } from '@einvoice/core/refusal';
import type { NamedFile } from '../device/device';
import { NoAnswer } from './errors';

const mimeTypeOf = (reply: XMLHttpRequest): string =>
  reply.getResponseHeader('content-type')?.split(';')[0] ?? '';

export function jsonOf<Body>(reply: XMLHttpRequest): Body {
  const body = reply.response as string | ArrayBuffer;
  try {
    return JSON.parse(typeof body === 'string' ? body : new TextDecoder().decode(body)) as Body;
  } catch {
    throw new NoAnswer('not_our_server');
  }
}

export function fileOf(reply: XMLHttpRequest, defaultName: string): NamedFile {
  const disposition = reply.getResponseHeader('content-disposition') ?? '';
  return {
    name: /filename="?([^";/\\]+)/.exec(disposition)?.[1] ?? defaultName,
    mimeType: mimeTypeOf(reply),
    bytes: new Uint8Array(reply.response as ArrayBuffer),
  };
}

export function errorOf(reply: XMLHttpRequest): Refusal | NoAnswer {
  if (mimeTypeOf(reply).endsWith('json')) {
    const { type, title, status, code, detail, ...extras } = jsonOf<Problem>(reply);
    if (code in PROBLEM_STATUS) return new Refusal(code, detail, extras);
  }
  // A proxy in front of the server answers in its own words. From 502 up, they mean that the
  // server gave it no reply, though the request may have got through.
  if (reply.status >= 502) return new NoAnswer('unreachable');
  if (reply.status >= 500) return new Refusal('server_error', `HTTP ${reply.status}`);
  if (reply.status === 401) return new Refusal('unauthorized', 'HTTP 401');
  return new NoAnswer('not_our_server');
}
