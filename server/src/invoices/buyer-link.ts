import { createCipheriv, createDecipheriv } from 'node:crypto';
import { notFound } from '@einvoice/core/refusal';
import type { ServerContext } from '../context';

// A link's token is the invoice's id, encrypted with a random key that only the database holds. So
// every invoice has one, however old it is, and a sale stores nothing for it. AES key wrap (RFC 3394)
// suits this: it always gives the same token, and it notices one that it did not make.

/** All that buyers may reach lies below this path. */
export const BUYER_PREFIX = '/buyer';

const CIPHER = 'id-aes256-wrap';
const STANDARD_IV = Buffer.alloc(8, 0xa6);

export function buyerPath({ secrets }: ServerContext, invoiceId: string): string {
  const cipher = createCipheriv(CIPHER, secrets.linkKey, STANDARD_IV);
  const token = cipher.update(invoiceId.replaceAll('-', ''), 'hex');
  // Hexadecimal, since mail programs cut a link short at a final hyphen or underscore.
  return `${BUYER_PREFIX}/${token.toString('hex')}`;
}

export function buyerUrl(server: ServerContext, invoiceId: string): string | undefined {
  const { publicUrl } = server.settings;
  return publicUrl ? publicUrl + buyerPath(server, invoiceId) : undefined;
}

export function invoiceIdIn({ secrets }: ServerContext, token: string): string {
  if (!/^[\da-f]{48}$/.test(token)) throw notFound('invoice');
  try {
    const id = createDecipheriv(CIPHER, secrets.linkKey, STANDARD_IV).update(token, 'hex', 'hex');
    return id.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  } catch {
    throw notFound('invoice');
  }
}
