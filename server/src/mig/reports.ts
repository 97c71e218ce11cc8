import type { BlankNumbers, Share } from '@einvoice/core/api/period';
import type { NumberRange } from '@einvoice/core/api/track';
import { eightDigits } from '@einvoice/core/invoice-number';
import { rocPeriod } from '@einvoice/core/period';
import { BOOKLET, rangeSize } from '@einvoice/core/tracks/track';
import { GENERAL_TAX } from './elements';
import { messageXml } from './xml';

/** Whose numbers a report is about. A seller with no head office is its own. */
interface Holder {
  taxId: string;
  headTaxId?: string | null;
}

const heading = (
  { taxId, headTaxId }: Holder,
  { period, prefix }: Pick<BlankNumbers, 'period' | 'prefix'>,
): object => ({
  HeadBan: headTaxId ?? taxId,
  BranchBan: taxId,
  InvoiceType: GENERAL_TAX,
  YearMonth: rocPeriod(period),
  InvoiceTrack: prefix,
});

const bounds = ({ startNo, endNo }: NumberRange): object => ({
  InvoiceBeginNo: eightDigits(startNo),
  InvoiceEndNo: eightDigits(endNo),
});

export const blankXml = (holder: Holder, blank: BlankNumbers): string =>
  messageXml('E0402', 'BranchTrackBlank', {
    Main: heading(holder, blank),
    Details: { BranchTrackBlankItem: blank.ranges.map(bounds) },
  });

export const shareXml = (headTaxId: string, share: Share): string =>
  messageXml('E0401', 'BranchTrack', {
    Main: { ...heading({ taxId: share.sellerTaxId, headTaxId }, share), ...bounds(share) },
    Details: {
      BranchTrackItem: share.parts.map((part) => ({
        ...bounds(part),
        InvoiceBooklet: Math.ceil(rangeSize(part) / BOOKLET),
      })),
    },
  });
