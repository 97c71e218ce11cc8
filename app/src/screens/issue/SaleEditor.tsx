import type { Invoice } from '@einvoice/core/api/invoice';
import {
  useCallback,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Screen } from '../../components/Screen';
import { useTexts } from '../../i18n';
import { useDevice } from '../../state';
import { Card, formatMoney, Row, Stack, Text, useLayout, type TappableRef } from '../../ui';
import { BuyerFields } from './BuyerFields';
import { CarrierFields } from './CarrierFields';
import { Checkout } from './Checkout';
import { withoutCustomer } from './customer/filling';
import { blankValues, valuesFrom, requestOf, type SaleValues } from './values';
import { Entries } from './Entries';
import { clearFeedback, showNote } from './feedback';
import { saleResolver, useSaleRules } from './form';
import { HeaderActions } from './HeaderActions';
import { LinesCard } from './LinesCard';
import { useNarrowMenu } from './menu/columns';
import { Counter } from './menu/Counter';
import { hasBarcodes } from './menu/products';
import { ShownMenu, useSteadyMenu } from './menu/steady-menu';
import { ReissueNotice } from './ReissueNotice';
import { TaxCard } from './TaxCard';
import { texts } from './texts';
import { closeForm, keepForm, NEW_SALE, useTill } from './till';

interface SaleEditorProps {
  /** The invoice that is being issued again. */
  original?: Invoice;
  /** The earlier day that its replacement starts with. */
  day?: string | null;
}

function openingValues({ original, day = null }: SaleEditorProps): SaleValues {
  const kept = useTill.getState().forms[original?.id ?? NEW_SALE];
  if (!original) return kept ?? blankValues();
  // What began as a repeat lacks the order of an invoice that has since been voided.
  const outdated = kept?.isRepeat && original.status === 'voided';
  return kept && !outdated ? kept : { ...valuesFrom(original), issuedAt: day };
}

/** A repeat that was only looked at must not stand before the next customer's sale. */
function dropUntouchedRepeat(original: Invoice, values: SaleValues): void {
  const { sent, reissues } = useTill.getState();
  if (!values.isRepeat || sent || !reissues.includes(original.id)) return;
  const [now, then] = [values, valuesFrom(original)].map((each) =>
    JSON.stringify(requestOf({ ...each, ...withoutCustomer(each) })),
  );
  if (now === then) closeForm(original.id);
}

export function SaleEditor({ original, day }: SaleEditorProps): ReactNode {
  const t = useTexts(texts);
  const layout = useLayout();
  const { onKey, hasScreenKeyboard } = useDevice();
  const last = useTill(({ lastIssued }) => lastIssued);
  const formName = original?.id ?? NEW_SALE;
  const [defaultValues] = useState(() => openingValues({ original, day }));
  const form = useForm({ defaultValues, mode: 'all', resolver: saleResolver(useSaleRules()) });
  const { subscribe } = form;
  const menu = useSteadyMenu(form);
  const hasMenu = menu.length > 0;
  const submit = useRef<TappableRef>(null);

  // Before the children's effects, one of which may enter a scanned code.
  useLayoutEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          keepForm(formName, values);
          showNote(undefined);
        },
      }),
    [subscribe, formName],
  );
  const leave = useEffectEvent(() => {
    clearFeedback();
    if (original) dropUntouchedRepeat(original, form.getValues());
  });
  useLayoutEffect(() => () => leave(), []);

  // Enter leads to Submit and does not press it, so one stray key cannot issue an invoice.
  const toSubmit = useCallback(() => {
    Keyboard.dismiss();
    submit.current?.focus();
  }, []);

  // A keyboard on the screen would cover the menu.
  const opensOnField = !original && !(hasMenu && (hasScreenKeyboard || layout === 'phone'));
  // A product's code that was typed into the price would be charged as one.
  const opensOnSearch = hasBarcodes(menu);
  const twoColumns = useNarrowMenu(menu) || (layout === 'desktop' && !hasMenu);
  const Columns = twoColumns ? Row : Stack;
  const sale = (
    <>
      {original && <ReissueNotice original={original} />}
      <Entries>
        <Columns gap="md" align={twoColumns ? 'flex-start' : 'stretch'}>
          <Stack grow={twoColumns}>
            <LinesCard
              autoFocus={opensOnField && !opensOnSearch}
              compact={hasMenu}
              onDone={toSubmit}
            />
            {twoColumns && !hasMenu && onKey && (
              <Text size="caption" color="faded" align="center">
                {t.shortcuts}
              </Text>
            )}
          </Stack>
          <Stack style={twoColumns && { width: hasMenu ? '48%' : '38%' }}>
            <Card>
              <BuyerFields original={original} onDone={toSubmit} />
              <CarrierFields onDone={toSubmit} />
            </Card>
            <TaxCard onDone={toSubmit} />
          </Stack>
        </Columns>
      </Entries>
    </>
  );
  const checkout = (bar?: ReactNode): ReactNode => (
    <Checkout
      original={original}
      bar={bar}
      narrow={hasMenu ? !twoColumns : layout === 'phone'}
      submitRef={submit}
      onSend={toSubmit}
    />
  );

  return (
    <FormProvider {...form}>
      <ShownMenu value={menu}>
        <Screen
          title={t.title}
          subtitle={
            original
              ? t.replaces(original.number)
              : last && t.last(last.number, formatMoney(last.totalAmount))
          }
          actions={<HeaderActions formName={formName} />}
          scroll={!hasMenu}
          ownFooter={!hasMenu && checkout()}
        >
          {hasMenu ? (
            <Counter
              menu={menu}
              sale={sale}
              checkout={checkout}
              opensOnSale={Boolean(original)}
              opensOnSearch={opensOnField && opensOnSearch}
              onDone={toSubmit}
            />
          ) : (
            sale
          )}
        </Screen>
      </ShownMenu>
    </FormProvider>
  );
}
