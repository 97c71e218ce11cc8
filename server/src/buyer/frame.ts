import { hash } from 'node:crypto';
import type { Seller } from '@einvoice/core/api/terms';
import type { FastifyReply } from 'fastify';
import type { ServerContext } from '../context';
import { html, Html } from '../html/html';
import { STYLE } from './style';

export interface BuyerPage {
  title: string;
  seller?: Seller;
  body: Html;
}

const STYLE_ELEMENT = new Html(`<style>${STYLE}</style>`);

/** A page loads nothing and runs nothing. Its forms may lead to `formAction` alone. */
export const contentPolicy = (formAction = "'self'"): string =>
  `default-src 'none'; style-src 'sha256-${hash('sha256', STYLE, 'base64')}'; img-src data:; ` +
  `form-action ${formAction}; base-uri 'none'; frame-ancestors 'none'`;

export function sendPage(
  { settings }: ServerContext,
  reply: FastifyReply,
  { title, seller, body }: BuyerPage,
): FastifyReply {
  const [contact] = /[^\s<]+@[^\s>]+/.exec(settings.mail?.from ?? '') ?? [];
  const page = html`<!doctype html>
    <html lang="zh-Hant-TW">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="referrer" content="no-referrer" />
        <meta name="format-detection" content="telephone=no" />
        <title>${title}${seller && `｜${seller.name}`}</title>
        <link rel="icon" href="data:," />
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>
          ${seller && html`<p>${seller.name}</p>`}
          <h1>${title}</h1>
        </header>
        <main>
          ${settings.platform === 'test' && html`<p class="notice warn">這是測試環境，所列發票不具效力，不得兌獎或報帳。</p>`}
          ${body}
        </main>
        <footer>
          ${seller && html`<p>${seller.name}<br />統一編號 ${seller.taxId}<br />${seller.address}</p>`}
          ${contact && html`<p>聯絡本店：<a href="mailto:${contact}">${contact}</a></p>`}
        </footer>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(page.markup);
}
