import type { FastifyReply, FastifyRequest } from 'fastify';
import { sendPage } from '../../buyer/frame';
import { notice } from '../../buyer/parts';
import { forAllSellers, type Context, type ServerContext } from '../../context';
import { html, type Html } from '../../html/html';
import { MAILS_A_DAY, MAILS_AN_HOUR } from '../mail';
import type { Received } from '../protocol';
import { TOKEN_MINUTES } from '../tokens';

export const HOW_TO_START = html`<p>請從本店任一封發票通知信開啟發票網頁，再點選「開始歸戶」。</p>`;

export const FROM_SHOPS_SITE = '請登入本店網站辦理歸戶，或與本店聯絡。';

export const MAIL_LIMITS = `確認信每小時最多寄 ${MAILS_AN_HOUR} 封，每天最多 ${MAILS_A_DAY} 封。`;

export const OPEN_THE_MAIL = html`<p>請在 ${TOKEN_MINUTES} 分鐘內開啟信中的連結，繼續歸戶。</p>
  <small>沒收到嗎？請查看垃圾郵件匣。${MAIL_LIMITS}</small>`;

/** With a seller's context, the page bears the seller's name. */
export const sendStep = (
  context: ServerContext & Partial<Pick<Context, 'seller'>>,
  reply: FastifyReply,
  content: Html,
): FastifyReply =>
  sendPage(context, reply, {
    title: '歸戶到手機條碼',
    seller: context.seller,
    body: html`<section>${content}</section>`,
  });

export const sendExpired = (server: ServerContext, reply: FastifyReply): FastifyReply =>
  sendStep(
    server,
    reply.status(410),
    html`${notice('warn', '這個連結已經用過、已過期，或是不完整。')}
      <p>如果您已完成歸戶，就不必再做一次。如果還沒有，請重新開始。</p>
      ${HOW_TO_START}`,
  );

export const hiddenFields = (fields: Record<string, string>): Html[] =>
  Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );

export const receivedBy = ({ query, body }: FastifyRequest): Received => ({
  ...(query as Received),
  ...(body as Received),
});

export const forTaxId = async (
  server: ServerContext,
  taxId: string,
): Promise<Context | undefined> =>
  (await forAllSellers(server)).find(({ seller }) => seller.taxId === taxId);
