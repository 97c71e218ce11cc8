import type { OutsideSale } from '@einvoice/core/api/outside-invoice';
import { useEffect, useState, type ReactNode } from 'react';
import { FormScreen } from '../../../components/form/FormScreen';
import { InvoiceAllowances } from '../../../components/InvoiceAllowances';
import { useTexts } from '../../../i18n';
import { problemTexts } from '../../../i18n/problems';
import type { ScreenProps } from '../../../navigation/routes';
import { useOutsideInvoice, useOutsideRefund } from '../../../queries/outside-invoices';
import { useReachable } from '../../../state';
import { Button, Card, FieldNote, formatMoney, Notice, Rule, toast } from '../../../ui';
import { errorsOf, NO_AGREEMENT, notesOf } from '../agreement';
import { AgreementCard } from '../AgreementCard';
import { RefundTotals } from '../AllowanceCard';
import { useRecentFrom } from '../just-given';
import { refundTexts } from '../refund-texts';
import { RefundLines } from '../RefundLines';
import { SendingNotice } from '../SendingNotice';
import { BuyerFields } from './BuyerFields';
import { draftOf, requestFor } from './draft';
import { useInvoiceForm } from './form';
import { NumberFields } from './NumberFields';
import { Particulars } from './OutsideInvoiceCard';
import { useChosenRefund } from './refund';
import { SoldLinesCard } from './SoldLinesCard';
import { outsideTexts } from './texts';

/** An allowance on an invoice that another system issued. */
export function OutsideRefundScreen({ navigation }: ScreenProps<'OutsideRefund'>): ReactNode {
  const t = { ...useTexts(refundTexts), ...useTexts(outsideTexts) };
  const problems = useTexts(problemTexts);
  const reachable = useReachable();
  const { form, sale: typed, errors } = useInvoiceForm();
  const { control, formState } = form;
  const [agreement, setAgreement] = useState(NO_AGREEMENT);

  const lookUp = useOutsideInvoice(typed);
  const known = lookUp.data;
  const allowances = known?.allowances ?? [];
  const live = allowances.filter(({ status }) => status === 'issued');
  // While it has a live allowance, it stays as it was entered for that one.
  const fixed = live.length > 0 ? known : null;
  const hasLines = !errors.some(({ field }) => field.startsWith('items'));
  const choice = useChosenRefund(fixed ?? (hasLines ? typed : null), allowances);

  const [givenId, setGivenId] = useState<string>();
  const send = useOutsideRefund((id) => {
    toast(t.given);
    setGivenId(id);
  });
  useEffect(() => {
    if (givenId) navigation.replace('Allowance', { id: givenId });
  }, [givenId, navigation]);

  // After a lost reply, the next tap would give a second allowance, so the first must be seen.
  const [sentPlace, setSentPlace] = useState(Infinity);
  const [seenId, setSeenId] = useState<string>();
  const recentFrom = useRecentFrom();
  const last = live.at(-1);
  const isUnseen =
    last && last.id !== seenId && (last.issuedAt >= recentFrom || allowances.length >= sentPlace);

  function give(sale: OutsideSale): void {
    if (!choice) return;
    const place = allowances.length + 1;
    setSentPlace(place);
    send.run({
      place,
      body: { invoice: requestFor(sale), ...choice.request, ...notesOf(agreement) },
    });
  }

  const isSound =
    !choice?.errors.length &&
    errorsOf(agreement).length === 0 &&
    (fixed ?? typed).date === typed.date;
  const footer = isUnseen ? (
    <Notice tone="warn" title={t.overtaken} text={t.overtakenText}>
      <Button
        label={t.giveAnother}
        onPress={() => {
          send.reset();
          setSeenId(last.id);
        }}
      />
    </Notice>
  ) : (
    <>
      <SendingNotice error={send.error ?? lookUp.error} />
      {formState.isSubmitted && !fixed && errors.length > 0 && (
        <FieldNote error={problems.invalid_input} />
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
      unsaved={formState.isDirty && !givenId}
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
                form.reset(draftOf({ ...known, date: typed.date }), { keepDefaultValues: true })
              }
            />
          </Notice>
        )}
        {fixed ? <Particulars invoice={fixed} /> : <BuyerFields control={control} />}
      </Card>
      {!fixed && <SoldLinesCard control={control} sale={typed} errors={errors} />}
      <InvoiceAllowances title={t.earlier} allowances={allowances} />
      {choice && (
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
