import { splitEmails } from '@einvoice/core/invoices/buyer';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useHealth } from '../../queries/health';
import { useInvoice } from '../../queries/invoices';
import { Notice } from '../../ui';
import { mailTexts } from './texts';

const firstOf = (addresses: string | null): string | undefined =>
  splitEmails(addresses)[0]?.toLowerCase();

/** Without a member ID, the carrier is that of the first address, and mail to another does not move it. */
export function CarrierNotice({ id, address }: { id: string; address: string }): ReactNode {
  const t = useTexts(mailTexts);
  const { currentPeriod } = useHealth();
  const { data: invoice } = useInvoice(id);
  if (invoice?.carrierType !== 'member' || invoice.memberId || invoice.status !== 'issued')
    return null;
  if ([undefined, firstOf(invoice.buyerEmail)].includes(firstOf(address))) return null;
  const text = invoice.period === currentPeriod ? t.correctionMoves : t.tooLateToMove;
  return <Notice tone="warn" title={t.staysInCarrier} text={text} />;
}
