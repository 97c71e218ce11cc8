import type { PeriodFile } from '@einvoice/core/api/period';
import { MINUTE } from '@einvoice/core/time';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { Context } from '../context';
import { period } from '../http/shapes';
import { closePeriod } from './closing';
import { createDownloads, type Export } from './exports/downloads';
import { filerOf, filingFile } from './exports/filing-file';
import { allowancesCsv, invoicesCsv } from './exports/spreadsheets';
import { periodReport } from './report';

interface ByPeriod {
  Params: { period: string };
}

interface Attachment {
  name: string;
  type: string;
  text: Export;
}

const CSV = 'text/csv; charset=utf-8';
const params = Joi.object({ period: period.required() });

export function periodRoutes(api: FastifyInstance, context: Context): void {
  const download = createDownloads(context.db);

  function serve(file: PeriodFile, summary: string, attach: (period: string) => Attachment): void {
    api.get<ByPeriod>(`/periods/:period/${file}`, {
      config: { role: 'readonly' },
      schema: { summary, params },
      exposeHeadRoute: false,
      handler: async (request, reply) => {
        const { name, type, text } = attach(request.params.period);
        const stream = await download(text);
        // A client that has stopped reading must give its place up.
        reply.raw.setTimeout(2 * MINUTE, () => reply.raw.destroy());
        reply.type(type).header('content-disposition', `attachment; filename="${name}"`);
        return reply.send(stream);
      },
    });
  }

  api.get<ByPeriod>('/periods/:period', {
    config: { role: 'readonly' },
    schema: { summary: 'Get sales, filing figures and where every number stands', params },
    handler: (request) => periodReport(context, request.params.period),
  });

  api.post<ByPeriod>('/periods/:period/close', {
    config: { role: 'admin' },
    schema: { summary: 'Close a period and report its blank numbers', params },
    handler: async (request) => {
      await closePeriod(context, request.params.period);
      return periodReport(context, request.params.period);
    },
  });

  serve('media.txt', 'Export the filing file', (period) => {
    const filer = filerOf(context.settings);
    const text: Export = (trx) => filingFile(trx, period, filer);
    return { name: `${filer.taxId}.TXT`, type: 'text/plain', text };
  });

  serve('invoices.csv', 'Export invoices for a spreadsheet', (period) => ({
    name: `invoices-${period}.csv`,
    type: CSV,
    text: (trx) => invoicesCsv(trx, period),
  }));

  serve('allowances.csv', 'Export allowances for a spreadsheet', (period) => ({
    name: `allowances-${period}.csv`,
    type: CSV,
    text: (trx) => allowancesCsv(trx, period),
  }));
}
