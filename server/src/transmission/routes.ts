import {
  MESSAGE_STATES,
  MESSAGE_TYPES,
  type MessageQuery,
  type ResendRequest,
  type Settlement,
} from '@einvoice/core/api/message';
import type { PageQuery } from '@einvoice/core/api/page';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { Context } from '../context';
import { waitIfLong } from '../http/long-replies';
import { idParams, oneOf, pagedQuery, text, uuid, type ById } from '../http/shapes';
import { invoiceBytes } from '../invoices/queries';
import { getMessage, getMessageXml, listMessages } from './queries';
import { resendAll, resendMessage, settleMessage } from './remedies';
import { reconcileDays, summarise } from './summary';

const messageQuery = pagedQuery({
  state: oneOf(MESSAGE_STATES),
  type: oneOf([...MESSAGE_TYPES, 'others']),
  invoiceId: uuid,
  oldestFirst: Joi.boolean(),
});
const resend = Joi.object({ reason: text });
const settlement = Joi.object({
  as: oneOf(['uploaded', 'abandoned']).required(),
  note: text.required(),
});

export function transmissionRoutes(api: FastifyInstance, context: Context): void {
  api.get('/transmission/summary', {
    config: { role: 'readonly' },
    schema: { summary: 'Count invoices and other messages by state' },
    handler: () => summarise(context),
  });

  api.get<{ Querystring: PageQuery }>('/transmission/days', {
    config: { role: 'readonly' },
    schema: {
      summary: "Compare each sending day with the platform's summary",
      querystring: pagedQuery(),
    },
    handler: ({ query }) => reconcileDays(context, query),
  });

  api.get<{ Querystring: MessageQuery }>('/transmission/messages', {
    config: { role: 'readonly' },
    schema: { summary: 'List messages to the platform', querystring: messageQuery },
    handler: ({ query }) => listMessages(context, query),
  });

  api.get<ById>('/transmission/messages/:id/xml', {
    config: { role: 'readonly' },
    schema: { summary: "Get a message's XML", params: idParams },
    handler: async ({ params }, reply) => {
      const about = context.db('messages').where({ id: params.id }).select('invoiceId');
      await waitIfLong(reply, await invoiceBytes(context.db, about));
      const xml = await getMessageXml(context, params.id);
      return reply.type('application/xml; charset=utf-8').send(xml);
    },
  });

  api.post<ById & { Body: ResendRequest }>('/transmission/messages/:id/resend', {
    config: { role: 'admin' },
    schema: { summary: 'Resend a failed message', params: idParams, body: resend },
    handler: async ({ params, body, caller }) => {
      await resendMessage(context, params.id, body, caller.name);
      return getMessage(context, params.id);
    },
  });

  api.post<ById & { Body: Settlement }>('/transmission/messages/:id/settle', {
    config: { role: 'admin' },
    schema: {
      summary: 'Settle a failed or unanswered message by hand',
      params: idParams,
      body: settlement,
    },
    handler: async ({ params, body, caller }) => {
      await settleMessage(context, params.id, body, caller.name);
      return getMessage(context, params.id);
    },
  });

  api.post('/transmission/resend', {
    config: { role: 'admin' },
    schema: { summary: 'Resend all failed messages but duplicates' },
    handler: ({ caller }) => resendAll(context, caller.name),
  });
}
