import { ENDPOINTS, type Endpoint } from '@einvoice/core/api/endpoints';
import type { Credentials } from '@einvoice/core/connection';
import type { NamedFile } from '../device/device';
import { backendOf, type AnyInput, type Backend } from './backend';
import { callServer, type Call, type Contact } from './client';
import { fileOf, jsonOf } from './replies';

/** It keeps its `seller` for good, so a switch cannot redirect a call that is under way. */
export const httpBackend = (
  credentials: Credentials,
  onContact?: (contact: Contact) => void,
  seller?: string,
): Backend =>
  backendOf(async (id, input) => {
    const endpoint = ENDPOINTS[id];
    const call = { ...callFor(endpoint, input), seller: input.seller ?? seller };
    return readReply(endpoint, await callServer(credentials, call, onContact));
  });

function callFor({ method, path, upload, file }: Endpoint, input: AnyInput): Call {
  return {
    method,
    // An id may come from a link, and must stay one segment of the path.
    path: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(input[name] as string)),
    query: input.query,
    content: input.body && contentOf(input.body, upload),
    idempotencyKey: input.key,
    responseType: file ? 'arraybuffer' : 'text',
  };
}

const contentOf = (body: object, upload: Endpoint['upload']): Call['content'] =>
  upload
    ? { type: upload, body: (body as NamedFile).bytes }
    : { type: 'application/json', body: JSON.stringify(body) };

function readReply(endpoint: Endpoint, reply: XMLHttpRequest): unknown {
  const { path, file, status } = endpoint;
  if (file) return fileOf(reply, path.slice(path.lastIndexOf('/') + 1));
  return status === 204 || (status === 202 && !endpoint.reply) ? undefined : jsonOf(reply);
}
