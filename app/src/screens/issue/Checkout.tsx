import { use, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useShortcut } from '../../keyboard/keys';
import { Button, Row } from '../../ui';
import { CheckoutPlace } from './checkout-place';
import { CheckoutFrame } from './CheckoutFrame';
import { CheckoutNote } from './CheckoutNote';
import { useFeedback } from './feedback';
import { FieldErrorsNotice } from './FieldErrorsNotice';
import { previewOf, useValuesAfterKey, useSaleRules } from './form';
import { LiveTotal } from './LiveTotal';
import { useKeysToSearch } from './menu/keys-to-search';
import { hasBarcodes } from './menu/products';
import { ShownMenu } from './menu/steady-menu';
import { UnknownCodes } from './menu/UnknownCodes';
import { PaymentChoice } from './PaymentChoice';
import { PriceBasis } from './PriceBasis';

interface CheckoutProps {
  label: string;
  action: { ready: boolean; busy: boolean; submit: () => void };
  asksPayment?: boolean;
  /** Notices, above those about the form. */
  children: ReactNode;
}

/** The live total and Submit, with whatever stands in the way. */
export function Checkout({ label, action, asksPayment, children }: CheckoutProps): ReactNode {
  const { bar, narrow, submitRef } = use(CheckoutPlace);
  const { stopped, note } = useFeedback();
  const { sale, backdate, errors } = previewOf(useValuesAfterKey(), useSaleRules());
  // The sums are redrawn a moment after each key, but a bad checksum must disable Submit at once.
  useWatch({ name: 'buyerTaxId' });
  const badChecksum = errors.some(({ code }) => code === 'invalid_checksum');
  useShortcut('Command+Enter', action.submit);
  // The Enter that ends a typed code must not press Submit.
  const { onKeyDown }: { onKeyDown?: unknown } = useKeysToSearch() ?? {};
  const typing: object = hasBarcodes(use(ShownMenu)) ? { onKeyDown } : {};

  const choices = (sale.type === 'B2B' || asksPayment) && (
    <Row wrap style={[styles.row, !narrow && styles.choices]}>
      {sale.type === 'B2B' && <PriceBasis />}
      {asksPayment && <PaymentChoice />}
    </Row>
  );
  const totalAndSubmit = (
    <Row wrap gap="md" justify="space-between" style={styles.row}>
      {/* On the far side from Submit, which a finger that misses it must not press. */}
      {!narrow && choices}
      <LiveTotal sale={sale} backdate={backdate} badTaxId={badChecksum} />
      <View style={narrow ? styles.submit : styles.wideSubmit}>
        <Button
          {...typing}
          ref={submitRef}
          kind="main"
          label={label}
          busy={action.busy}
          disabled={!action.busy && (badChecksum || !action.ready)}
          onPress={action.submit}
        />
      </View>
    </Row>
  );
  return (
    <CheckoutFrame top={bar} bottom={totalAndSubmit}>
      {children}
      {stopped && <FieldErrorsNotice stopped={stopped} errors={errors} />}
      {note && <CheckoutNote {...note} />}
      <UnknownCodes />
      {narrow && choices}
    </CheckoutFrame>
  );
}

const styles = StyleSheet.create({
  // Submit stays where it is when a code or a hint appears beside it.
  row: { alignItems: 'flex-end' },
  choices: { width: 208 },
  submit: { flexGrow: 1, minWidth: 128 },
  wideSubmit: { width: '28%' },
});
