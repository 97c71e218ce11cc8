import type { Sale } from '@einvoice/core/api/invoice';
import type { RowError } from '@einvoice/core/api/order-file';
import { describeRowError } from '@einvoice/core/imports/row-errors';
import { useLanguage, useTexts, useWords } from '../../../i18n';
import { useHealth } from '../../../queries/health';
import { orderTexts } from './texts';

/** Where an order's invoice goes: to a carrier, to a charity, into a business's mail or onto paper. */
export function useDeliveryText(): (sale: Sale) => string {
  const t = useTexts(orderTexts);
  const { carrier } = useWords();
  const { mail } = useHealth().features;
  return ({ type, buyerEmail, carrierType, carrierCode, memberId, donationCode }) => {
    if (carrierType === 'none') return mail && type === 'B2B' && buyerEmail ? t.mailed : t.paper;
    const code = carrierType === 'member' ? memberId : (carrierCode ?? donationCode);
    return [carrier[carrierType], code].filter(Boolean).join(' ');
  };
}

export function useFaultText(): (error: RowError) => string {
  const t = useTexts(orderTexts);
  const language = useLanguage();
  return (error) =>
    [error.row && t.row(error.row), error.field, describeRowError(error, language)]
      .filter(Boolean)
      .join(' · ');
}
