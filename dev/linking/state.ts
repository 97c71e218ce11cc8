import type { Html } from '@einvoice/server/html/html';
import type { Fields } from './pages';

export interface PlatformState {
  /** The shop's PUBLIC_URL. The stand-in calls no other address. */
  shopUrl: string;
  /** The mobile barcode of each linked carrier, by the carrier's ID. */
  links: Map<string, string>;
  /** `refusing` knows no token and links nothing. `garbling` echoes the wrong nonce. */
  mood: 'answering' | 'refusing' | 'garbling' | 'silent';
}

/** What answers at each path, with a page or with JSON. */
export type Steps = Record<string, (fields: Fields) => Html | Fields | Promise<Html>>;
