import type { SkipReason } from '@einvoice/core/api/import';
import type { Sale, ZeroTaxReason } from '@einvoice/core/api/invoice';
import type { ImportChoices, OrderFile, RowError } from '@einvoice/core/api/order-file';
import type { SaleRules } from '@einvoice/core/invoices/sale';

export interface ReadingJob {
  bytes: Buffer;
  /** What the user has said of this file. It comes before what is remembered. */
  choices: ImportChoices;
  /** By kind of file. */
  remembered: Map<string, ImportChoices>;
  rules: SaleRules;
  /** For zero-rated orders that give none. */
  zeroTaxReason: ZeroTaxReason | null;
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

export type Take = (orders: ReadOrder[]) => Promise<void>;
