import { createCipheriv, createDecipheriv } from 'node:crypto';
import { roleAllows, type Role } from '@einvoice/core/api/key';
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

/** The parts are UUIDs, and numbers, which take 16 digits each. */
export function wrapToken({ secrets }: ServerContext, ...parts: (string | number)[]): string {
  const plain = parts.map((part) => part.toString(16).replaceAll('-', '').padStart(16, '0'));
  return createCipheriv(CIPHER, secrets.linkKey, STANDARD_IV).update(plain.join(''), 'hex', 'hex');
}

/** Each kind of token has a length of its own, so none can pass for another. */
export function unwrapToken({ secrets }: ServerContext, token: string, length: number): Buffer {
  const wrapped = Buffer.from(token, 'hex');
  if (token.length !== length || wrapped.length * 2 !== length) throw notFound('invoice');
  try {
    return createDecipheriv(CIPHER, secrets.linkKey, STANDARD_IV).update(wrapped);
  } catch {
    throw notFound('invoice');
  }
}

export const uuidAt = (plain: Buffer, start: number): string =>
  plain.toString('hex', start, start + 16).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

export const buyerPath = (server: ServerContext, { id, linkVersion }: Linked): string =>
  `${BUYER_PREFIX}/${wrapToken(server, id, linkVersion)}`;

export function buyerUrl(server: ServerContext, invoice: Linked): string | undefined {
  const { publicUrl } = server.settings;
  return publicUrl ? publicUrl + buyerPath(server, invoice) : undefined;
}

/** Whoever has the link can answer an offer or redirect a prize, which is more than reading. */
export const asSeenBy = <Linking extends { buyerUrl?: string }>(
  role: Role,
  invoice: Linking,
): Linking => (roleAllows(role, 'cashier') ? invoice : { ...invoice, buyerUrl: undefined });

export function readToken(server: ServerContext, token: string): Linked {
  const plain = unwrapToken(server, token, TOKEN_LENGTH);
  return { id: uuidAt(plain, 0), linkVersion: Number(plain.readBigUInt64BE(16)) };
}
