import { PROBLEM_STATUS, type ProblemCode } from '@einvoice/core/api/problem';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { html } from '../html/html';
import { asRefusal } from '../http/problems';
import { BUYER_PREFIX } from '../invoices/buyer-link';
import { sendPage } from './frame';
import { linkButton } from './parts';

type Wording = [title: string, advice: string];

const WORDINGS: Partial<Record<ProblemCode, Wording>> = {
  not_found: [
    '找不到這個網頁',
    '連結可能不完整，或已經更換。請從最新的通知信重新開啟，或與店家聯絡。',
  ],
  rate_limited: ['開啟次數太多', '請等一分鐘後再試。'],
};

const OTHERWISE: Wording = ['目前無法處理', '請稍後再試。若仍然不行，請與店家聯絡。'];

export function sendErrorPage(
  server: ServerContext,
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { code } = asRefusal(error, request);
  const [title, advice] = WORDINGS[code] ?? OTHERWISE;
  const { token } = request.params as { token?: string };
  const back = token && code !== 'not_found' && `${BUYER_PREFIX}/${encodeURIComponent(token)}`;
  const body = html`<section>
    <p>${advice}</p>
    ${back && linkButton(back, '回到發票')}
  </section>`;
  return sendPage(server, reply.status(PROBLEM_STATUS[code]), { title, body });
}
