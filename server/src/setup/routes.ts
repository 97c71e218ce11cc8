import { VOID_BEFORE_PICKUP } from '@einvoice/core/api/seller';
import { SKIPPABLE_STEPS } from '@einvoice/core/api/setup';
import Joi from 'joi';
import type { Context } from '../context';
import { checkUp } from '../doctor/checkup';
import type { Caller } from '../http/access';
import type { Routes } from '../http/route';
import { date, oneOf, text } from '../http/shapes';
import { needsAllSellers } from '../keys/seller-choice';
import { saveAnswers } from './answers';
import { readChecklist, seesServer } from './checklist';
import { sendTestMail } from './test-mail';

const maySeeServer = async ({ store }: Context, caller: Caller): Promise<boolean> =>
  seesServer(caller, await store.setups.progress());

export const setupRoutes: Routes<'getSetup' | 'changeSetup' | 'sendTestMail' | 'getCheckup'> = {
  getSetup: {
    summary: 'Get the first-day checklist',
    handle: (context, { caller }) => readChecklist(context, caller),
  },

  changeSetup: {
    summary: "Answer the checklist's questions",
    body: {
      dismissed: Joi.boolean(),
      skipped: Joi.array().items(oneOf(SKIPPABLE_STEPS)).unique(),
      voidBeforePickup: oneOf(VOID_BEFORE_PICKUP),
      certificateExpiresOn: date.allow(null),
      mailCode: text,
    },
    example: { skipped: ['printer'] },
    async handle(context, { caller, body }) {
      if (body.mailCode !== undefined && !(await maySeeServer(context, caller))) {
        throw needsAllSellers();
      }
      await saveAnswers(context, body);
    },
  },

  sendTestMail: {
    summary: 'Mail a code to those who get the alerts',
    async handle(context, { caller }) {
      if (!(await maySeeServer(context, caller))) throw needsAllSellers();
      return sendTestMail(context);
    },
  },

  getCheckup: {
    summary: 'Check the set-up, as the command doctor does',
    handle: async (context, { caller }) => checkUp(context, await maySeeServer(context, caller)),
  },
};
