import type { OperationWith } from '@einvoice/core/api/operation';
import { Refusal } from '@einvoice/core/refusal';
import type { Context } from '../context';
import { idempotencyOf } from '../http/idempotency';
import type { RequestTo, Route, SectionRoutes } from '../http/route';
import { optionalFlag, optionalText, paging, uuid } from '../http/shapes';
import type { Document } from '../outbox/documents';
import { batchRoutes } from './batches/routes';
import { cancelPrint } from './cancellation';
import { fileReply, paperWidth } from './file-reply';
import { paperOf, type Form, type Format, type StoredSubject } from './paper';
import { printDocument } from './printing';
import { listPrints, toPrint } from './prints';
import { asDetailAlone, printToDraw, subjectOf } from './subject';

type FileId = OperationWith<{ query: 'PaperQuery' }>;

/** What the id in the path is of. */
type Kind = 'invoice' | 'allowance';

const FORM_NAMES: Record<Form, string> = {
  proof: 'proof',
  detail: 'transaction detail',
  a4: 'A4 form, for a business buyer',
  slip: 'slip',
};

async function documentOf({ store }: Context, kind: Kind, id: string): Promise<Document> {
  if (kind === 'invoice') return { invoiceId: id, allowanceId: null };
  const allowance = await store.allowances.getHead(id);
  return { invoiceId: allowance.invoiceId, allowanceId: allowance.id };
}

async function subjectFor(
  context: Context,
  kind: Kind,
  form: Form,
  { params, query, caller }: RequestTo<FileId>,
): Promise<StoredSubject> {
  const document = await documentOf(context, kind, params.id);
  const print = query.print
    ? await printToDraw(context, document, query.print, caller.name)
    : undefined;
  const subject = await subjectOf(context.store, context.clock(), document, print);
  if (form === 'a4' && subject.invoice.type !== 'B2B') {
    throw new Refusal('print_not_allowed', 'The A4 form is only for business buyers.');
  }
  // A detail or an allowance's slip claims no prize, and needs no record.
  if (subject.allowance) return subject;
  if (form === 'detail') return asDetailAlone(context.store, subject, document.invoiceId);
  return { ...subject, isPreview: !print && (form === 'proof' || form === 'a4') };
}

const fileRoute = (kind: Kind, form: Form, format: Format): Route<FileId> => ({
  summary: `Draw an ${kind}'s ${FORM_NAMES[form]} (${format})`,
  query: { print: uuid, paperWidth },
  handle: (context, request, reply) =>
    fileReply(context, reply, async () => ({
      paper: paperOf(context, await subjectFor(context, kind, form, request)),
      form,
      format,
      paperWidth: request.query.paperWidth,
    })),
});

const printRoute = (kind: Kind, form: Form): Route<'printInvoice' | 'printAllowance'> => ({
  summary: `Record or send a print of an ${kind}'s ${FORM_NAMES[form]}`,
  body: { printer: optionalText, detail: optionalFlag },
  example: {},
  async handle(context, request, reply) {
    const { params, body } = request;
    const asked = { printer: body.printer ?? null, detail: body.detail ?? false };
    const idempotency = idempotencyOf(request, asked);
    const command = { ...(await documentOf(context, kind, params.id)), ...asked };
    const { print, replayed } = await printDocument(context, command, idempotency);
    if (replayed) reply.status(200);
    return toPrint(print);
  },
});

export const proofRoutes: SectionRoutes<'Proofs'> = {
  getInvoicesProofPdf: fileRoute('invoice', 'proof', 'pdf'),
  getInvoicesProofPng: fileRoute('invoice', 'proof', 'png'),
  getInvoicesProofEscpos: fileRoute('invoice', 'proof', 'escpos'),
  getInvoicesDetailPdf: fileRoute('invoice', 'detail', 'pdf'),
  getInvoicesDetailPng: fileRoute('invoice', 'detail', 'png'),
  getInvoicesDetailEscpos: fileRoute('invoice', 'detail', 'escpos'),
  getInvoicesA4Pdf: fileRoute('invoice', 'a4', 'pdf'),
  getAllowancesSlipPdf: fileRoute('allowance', 'slip', 'pdf'),
  getAllowancesSlipPng: fileRoute('allowance', 'slip', 'png'),
  getAllowancesSlipEscpos: fileRoute('allowance', 'slip', 'escpos'),
  getAllowancesA4Pdf: fileRoute('allowance', 'a4', 'pdf'),
  printInvoice: printRoute('invoice', 'proof'),
  printAllowance: printRoute('allowance', 'slip'),

  listPrints: {
    summary: "List the prints of an invoice's proof",
    query: paging,
    handle: (context, { params, query }) => listPrints(context, params.id, query),
  },

  cancelPrint: {
    summary: 'Cancel a print of which no paper came out',
    body: { confirm: optionalFlag },
    example: {},
    async handle(context, { params, caller, body }) {
      const canceller = { ...caller, confirmed: body.confirm === true };
      const print = { invoiceId: params.id, id: params.printId };
      return toPrint(
        await context.store.transaction((trx) => cancelPrint(context, trx, print, canceller)),
      );
    },
  },

  ...batchRoutes,
};
