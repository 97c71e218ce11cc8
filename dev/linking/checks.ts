import { createHmac } from 'node:crypto';
import type { Fields } from './pages';

/** The one issuer of carriers that the stand-in knows. */
export const ISSUER = { taxId: '12345675', carrierType: 'EG0999', apiKey: 'U1RBTkQtSU4gS0VZIQ==' };

/** Why the stand-in turns a visitor away. */
export class Rejection extends Error {}

function decode(fields: Fields, name: string): string {
  const bytes = Buffer.from(fields[name] ?? '', 'base64');
  const text = bytes.toString();
  if (bytes.toString('base64') === fields[name] && /^[!-~]+$/.test(text)) return text;
  throw new Rejection(`${name} is not text in Base64.`);
}

/** The carrier's hidden ID, by which the platform knows it. */
export function readCarrier(fields: Fields): string {
  if (fields.card_ban !== ISSUER.taxId) throw new Rejection('card_ban is no issuer of carriers.');
  if (decode(fields, 'card_type') !== ISSUER.carrierType) {
    throw new Rejection("card_type is not this issuer's.");
  }
  decode(fields, 'card_no1');
  return decode(fields, 'card_no2');
}

export function checkSignature(fields: Fields): void {
  const signed =
    `card_ban=${fields.card_ban}&card_no1=${decode(fields, 'card_no1')}` +
    `&card_no2=${decode(fields, 'card_no2')}&card_type=${decode(fields, 'card_type')}` +
    `&token=${fields.token}`;
  if (fields.signature !== createHmac('sha256', ISSUER.apiKey).update(signed).digest('base64')) {
    throw new Rejection('The signature is wrong.');
  }
}

export function readBarcode({ barcode = '' }: Fields): string {
  if (/^\/[\dA-Z.+-]{7}$/.test(barcode)) return barcode;
  throw new Rejection('A mobile barcode is a slash and seven characters.');
}
