import { previewRefund } from '@einvoice/core/allowances/allowance';
import { balanceOf } from '@einvoice/core/allowances/refundable';
import type { Invoice } from '@einvoice/core/api/invoice';
import { useMemo, useState, type ReactNode } from 'react';
import { isDefinite } from '../../backend/errors';
import { InvoiceAllowances } from '../../components/InvoiceAllowances';
import { Screen } from '../../components/Screen';
import { useTexts, useWords } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useGiveAllowance } from '../../queries/allowances';
import { useReachable } from '../../state';
import { Button, Card, ErrorNotice, formatMoney, Notice, Rule, Text, toast } from '../../ui';
import { RefundTotals } from './AllowanceCard';
import { fullEntry, toRequest, type Entry } from './refund-entries';
import { RefundLines } from './RefundLines';
import { refundTexts } from './texts';

export function RefundForm({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTexts(refundTexts);
  const words = useWords();
  const navigation = useAppNavigation();
  const reachable = useReachable();
  const [chosen, setChosen] = useState<Entry[] | null>(null);
  const balance = useMemo(() => balanceOf(invoice), [invoice]);
  const { lines } = balance;
  const request = toRequest(
    chosen ?? lines.filter(({ remaining }) => remaining > 0).map(fullEntry),
  );
  const { refund, errors } = previewRefund(balance, request);

  const give = useGiveAllowance(invoice, ({ id }) => {
    toast(t.given);
    navigation.replace('Allowance', { id });
  });

  const footer = (
    <>
      {!reachable && !give.error && <Notice tone="warn" text={words.unreachable} />}
      <ErrorNotice error={give.error}>
        {!isDefinite(give.error) && <Text>{t.safeToRetry}</Text>}
      </ErrorNotice>
      <Button
        kind="main"
        label={`${t.title} · ${formatMoney(refund.totalAmount)}`}
        disabled={errors.length > 0 || !reachable}
        busy={give.busy}
        onPress={() => give.run(request)}
      />
    </>
  );
  return (
    <Screen title={t.title} subtitle={invoice.number} width="narrow" footer={footer}>
      <InvoiceAllowances title={t.earlier} allowances={invoice.allowances} />
      <Card>
        <RefundLines lines={lines} chosen={chosen} errors={errors} onChange={setChosen} />
        <Rule />
        <RefundTotals refund={refund} />
        <Text size="caption" color="faded">
          {t.consent}
        </Text>
      </Card>
    </Screen>
  );
}
