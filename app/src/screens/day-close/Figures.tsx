import type { DayClose, TakingsFigures } from '@einvoice/core/api/takings';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { terms } from '../../i18n/terms';
import {
  Card,
  FieldNote,
  Figure,
  formatMoney,
  formatNumber,
  Rule,
  Ruled,
  Stack,
  TotalRow,
  ValueRow,
} from '../../ui';
import { texts } from './texts';

function CountedRow({
  label,
  count,
  amount,
}: {
  label: string;
  count: number;
  amount: number;
}): ReactNode {
  const t = useTexts(texts);
  return (
    <ValueRow figure label={t.counted(label, formatNumber(count))} value={formatMoney(amount)} />
  );
}

export function Summary({ close }: { close: DayClose }): ReactNode {
  const t = useTexts(texts);
  return (
    <>
      <Stack gap="xs">
        <CountedRow label={t.sales} count={close.count} amount={close.totalAmount} />
        <CountedRow
          label={t.allowances}
          count={close.refundedCount}
          amount={-close.refundedAmount}
        />
      </Stack>
      <TotalRow label={t.net} amount={close.netAmount} />
      <Rule />
      <Stack gap="xs">
        <ValueRow figure label={t.firstNumber} value={close.firstNumber ?? '—'} />
        <ValueRow figure label={t.lastNumber} value={close.lastNumber ?? '—'} />
        <CountedRow label={t.voided} count={close.voidedCount} amount={close.voidedAmount} />
        {close.voidedRefundCount > 0 && (
          <CountedRow
            label={t.voidedAllowances}
            count={close.voidedRefundCount}
            amount={close.voidedRefundAmount}
          />
        )}
        {close.voidedCount + close.voidedRefundCount > 0 && <FieldNote hint={t.voidedHint} />}
      </Stack>
    </>
  );
}

/** Left out when no sale names a method. */
export function PaymentsCard({ close: { payments } }: { close: DayClose }): ReactNode {
  const t = useTexts(texts);
  const methods = useTexts(terms).payments;
  if (!payments.some(({ payment }) => payment)) return null;
  return (
    <Card title={t.byPayment}>
      <Ruled>
        {payments.map((figures) => {
          const method = methods[figures.payment ?? 'none'];
          return (
            <Stack key={method} role="group" aria-label={method} gap="xs">
              <ValueRow
                bold
                label={method}
                value={<Figure size="title">{formatMoney(figures.netAmount)}</Figure>}
              />
              <CountedRow label={t.sales} count={figures.count} amount={figures.totalAmount} />
              {figures.refundedCount > 0 && (
                <CountedRow
                  label={t.allowances}
                  count={figures.refundedCount}
                  amount={-figures.refundedAmount}
                />
              )}
              {figures.earlierVoidedCount > 0 && (
                <EarlierVoids label={t.earlierVoided} figures={figures} />
              )}
            </Stack>
          );
        })}
      </Ruled>
    </Card>
  );
}

export function EarlierVoidsCard({ close }: { close: DayClose }): ReactNode {
  const t = useTexts(texts);
  if (close.earlierVoidedCount === 0) return null;
  return (
    <Card title={t.earlierVoids}>
      <Stack gap="xs">
        <EarlierVoids label={t.sales} figures={close} />
        <FieldNote hint={t.earlierVoidsHint} />
      </Stack>
    </Card>
  );
}

function EarlierVoids({ label, figures }: { label: string; figures: TakingsFigures }): ReactNode {
  const t = useTexts(texts);
  const { earlierVoidedCount: count, earlierVoidedAmount: amount, netAmount } = figures;
  return (
    <>
      <CountedRow label={label} count={count} amount={-amount} />
      <ValueRow bold figure label={t.afterEarlierVoids} value={formatMoney(netAmount - amount)} />
    </>
  );
}
