import { WINNER_TASKS } from '@einvoice/core/api/winner';
import type { SectionRoutes } from '../http/route';
import { addressBody, oneOf, paging, period } from '../http/shapes';
import { confirmNoWinners, readDraw } from './draws';
import { listWinners } from './list';
import { markNotified, markPosted, saveAddress, unmarkPosted } from './posting';
import { uploadList } from './upload';

export const winnerRoutes: SectionRoutes<'Winners'> = {
  listWinners: {
    summary: 'List the winners in the lottery',
    query: { ...paging, period, task: oneOf(WINNER_TASKS) },
    handle: (context, { query }) => listWinners(context, query),
  },

  importWinners: {
    summary: "Read the platform's list of winners (E0504)",
    otherTypes: ['application/xml', 'text/xml'],
    streamed: true,
    handle: (context, { raw, caller }) => uploadList(context, raw, caller),
  },

  getDraw: {
    summary: "Say where a period's lottery stands",
    handle: (context, { params }) => readDraw(context, params.period),
  },

  confirmNoWinners: {
    summary: 'Note that the platform lists no winner, or no more, for a period',
    async handle(context, { params }) {
      await confirmNoWinners(context, params.period);
      return readDraw(context, params.period);
    },
  },

  markWinnerNotified: {
    summary: 'Note that a winner was told in another way than by mail',
    handle: (context, { params, caller }) => markNotified(context, params.id, caller.name),
  },

  saveWinnerAddress: {
    summary: "Say where a winner's proof goes",
    body: addressBody,
    handle: (context, { params, body, caller }) =>
      saveAddress(context, params.id, body, caller.name),
  },

  markProofPosted: {
    summary: "Mark a winner's proof as posted",
    handle: (context, { params, caller }) => markPosted(context, params.id, caller.name),
  },

  unmarkProofPosted: {
    summary: 'Take back the mark that a proof was posted',
    handle: (context, { params, caller }) => unmarkPosted(context, params.id, caller.name),
  },
};
