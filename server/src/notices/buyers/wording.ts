import type { Allowance } from '@einvoice/core/api/allowance';
import type { InvoiceDocument, Line } from '@einvoice/core/api/invoice';
import type { Offer } from '@einvoice/core/api/offer';
import type { DocumentStatus, Seller } from '@einvoice/core/api/terms';
import type { InvoiceHeading } from '@einvoice/core/invoices/heading';
import { sum } from '@einvoice/core/money';
import { formatNumber } from '@einvoice/core/text';
import { taiwanDateTime } from '@einvoice/core/time';
import type { Prize } from '@einvoice/core/winners/claim';
import {
  allowanceFacts,
  donatedTo,
  facts,
  invoiceFacts,
  lineFact,
  money,
  prizeFacts,
  totalFacts,
  voidFacts,
  whereItIs,
} from '../facts';
import { blocks, factLine, link, paragraph, table, type Block, type MailContent } from '../content';

/** What every mail to a buyer is about. */
export interface Purchase<Invoice = InvoiceDocument> {
  seller: Seller;
  invoice: Invoice;
  /** Of the invoice's page, if buyers have pages. */
  url: string | undefined;
}

/** What has become of an invoice since it was issued. */
export interface Sequel {
  canLink: boolean;
  refunded: number;
  prize?: Prize;
}

// Gmail cuts a mail off at 102 kB.
const LINES_SHOWN = 50;
// With no page to show the rest, a mail has all the lines, unless no mail server would take it.
const MAX_CHARACTERS = 500_000;

const VERBS: Record<DocumentStatus, string> = { issued: '開立', voided: '作廢' };
const ABOUT_ALLOWANCE: Record<DocumentStatus, string> = {
  issued: '這是您退貨或退款的紀錄：下列金額已從原發票扣除。退款的方式與時間請洽詢本店。',
  voided: '這筆退貨或退款的紀錄已取消，下列金額不再從原發票扣除。如有疑問，請與本店聯絡。',
};
const WAS_CORRECTED = '這張發票的內容經過更正，號碼不變，請以本通知為準。';
const CLAIMS_NOTHING = '本通知不得用於兌獎。';

export const mailAbout = (
  { seller, invoice }: Purchase<InvoiceHeading>,
  title: string,
  ...body: Parameters<typeof blocks>
): MailContent => ({
  seller,
  title,
  subject: `${title} ${invoice.number}`,
  blocks: blocks(paragraph('words', '您好：'), ...body),
});

function lines({ url }: Pick<Purchase, 'url'>, items: Line[]): Block[] {
  const isCut = url || sum(items.map(({ description }) => description.length)) > MAX_CHARACTERS;
  const shown = isCut ? items.slice(0, LINES_SHOWN) : items;
  const more = items.length - shown.length;
  return blocks(
    table('lines', shown.map(lineFact)),
    more > 0 && paragraph('small', `另有 ${formatNumber(more)} 項未列出。`),
  );
}

/** A donor is told in every mail, since it explains the hidden digits. */
const ifDonated = ({ donationCode }: InvoiceHeading): string | null =>
  donationCode && donatedTo(donationCode);

function aboutDelivery({ invoice, url }: Purchase, { canLink, prize }: Sequel): (string | null)[] {
  if (invoice.donationCode || invoice.status === 'voided') return [ifDonated(invoice)];
  if (invoice.type === 'B2B') return ['電子發票證明聯請見附件。'];
  if (invoice.carrierType !== 'member') return [whereItIs(invoice)];
  if (prize) return ['這是雲端發票，已存入您的會員載具。'];
  return [
    '這是雲端發票，已存入您的會員載具，不另寄紙本。如果中獎，我們會主動通知您。',
    url && canLink ? '您也可以在發票頁面將它歸戶到手機條碼。' : null,
  ];
}

