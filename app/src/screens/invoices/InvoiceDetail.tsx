import type { Invoice } from '@einvoice/core/api/invoice';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Button, Loaded, Notice, Row, Screen, Slip } from '../../ui';
import { AllowanceRow } from '../allowances/AllowanceRow';
import { AutoPrint } from '../proof/AutoPrint';
import { Failure } from '../transmission/Failure';
import { Corrections } from './Corrections';
import { detailTexts } from './detail-texts';
import { HistorySlip } from './HistorySlip';
import { useInvoice } from './invoice-query';
import { InvoiceSlip } from './InvoiceSlip';
import { TransmissionSlip } from './TransmissionSlip';

interface InvoiceDetailProps {
  id: string;
  /** Beside the list. */
  pane?: boolean;
  /** The way on from an invoice that has just been issued. */
  nextSale?: ReactNode;
}

export function InvoiceDetail({ id, pane, nextSale }: InvoiceDetailProps): ReactNode {
  const t = useTexts(detailTexts);
  const navigation = useAppNavigation();
  const query = useInvoice(id);

  const footer = (query.data || nextSale) && (
    <Row wrap align="stretch">
      <Button
        grow={!nextSale}
        kind={pane || nextSale ? 'outline' : 'main'}
        icon={Printer}
        label={nextSale ? t.shortProof : t.proof}
        onPress={() => navigation.navigate('Proof', { id })}
      />
      {nextSale}
    </Row>
  );

  return (
    <Screen
      title={nextSale ? t.justIssued : t.title}
      width="narrow"
      pane={pane}
      onRefresh={query.refetch}
      footer={footer}
    >
      <Loaded query={query}>
        {(invoice) => (
          <>
            {nextSale ? <AutoPrint invoice={invoice} /> : null}
            <Concerns invoice={invoice} />
            <InvoiceSlip invoice={invoice} />
            <Corrections invoice={invoice} />
            <AllowancesSlip invoice={invoice} />
            <TransmissionSlip invoice={invoice} />
            <HistorySlip events={invoice.events} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Concerns({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTexts(detailTexts);
  return (
    <>
      {invoice.transmission === 'failed' && (
        <Failure code={invoice.rejectCode} reason={invoice.rejectReason} />
      )}
      {invoice.warnings.map((warning) => (
        <Notice key={warning} tone="warn" text={t.warnings[warning]} />
      ))}
    </>
  );
}

function AllowancesSlip({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTexts(detailTexts);
  const navigation = useAppNavigation();
  if (invoice.allowances.length === 0) return null;
  return (
    <Slip rows title={t.allowances}>
      {invoice.allowances.map((allowance) => (
        <AllowanceRow
          key={allowance.id}
          allowance={allowance}
          onPress={() => navigation.navigate('Allowance', { id: allowance.id })}
        />
      ))}
    </Slip>
  );
}
