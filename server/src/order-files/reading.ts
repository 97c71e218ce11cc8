import type { SkipReason } from '@einvoice/core/api/import';
import type { Sale } from '@einvoice/core/api/invoice';
import type { ImportChoices, OrderFile, RowError } from '@einvoice/core/api/order-file';
import { TEMPLATE_TITLES } from '@einvoice/core/imports/template';
import { previewSale, type SaleRules } from '@einvoice/core/invoices/sale';
import { invalidField } from '@einvoice/core/refusal';
import { readSheet } from '../spreadsheets/reading';

export interface ReadingJob {
  bytes: Buffer;
  /** What the user has said of this file. It comes before what is remembered. */
  choices: ImportChoices;
  /** By kind of file. */
  remembered: Map<string, ImportChoices>;
  rules: SaleRules;
}

/** It has a sale that core has accepted, or a reason to be skipped, or errors. */
export interface ReadOrder {
  /** Its first row, which no other order has. */
  row: number;
  orderId: string | null;
  sale: Sale | null;
  skipReason: SkipReason | null;
  errors: RowError[];
}

export interface Reading {
  file: OrderFile;
  /** Under which to remember its choices, if it has any. */
  kind: string | null;
}

/**
 * Gives `take` the file's orders, a few hundred at a time, unless the file needs an answer first.
 * A file that cannot be read at all is refused, with the field `file`.
 */
export async function readOrderFile(
  { bytes, rules }: ReadingJob,
  take: (orders: ReadOrder[]) => Promise<void>,
): Promise<Reading> {
  const fields = ['orderId', 'description', 'quantity', 'unitPrice'] as const;
  const titles = Object.fromEntries(fields.map((field) => [field, [TEMPLATE_TITLES[field]]]));
  const rows = await readSheet<string>(bytes, titles, [...fields]);
  const orders = [...Map.groupBy(rows, ({ cells }) => cells.orderId ?? '')].map(
    ([orderId, lines]) => {
      const row = lines[0]?.row ?? 0;
      const items = lines.map(({ cells: { description = '', quantity = '', unitPrice = '' } }) => ({
        description,
        quantity,
        unitPrice,
      }));
      const { sale, errors } = previewSale({ type: 'B2C', orderId, items }, rules);
      return {
        row,
        orderId,
        sale: errors.length > 0 ? null : sale,
        skipReason: null,
        errors: errors.map((error) => ({ row, ...error })),
      };
    },
  );
  await take(orders);
  return {
    file: { layout: 'own', needs: null, columns: [], amounts: [], choices: {} },
    kind: null,
  };
}

/** A protected workbook without its protection. A wrong password is refused, with the field `password`. */
export const unlockWorkbook: (bytes: Buffer, password: string) => Promise<Buffer> = () =>
  Promise.reject(invalidField('password', 'not_allowed', 'This file has no password.'));
