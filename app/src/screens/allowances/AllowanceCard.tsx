import type { Allowance, Refund } from '@einvoice/core/api/allowance';
import type { ReactNode } from 'react';
import { DocumentBadges } from '../../components/DocumentBadges';
import { useTexts, useWords } from '../../i18n';
import { terms } from '../../i18n/terms';
import {
  Card,
  Fact,
  Figure,
  formatDateTime,
  formatNumber,
  Row,
  Rule,
  Stack,
  Text,
  TotalRow,
  ValueRow,
} from '../../ui';
import { texts } from './texts';

export function AllowanceCard({ allowance }: { allowance: Allowance }): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const term = useTexts(terms);
  const { voidedAt } = allowance;
  return (
    <Card>
      <Row wrap justify="space-between">
        <Figure selectable size="title">
          {allowance.number}
        </Figure>
        <DocumentBadges {...allowance} />
      </Row>
      <Stack gap="xs">
        <ValueRow figure label={t.issuedAt} value={formatDateTime(allowance.issuedAt)} />
        <ValueRow label={t.period} value={words.period(allowance.period)} />
        <ValueRow label={t.issuedBy} value={allowance.issuedBy} />
        <Fact label={words.reason} value={allowance.reason} />
        <Fact label={term.consent} value={allowance.consent} />
        <Fact figure label={t.voidedAt} value={voidedAt && formatDateTime(voidedAt)} />
        <Fact label={term.voidReason} value={allowance.voidReason} />
        <Fact label={term.voidConsent} value={allowance.voidConsent} />
      </Stack>
      <Rule />
      {allowance.items.map(({ seq, description, kind, quantity, amount, taxType }) => (
        <Row key={seq} align="flex-start">
          <Stack gap="none" grow>
            <Text>{description}</Text>
            <Text size="caption" color="faded">
              {kind ? t.units(kind, formatNumber(quantity)) : `× ${formatNumber(quantity)}`} ·{' '}
              {words.taxType[taxType]}
            </Text>
          </Stack>
          <Figure>{formatNumber(amount)}</Figure>
        </Row>
      ))}
      <Rule />
      <RefundTotals refund={allowance} />
    </Card>
  );
}

export function RefundTotals({ refund }: { refund: Refund }): ReactNode {
  const t = useTexts(texts);
  return (
    <>
      <Stack gap="xs">
        <ValueRow figure label={t.beforeTax} value={formatNumber(refund.salesAmount)} />
        <ValueRow figure label={t.tax} value={formatNumber(refund.taxAmount)} />
      </Stack>
      <TotalRow label={t.total} amount={refund.totalAmount} />
    </>
  );
}
