import type { BlankNumbers } from '@einvoice/core/api/period';
import type { Seller } from '@einvoice/core/api/terms';
import { eightDigits } from '@einvoice/core/invoice-number';
import { rocPeriod } from '@einvoice/core/period';
import { GENERAL_TAX } from './elements';
import { messageXml } from './xml';

export const blankXml = (seller: Seller, { period, prefix, ranges }: BlankNumbers): string =>
  messageXml('E0402', 'BranchTrackBlank', {
    Main: {
      HeadBan: seller.taxId,
      BranchBan: seller.taxId,
      InvoiceType: GENERAL_TAX,
      YearMonth: rocPeriod(period),
      InvoiceTrack: prefix,
    },
    Details: {
      BranchTrackBlankItem: ranges.map(({ startNo, endNo }) => ({
        InvoiceBeginNo: eightDigits(startNo),
        InvoiceEndNo: eightDigits(endNo),
      })),
    },
  });
