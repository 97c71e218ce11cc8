import { createCipheriv, createDecipheriv } from 'node:crypto';
import { notFound } from '@einvoice/core/refusal';
import type { ServerContext } from '../context';
import type { InvoiceHead } from '../store/invoices/columns';

// A link's token is the invoice's id and the link's version, encrypted with a random key that only the
// database holds. So every invoice has one, however old it is, and a sale stores nothing for it. AES key
// wrap (RFC 3394) suits this: it always gives the same token, and it notices one that it did not make.

/** All that buyers may reach lies below this path. */
export const BUYER_PREFIX = '/buyer';

/** In hexadecimal digits, since mail programs cut a link short at a final hyphen or underscore. */
export const TOKEN_LENGTH = 64;

type Linked = Pick<InvoiceHead, 'id' | 'linkVersion'>;

const CIPHER = 'id-aes256-wrap';
const STANDARD_IV = Buffer.alloc(8, 0xa6);

export function buyerPath({ secrets }: ServerContext, { id, linkVersion }: Linked): string {
  const plain = id.replaceAll('-', '') + linkVersion.toString(16).padStart(16, '0');
  const token = createCipheriv(CIPHER, secrets.linkKey, STANDARD_IV).update(plain, 'hex', 'hex');
  return `${BUYER_PREFIX}/${token}`;
}

export function buyerUrl(server: ServerContext, invoice: Linked): string | undefined {
  const { publicUrl } = server.settings;
  return publicUrl ? publicUrl + buyerPath(server, invoice) : undefined;
}

export function readToken({ secrets }: ServerContext, token: string): Linked {
  const wrapped = Buffer.from(token, 'hex');
  if (token.length !== TOKEN_LENGTH || wrapped.length * 2 !== TOKEN_LENGTH)
    throw notFound('invoice');
  try {
    const plain = createDecipheriv(CIPHER, secrets.linkKey, STANDARD_IV).update(wrapped);
    return {
      id: plain.toString('hex', 0, 16).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
      linkVersion: Number(plain.readBigUInt64BE(16)),
    };
  } catch {
    throw notFound('invoice');
  }
}
