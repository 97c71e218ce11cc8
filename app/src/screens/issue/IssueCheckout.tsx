import type { Invoice } from '@einvoice/core/api/invoice';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { usePreferences } from '../../state';
import { Checkout } from './Checkout';
import { HoldNotice } from './holding/HoldNotice';
import { useIssuing } from './issuing';
import { LastSaleNotice } from './LastSaleNotice';
import { OwedReissues } from './OwedReissues';
import { texts } from './texts';

export function IssueCheckout({ original }: { original?: Invoice }): ReactNode {
  const t = useTexts(texts);
  const asksPayment = usePreferences((preferences) => preferences.asksPayment);
  const issuing = useIssuing(original);
  return (
    <Checkout label={t.submit} action={issuing} asksPayment={asksPayment}>
      <LastSaleNotice issuing={issuing} />
      <HoldNotice />
      <OwedReissues inHand={original?.status === 'voided' ? original.id : undefined} />
    </Checkout>
  );
}
