import type { CarrierType } from '@einvoice/core/api/invoice';
import { useTexts, useWords } from '../../i18n';
import { requestOf, type Draft, type Edit } from './draft';
import { carriersFor } from './edits';
import { showNote } from './feedback';
import { texts } from './texts';

interface CarrierNotes {
  notForBusiness: (kind: CarrierType) => void;
  /** Speaks only if the edit has put a donation in a carrier's place, or the other way round. */
  anyReplaced: (before: Draft, edit: Edit) => void;
}

/** Says why a customer's code is not on the sale, and names the setting that would allow it. */
export function useCarrierNotes(): CarrierNotes {
  const t = useTexts(texts);
  const words = useWords();
  return {
    notForBusiness(kind) {
      const allOn = { carrierCombinations: true, memberCarrier: true };
      const allowable = carriersFor('B2B', allOn).includes(kind);
      const hint = allowable ? t.needsCombinations : undefined;
      showNote({ text: t.notForBusiness(words.carrier[kind]), hint });
    },
    anyReplaced(before, edit) {
      const was = requestOf(before);
      const now = requestOf({ ...before, ...edit });
      if ((was.carrierCode && !now.carrierCode) || (was.donationCode && !now.donationCode)) {
        showNote({ text: t.carrierOrDonation, hint: t.needsCombinations });
      }
    },
  };
}
