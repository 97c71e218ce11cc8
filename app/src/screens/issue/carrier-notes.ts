import type { CarrierType } from '@einvoice/core/api/invoice';
import { carrierOf } from '@einvoice/core/invoices/carrier';
import { useTexts, useWords } from '../../i18n';
import { requestOf, type SaleValues, type Edit } from './values';
import { carriersFor } from './edits';
import { showNote } from './feedback';
import { texts } from './texts';

interface CarrierNotes {
  notForBusiness: (kind: CarrierType) => void;
  /** Speaks only if the edit has put a donation in a carrier's place, or the other way round. */
  anyReplaced: (before: SaleValues, edit: Edit) => void;
}

const namesBuyer = (values: SaleValues): boolean =>
  values.carrierType === 'member' || Boolean(requestOf(values).carrierCode);

/** Says why a customer's code is not on the sale, and names the setting that would allow it. */
export function useCarrierNotes(): CarrierNotes {
  const t = useTexts(texts);
  const words = useWords();
  return {
    notForBusiness(kind) {
      const allOn = { carrierCombinations: true, memberCarrier: true };
      const allowable = carriersFor({ type: 'B2B', card: null }, allOn).includes(kind);
      const hint = allowable ? t.needsCombinations : undefined;
      showNote({ text: t.notForBusiness(words.carrier[kind]), hint });
    },
    anyReplaced(before, edit) {
      const after = { ...before, ...edit };
      const lostCarrier = carrierOf(before) && !carrierOf(after) && namesBuyer(before);
      if (lostCarrier || (requestOf(before).donationCode && !requestOf(after).donationCode)) {
        showNote({ text: t.carrierOrDonation, hint: t.needsCombinations });
      }
    },
  };
}
