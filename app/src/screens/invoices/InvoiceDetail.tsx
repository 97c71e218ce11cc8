import type { Invoice, Replacement } from '@einvoice/core/api/invoice';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { Failure } from '../../components/Failure';
import { InvoiceAllowances } from '../../components/InvoiceAllowances';
import { InvoiceOffers } from '../../components/offers/InvoiceOffers';
import { onDemand } from '../../components/on-demand';
import { Screen } from '../../components/Screen';
import { useTexts, useWords } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useCan } from '../../queries/health';
import { useInvoice } from '../../queries/invoices';
import { useInvoiceMessages } from '../../queries/messages';
import { useInvoiceOffers } from '../../queries/offers';
import { useReachable } from '../../state';
import { Button, ErrorNotice, Loaded, Notice, Row } from '../../ui';
import { AutoPrint } from './AutoPrint';
import { BuyerPageCard } from './BuyerPageCard';
import { Corrections } from './Corrections';
import { detailTexts } from './detail-texts';
import { RefundDrawer } from './Drawer';
import { EarlierVersions } from './EarlierVersions';
import { HistoryCard } from './HistoryCard';
import { InvoiceCard } from './InvoiceCard';
import { MailCard } from './mail/MailCard';
import { MailRefusal } from './mail/MailRefusal';
import { TransmissionCard } from './TransmissionCard';

const WinnerCard = onDemand(
  async () => (await import('../../components/winners/WinnerCard')).WinnerCard,
  null,
);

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
  const reachable = useReachable();
  const replacement = query.data?.replacement;
  // Beside Next sale, it would be pressed by mistake.
  const canIssueAgain = useCan('cashier') && (!nextSale || query.data?.status === 'voided');

  const footer = (query.data || nextSale) && (
    <Row wrap align="stretch">
      {canIssueAgain && !replacement && (
        <Button
          label={t.issueAgain}
          disabled={!reachable}
          onPress={() => navigation.navigate('Issue', { from: id }, { pop: true })}
        />
      )}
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
      title={nextSale && query.data?.status !== 'voided' ? t.justIssued : t.title}
      width="narrow"
      pane={pane}
      onRefresh={query.refetch}
      footer={footer}
    >
      <Loaded query={query}>
        {(invoice) => (
          <>
            {nextSale ? <AutoPrint invoice={invoice} /> : null}
            <Cards invoice={invoice} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function ReissuedAs({ id, number }: Replacement): ReactNode {
  const t = useTexts(detailTexts);
  const navigation = useAppNavigation();
  return (
    <Notice text={t.reissuedAs(number)}>
      <Button label={t.openReplacement} onPress={() => navigation.navigate('Invoice', { id })} />
    </Notice>
  );
}

function Cards({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTexts(detailTexts);
  const { messageType } = useWords();
  const messages = useInvoiceMessages(invoice);
  const { data: offers = [], error: offersError } = useInvoiceOffers(invoice);
  return (
    <>
      {messages
        .filter(({ state }) => state === 'failed')
        .map(({ id, type, rejectCode, rejectReason }) => (
          <Failure
            key={id}
            subject={type === 'F0401' ? undefined : messageType[type]}
            code={rejectCode}
            reason={rejectReason}
          />
        ))}
      {invoice.warnings.map((warning) => (
        <Notice key={warning} tone="warn" text={t.warnings[warning]} />
      ))}
      {invoice.replacement && <ReissuedAs {...invoice.replacement} />}
      <MailRefusal invoice={invoice} />
      {invoice.winner && <WinnerCard winner={invoice.winner} />}
      <InvoiceCard invoice={invoice} />
      <RefundDrawer invoice={invoice} />
      <Corrections invoice={invoice} offers={offers} />
      <ErrorNotice error={offersError} />
      <InvoiceOffers invoice={invoice} offers={offers} />
      <InvoiceAllowances title={t.allowances} allowances={invoice.allowances} />
      <MailCard invoice={invoice} />
      <BuyerPageCard invoice={invoice} />
      <TransmissionCard invoice={invoice} messages={messages} />
      {invoice.version > 1 && <EarlierVersions invoice={invoice} />}
      <HistoryCard events={invoice.events} />
    </>
  );
}
