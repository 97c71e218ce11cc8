import { PAYMENTS } from '@einvoice/core/api/invoice';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n';
import { terms } from '../../i18n/terms';
import { savePreferences, usePreferences } from '../../state';
import { Fold, optionsOf, Row } from '../../ui';
import { AddressField, hasFilledAddress } from './AddressField';
import { DateChoice } from './DateChoice';
import type { SaleValues } from './values';
import { useStoppedAt } from './feedback';
import { SaleChoice, SaleField } from './fields';
import { HoldButton } from './holding/HoldButton';
import { unitOf } from './line-values';
import { texts } from './texts';

const FOLDED_FIELDS = /^(orderId|consumerName|buyerAddress|issuedAt)$|\.unit$/;

export interface DetailsOffered {
  /** Whether it is to get a number now. Only then may it have an earlier date, or the usual payment. */
  isNew?: boolean;
  mayHold?: boolean;
}

/** What an office adds to an invoice, and a counter never sees. */
export function MoreDetails({
  isNew,
  mayHold,
  onDone,
}: DetailsOffered & { onDone: () => void }): ReactNode {
  const t = useTexts(texts);
  const term = useTexts(terms);
  const paymentBySubmit = usePreferences(({ asksPayment }) => asksPayment) && isNew;
  const type = useWatch<SaleValues, 'type'>({ name: 'type', exact: true });
  const addressAbove = useWatch({ compute: hasFilledAddress });
  const [orderId, address, payment] = useWatch<SaleValues, ['orderId', 'buyerAddress', 'payment']>({
    name: ['orderId', 'buyerAddress', 'payment'],
  });
  const isNamed = useWatch({
    compute: (values: SaleValues) => values.type === 'B2C' && Boolean(values.consumerName),
  });
  const hasEntries =
    orderId || isNamed || (address && !addressAbove) || (payment && !paymentBySubmit);
  const leftOpen = usePreferences(({ unfoldsForBusiness }) => unfoldsForBusiness) && type === 'B2B';
  const stop = useStoppedAt(FOLDED_FIELDS);

  function remember(open: boolean): void {
    if (type === 'B2B') void savePreferences({ unfoldsForBusiness: open });
  }

  return (
    <Fold
      label={isNew && type === 'B2B' ? t.moreDetailsAndDate : t.moreDetails}
      reveal={stop ?? Boolean(hasEntries || leftOpen)}
      onToggle={remember}
    >
      <SaleField
        name="orderId"
        label={term.orderId}
        autoCorrect={false}
        placeholder={t.optional}
        onSubmitEditing={onDone}
      />
      <Units onDone={onDone} />
      {type === 'B2C' && (
        <SaleField
          name="consumerName"
          label={t.consumerName}
          placeholder={t.optional}
          onSubmitEditing={onDone}
        />
      )}
      {!addressAbove && <AddressField onDone={onDone} />}
      {isNew && type === 'B2B' && <DateChoice />}
      {!paymentBySubmit && (
        <SaleChoice
          name="payment"
          label={term.payment}
          options={[
            { value: null, label: term.payments.none },
            ...optionsOf(PAYMENTS, term.payments),
          ]}
          hint={t.paymentInSettings}
        />
      )}
      {mayHold && <HoldButton />}
    </Fold>
  );
}

function Units({ onDone }: { onDone: () => void }): ReactNode {
  const t = useTexts(texts);
  const term = useTexts(terms);
  const lines = useWatch({
    compute: ({ items }: SaleValues) =>
      items.flatMap((line, index) =>
        line.discount ? [] : { index, name: line.description.trim(), unit: unitOf(line) },
      ),
  });
  return (
    <Row wrap align="flex-start">
      {lines.map(({ index, name, unit }) => (
        <View key={index} style={styles.unit}>
          <SaleField
            name={`items.${index}.unit`}
            value={unit}
            label={lines.length > 1 ? t.unitOf(name || t.line(index + 1)) : term.unit}
            placeholder={t.optional}
            onSubmitEditing={onDone}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ unit: { flexGrow: 1, flexBasis: 140 } });
