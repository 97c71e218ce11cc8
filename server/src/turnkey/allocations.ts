import { westernYear } from '@einvoice/core/time';
import type { Allocation } from '@einvoice/core/tracks/track';
import { findAll, textOf, type Element } from './xml';

/** A range that the platform gave a seller. */
export interface AssignedRange extends Allocation {
  sellerTaxId: string;
  invoiceType: number;
}

/** The ranges of an E0501, bare or in an envelope. The importer checks them. */
export const readAllocations = (root: Element): AssignedRange[] =>
  findAll(root, 'InvoiceAssignNo').map((range) => {
    const number = (name: string): number => Number(textOf(range, name) || NaN);
    const yearMonth = textOf(range, 'YearMonth');
    return {
      sellerTaxId: textOf(range, 'Ban'),
      invoiceType: number('InvoiceType'),
      period: westernYear(Number(yearMonth.slice(0, -2))) + yearMonth.slice(-2),
      prefix: textOf(range, 'InvoiceTrack'),
      startNo: number('InvoiceBeginNo'),
      endNo: number('InvoiceEndNo'),
    };
  });
