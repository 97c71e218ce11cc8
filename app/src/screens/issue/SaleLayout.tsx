import type { Sale } from '@einvoice/core/api/invoice';
import { useCallback, useLayoutEffect, useRef, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { HeaderProps } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useTexts } from '../../i18n';
import { useDevice } from '../../state';
import { Card, Row, Stack, Text, useLayout, type TappableRef } from '../../ui';
import { BuyerFields } from './BuyerFields';
import { CarrierFields } from './CarrierFields';
import { CheckoutPlace } from './checkout-place';
import { Entries } from './Entries';
import { clearFeedback, showNote } from './feedback';
import type { SaleForm } from './form';
import { HeaderActions } from './HeaderActions';
import { LinesCard } from './LinesCard';
import { useNarrowMenu } from './menu/columns';
import { Counter } from './menu/Counter';
import { hasBarcodes } from './menu/products';
import { ShownMenu, useSteadyMenu } from './menu/steady-menu';
import { MoreDetails, type DetailsOffered } from './MoreDetails';
import { TaxCard } from './TaxCard';
import { texts } from './texts';

interface SaleLayoutProps extends Pick<HeaderProps, 'title' | 'subtitle' | 'actions'> {
  form: SaleForm;
  /** Says what the form was filled in from. A new sale has none. */
  notice?: ReactNode;
  /** The sale that this one takes the place of. */
  replaced?: Sale;
  details?: DetailsOffered;
  footer: ReactNode;
}

/** The fields of a sale, whatever is to become of it. Mount one at a time: they share `useFeedback`. */
export function SaleLayout({
  form,
  notice,
  replaced,
  details,
  footer,
  actions,
  ...header
}: SaleLayoutProps): ReactNode {
  const t = useTexts(texts);
  const layout = useLayout();
  const { onKey, hasScreenKeyboard } = useDevice();
  const { subscribe } = form;
  const menu = useSteadyMenu(form);
  const hasMenu = menu.length > 0;
  const isFilledIn = Boolean(notice);
  const submit = useRef<TappableRef>(null);

  // Before the children's effects, one of which may enter a scanned code.
  useLayoutEffect(
    () => subscribe({ formState: { values: true }, callback: () => showNote(undefined) }),
    [subscribe],
  );
  useLayoutEffect(() => clearFeedback, []);

  // Enter leads to Submit and does not press it, so one stray key cannot issue an invoice.
  const toSubmit = useCallback(() => {
    Keyboard.dismiss();
    submit.current?.focus();
  }, []);

  // A keyboard on the screen would cover the menu.
  const opensOnField = !isFilledIn && !(hasMenu && (hasScreenKeyboard || layout === 'phone'));
  // A product's code that was typed into the price would be charged as one.
  const opensOnSearch = hasBarcodes(menu);
  const twoColumns = useNarrowMenu(menu) || (layout === 'desktop' && !hasMenu);
  const Columns = twoColumns ? Row : Stack;
  const sale = (
    <>
      {notice}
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
              <BuyerFields replaced={replaced} onDone={toSubmit} />
              <CarrierFields onDone={toSubmit} />
            </Card>
            <TaxCard onDone={toSubmit}>
              <MoreDetails {...details} onDone={toSubmit} />
            </TaxCard>
          </Stack>
        </Columns>
      </Entries>
    </>
  );
  const narrow = hasMenu ? !twoColumns : layout === 'phone';
  const checkout = (bar?: ReactNode): ReactNode => (
    <CheckoutPlace value={{ bar, narrow, submitRef: submit, toSubmit }}>{footer}</CheckoutPlace>
  );

  return (
    <FormProvider {...form}>
      <ShownMenu value={menu}>
        <Screen
          {...header}
          actions={<HeaderActions>{actions}</HeaderActions>}
          scroll={!hasMenu}
          ownFooter={!hasMenu && checkout()}
        >
          {hasMenu ? (
            <Counter
              menu={menu}
              sale={sale}
              checkout={checkout}
              opensOnSale={isFilledIn}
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
