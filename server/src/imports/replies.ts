import type { Import, ImportOrder, ImportSummary } from '@einvoice/core/api/import';
import type { ImportHead, ImportRow } from '../store/imports/imports';
import type { OrderRow } from '../store/imports/orders';

const LINES_SHOWN = 20;

export const toImportSummary = (row: ImportHead): ImportSummary => ({
  id: row.id,
  name: row.name,
  state: row.state,
  createdAt: row.createdAt,
  createdBy: row.createdBy,
  confirmedBy: row.confirmedBy,
  stopped: row.stopped,
  ready: row.ready,
  skipped: row.skipped + row.differing,
  differing: row.differing,
  faulty: row.faulty,
  issued: row.issued,
  totalAmount: row.totalAmount,
  voidedBefore: row.voidedBefore,
  failure: row.failure,
});

export const toImport = (row: ImportRow, awaitsPrint: boolean): Import => ({
  ...toImportSummary(row),
  file: row.file,
  errors: row.errors,
  awaitsPrint,
});

export const toImportOrder = ({ sale, ...row }: OrderRow): ImportOrder => ({
  row: row.position,
  orderId: row.orderId,
  state: row.state,
  skipReason: row.skipReason,
  errors: row.errors,
  sale: sale && { ...sale, items: sale.items.slice(0, LINES_SHOWN) },
  lineCount: sale?.items.length ?? 0,
  invoiceId: row.invoiceId,
  invoiceNumber: row.invoiceNumber,
  voidedNumber: row.voidedNumber,
});
