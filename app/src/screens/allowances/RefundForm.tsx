import { balanceOf } from '@einvoice/core/allowances/refundable';
import { balancesOf, previewBesideOffers } from '@einvoice/core/allowances/reserved';
import type { Invoice } from '@einvoice/core/api/invoice';
import type { Offer } from '@einvoice/core/api/offer';
import { useMemo, useState, type ReactNode } from 'react';
import { isDefinite } from '../../backend/errors';
import { FormScreen } from '../../components/form/FormScreen';
import { InvoiceAllowances } from '../../components/InvoiceAllowances';
import { InvoiceOffers } from '../../components/offers/InvoiceOffers';
import { useTexts } from '../../i18n';
import { useRefund, type RefundWay } from '../../queries/allowances';
import { useIsWaiting } from '../../queries/offers';
import { useReachable } from '../../state';
import { Button, Card, formatMoney, Rule } from '../../ui';
import { errorsOf, NO_AGREEMENT, notesOf } from './agreement';
import { AgreementCard } from './AgreementCard';
import { RefundTotals } from './AllowanceCard';
import { fullEntries, toRequest, type Entry } from './refund-entries';
import { refundTexts } from './refund-texts';
import { RefundLines } from './RefundLines';
import { SendingNotice } from './SendingNotice';

interface RefundFormProps {
  invoice: Invoice;
  offers: Offer[];
  onDone: (id: string, way: RefundWay) => void;
}

export function RefundForm({ invoice, offers, onDone }: RefundFormProps): ReactNode {
  const t = useTexts(refundTexts);
  const reachable = useReachable();
  const [chosen, setChosen] = useState<Entry[] | null>(null);
  const [agreement, setAgreement] = useState(NO_AGREEMENT);
  const balance = useMemo(() => balanceOf(invoice), [invoice]);
  const balances = balancesOf(balance, offers.filter(useIsWaiting()));
  const { lines } = balances.unreserved;
  const request = toRequest(chosen ?? fullEntries(lines));
  const preview = previewBesideOffers(balances, request);
  const { refund } = preview;
  const isSound = preview.errors.length === 0 && errorsOf(agreement).length === 0;
  const { way } = agreement;
  const notes = notesOf(agreement);
  const hasEntries = Boolean(chosen?.length || notes.reason || notes.consent);
  const send = useRefund(invoice, onDone);
  const mayBeGiven = send.busy || (send.error !== null && !isDefinite(send.error));

  const footer = (
    <>
      <SendingNotice error={send.error} />
      <Button
        kind="main"
        label={`${t.submit[way]} · ${formatMoney(refund.totalAmount)}`}
        disabled={!isSound || !reachable}
        busy={send.busy}
        onPress={() => send.run({ way, body: { ...request, ...notes } })}
      />
    </>
  );
  return (
    <FormScreen
      role="cashier"
      title={t.title}
      subtitle={invoice.number}
      unsaved={hasEntries && !mayBeGiven}
      finished={false}
      footer={footer}
    >
      <InvoiceOffers invoice={invoice} offers={offers} />
      <InvoiceAllowances title={t.earlier} allowances={invoice.allowances} />
      <Card>
        <RefundLines lines={lines} chosen={chosen} errors={preview.errors} onChange={setChosen} />
        <Rule />
        <RefundTotals refund={refund} />
      </Card>
      <AgreementCard agreement={agreement} onChange={setAgreement} />
    </FormScreen>
  );
}
