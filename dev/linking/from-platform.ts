import { randomBytes } from 'node:crypto';
import { html, type Html } from '@einvoice/server/html/html';
import { checkSignature, ISSUER, readBarcode, readCarrier, Rejection } from './checks';
import { buttonForm, page, type Fields } from './pages';
import type { PlatformState, Steps } from './state';

export const API_PATH = '/btc/cloud/bind/btc101i/';

/** What the shop has registered as its page for linking. */
const SHOPS_PATH = '/buyer/linking';

/** A buyer signs in here, and is sent to the shop to fetch a carrier. */
export function fromPlatform(state: PlatformState): Steps {
  const tokens = new Map<string, { barcode: string; isChecked: boolean }>();

  function signIn(fields: Fields): Html {
    const barcode = readBarcode(fields);
    // As long as the real ones that have been seen.
    const token = [40, 0, 12, 400, 16].map((n) => randomBytes(n).toString('base64url')).join('.');
    tokens.set(token, { barcode, isChecked: false });
    return page(
      `Signed in as ${barcode}`,
      buttonForm(state.shopUrl + SHOPS_PATH, { token, ban: ISSUER.taxId }, 'Go to the shop'),
    );
  }

  function checkToken({ token = '', nonce = '' }: Fields): Fields {
    const known = state.mood !== 'refusing' && tokens.get(token);
    if (!/^[A-Za-z\d]{16}$/.test(nonce)) return { nonce, token_flag: 'N', err_msg: 'Bad nonce' };
    if (!known) return { nonce, token_flag: 'N', err_msg: 'Unknown token' };
    known.isChecked = true;
    return { nonce: state.mood === 'garbling' ? '0'.repeat(16) : nonce, token_flag: 'Y' };
  }

  function link(fields: Fields): Html {
    const { token = '' } = fields;
    const carrier = readCarrier(fields);
    checkSignature(fields);
    const known = state.mood !== 'refusing' && tokens.get(token);
    if (!known) throw new Rejection('The token is unknown, or has been used.');
    if (!known.isChecked) throw new Rejection('The shop has not checked the token.');
    tokens.delete(token);
    state.links.set(carrier, known.barcode);
    return page(`Linked to ${known.barcode}`, html`<a href="/">All linked carriers</a>`);
  }

  return {
    '/sign-in': signIn,
    [`${API_PATH}carrierJsonPost`]: checkToken,
    [`${API_PATH}carrierFormPost`]: link,
  };
}
