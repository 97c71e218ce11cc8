import { createHmac, randomBytes } from 'node:crypto';
import { json } from 'node:stream/consumers';
import type { Platform } from '@einvoice/core/api/terms';
import { postTo } from '../http/outbound';
import type { LinkingSettings, Settings } from '../settings';

// All that we believe of how the platform links a carrier to a mobile barcode (歸戶). Its specification
// was not at hand, and none of this has met the real platform. It follows what other issuers' published
// code does. "One source" marks what only one of them shows, and "Guess" what none does.
//
// Starting at the shop:
//   1. The browser posts the card, `back_url` and a token of ours to the platform.
//   2. The platform sends card and token to `back_url`, and we answer Y or N.
//   3. The browser comes to `back_url` with the card and `rtn_flag`.
// Starting on the platform:
//   1. The browser comes to the page that the seller has registered, with the platform's token.
//   2. We ask the platform whether the token is its own.
//   3. The browser posts the card, that token and our signature to the platform, which shows the result.

/** The platform's word for a carrier. */
export interface Card {
  taxId: string;
  typeCode: string;
  carrierId: string;
}

/** What the buyer's browser must post to the platform. */
export interface PlatformForm {
  action: string;
  fields: Record<string, string>;
}

/** A query string or a form, as it came. Some sources take either. */
export type Received = Record<string, unknown>;

export type Api = NonNullable<LinkingSettings['api']>;

// Guess: that these still work. The one source with a date is of 2018.
const USUAL_PAGES: Record<Platform, string> = {
  production: 'https://www.einvoice.nat.gov.tw/APMEMBERVAN/membercardlogin',
  test: 'https://wwwtest.einvoice.nat.gov.tw/APMEMBERVAN/membercardlogin',
};

const PATIENCE_MS = 5000;

export const platformPage = ({ linking, platform }: Settings): string =>
  linking.pageUrl ?? USUAL_PAGES[platform];

/** Null for an address that is not the authority's. */
export function platformOf(url: string): Platform | null {
  const { hostname } = new URL(url);
  if (!hostname.endsWith('.einvoice.nat.gov.tw')) return null;
  return hostname.startsWith('wwwtest') ? 'test' : 'production';
}

/** Where a form may lead. Guess: the platform redirects only among its own hosts, or back to us. */
export const destinationsOf = ({ action }: PlatformForm): string =>
  `'self' ${new URL(action).origin} https://*.einvoice.nat.gov.tw`;

/** Empty unless it is printable ASCII. The longest token seen has some 600 characters. */
const plain = (value: unknown): string =>
  typeof value === 'string' && /^[ -~]{1,4096}$/.test(value) ? value : '';

const toBase64 = (text: string): string => Buffer.from(text).toString('base64');
const fromBase64 = (value: unknown): string =>
  plain(Buffer.from(plain(value), 'base64').toString());

/** The visible and the hidden ID are the same, as in the carrier's invoices. */
const cardFields = (card: Card, encode = toBase64): Record<string, string> => ({
  card_ban: card.taxId,
  card_no1: encode(card.carrierId),
  card_no2: encode(card.carrierId),
  card_type: encode(card.typeCode),
});

/** Guess: a token of 32 characters fits. Two sources send 36. */
export const formFromShop = (
  settings: Settings,
  card: Card,
  token: string,
  backUrl: string,
): PlatformForm => ({
  action: platformPage(settings),
  fields: { ...cardFields(card), back_url: backUrl, token },
});

export interface Callback {
  /** Null if it cannot be one of ours. */
  card: Card | null;
  token: string;
  /** Null while the platform only asks about the token. The result has no token (one source). */
  isLinked: boolean | null;
}

export function readCallback(fields: Received): Callback {
  const card = {
    taxId: plain(fields.card_ban),
    typeCode: fromBase64(fields.card_type),
    carrierId: fromBase64(fields.card_no1),
  };
  return {
    card: fromBase64(fields.card_no2) === card.carrierId ? card : null,
    token: plain(fields.token),
    isLinked: fields.rtn_flag ? fields.rtn_flag === 'Y' : null,
  };
}

export const callbackAnswer = (isOurs: boolean): string => (isOurs ? 'Y' : 'N');

export interface Arrival {
  platformToken: string;
  /** Guess: `ban` is the seller's tax ID. No source looks at it. */
  taxId: string;
  /** To post it to ourselves again. */
  fields: Record<string, string>;
}

/** Null for one who brings no token. One source answers that with HTTP 200, perhaps for a probe. */
export function readArrival(received: Received): Arrival | null {
  const fields = { token: plain(received.token), ban: plain(received.ban) };
  return fields.token ? { platformToken: fields.token, taxId: fields.ban, fields } : null;
}

const endpoint = ({ url }: Api, name: string): string => `${url.replace(/\/$/, '')}/${name}`;

/** One source names the last two. */
interface TokenReply {
  nonce?: unknown;
  token_flag?: unknown;
  err_msg?: unknown;
}

/** Null if the token is the platform's own, or else its reason. Without a clear answer, it throws. */
export async function objectionTo(api: Api, token: string): Promise<string | null> {
  const nonce = randomBytes(8).toString('hex');
  const response = await postTo(endpoint(api, 'carrierJsonPost'), {
    name: 'LINKING_API_URL',
    patienceMs: PATIENCE_MS,
    body: JSON.stringify({ token, nonce }),
  });
  const reply = (await json(response.body).catch(() => null)) as TokenReply | null;
  if (reply?.token_flag === 'N') return String(reply.err_msg);
  if (response.ok && reply?.nonce === nonce) return null;
  throw new Error(`LINKING_API_URL gave HTTP ${response.status}, without our nonce.`);
}

/** Two sources sign the values before Base64. Drafts in one of them sign after it. */
export function formFromPlatform(api: Api, card: Card, token: string): PlatformForm {
  const signed = Object.entries({ ...cardFields(card, String), token })
    .map(([name, value]) => `${name}=${value}`)
    .join('&');
  const signature = createHmac('sha256', api.key).update(signed).digest('base64');
  return {
    action: endpoint(api, 'carrierFormPost'),
    fields: { ...cardFields(card), token, signature },
  };
}
