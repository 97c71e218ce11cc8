import { hideIfDonated } from '@einvoice/core/invoices/donation';
import type { Context } from '../context';
import { html, Html } from '../html/html';
import { buyerPath } from '../invoices/buyer-link';
import { isOnBuyersCarrier } from '../invoices/member-carrier';
import { facts, invoiceFacts, lineFact, totalFacts, voidFacts, whereItIs } from '../notices/facts';
import type { InvoiceRow } from '../store/invoices/columns';
import { sellerAsIssued } from '../store/sellers';
import type { BuyerPage } from './frame';
import { factList, linkButton, notice } from './parts';
import { prizeSection, type AddressEntry } from './prize';
import { allowanceSections, offerSections } from './refunds';

function invoiceSections(invoice: InvoiceRow, path: string): Html {
  const isLive = invoice.status === 'issued';
  // A donor is always told, since it explains the hidden digits.
  const where = (isLive || invoice.donationCode) && whereItIs(invoice);
  return html`<section>
      ${!isLive && notice('bad', '這張發票已作廢，不得兌獎或報帳。')}
      ${factList([...invoiceFacts(invoice), ...facts({ 備註: invoice.remark }), ...voidFacts(invoice)])}
      ${where && html`<p>${where}</p>`}
      ${invoice.type === 'B2B' ? linkButton(`${path}/a4.pdf`, `下載${isLive ? '' : '已作廢的'}電子發票證明聯（PDF）`) : html`<small>本頁僅供查詢，不得用於兌獎。</small>`}
    </section>
    <section>
      <h2>交易明細${!invoice.pricesIncludeTax && '（未稅）'}</h2>
      ${factList(invoice.items.map(lineFact), 'lines')}
      ${factList(totalFacts(invoice, invoice), 'totals')}
    </section>`;
}

const linkingSection = (path: string): Html =>
  html`<section>
    <h2>歸戶到手機條碼</h2>
    <p>歸戶後，您在本店的發票會由財政部自動對獎；設定領獎帳戶，獎金就直接匯入。</p>
    <small>只需辦理一次，已歸戶者不必再辦。已經開獎的發票不適用。</small>
    ${linkButton(`${path}/linking`, '開始歸戶')}
  </section>`;

/** What asks something of the buyer comes first. `entry` is an address that has to be corrected. */
export async function invoicePage(
  context: Context,
  invoiceId: string,
  entry?: AddressEntry,
): Promise<BuyerPage> {
  const { store, settings, clock } = context;
  const invoice = await store.invoices.get(invoiceId);
  const winner = await store.winners.ofInvoice(invoiceId);
  const path = buyerPath(context, invoice);
  const mayLink =
    invoice.type === 'B2C' &&
    settings.memberCarrierType !== null &&
    isOnBuyersCarrier(context, invoice);
  const body = html`${[
    winner && prizeSection(winner, path, clock(), entry),
    await offerSections(context, invoice, path),
    invoiceSections(invoice, path),
    await allowanceSections(context, invoice, path),
    mayLink && linkingSection(path),
  ]}`;
  return {
    title: '電子發票',
    seller: sellerAsIssued(context.seller, invoice),
    // A cashier may have typed the number into any text.
    body: new Html(hideIfDonated(invoice, body.markup)),
  };
}
