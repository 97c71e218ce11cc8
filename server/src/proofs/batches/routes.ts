import { v7 as uuid } from 'uuid';
import { idempotencyOf } from '../../http/idempotency';
import type { SectionRoutes } from '../../http/route';
import { oneOf, optionalFlag, optionalText } from '../../http/shapes';
import { fileReply } from '../file-reply';
import { batchPdf } from './as-pdf';
import { cancelBatch } from './cancellation';
import { printBatch } from './printing';
import { countWaiting } from './waiting';

type BatchOperation = 'countWaitingPrints' | 'printBatch' | 'getPrintBatchPdf' | 'cancelPrintBatch';

export const batchRoutes: Pick<SectionRoutes<'Proofs'>, BatchOperation> = {
  countWaitingPrints: {
    summary: 'Count the invoices and winners that wait to be printed',
    handle: countWaiting,
  },

  printBatch: {
    summary: 'Record or send the originals of all that wait, as one batch',
    body: { of: oneOf(['invoices', 'winners']).allow(null), printer: optionalText },
    example: { of: 'invoices' },
    async handle(context, request, reply) {
      const asked = { of: request.body.of ?? 'invoices', printer: request.body.printer ?? null };
      const command = { ...asked, batchId: uuid(), idempotency: idempotencyOf(request, asked) };
      const { batch, replayed } = await printBatch(context, command);
      if (replayed) reply.status(200);
      return batch;
    },
  },

  getPrintBatchPdf: {
    summary: "Draw a batch's proofs, each with its transaction detail (pdf)",
    handle: (context, { params, caller }, reply) =>
      fileReply(context, reply, () => batchPdf(context, params.id, caller.name)),
  },

  cancelPrintBatch: {
    summary: 'Cancel what did not come out of a batch',
    body: { confirm: optionalFlag, from: optionalText },
    example: {},
    handle: (context, { params, caller, body }) =>
      cancelBatch(context, params.id, body.from ?? null, {
        ...caller,
        confirmed: body.confirm === true,
      }),
  },
};
