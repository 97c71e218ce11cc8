import type { OperationWith } from '@einvoice/core/api/operation';
import { periodOf } from '@einvoice/core/period';
import type { Route, SectionRoutes } from '../http/route';
import { date, period, queryText, text } from '../http/shapes';
import { openDrawer } from '../proofs/drawer';
import { fileReply, paperWidth } from '../proofs/file-reply';
import type { Format } from '../proofs/paper';
import { printUnrecorded } from '../proofs/printing';
import { takingsOf, takingsSlip } from './takings';

const slipRoute = (format: Format): Route<OperationWith<{ query: 'TakingsSlipQuery' }>> => ({
  summary: `Draw a day's close as a slip (${format})`,
  query: { date, issuedBy: queryText, paperWidth },
  handle: (context, { query }, reply) =>
    fileReply(context, reply, async () => ({
      ...(await takingsSlip(context, query)),
      format,
      paperWidth: query.paperWidth,
    })),
});

export const takingsRoutes: SectionRoutes<'Takings'> = {
  getTakings: {
    summary: "Get a day's close, in all and by till",
    query: { date },
    handle: (context, { query }) => takingsOf(context, query.date),
  },

  getTakingsSlipPdf: slipRoute('pdf'),
  getTakingsSlipPng: slipRoute('png'),
  getTakingsSlipEscpos: slipRoute('escpos'),

  printTakings: {
    summary: "Send a day's close to a printer",
    body: { date: date.allow(null), issuedBy: queryText.allow(null), printer: text.required() },
    example: { printer: 'counter' },
    handle: async (context, { body }) =>
      printUnrecorded(context, body.printer, await takingsSlip(context, body)),
  },

  openDrawer: {
    summary: "Open a printer's cash drawer",
    body: { printer: text.required() },
    example: { printer: 'counter' },
    handle: (context, { body }) => openDrawer(context, body.printer),
  },

  listTills: {
    summary: 'List the tills that sold in a period',
    query: { period },
    async handle({ store, clock }, { query }) {
      const names = await store.takings.tillsIn(query.period ?? periodOf(clock()));
      return { items: names.map((name) => ({ name })), nextCursor: null };
    },
  },
};
