import { randomUUID } from 'node:crypto';
import { html, type Html } from '@einvoice/server/html/html';
import { readBarcode, readCarrier, Rejection } from './checks';
import { barcodeForm, buttonForm, page, type Fields } from './pages';
import type { PlatformState, Steps } from './state';

export const PAGE_PATH = '/APMEMBERVAN/membercardlogin';

const PATIENCE_MS = 5000;

const askShop = (backUrl: string, fields: Fields): Promise<string> =>
  fetch(backUrl, {
    method: 'POST',
    body: new URLSearchParams(fields),
    redirect: 'error',
    signal: AbortSignal.timeout(PATIENCE_MS),
  })
    .then((response) => response.text())
    .catch(() => 'nothing');

/** A buyer comes from the shop with a carrier, and signs in here. */
export function fromShop(state: PlatformState): Steps {
  const sessions = new Map<string, { card: Fields; backUrl: string }>();

  async function arrive({ back_url: backUrl = '', token = '', ...card }: Fields): Promise<Html> {
    const carrier = readCarrier(card);
    if (!backUrl.startsWith(`${state.shopUrl}/`))
      throw new Rejection("back_url is not the shop's.");
    const answer = await askShop(backUrl, { ...card, token });
    if (answer !== 'Y') throw new Rejection(`The shop answered ${answer.slice(0, 40)}, and not Y.`);

    const session = randomUUID();
    sessions.set(session, { card, backUrl });
    return page(
      'Sign in',
      html`<p>The shop vouches for carrier ${carrier}.</p>
        ${barcodeForm('/link', { session }, 'Link')} ${buttonForm('/cancel', { session }, 'Cancel')}`,
    );
  }

  function finish({ session = '' }: Fields, barcode: string | null): Html {
    const visit = sessions.get(session);
    if (!visit) throw new Rejection('The session is unknown.');
    if (barcode) state.links.set(readCarrier(visit.card), barcode);
    const result = { ...visit.card, rtn_flag: barcode ? 'Y' : 'N' };
    return page(
      barcode ? `Linked to ${barcode}` : 'Not linked',
      buttonForm(visit.backUrl, result, 'Back to the shop'),
    );
  }

  return {
    [PAGE_PATH]: arrive,
    '/link': (fields) => finish(fields, state.mood === 'refusing' ? null : readBarcode(fields)),
    '/cancel': (fields) => finish(fields, null),
  };
}
