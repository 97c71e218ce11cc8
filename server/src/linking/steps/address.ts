import { FieldErrors } from '@einvoice/core/field-errors';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { factList, field, linkButton, notice } from '../../buyer/parts';
import type { Context, ServerContext } from '../../context';
import { html, type Html } from '../../html/html';
import { text } from '../../http/shapes';
import type { MailLink } from '../../notices/link-mail';
import { mailToken } from '../mail';
import { carriersOwnedBy, readAddress } from '../members';
import { visitPath } from '../paths';
import { confirmationCode, findBySecret } from '../tokens';
import { FROM_SHOPS_SITE, OPEN_THE_MAIL, sendExpired, sendStep } from './parts';

interface Visit {
  Params: { secret: string };
  Querystring: { sent?: string };
  Body: { address: string };
}

const ROUTE = '/linking/visits/:secret';

const form = (path: string, value?: string, error?: string): Html =>
  html`<p>請輸入您在本店購物時留的電子郵件地址，我們會寄信確認是您本人。</p>
    <form method="post" action="${path}">
      ${field({ name: 'address', label: '電子郵件', type: 'email', autocomplete: 'email', maxLength: 400, value, error })}
      <button class="main">寄出確認信</button>
    </form>
    <small>沒有留電子郵件的會員，${FROM_SHOPS_SITE}</small>`;

/** The same for a customer and a stranger, and past the limits too. */
const sent = (path: string, code: string): Html =>
  html`${notice('good', '如果這個地址在本店有會員載具，確認信已經寄出。')}
    <p>請先記下這組確認碼，開啟連結後需要輸入。</p>
    ${factList([['確認碼', code]], 'totals')} ${OPEN_THE_MAIL} ${linkButton(path, '重新輸入地址')}`;

/** Asks a buyer who has come from the platform who they are. */
export function useAddressPage(
  pages: FastifyInstance,
  server: ServerContext,
  mailLink: MailLink,
): void {
  async function openVisit(
    secret: string,
  ): Promise<{ context: Context; platformToken: string } | null> {
    const found = await findBySecret(server, secret);
    if (!found?.token.platformToken || found.token.mailedTo) return null;
    return { context: found.context, platformToken: found.token.platformToken };
  }

  pages.get<Visit>(ROUTE, async ({ params: { secret }, query }, reply) => {
    const visit = await openVisit(secret);
    if (!visit) return sendExpired(server, reply);
    const path = visitPath(secret);
    const content =
      'sent' in query ? sent(path, confirmationCode(visit.platformToken)) : form(path);
    return sendStep(visit.context, reply, content);
  });

  const schema = { body: Joi.object({ address: text.required() }) };
  pages.post<Visit>(ROUTE, { schema }, async ({ params: { secret }, body }, reply) => {
    const visit = await openVisit(secret);
    if (!visit) return sendExpired(server, reply);
    const { context, platformToken } = visit;
    const path = visitPath(secret);

    const errors = new FieldErrors();
    const mailedTo = readAddress(body.address, errors);
    if (!mailedTo || errors.list.length > 0) {
      const error = '請輸入一個完整的電子郵件地址。';
      return sendStep(context, reply.status(422), form(path, body.address, error));
    }
    const carrierIds = (await carriersOwnedBy(context, mailedTo)).map(({ id }) => id);
    if (carrierIds.length > 0) {
      await mailToken(context, mailLink, { mailedTo, carrierIds, platformToken });
    }
    return reply.redirect(`${path}?sent`, 303);
  });
}
