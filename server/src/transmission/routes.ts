import { MESSAGE_STATES, MESSAGE_TYPES } from '@einvoice/core/api/message';
import Joi from 'joi';
import { waitIfLong } from '../http/long-replies';
import type { SectionRoutes } from '../http/route';
import { oneOf, paging, text, uuid } from '../http/shapes';
import { getMessage, getMessageXml, listMessages } from './messages';
import { resendAll, resendMessage, settleMessage } from './remedies';
import { reconcileDays, summarise } from './summary';

export const transmissionRoutes: SectionRoutes<'Transmission'> = {
  getTransmissionSummary: {
    summary: 'Count invoices and other messages by state',
    handle: (context) => summarise(context),
  },

  listSendingDays: {
    summary: "Compare each sending day with the platform's summary",
    query: paging,
    handle: (context, { query }) => reconcileDays(context, query),
  },

  listMessages: {
    summary: 'List messages to the platform',
    query: {
      ...paging,
      state: oneOf(MESSAGE_STATES),
      type: oneOf([...MESSAGE_TYPES, 'others']),
      invoiceId: uuid,
      oldestFirst: Joi.boolean(),
    },
    handle: (context, { query }) => listMessages(context, query),
  },

  getTransmissionMessagesXml: {
    summary: "Get a message's XML",
    async handle(context, { params }, reply) {
      const message = await context.store.messages.get(params.id);
      await waitIfLong(reply, await context.store.invoices.bytes(message.invoiceId));
      return getMessageXml(context, message);
    },
  },

  resendMessage: {
    summary: 'Resend a failed message',
    body: { reason: text },
    async handle(context, { params, body, caller }) {
      await resendMessage(context, params.id, body, caller.name);
      return getMessage(context, params.id);
    },
  },

  settleMessage: {
    summary: 'Settle a failed or unanswered message by hand',
    body: { as: oneOf(['uploaded', 'abandoned']).required(), note: text.required() },
    async handle(context, { params, body, caller }) {
      await settleMessage(context, params.id, body, caller.name);
      return getMessage(context, params.id);
    },
  },

  resendAll: {
    summary: 'Resend all failed messages but duplicates',
    handle: (context, { caller }) => resendAll(context, caller.name),
  },
};
