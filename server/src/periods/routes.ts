import type { Readable } from 'node:stream';
import type { OperationWith } from '@einvoice/core/api/operation';
import { checkExportRange, MAX_EXPORT_DAYS } from '@einvoice/core/periods/export-range';
import type { FastifyReply } from 'fastify';
import Joi from 'joi';
import type { Context } from '../context';
import { acknowledgeChanges, markFiled, unmarkFiled } from '../filing/filing';
import { asAttachment, GET_ONLY } from '../http/attachment';
import type { Route, SectionRoutes } from '../http/route';
import { date } from '../http/shapes';
import { closePeriod } from './closing';
import { download, type Export } from './exports/downloads';
import { filerOf, filingFile } from './exports/filing-file';
import { linesCsv } from './exports/lines';
import { allowancesCsv, invoicesCsv } from './exports/spreadsheets';
import { periodReport } from './report';

export const SPREADSHEETS = { invoices: invoicesCsv, lines: linesCsv, allowances: allowancesCsv };

type Spreadsheet = keyof typeof SPREADSHEETS;

const attach = async (
  context: Context,
  reply: FastifyReply,
  name: string,
  text: Export,
): Promise<Readable> => asAttachment(reply, name, await download(context, text));

/** A sheet's rows do not say whose they are, so among several sellers its name does. */
async function sheetName(
  { store, seller }: Context,
  of: Spreadsheet,
  span: string,
): Promise<string> {
  const hasOthers = (await store.sellers.all()).length > 1;
  return hasOthers ? `${seller.taxId}-${of}-${span}.csv` : `${of}-${span}.csv`;
}

const periodSpreadsheet = (of: Spreadsheet): Route<`getPeriods${Capitalize<Spreadsheet>}Csv`> => ({
  summary: `Export a period's ${of} for a spreadsheet`,
  options: GET_ONLY,
  async handle(context, { params: { period } }, reply) {
    const text: Export = (store) => SPREADSHEETS[of](store, { period });
    return attach(context, reply, await sheetName(context, of, period), text);
  },
});

const rangeSpreadsheet = (of: Spreadsheet): Route<OperationWith<{ query: 'ExportRange' }>> => ({
  summary: `Export the ${of} of up to ${MAX_EXPORT_DAYS} days for a spreadsheet`,
  options: GET_ONLY,
  query: { from: date.required(), to: date.required() },
  async handle(context, { query: { from, to } }, reply) {
    checkExportRange({ from, to }).refuseAny();
    const text: Export = (store) => SPREADSHEETS[of](store, { days: [from, to] });
    return attach(context, reply, await sheetName(context, of, `${from}-to-${to}`), text);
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

  getPeriodsMediaTxt: {
    summary: 'Export the filing file',
    options: GET_ONLY,
    handle(context, { params }, reply) {
      const filer = filerOf(context);
      const text: Export = (store) => filingFile(store, params.period, filer);
      return attach(context, reply, `${filer.taxId}.TXT`, text);
    },
  },

  getPeriodsInvoicesCsv: periodSpreadsheet('invoices'),
  getPeriodsLinesCsv: periodSpreadsheet('lines'),
  getPeriodsAllowancesCsv: periodSpreadsheet('allowances'),
  getExportsInvoicesCsv: rangeSpreadsheet('invoices'),
  getExportsLinesCsv: rangeSpreadsheet('lines'),
  getExportsAllowancesCsv: rangeSpreadsheet('allowances'),
};
