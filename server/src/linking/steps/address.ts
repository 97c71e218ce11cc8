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
import { confirmationCode, findBySecret, requestName } from '../tokens';
import {
  FROM_SHOPS_SITE,
  HOW_TO_START,
  MAIL_LIMITS,
  OPEN_THE_MAIL,
  sendExpired,
  sendStep,
} from './parts';

interface Visit {
  Params: { secret: string };
  Querystring: { sent?: string };
  Body: { address: string };
}

const ROUTE = '/linking/visits/:secret';

const OTHER_MEMBERS = html`<small>沒有留信箱，或留過不同信箱的會員，${FROM_SHOPS_SITE}</small>`;

const form = (path: string, value?: string, error?: string): Html =>
  html`<p>請輸入您在本店購物時留的電子郵件信箱，我們會寄信確認是您本人。</p>
    <form method="post" action="${path}">
      ${field({ name: 'address', label: '電子郵件信箱', type: 'email', autocomplete: 'email', maxLength: 400, value, error })}
      <button class="main">寄出確認信</button>
    </form>
    ${OTHER_MEMBERS}`;

/** The same for a customer and a stranger. */
const sent = (path: string, address: string, platformToken: string): Html =>
  html`${notice('good', `如果 ${address} 在本店有可以歸戶的載具，確認信已經寄出。`)}
    <p>請找主旨有「<b>${requestName(platformToken)}</b>」的那封信，開啟連結後輸入這組確認碼。</p>
    ${factList([['確認碼', confirmationCode(platformToken)]], 'totals')} ${OPEN_THE_MAIL}
    ${OTHER_MEMBERS} ${linkButton(path, '重新輸入信箱')}`;

const tooMany = (path: string, address: string): Html =>
  html`${notice('warn', `${address} 的申請次數太多，這次沒有寄信。`)}
    <p>${MAIL_LIMITS}先前的確認信，只能搭配當時的確認碼使用。</p>
    <p>您可以稍後回到財政部平台重新開始，或現在改從發票網頁歸戶。</p>
    ${HOW_TO_START} ${linkButton(path, '重新輸入信箱')}`;

function validAddress(typed: string | undefined): string | null {
  const errors = new FieldErrors();
  const address = readAddress(typed, errors);
  return errors.list.length === 0 ? address : null;
}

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

  const querystring = Joi.object({ sent: text }).unknown();
  pages.get<Visit>(
    ROUTE,
    { schema: { querystring } },
    async ({ params: { secret }, query }, reply) => {
      const visit = await openVisit(secret);
      if (!visit) return sendExpired(server, reply);
      const path = visitPath(secret);
      const address = validAddress(query.sent);
      const content = address ? sent(path, address, visit.platformToken) : form(path);
      return sendStep(visit.context, reply, content);
    },
  );

  const schema = { body: Joi.object({ address: text.required() }) };
  pages.post<Visit>(ROUTE, { schema }, async ({ params: { secret }, body }, reply) => {
    const visit = await openVisit(secret);
    if (!visit) return sendExpired(server, reply);
    const { context, platformToken } = visit;
    const path = visitPath(secret);

    const mailedTo = validAddress(body.address);
    if (!mailedTo) {
      const error = '請輸入一個完整的電子郵件信箱。';
      return sendStep(context, reply.status(422), form(path, body.address, error));
    }
    const carrierIds = (await carriersOwnedBy(context, mailedTo)).map(({ id }) => id);
    return (await mailToken(context, mailLink, { mailedTo, carrierIds, platformToken }))
      ? reply.redirect(`${path}?sent=${encodeURIComponent(mailedTo)}`, 303)
      : sendStep(context, reply.status(429), tooMany(path, mailedTo));
  });
}