export function invoiceMail(
  purchase: Purchase,
  became: DocumentStatus,
  sequel: Sequel,
): MailContent {
  const { refunded, prize } = sequel;
  const { seller, invoice, url } = purchase;
  return mailAbout(
    purchase,
    `電子發票${VERBS[became]}通知`,
    paragraph(
      'words',
      `${seller.name}已${VERBS[became]}下列電子發票。`,
      became === 'issued' && invoice.version > 1 && WAS_CORRECTED,
    ),
    table('facts', invoiceFacts(invoice)),
    // Also in a notice of issue that left late, and may arrive after that of the void.
    paragraph('bad', ...voidFacts(invoice).map(factLine)),
    ...lines(purchase, invoice.items),
    table('totals', totalFacts(invoice, invoice)),
    table('facts', facts({ 已折讓金額: refunded > 0 && money(refunded) })),
    prize && paragraph('words', '這張發票已中獎。'),
    prize && table('facts', prizeFacts(prize)),
    paragraph('words', ...aboutDelivery(purchase, sequel), CLAIMS_NOTHING),
    link('查看發票', url),
  );
}

/** It has no link and no reason, since either could tell of the new buyer. */
export const replacementMail = (purchase: Purchase): MailContent =>
  mailAbout(
    purchase,
    '電子發票註銷通知',
    paragraph('words', `下列電子發票的資料有誤，${purchase.seller.name}已將它註銷。`),
    table('facts', invoiceFacts(purchase.invoice)),
    table('totals', totalFacts(purchase.invoice, purchase.invoice)),
    paragraph('words', '先前寄到這個信箱的通知已失效，不得兌獎或報帳。如有疑問，請與本店聯絡。'),
  );

export function allowanceMail(
  purchase: Purchase<InvoiceHeading>,
  became: DocumentStatus,
  allowance: Allowance,
): MailContent {
  const { seller, invoice, url } = purchase;
  const hasForm = invoice.type === 'B2B' && became === 'issued';
  return mailAbout(
    purchase,
    `電子發票折讓證明單${VERBS[became]}通知`,
    paragraph(
      'words',
      `${seller.name}已${VERBS[became]}下列電子發票折讓證明單。`,
      ABOUT_ALLOWANCE[became],
    ),
    table('facts', invoiceFacts(invoice)),
    table('facts', allowanceFacts(allowance)),
    paragraph('bad', ...voidFacts(allowance).map(factLine)),
    ...lines(purchase, allowance.items),
    table('totals', totalFacts(invoice, allowance)),
    paragraph('words', ifDonated(invoice), hasForm && '折讓證明單請見附件。', CLAIMS_NOTHING),
    link('查看發票', url),
  );
}

/** It shows no tax, which is known only once the allowance is given. */
export function offerMail(purchase: Purchase, offer: Offer): MailContent {
  const { seller, invoice, url } = purchase;
  return mailAbout(
    purchase,
    '請確認退貨或折讓',
    paragraph(
      'words',
      `${seller.name}要為下列發票辦理退貨或折讓。您同意後，我們才會開立折讓證明單。`,
    ),
    paragraph('warn', `請在 ${taiwanDateTime(offer.expiresAt)} 前到發票頁面確認，逾期就不會辦理。`),
    link('前往確認', url),
    table('facts', [...invoiceFacts(invoice), ...facts({ 折讓原因: offer.reason })]),
    ...lines(purchase, offer.items),
    table('totals', facts({ 折讓金額: money(offer.totalAmount) })),
    paragraph('words', ifDonated(invoice), '退款的方式與時間請洽詢本店。'),
  );
}

export function withdrawalMail(purchase: Purchase, offer: Offer): MailContent {
  const { seller, invoice, url } = purchase;
  return mailAbout(
    purchase,
    '退貨或折讓已撤回',
    paragraph('words', `${seller.name}已撤回下列退貨或折讓的確認請求，您不必再確認。`),
    table('facts', invoiceFacts(invoice)),
    table('facts', facts({ 折讓原因: offer.reason, 原訂折讓金額: money(offer.totalAmount) })),
    paragraph('words', ifDonated(invoice), '如有疑問，請與本店聯絡。'),
    link('查看發票', url),
  );
}
