import type { FastifyInstance } from 'fastify';
import { notice } from '../../buyer/parts';
import type { ServerContext } from '../../context';
import { html } from '../../html/html';
import { callbackAnswer, readCallback, type Callback } from '../protocol';
import { findByReference } from '../tokens';
import { forTaxId, receivedBy, sendStep } from './parts';

const LINKED = html`${notice('good', '財政部平台回報：歸戶完成。')}
  <p>這個會員載具的發票會由財政部自動對獎。在平台設定領獎帳戶，獎金就會直接匯入。</p>
  <p>您可以關閉這個網頁。</p>`;

const NOT_LINKED = html`${notice('bad', '財政部平台回報：歸戶沒有完成。')}
  <p>您的發票仍存在本店的會員載具，沒有任何變動。</p>
  <p>如果要再試一次，請重新開啟歸戶連結，或從發票網頁點選「開始歸戶」。</p>`;

async function isOurs(server: ServerContext, { card, token }: Callback): Promise<boolean> {
  const link = await findByReference(server, token);
  if (!link || !card) return false;
  return (
    card.carrierId === link.token.spentOn &&
    card.taxId === link.context.seller.taxId &&
    card.typeCode === link.context.settings.memberCarrierType
  );
}

/** The platform asks here whether we sent a buyer, and sends them back here afterwards. */
export function useCallback(pages: FastifyInstance, server: ServerContext): void {
  pages.route({
    method: ['GET', 'POST'],
    url: '/linking/back',
    async handler(request, reply) {
      const callback = readCallback(receivedBy(request));
      const { card, isLinked } = callback;
      if (isLinked === null) return callbackAnswer(await isOurs(server, callback));

      // The result is not signed, so it is shown and not stored. All it can do is end a spent token.
      const context = card && (await forTaxId(server, card.taxId));
      if (context && isLinked && request.method === 'POST') {
        await context.store.linkingTokens.expireSpentOn(card.carrierId, context.clock());
      }
      return sendStep(context ?? server, reply, isLinked ? LINKED : NOT_LINKED);
    },
  });
}
