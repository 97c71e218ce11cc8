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

const NO_ADDRESS = html`${notice('warn', '我們沒有您的電子郵件地址，無法在這裡確認您的身分。')}
  <p>${FROM_SHOPS_SITE}</p>`;

const CORRECTED = html`${notice('warn', '這張發票開立後更改過電子郵件地址，無法歸戶。')}
  <p>它若中獎，我們會寄信到新的地址通知您。以新地址開立的發票，可以從那些發票的網頁歸戶。</p>`;

const TOO_MANY = html`${notice('warn', '已經寄出好幾封確認信，這次沒有再寄。')}
  <p>請使用最近一封信中的連結，或稍後再試。${MAIL_LIMITS}</p>`;

const masked = (address: string): string => address.replace(/^(.).*@/, '$1***@');

const offer = (address: string, path: string): Html =>
  html`<p>歸戶會把您在本店的發票和獎金都交給一組手機條碼，所以我們要先寄信確認是您本人。</p>
    ${factList([['寄到', masked(address)]])}
    <form method="post" action="${path}"><button class="main">寄出確認信</button></form>`;

const sent = (address: string): Html =>
  html`${notice('good', `確認信已寄往 ${masked(address)}。`)}${OPEN_THE_MAIL}`;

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
      if (!address) return show(memberId ? NO_ADDRESS : CORRECTED);
      if (method !== 'POST') return show('sent' in query ? sent(address) : offer(address, path));

      const grant = { mailedTo: address, carrierIds: [id], platformToken: null };
      const isMailed = await mailToken(context, mailLink, grant);
      return isMailed ? reply.redirect(`${path}?sent`, 303) : show(TOO_MANY, 429);
    },
  });
}
