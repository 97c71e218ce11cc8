import type { OperationWith } from '@einvoice/core/api/operation';
import { MINUTE } from '@einvoice/core/time';
import Joi from 'joi';
import type { Context } from '../context';
import { acknowledgeChanges, markFiled, unmarkFiled } from '../filing/filing';
import type { Route, SectionRoutes } from '../http/route';
import { closePeriod } from './closing';
import { download, type Export } from './exports/downloads';
import { filerOf, filingFile } from './exports/filing-file';
import { allowancesCsv, invoicesCsv } from './exports/spreadsheets';
import { periodReport } from './report';

interface Attachment {
  name: string;
  text: Export;
}

const exportRoute = (
  summary: string,
  attach: (context: Context, period: string) => Attachment,
): Route<OperationWith<{ section: 'Periods'; file: string }>> => ({
  summary,
  options: { exposeHeadRoute: false },
  async handle(context, { params }, reply) {
    const { name, text } = attach(context, params.period);
    const stream = await download(context, text);
    // A client that has stopped reading must give its place up.
    reply.raw.setTimeout(2 * MINUTE, () => reply.raw.destroy());
    reply.header('content-disposition', `attachment; filename="${name}"`);
    return stream;
  },
});

const thenReport =
  (act: (context: Context, period: string) => Promise<void>): Route<'closePeriod'>['handle'] =>
  async (context, { params }) => {
    await act(context, params.period);
    return periodReport(context, params.period);
  };

export const periodRoutes: SectionRoutes<'Periods'> = {
  getPeriod: {
    summary: 'Get sales, filing figures and where every number stands',
    handle: (context, { params }) => periodReport(context, params.period),
  },

  closePeriod: {
    summary: 'Close a period and report its blank numbers',
    handle: thenReport(closePeriod),
  },

  markFiled: { summary: "Mark a period's tax return as filed", handle: thenReport(markFiled) },

  unmarkFiled: { summary: 'Take that mark back', handle: thenReport(unmarkFiled) },

  acknowledgeChanges: {
    summary: 'Acknowledge the changes to a filed period',
    body: { count: Joi.number().integer().allow(null) },
    async handle(context, { params, body }) {
      await acknowledgeChanges(context, params.period, body.count ?? Infinity);
      return periodReport(context, params.period);
    },
  },

  getPeriodsMediaTxt: exportRoute('Export the filing file', (context, period) => {
    const filer = filerOf(context);
    return { name: `${filer.taxId}.TXT`, text: (store) => filingFile(store, period, filer) };
  }),

  getPeriodsInvoicesCsv: exportRoute('Export invoices for a spreadsheet', (_, period) => ({
    name: `invoices-${period}.csv`,
    text: (store) => invoicesCsv(store, period),
  })),

  getPeriodsAllowancesCsv: exportRoute('Export allowances for a spreadsheet', (_, period) => ({
    name: `allowances-${period}.csv`,
    text: (store) => allowancesCsv(store, period),
  })),
};
