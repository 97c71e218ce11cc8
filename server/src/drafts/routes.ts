import { DRAFT_STATES, type Draft, type DraftRequest } from '@einvoice/core/api/draft';
import { acceptIssueAt, withOrderWarning } from '@einvoice/core/drafts/draft';
import { rulesForRevising } from '@einvoice/core/invoices/delivery';
import { acceptSale, type SaleRules } from '@einvoice/core/invoices/sale';
import type { FastifyReply } from 'fastify';
import Joi from 'joi';
import type { Context } from '../context';
import { featuresOf } from '../features';
import { optionalIdempotencyOf } from '../http/idempotency';
import { waitIfLong } from '../http/long-replies';
import type { SectionRoutes } from '../http/route';
import { identifier, oneOf, optionalText, paging, type Shape } from '../http/shapes';
import { saleFingerprint } from '../idempotency/fingerprint';
import { onceWithResult } from '../idempotency/kept-results';
import { limitLines, saleBody } from '../invoices/shapes';
import { withAllowances } from '../invoices/with-allowances';
import { mapPage } from '../store/paging';
import {
  changeDraft,
  createDraft,
  draftContent,
  dropDraft,
  isInvoiced,
  toDraft,
  toDraftSummary,
  type DraftContent,
} from './drafts';
import { issueDraft } from './issuing';

const body: Shape<DraftRequest> = { ...saleBody, issueAt: optionalText };

const example: DraftRequest = {
  type: 'B2C',
  orderId: 'WEB-1001',
  items: [{ description: '咖啡豆', quantity: 1, unitPrice: 420 }],
};

function accept(context: Context, request: DraftRequest, rules: SaleRules): Promise<DraftContent> {
  return draftContent(context, acceptSale(request, rules), acceptIssueAt(request, context.clock()));
}

/** A held draft's order is looked up afresh, since somebody may have invoiced it meanwhile. */
async function readDraft({ store }: Context, id: string, reply: FastifyReply): Promise<Draft> {
  await waitIfLong(reply, (await store.drafts.getHead(id)).itemsBytes);
  const draft = toDraft(await store.drafts.get(id));
  if (draft.state !== 'held') return draft;
  return { ...draft, warnings: withOrderWarning(draft.warnings, await isInvoiced(store, draft)) };
}

export const draftRoutes: SectionRoutes<'Drafts'> = {
  createDraft: {
    summary: 'Hold a sale, to be issued on a call or at a set time',
    body,
    example,
    options: { preValidation: limitLines },
    async handle(context, request, reply) {
      const content = await accept(context, request.body, featuresOf(context.settings));
      const sale = saleFingerprint({ ...content.sale, items: content.items });
      const idempotency = optionalIdempotencyOf(request, [sale, content.issueAt]);
      const { result, replayed } = await context.store.transaction((trx) =>
        onceWithResult(trx, idempotency, async () => ({
          draftId: await createDraft(context, trx, content, request.caller.name),
        })),
      );
      if (replayed) reply.status(200);
      return readDraft(context, result.draftId, reply);
    },
  },

  listDrafts: {
    summary: 'List drafts',
    query: { ...paging, state: oneOf(DRAFT_STATES), orderId: identifier, failed: Joi.boolean() },
    handle: async ({ store }, { query }) => mapPage(await store.drafts.page(query), toDraftSummary),
  },

  getDraft: {
    summary: 'Get a draft with its lines',
    handle: (context, { params }, reply) => readDraft(context, params.id, reply),
  },

  changeDraft: {
    summary: "Replace a held draft's sale and time",
    body,
    example,
    options: { preValidation: limitLines },
    async handle(context, { params: { id }, body: request }, reply) {
      const { sale } = await context.store.drafts.getHead(id);
      const rules = rulesForRevising(sale, featuresOf(context.settings));
      const content = await accept(context, request, rules);
      await context.store.transaction((trx) => changeDraft(trx, id, content));
      return readDraft(context, id, reply);
    },
  },

  scheduleDraft: {
    summary: "Set or clear a held draft's time",
    body: { issueAt: optionalText },
    async handle(context, { params: { id }, body: request }, reply) {
      const issueAt = acceptIssueAt(request, context.clock());
      await context.store.transaction((trx) => changeDraft(trx, id, { issueAt }));
      return readDraft(context, id, reply);
    },
  },

  issueDraft: {
    summary: 'Issue a draft now, or get the invoice that it has become',
    async handle(context, { params: { id }, caller }, reply) {
      await waitIfLong(reply, (await context.store.drafts.getHead(id)).itemsBytes);
      const issued = await issueDraft(context, id, caller.name);
      if (issued.replayed) reply.status(200);
      return withAllowances(context.store, reply, issued);
    },
  },

  dropDraft: {
    summary: 'Drop a held draft',
    handle: (context, { params }) =>
      context.store.transaction((trx) => dropDraft(context, trx, params.id)),
  },
};
