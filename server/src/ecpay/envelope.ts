import { createCipheriv, createDecipheriv } from 'node:crypto';
import type { EcpayCredentials } from '@einvoice/core/api/key';
import { parseJson } from '../http/json';

const CIPHER = 'aes-128-cbc';
const utf8 = new TextDecoder('utf-8', { fatal: true });

/** A space must be `+`: one client never turns it back, and expects it in every date. */
export function encryptData({ hashKey, hashIV }: EcpayCredentials, data: object): string {
  const cipher = createCipheriv(CIPHER, hashKey, hashIV);
  const encoded = encodeURIComponent(JSON.stringify(data)).replaceAll('%20', '+');
  return Buffer.concat([cipher.update(encoded), cipher.final()]).toString('base64');
}

function withoutPadding(text: string): string {
  const length = text.charCodeAt(text.length - 1);
  const isPadded = length <= 16 && text.endsWith(String.fromCharCode(length).repeat(length));
  return isPadded ? text.slice(0, -length) : '';
}

/**
 * Null whatever went wrong. Nothing signs the data, so whoever could tell bad padding from other
 * faults could decrypt a message, or forge one, by trial. Even the time must not tell: the padding is
 * looked at only after the text has proved to be UTF-8, which a block that was tampered with is not.
 */
export async function decryptData(
  { merchantId, hashKey, hashIV }: EcpayCredentials,
  encrypted: string,
): Promise<object | null> {
  try {
    const decipher = createDecipheriv(CIPHER, hashKey, hashIV).setAutoPadding(false);
    const padded = Buffer.concat([decipher.update(encrypted, 'base64'), decipher.final()]);
    const json = decodeURIComponent(withoutPadding(utf8.decode(padded)).replaceAll('+', ' '));
    const data = await parseJson(null, Buffer.from(json));
    if (!(data instanceof Object) || Array.isArray(data)) return null;
    const { MerchantID: named } = data as { MerchantID?: string | number };
    return String(named || merchantId) === merchantId ? data : null;
  } catch {
    return null;
  }
}
