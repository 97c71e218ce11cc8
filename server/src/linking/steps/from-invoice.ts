import { notFound } from '@einvoice/core/refusal';
import type { FastifyInstance } from 'fastify';
import { factList, linkButton, notice } from '../../buyer/parts';
import { openToken } from '../../buyer/token';
import type { ServerContext } from '../../context';
import { html, type Html } from '../../html/html';
import type { MailLink } from '../../notices/link-mail';
import { mailToken } from '../mail';
import { ownerOf } from '../members';
import { FROM_SHOPS_SITE, MAIL_LIMITS, OPEN_THE_MAIL, sendStep } from './parts';

const NOT_BY_MAIL = html`${notice('warn', '這個會員載具無法用電子郵件確認身分。')}
  <p>${FROM_SHOPS_SITE}</p>`;

const CORRECTED = html`${notice('warn', '這張發票開立後更改過信箱，無法歸戶。')}
  <p>它若中獎，我們會寄信到新的信箱通知您。以新信箱開立的發票，可以從那些發票的網頁歸戶。</p>`;

const TOO_MANY = html`${notice('warn', '已經寄出好幾封確認信，這次沒有再寄。')}
  <p>請使用最近一封信中的連結，或稍後再試。${MAIL_LIMITS}</p>`;

/** Not even a part of another invoice's address is shown. */
const masked = (address: string, invoicesOwn: string | null): string =>
  address === invoicesOwn?.toLowerCase()
    ? address.replace(/^(.).*@/, '$1***@')
    : '會員在本店留的信箱';

const offer = (recipient: string, path: string): Html =>
  html`<p>歸戶會把您在本店的發票和獎金都交給一組手機條碼，所以我們要先寄信確認是您本人。</p>
    ${factList([['寄到', recipient]])}
    <form method="post" action="${path}"><button class="main">寄出確認信</button></form>`;

const sent = (recipient: string): Html =>
  html`${notice('good', '確認信已經寄出。')}${factList([['寄到', recipient]])}${OPEN_THE_MAIL}`;

/** An invoice's link may have been forwarded, so it can do no more than have a mail sent. */
export function useInvoiceOffer(
  pages: FastifyInstance,
  server: ServerContext,
  mailLink: MailLink,
): void {
  pages.route<{ Params: { token: string }; Querystring: { sent?: string } }>({
    method: ['GET', 'POST'],
    url: '/:token/linking',
    async handler({ method, params, query }, reply) {
      const { context, invoiceId, path: invoicePath } = await openToken(server, params.token);
      const invoice = await context.store.invoices.getHead(invoiceId);
      const { carrierCode: id, memberId } = invoice;
      if (!id || invoice.carrierType !== 'member' || invoice.type !== 'B2C')
        throw notFound('member carrier');

      const path = `${invoicePath}/linking`;
      const show = (content: Html, status = 200): unknown =>
        sendStep(
          context,
          reply.status(status),
          html`${content}${linkButton(invoicePath, '回到發票')}`,
        );

      const address = await ownerOf(context, { id, memberId }, invoice.buyerEmail);
      if (!address) return show(memberId ? NOT_BY_MAIL : CORRECTED);
      const to = masked(address, invoice.buyerEmail);
      if (method !== 'POST') return show('sent' in query ? sent(to) : offer(to, path));

      const grant = { mailedTo: address, carrierIds: [id], platformToken: null };
      const isMailed = await mailToken(context, mailLink, grant);
      return isMailed ? reply.redirect(`${path}?sent`, 303) : show(TOO_MANY, 429);
    },
  });
}
