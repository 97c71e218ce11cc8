import { westernYear } from '@einvoice/core/time';
import type { Allocation } from '@einvoice/core/tracks/track';
import { textOf, type Element } from './element';

/** A range that the platform gave a seller. */
export interface AssignedRange extends Allocation {
  sellerTaxId: string;
  invoiceType: number;
}

/** The range of one E0501. The importer checks it. */
export function readAllocation(range: Element): AssignedRange {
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
}
