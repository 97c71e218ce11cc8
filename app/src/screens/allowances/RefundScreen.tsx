import { allowanceObstacle } from '@einvoice/core/allowances/allowance';
import { hasRemainder } from '@einvoice/core/allowances/refundable';
import type { Invoice } from '@einvoice/core/api/invoice';
import { later, MINUTE } from '@einvoice/core/time';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactNode } from 'react';
import { InvoiceAllowances } from '../../components/InvoiceAllowances';
import { LoadingScreen, Screen } from '../../components/Screen';
import { useTexts } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useCan, useHealth } from '../../queries/health';
import { useInvoice } from '../../queries/invoices';
import { Button, Empty, Notice } from '../../ui';
import { RefundForm } from './RefundForm';
import { refundTexts } from './texts';

// One this new may be the cashier's own, from before the app was closed without an answer.
const RECENT_MS = 10 * MINUTE;

export function RefundScreen({ route }: ScreenProps<'Refund'>): ReactNode {
  const t = useTexts(refundTexts);
  const { id } = route.params;
  const query = useInvoice(id);
  if (query.data) return <Refund key={id} invoice={query.data} />;
  return <LoadingScreen title={t.title} query={query} />;
}

/** Opens the form only once the cashier has seen every allowance that the invoice has had. */
function Refund({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTexts(refundTexts);
  const obstacle = useObstacle(invoice);
  const { allowances } = invoice;
  const recentFrom = later(useHealth().serverTime, -RECENT_MS).toISOString();
  const [seen, setSeen] = useState(
    allowances.filter(({ status, issuedAt }) => status === 'voided' || issuedAt < recentFrom)
      .length,
  );
  const unseen = allowances.length > seen;

  if (!obstacle && !unseen) return <RefundForm invoice={invoice} />;
  return (
    <Screen title={t.title} subtitle={invoice.number} width="narrow">
      {unseen && (
        <Notice tone="warn" title={t.overtaken} text={t.overtakenText}>
          {!obstacle && <Button label={t.giveAnother} onPress={() => setSeen(allowances.length)} />}
        </Notice>
      )}
      <InvoiceAllowances title={t.earlier} allowances={allowances} />
      {obstacle !== null && <Empty icon={Ban} title={obstacle} />}
    </Screen>
  );
}

function useObstacle(invoice: Invoice): string | null {
  const t = useTexts(refundTexts);
  if (!useCan('cashier')) return t.readOnly;
  if (allowanceObstacle(invoice)) return t.voided;
  return hasRemainder(invoice) ? null : t.nothingLeft;
}
