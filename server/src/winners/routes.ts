import { WINNER_TASKS } from '@einvoice/core/api/winner';
import { unknownRoute } from '../http/app';
import type { SectionRoutes } from '../http/route';
import { addressBody, oneOf, paging, period } from '../http/shapes';

export const winnerRoutes: SectionRoutes<'Winners'> = {
  listWinners: {
    summary: 'List the winners in the lottery',
    query: { ...paging, period, task: oneOf(WINNER_TASKS) },
    handle: unknownRoute,
  },
  importWinners: { summary: "Read the platform's list of winners (E0504)", handle: unknownRoute },
  getDraw: { summary: "Say where a period's lottery stands", handle: unknownRoute },
  confirmNoWinners: {
    summary: 'Note that the platform lists no winner for a period',
    handle: unknownRoute,
  },
  markWinnerNotified: {
    summary: 'Note that a winner was told in another way than by mail',
    handle: unknownRoute,
  },
  saveWinnerAddress: {
    summary: "Say where a winner's proof goes",
    body: addressBody,
    handle: unknownRoute,
  },
  markProofPosted: { summary: "Mark a winner's proof as posted", handle: unknownRoute },
  unmarkProofPosted: {
    summary: 'Take back the mark that a proof was posted',
    handle: unknownRoute,
  },
};
