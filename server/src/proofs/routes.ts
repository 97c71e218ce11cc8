import { Readable } from 'node:stream';
import type { OperationWith } from '@einvoice/core/api/operation';
import { sum } from '@einvoice/core/money';
import { Refusal } from '@einvoice/core/refusal';
import Joi from 'joi';
import type { Context } from '../context';
import { idempotencyOf } from '../http/idempotency';
import type { RequestTo, Route, SectionRoutes } from '../http/route';
import { paging, text, uuid } from '../http/shapes';
import type { Document } from '../outbox/documents';
import { paperOf, titleOf, type Form, type Format, type StoredSubject } from './paper';
import { printDocument } from './printing';
import { cancelPrint, listPrints, printToDraw, subjectOf, toPrint } from './prints';
import { rendererOf } from './renderer';

type FileId = OperationWith<{ query: 'PaperQuery' }>;

const FORM_NAMES: Record<Form, string> = {
  proof: "an invoice's proof",
  detail: "an invoice's transaction detail",
  a4: "a business buyer's A4 proof",
  slip: "an allowance's slip",
};

/** The id in the path is an allowance's for a slip, and an invoice's for any other form. */
async function documentOf({ store }: Context, form: Form, id: string): Promise<Document> {
  if (form !== 'slip') return { invoiceId: id, allowanceId: null };
  const allowance = await store.allowances.getHead(id);
  return { invoiceId: allowance.invoiceId, allowanceId: allowance.id };
}

async function subjectFor(
  context: Context,
  form: Form,
  { params, query, caller }: RequestTo<FileId>,
): Promise<StoredSubject> {
  const document = await documentOf(context, form, params.id);
  const print = query.print
    ? await printToDraw(context, document, query.print, caller.name)
    : undefined;
  const subject = await subjectOf(context.store, document, print);
  if (form === 'a4' && subject.invoice.type !== 'B2B') {
    throw new Refusal('print_not_allowed', 'The A4 form is only for business buyers.');
  }
  // A detail or an allowance's slip claims no prize, and needs no record.
  return { ...subject, isPreview: !print && (form === 'proof' || form === 'a4') };
}

const fileRoute = (form: Form, format: Format): Route<FileId> => ({
  summary: `Draw ${FORM_NAMES[form]} (${format})`,
  query: { print: uuid, paperWidth: Joi.number().valid(58, 80) },
  async handle(context, request, reply) {
    const { paperWidth } = request.query;
    let title = '';
    const parts = await rendererOf(context).renderParts(async () => {
      const subject = await subjectFor(context, form, request);
      title = titleOf(subject);
      return { paper: paperOf(context, subject), form, format, paperWidth };
    });
    reply.header('content-disposition', `inline; filename="${title}-${form}.${format}"`);
    reply.header('content-length', sum(parts.map(({ length }) => length)));
    return Readable.from(parts);
  },
});

const printRoute = (form: Form): Route<'printInvoice' | 'printAllowance'> => ({
  summary: `Record or send a print of ${FORM_NAMES[form]}`,
  body: { printer: text.allow(null), detail: Joi.boolean().allow(null) },
  example: {},
  async handle(context, request, reply) {
    const { params, body } = request;
    const asked = { printer: body.printer ?? null, detail: body.detail ?? false };
    const idempotency = idempotencyOf(request, asked);
    const command = { ...(await documentOf(context, form, params.id)), ...asked };
    const { print, replayed } = await printDocument(context, command, idempotency);
    if (replayed) reply.status(200);
    return toPrint(print);
  },
});

export const proofRoutes: SectionRoutes<'Proofs'> = {
  getInvoicesProofPdf: fileRoute('proof', 'pdf'),
  getInvoicesProofPng: fileRoute('proof', 'png'),
  getInvoicesProofEscpos: fileRoute('proof', 'escpos'),
  getInvoicesDetailPdf: fileRoute('detail', 'pdf'),
  getInvoicesDetailPng: fileRoute('detail', 'png'),
  getInvoicesDetailEscpos: fileRoute('detail', 'escpos'),
  getInvoicesA4Pdf: fileRoute('a4', 'pdf'),
  getAllowancesSlipPdf: fileRoute('slip', 'pdf'),
  getAllowancesSlipPng: fileRoute('slip', 'png'),
  getAllowancesSlipEscpos: fileRoute('slip', 'escpos'),
  printInvoice: printRoute('proof'),
  printAllowance: printRoute('slip'),

  listPrints: {
    summary: "List the prints of an invoice's proof",
    query: paging,
    handle: (context, { params, query }) => listPrints(context, params.id, query),
  },

  cancelPrint: {
    summary: 'Cancel a print of which no paper came out',
    body: { confirm: Joi.boolean().allow(null) },
    example: {},
    async handle(context, { params, caller, body }) {
      const canceller = { ...caller, confirmed: body.confirm === true };
      return toPrint(await cancelPrint(context, params.id, params.printId, canceller));
    },
  },
};
