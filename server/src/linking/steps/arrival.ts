import type { FastifyInstance } from 'fastify';
import { notice } from '../../buyer/parts';
import type { Context, ServerContext } from '../../context';
import { html, type Html } from '../../html/html';
import { ARRIVAL_PATH, visitPath } from '../paths';
import { objectionTo, readArrival, type Api, type Arrival } from '../protocol';
import { createToken } from '../tokens';
import { forTaxId, hiddenFields, HOW_TO_START, receivedBy, sendStep } from './parts';

const NOT_OFFERED = html`${notice('warn', '本店未開放從財政部平台開始歸戶。')}${HOW_TO_START}`;

const REFUSED = html`${notice('bad', '無法確認這次歸戶申請，它可能已經過期。')}
  <p>您的載具沒有任何變動。請回到財政部電子發票整合服務平台，重新開始歸戶。</p>`;

const onward = ({ fields }: Arrival, label: string): Html =>
  html`<form method="post" action="${ARRIVAL_PATH}">
    ${hiddenFields(fields)}<button class="main">${label}</button>
  </form>`;

const welcome = (arrival: Arrival): Html =>
  html`<p>歸戶之前，我們要先用電子郵件確認是您本人。</p>
    ${onward(arrival, '繼續')}`;

const unanswered = (arrival: Arrival): Html =>
  html`${notice('warn', '目前連不上財政部平台，歸戶還沒有開始。')}${onward(arrival, '再試一次')}`;

async function checkToken(
  { store, clock, log }: Context,
  api: Api,
  platformToken: string,
): Promise<'accepted' | 'refused' | 'unanswered'> {
  // After Back or a reload, the platform might not vouch for it a second time.
  if (await store.linkingTokens.holds(platformToken, clock())) return 'accepted';
  try {
    const objection = await objectionTo(api, platformToken);
    if (objection === null) return 'accepted';
    log.warn({ objection }, 'The platform refused a token for linking');
    return 'refused';
  } catch (err) {
    log.warn({ err }, 'A token for linking was not checked');
    return 'unanswered';
  }
}

/** Where the platform sends a buyer who starts there. */
export function useArrivalPage(pages: FastifyInstance, server: ServerContext): void {
  pages.route({
    method: ['GET', 'POST'],
    url: '/linking',
    async handler(request, reply) {
      const arrival = readArrival(receivedBy(request));
      if (!arrival) return sendStep(server, reply, HOW_TO_START);

      const context = await forTaxId(server, arrival.taxId);
      if (!context) return sendStep(server, reply.status(403), REFUSED);
      const { api } = context.settings.linking;
      if (!api) return sendStep(context, reply, NOT_OFFERED);
      if (request.method !== 'POST') return sendStep(context, reply, welcome(arrival));

      const { platformToken } = arrival;
      const verdict = await checkToken(context, api, platformToken);
      if (verdict === 'refused') return sendStep(context, reply.status(403), REFUSED);
      if (verdict === 'unanswered')
        return sendStep(context, reply.status(502), unanswered(arrival));

      const grant = { carrierIds: [], platformToken };
      const { secret } = await createToken(context.store, grant, context.clock());
      return reply.redirect(visitPath(secret), 303);
    },
  });
}
