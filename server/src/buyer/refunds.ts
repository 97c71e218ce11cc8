import { isWaiting } from '@einvoice/core/allowances/offer';
import type { Allowance, Refund } from '@einvoice/core/api/allowance';
import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import type { Offer } from '@einvoice/core/api/offer';
import { formatNumber } from '@einvoice/core/text';
import { taiwanDateTime } from '@einvoice/core/time';
import type { Context } from '../context';
import { html, type Html } from '../html/html';
import { allowanceFacts, facts, lineFact, money, totalFacts, voidFacts } from '../notices/facts';
import { factList, linkButton, notice } from './parts';

// An invoice may have any number of refunds, and each of them 9,999 lines.
const MAX_LINES_SHOWN = 200;

function lines({ items }: Refund): Html {
  const more = items.length - MAX_LINES_SHOWN;
  return html`${factList(items.slice(0, MAX_LINES_SHOWN).map(lineFact), 'lines')}
  ${more > 0 && html`<small>另有 ${formatNumber(more)} 項未列出。</small>`}`;
}

const allowanceSection = (invoice: InvoiceSummary, allowance: Allowance, path: string): Html =>
  html`<section id="${allowance.id}">
    <h2>折讓證明單</h2>
    ${allowance.status === 'voided' ? notice('bad', '這張折讓證明單已作廢。') : notice('good', '折讓已完成。')}
    ${factList([...allowanceFacts(allowance), ...voidFacts(allowance)])} ${lines(allowance)}
    ${factList(totalFacts(invoice, allowance), 'totals')}
    ${invoice.type === 'B2B' && linkButton(`${path}/allowances/${allowance.id}/a4.pdf`, '下載折讓證明單（PDF）')}
  </section>`;

export async function allowanceSections(
  { store }: Context,
  invoice: InvoiceSummary,
  path: string,
): Promise<Html[]> {
  // Those from before a correction may be another buyer's.
  const allowances = store.allowances.each({ invoiceId: invoice.id, versionId: null });
  return Array.fromAsync(allowances, (allowance) => allowanceSection(invoice, allowance, path));
}

/** It shows no tax, which is known only once the allowance is given. */
const waitingOffer = (offer: Offer, path: string): Html =>
  html`<section id="${offer.id}">
    <h2>請確認這筆退貨或折讓</h2>
    <p>您同意後，我們才會開立折讓證明單。退款的方式與時間請洽詢本店。</p>
    ${factList(facts({ 折讓原因: offer.reason, 確認期限: taiwanDateTime(offer.expiresAt) }))}
    ${lines(offer)} ${factList([['折讓金額（含稅）', money(offer.totalAmount)]], 'totals')}
    <form method="post" action="${path}/offers/${offer.id}/agree">
      <button class="main">同意折讓</button>
    </form>
    <details>
      <summary>內容有誤？</summary>
      <form method="post" action="${path}/offers/${offer.id}/decline">
        <p>不同意就不會辦理這筆折讓，也無法再改為同意。請與本店聯絡。</p>
        <button>不同意</button>
      </form>
    </details>
  </section>`;

function closedOffer({ id, state, totalAmount }: Offer): Html {
  const what = `${money(totalAmount)}的折讓`;
  const texts: Partial<Record<Offer['state'], string>> = {
    declined: `您已回覆不同意 ${what}。`,
    withdrawn: `本店已撤回 ${what}。`,
  };
  return html`<section id="${id}">
    ${notice('warn', `${texts[state] ?? `${what}已超過確認期限。`}如仍需辦理，請與本店聯絡。`)}
  </section>`;
}

/** Those that wait, and those that came to nothing, until a later offer or allowance replaces them. */
export async function offerSections(
  { store, clock }: Context,
  invoice: InvoiceSummary,
  path: string,
): Promise<Html[]> {
  if (invoice.status === 'voided') return [];
  let replacedAt = (await store.allowances.headsOf(invoice.id)).at(-1)?.issuedAt ?? '';
  const waiting: Html[] = [];
  const closed: { at: string; section: Html }[] = [];
  for await (const offer of store.offers.each({ invoiceId: invoice.id, versionId: null })) {
    if (offer.offeredAt > replacedAt) replacedAt = offer.offeredAt;
    if (isWaiting(offer, clock())) waiting.push(waitingOffer(offer, path));
    else if (offer.state !== 'agreed')
      closed.push({ at: offer.closedAt ?? offer.expiresAt, section: closedOffer(offer) });
  }
  return [...closed.filter(({ at }) => at >= replacedAt).map(({ section }) => section), ...waiting];
}
