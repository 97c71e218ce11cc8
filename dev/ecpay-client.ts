import { createCipheriv, createDecipheriv } from 'node:crypto';
import type { EcpayCredentials } from '@einvoice/core/api/key';

// A shop's side of ECPay's envelope, for the tests and the benchmark. It shares no code with the server.

export function encrypt({ hashKey, hashIV }: EcpayCredentials, text: string): string {
  const cipher = createCipheriv('aes-128-cbc', hashKey, hashIV);
  return cipher.update(text, 'utf8', 'base64') + cipher.final('base64');
}

export const envelopeOf = (credentials: EcpayCredentials, data: object, now: Date): object => ({
  MerchantID: credentials.merchantId,
  RqHeader: { Timestamp: Math.round(now.getTime() / 1000) },
  Data: encrypt(
    credentials,
    encodeURIComponent(JSON.stringify({ MerchantID: credentials.merchantId, ...data })),
  ),
});

/** It does not read `+` as a space, since some open-source clients for ECPay do not. */
export function readData(
  { hashKey, hashIV }: EcpayCredentials,
  data: string,
): Record<string, unknown> {
  const decipher = createDecipheriv('aes-128-cbc', hashKey, hashIV);
  const text = decipher.update(data, 'base64', 'utf8') + decipher.final('utf8');
  return JSON.parse(decodeURIComponent(text)) as Record<string, unknown>;
}
