import { Refusal } from '@einvoice/core/refusal';
import { DAY, later } from '@einvoice/core/time';
import Joi from 'joi';
import type { Context } from '../../context';
import {
  changeDraft,
  createDraft,
  draftContent,
  dropDraft,
  type DraftContent,
} from '../../drafts/drafts';
import { issueDraft } from '../../drafts/issuing';
import { oneOf, queryText } from '../../http/shapes';
import { checkOrderIsFree } from '../../invoices/issuing/conditions';
import type { DraftHead } from '../../store/drafts';
import type { Transaction } from '../../store/store';
import { defineCall, wholeNumber } from '../call';
import { expectCallback } from '../callback-address';
import { Fault, faultOf, KEEPS_TRYING } from '../faults';
import { readExtras, readSale } from '../sale';
import { saleShape, type SaleData } from '../sale-shape';

// A delayed invoice is one of our drafts. `Tsr` is the client's name for it.

interface Named {
  Tsr: string;
}

interface Edit extends SaleData, Named {
  NotifyURL?: string;
}

interface Delay extends Edit {
  /** 1 counts the days from now, and 2 from `TriggerIssue`. */
  DelayFlag: string;
  DelayDay: number;
}

const named = { Tsr: queryText.required() };
const editShape = { ...saleShape, ...named, NotifyURL: Joi.string() };
const delayShape = {
  ...editShape,
  DelayFlag: oneOf(['1', '2']).required(),
  DelayDay: wholeNumber
    .min(0)
    .max(15)
    .required()
    .when('DelayFlag', { is: '1', then: Joi.number().min(1) }),
};

const noSuchTsr = (why = ''): Fault => new Fault(4000001, `這個 Tsr 的待開立發票不存在${why}。`);

const inDays = ({ clock }: Context, days: number): string =>
  later(clock(), days * DAY).toISOString();

/** Nothing if it has been dropped, which frees its name. */
async function lockDelay(
  trx: Transaction,
  tsr: string,
): Promise<(DraftHead & { days: number }) | undefined> {
  const delay = await trx.ecpayDelays.find(tsr);
  const draft = delay && { ...(await trx.drafts.lock(delay.draftId)), days: delay.days };
  return draft?.state === 'dropped' ? undefined : draft;
}

async function lockHeld(trx: Transaction, tsr: string): Promise<DraftHead> {
  const draft = await lockDelay(trx, tsr);
  if (draft?.state === 'held') return draft;
  throw noSuchTsr(draft && `，它已經開成發票 ${draft.invoiceNumber}`);
}

async function checkOrder(
  trx: Transaction,
  orderId: string | null,
  own?: DraftHead,
): Promise<void> {
  const use = (await trx.orders.uses([{ orderId }])).get(orderId);
  checkOrderIsFree(use && own?.orderId === orderId ? { ...use, draftId: null } : use, 'ever');
}

const contentOf = async (
  context: Context,
  data: Edit,
  issueAt: string | null,
): Promise<DraftContent> => ({
  ...(await draftContent(context, readSale(context.settings, data), issueAt)),
  extras: readExtras(data),
});

const DelayIssue = defineCall<Delay>('cashier', delayShape, async (asking, data) => {
  const { context, caller } = asking;
  const { Tsr: tsr, DelayDay: days } = data;
  const issueAt = data.DelayFlag === '1' ? inDays(context, days) : null;
  const content = await contentOf(context, data, issueAt);
  await context.store.transaction(async (trx) => {
    await trx.lock('delays');
    await checkOrder(trx, content.orderId);
    if (await lockDelay(trx, tsr)) throw new Fault(5070357, 'Tsr 重覆，每張發票要用不同的 Tsr。');
    const id = await createDraft(context, trx, content, caller.name);
    await trx.ecpayDelays.save({ tsr, draftId: id, days });
    await expectCallback(asking, trx, id, 'NotifyURL', data.NotifyURL);
  });
  return { OrderNumber: tsr };
});

/** Its time stays as it is. */
const EditDelayIssue = defineCall<Edit>('cashier', editShape, async (asking, data) => {
  const { context } = asking;
  const content = await contentOf(context, data, null);
  await context.store.transaction(async (trx) => {
    await trx.lock('delays');
    const draft = await lockHeld(trx, data.Tsr);
    await checkOrder(trx, content.orderId, draft);
    await changeDraft(trx, draft.id, { ...content, issueAt: draft.issueAt });
    await expectCallback(asking, trx, draft.id, 'NotifyURL', data.NotifyURL);
  });
  return { OrderNumber: data.Tsr };
});

const CancelDelayIssue = defineCall<Named>('cashier', named, ({ context }, { Tsr }) =>
  context.store.transaction(async (trx) => {
    const { id } = await lockHeld(trx, Tsr);
    await dropDraft(context, trx, id);
    await trx.ecpayCallbacks.remove(id);
    return {};
  }),
);

/** A second trigger changes nothing, and says how things stand. */
const TriggerIssue = defineCall<Named>('cashier', named, async ({ context, caller }, { Tsr }) => {
  const dueId = await context.store.transaction(async (trx) => {
    const draft = await lockDelay(trx, Tsr);
    if (!draft) throw noSuchTsr();
    if (draft.state === 'issued') return draft.id;
    await checkOrder(trx, draft.orderId, draft);
    // Even if it is due at once: a shop triggers only once, so after a failure the scheduler takes over.
    if (!draft.issueAt) await changeDraft(trx, draft.id, { issueAt: inDays(context, draft.days) });
    return draft.days === 0 ? draft.id : null;
  });
  if (!dueId) return { RtnCode: 4000003, RtnMsg: '已排定，延遲天數一到就會開立', Tsr };
  await issueDraft(context, dueId, caller.name).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    const { rtnCode, message } = faultOf(error);
    throw new Fault(rtnCode, message + KEEPS_TRYING);
  });
  return { RtnCode: 4000004, RtnMsg: '開立發票成功', Tsr };
});

export const delayCalls = { DelayIssue, EditDelayIssue, CancelDelayIssue, TriggerIssue };
