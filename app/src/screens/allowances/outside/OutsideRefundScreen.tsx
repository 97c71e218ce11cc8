import type { OutsideSale } from '@einvoice/core/api/outside-invoice';
import { useState, type ReactNode } from 'react';
import { FormScreen } from '../../../components/form/FormScreen';
import { InvoiceAllowances } from '../../../components/InvoiceAllowances';
import { useTexts } from '../../../i18n';
import { problemTexts } from '../../../i18n/problems';
import { useOutsideInvoice } from '../../../queries/outside-invoices';
import { useReachable } from '../../../state';
import { Button, Card, FieldNote, formatMoney, Notice, Rule } from '../../../ui';
import { errorsOf, NO_AGREEMENT, notesOf } from '../agreement';
import { AgreementCard } from '../AgreementCard';
import { RefundTotals } from '../AllowanceCard';
import { refundTexts } from '../refund-texts';
import { RefundLines } from '../RefundLines';
import { SendingNotice } from '../SendingNotice';
import { BuyerFields } from './BuyerFields';
import { useInvoiceForm } from './form';
import { NumberFields } from './NumberFields';
import { Particulars } from './OutsideInvoiceCard';
import { useChosenRefund } from './refund';
import { useSending } from './sending';
import { SoldLinesCard } from './SoldLinesCard';
import { outsideTexts } from './texts';
import { valuesOf, requestFor } from './values';

/** An allowance on an invoice that another system issued. */
export function OutsideRefundScreen(): ReactNode {
  const t = { ...useTexts(refundTexts), ...useTexts(outsideTexts) };
  const problems = useTexts(problemTexts);
  const reachable = useReachable();
  const { form, sale: typed, errors } = useInvoiceForm();
  const { control, formState } = form;
  const [agreement, setAgreement] = useState(NO_AGREEMENT);

  const lookUp = useOutsideInvoice(typed);
  const known = lookUp.data;
  const allowances = known?.allowances ?? [];
  // While it has a live allowance, it stays as it was entered for that one.
  const fixed = allowances.some(({ status }) => status === 'issued') ? known : null;
  const hasLines = !errors.some(({ field }) => field.startsWith('items'));
  const choice = useChosenRefund(fixed ?? (hasLines ? typed : null), allowances);
  const hasRemainder = choice?.lines.some(({ remaining }) => remaining > 0);

  const { send, isGiven, hasUnseen, markSeen } = useSending(allowances);

  function give(sale: OutsideSale): void {
    if (choice) send.run({ invoice: requestFor(sale), ...choice.request, ...notesOf(agreement) });
  }

  const isSound =
    !choice?.errors.length &&
    errorsOf(agreement).length === 0 &&
    (fixed ?? typed).date === typed.date;
  const footer = hasUnseen ? (
    <Notice tone="warn" title={t.overtaken} text={t.overtakenText}>
      {hasRemainder && <Button label={t.giveAnother} onPress={markSeen} />}
    </Notice>
  ) : (
    <>
      <SendingNotice error={send.error ?? lookUp.error} />
      {formState.isSubmitted && !fixed && errors.length > 0 && (
        <FieldNote
          error={
            errors[0]?.field === 'totalAmount'
              ? t.linesComeTo(formatMoney(typed.totalAmount))
              : problems.invalid_input
          }
        />
      )}
      <Button
        kind="main"
        label={`${t.submit.give} · ${formatMoney(choice?.refund.totalAmount ?? 0)}`}
        disabled={!isSound || !reachable || known === undefined}
        busy={send.busy}
        onPress={fixed ? () => give(fixed) : () => form.handleSubmit(give)()}
      />
    </>
  );
  return (
    <FormScreen
      role="admin"
      title={t.title}
      subtitle={t.subtitle}
      unsaved={formState.isDirty && !isGiven}
      finished={false}
      footer={footer}
    >
      <Card title={t.invoice}>
        <FieldNote hint={fixed ? t.fixed : t.intro} />
        <NumberFields control={control} typed={typed} enteredDate={fixed?.date} />
        {known && !fixed && (
          <Notice text={t.allVoided}>
            <Button
              label={t.fillIn}
              onPress={() =>
                form.reset(valuesOf({ ...known, date: typed.date }), { keepDefaultValues: true })
              }
            />
          </Notice>
        )}
        {fixed ? <Particulars invoice={fixed} /> : <BuyerFields control={control} />}
      </Card>
      {!fixed && <SoldLinesCard control={control} sale={typed} errors={errors} />}
      <InvoiceAllowances title={t.earlier} allowances={allowances} />
      {choice && !hasRemainder && <Notice text={t.nothingLeft} />}
      {choice && hasRemainder && (
        <>
          <Card title={t.scope}>
            <RefundLines {...choice} />
            <Rule />
            <RefundTotals refund={choice.refund} />
          </Card>
          <AgreementCard withoutPage agreement={agreement} onChange={setAgreement} />
        </>
      )}
    </FormScreen>
  );
}
