import { Readable } from 'node:stream';
import type { PageQuery } from '@einvoice/core/api/page';
import type {
  AllowanceFile,
  InvoiceFile,
  PrintCancellation,
  PrintRequest,
} from '@einvoice/core/api/print';
import { sum } from '@einvoice/core/money';
import { Refusal } from '@einvoice/core/refusal';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { Knex } from 'knex';
import type { Context } from '../context';
import { submissionOf } from '../http/idempotency';
import { idParams, pagedQuery, query, text, uuid, type ById } from '../http/shapes';
import { getAllowanceHead } from '../invoices/allowances';
import { paperOf, titleOf, type Drawing, type Form, type Format, type Subject } from './paper';
import { createPrinting } from './printing';
import { cancelPrint, listPrints, printToDraw, subjectOf, toPrint, type Target } from './prints';
import { rendererOf } from './renderer';

/** A kind of document that has paper. */
interface Printable {
  path: string;
  paper: string;
  files: (InvoiceFile | AllowanceFile)[];
  target(db: Knex, id: string): Promise<Target>;
}

const FORM_NAMES: Record<Form, string> = {
  proof: "an invoice's proof",
  detail: "an invoice's transaction detail",
  a4: "a business buyer's A4 proof",
  slip: "an allowance's slip",
};

const PRINTABLES: Printable[] = [
  {
    path: '/invoices/:id',
    paper: FORM_NAMES.proof,
    // prettier-ignore
    files: ['proof.pdf', 'proof.png', 'proof.escpos', 'detail.pdf', 'detail.png', 'detail.escpos', 'a4.pdf'],
    target: async (_, id) => ({ invoiceId: id, allowanceId: null }),
  },
  {
    path: '/allowances/:id',
    paper: FORM_NAMES.slip,
    files: ['slip.pdf', 'slip.png', 'slip.escpos'],
    async target(db, id) {
      const allowance = await getAllowanceHead(db, id);
      return { invoiceId: allowance.invoiceId, allowanceId: allowance.id };
    },
  },
];

const MEDIA_TYPES = {
  pdf: 'application/pdf',
  png: 'image/png',
  escpos: 'application/octet-stream',
};

const fileQuery = query({ print: uuid, paperWidth: Joi.number().valid(58, 80) });
const printBody = Joi.object({ printer: text.allow(null), detail: Joi.boolean().allow(null) });

export function proofRoutes(api: FastifyInstance, context: Context): void {
  const { db, settings } = context;
  const renderer = rendererOf(context);
  const printing = createPrinting(context, renderer);
  api.addHook('onClose', () => renderer.close());

  async function subjectFor(
    target: Target,
    form: Form,
    printId: string | undefined,
    keyName: string,
  ): Promise<Subject> {
    const print = printId ? await printToDraw(context, target, printId, keyName) : undefined;
    const subject = await subjectOf(db, target, print);
    if (form === 'a4' && subject.invoice.type !== 'B2B') {
      throw new Refusal('print_not_allowed', 'The A4 form is only for business buyers.');
    }
    // A detail or an allowance's slip claims no prize, and needs no record.
    return { ...subject, isPreview: !print && (form === 'proof' || form === 'a4') };
  }

  function fileRoute({ path, target }: Printable, file: string): void {
    const [form, format] = file.split('.') as [Form, Format];
    api.get<ById & { Querystring: Pick<Drawing, 'paperWidth'> & { print?: string } }>(
      `${path}/${file}`,
      {
        config: { role: 'readonly' },
        schema: {
          summary: `Draw ${FORM_NAMES[form]} (${format})`,
          params: idParams,
          querystring: fileQuery,
        },
        handler: async ({ params, query: { print: printId, paperWidth }, caller }, reply) => {
          let title = '';
          const parts = await renderer.renderParts(async () => {
            const subject = await subjectFor(
              await target(db, params.id),
              form,
              printId,
              caller.name,
            );
            title = titleOf(subject);
            return { paper: paperOf(settings, subject), form, format, paperWidth };
          });
          reply.header('content-disposition', `inline; filename="${title}-${file}"`);
          reply.header('content-length', sum(parts.map(({ length }) => length)));
          reply.header('cache-control', 'no-store').type(MEDIA_TYPES[format]);
          return reply.send(Readable.from(parts));
        },
      },
    );
  }

  function printRoute({ path, paper, target }: Printable): void {
    api.post<ById & { Body?: PrintRequest }>(`${path}/prints`, {
      config: { role: 'cashier' },
      schema: { summary: `Record or send a print of ${paper}`, params: idParams, body: printBody },
      handler: async (request, reply) => {
        const asked = {
          printer: request.body?.printer ?? null,
          detail: request.body?.detail ?? false,
        };
        const submission = submissionOf(request, asked);
        const order = { ...(await target(db, request.params.id)), ...asked };
        const { print, replayed } = await printing(order, submission);
        reply.status(replayed ? 200 : 201);
        return toPrint(print);
      },
    });
  }

  for (const printable of PRINTABLES) {
    for (const file of printable.files) fileRoute(printable, file);
    printRoute(printable);
  }

  api.get<ById & { Querystring: PageQuery }>('/invoices/:id/prints', {
    config: { role: 'readonly' },
    schema: {
      summary: "List the prints of an invoice's proof",
      params: idParams,
      querystring: pagedQuery(),
    },
    handler: ({ params, query }) => listPrints(db, params.id, query),
  });

  api.post<{ Params: { id: string; printId: string }; Body?: PrintCancellation }>(
    '/invoices/:id/prints/:printId/cancel',
    {
      config: { role: 'cashier' },
      schema: {
        summary: 'Cancel a print of which no paper came out',
        params: idParams.append({ printId: uuid.required() }),
        body: Joi.object({ confirm: Joi.boolean().allow(null) }),
      },
      handler: async ({ params, caller, body }) => {
        const canceller = { ...caller, confirmed: body?.confirm === true };
        return toPrint(await cancelPrint(context, params.id, params.printId, canceller));
      },
    },
  );
}
