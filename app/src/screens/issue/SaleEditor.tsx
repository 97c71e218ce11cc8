import type { Invoice } from '@einvoice/core/api/invoice';
import { useCallback, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Screen } from '../../components/Screen';
import { useTexts } from '../../i18n';
import { useDevice } from '../../state';
import { Card, formatMoney, Row, Stack, Text, useLayout, type TappableRef } from '../../ui';
import { BuyerFields } from './BuyerFields';
import { CarrierFields } from './CarrierFields';
import { Checkout } from './Checkout';
import { blankDraft, draftOf } from './draft';
import { Entries } from './Entries';
import { clearFeedback, showNote } from './feedback';
import { saleResolver, useSaleRules } from './form';
import { HeaderActions } from './HeaderActions';
import { LinesCard } from './LinesCard';
import { ReissueNotice } from './ReissueNotice';
import { TaxCard } from './TaxCard';
import { texts } from './texts';
import { keepDraft, NEW_SALE, useTill } from './till';

/** `original` is the voided invoice that is being reissued. */
export function SaleEditor({ original }: { original?: Invoice }): ReactNode {
  const t = useTexts(texts);
  const desktop = useLayout() === 'desktop';
  const hasShortcuts = useDevice().onKey !== null;
  const last = useTill(({ lastIssued }) => lastIssued);
  const draftName = original?.id ?? NEW_SALE;
  const [defaultValues] = useState(
    () => useTill.getState().drafts[draftName] ?? (original ? draftOf(original) : blankDraft()),
  );
  const form = useForm({ defaultValues, mode: 'all', resolver: saleResolver(useSaleRules()) });
  const { subscribe } = form;
  const submit = useRef<TappableRef>(null);

  // Before the children's effects, one of which may enter a scanned code.
  useLayoutEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          keepDraft(draftName, values);
          showNote(undefined);
        },
      }),
    [subscribe, draftName],
  );
  useLayoutEffect(() => clearFeedback, []);

  // Enter leads to Submit and does not press it, so one stray key cannot issue an invoice.
  const toSubmit = useCallback(() => {
    Keyboard.dismiss();
    submit.current?.focus();
  }, []);

  const Columns = desktop ? Row : Stack;
  return (
    <FormProvider {...form}>
      <Screen
        title={t.title}
        subtitle={
          original
            ? t.replaces(original.number)
            : last && t.last(last.number, formatMoney(last.totalAmount))
        }
        actions={<HeaderActions draftName={draftName} />}
        footer={<Checkout draftName={draftName} submitRef={submit} onSend={toSubmit} />}
      >
        {original && <ReissueNotice original={original} />}
        <Entries>
          <Columns gap="md" align={desktop ? 'flex-start' : 'stretch'}>
            <Stack grow={desktop}>
              <LinesCard autoFocus={!original} onDone={toSubmit} />
              {desktop && hasShortcuts && (
                <Text size="caption" color="faded" align="center">
                  {t.shortcuts}
                </Text>
              )}
            </Stack>
            <Stack style={desktop && { width: '38%' }}>
              <Card>
                <BuyerFields onDone={toSubmit} />
                <CarrierFields onDone={toSubmit} />
              </Card>
              <TaxCard onDone={toSubmit} />
            </Stack>
          </Columns>
        </Entries>
      </Screen>
    </FormProvider>
  );
}
