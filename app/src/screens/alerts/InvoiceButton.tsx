import type { Alert } from '@einvoice/core/api/alert';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useNumberedInvoice } from '../../queries/numbered-invoice';
import { Button, Row } from '../../ui';
import { texts } from './texts';

/** Leads to the invoice whose number is the alert's subject. */
export function InvoiceButton({ alert }: { alert: Alert }): ReactNode {
  const t = useTexts(texts);
  const navigation = useAppNavigation();
  const invoice = useNumberedInvoice(alert.subject ?? '', alert.period ?? undefined);
  return (
    <Row>
      <Button
        icon={ArrowRight}
        label={t.go.invoice}
        disabled={!invoice}
        onPress={() => invoice && navigation.navigate('Invoice', { id: invoice.id })}
      />
    </Row>
  );
}
