import type { ReactNode, Ref } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n';
import { useShortcut } from '../../keyboard/keys';
import { usePreferences } from '../../state';
import { Button, FieldNote, Notice, Row, Stack, type TappableRef } from '../../ui';
import { useFeedback } from './feedback';
import { FieldErrorsNotice } from './FieldErrorsNotice';
import { previewOf, useDraftAfterKey, useSaleRules } from './form';
import { useIssuing } from './issuing';
import { LastSaleNotice } from './LastSaleNotice';
import { LiveTotal } from './LiveTotal';
import { UnknownCodeNotice } from './menu/UnknownCodeNotice';
import { PaymentChoice } from './PaymentChoice';
import { PriceBasis } from './PriceBasis';
import { texts } from './texts';

interface CheckoutProps {
  draftName: string;
  /** On a phone, or in the column beside the menu. */
  narrow: boolean;
  submitRef: Ref<TappableRef>;
  onSend: () => void;
}

/** The live total and Submit, with whatever stands in the way. */
export function Checkout({ draftName, narrow, submitRef, onSend }: CheckoutProps): ReactNode {
  const t = useTexts(texts);
  const asksPayment = usePreferences((preferences) => preferences.asksPayment);
  const issuing = useIssuing(draftName, onSend);
  const { stopped, note, unknownCode } = useFeedback();
  const { sale, backdate, errors } = previewOf(useDraftAfterKey(), useSaleRules());
  // Submit follows the tax ID at once, where the sums wait for the key to show.
  useWatch({ name: 'buyerTaxId' });
  const badChecksum = errors.some(({ code }) => code === 'invalid_checksum');
  useShortcut('Command+Enter', issuing.submit);

  const choices = (sale.type === 'B2B' || asksPayment) && (
    <Stack gap="sm" style={!narrow && styles.choices}>
      {sale.type === 'B2B' && <PriceBasis />}
      {asksPayment && <PaymentChoice />}
    </Stack>
  );
  return (
    <>
      <LastSaleNotice issuing={issuing} />
      {note && (
        <Notice tone="warn" text={note.text}>
          {note.hint && <FieldNote hint={note.hint} />}
        </Notice>
      )}
      {unknownCode ? <UnknownCodeNotice code={unknownCode} /> : null}
      {stopped && <FieldErrorsNotice stopped={stopped} errors={errors} />}
      {narrow && choices}
      <Row wrap gap="md" justify="space-between" style={styles.row}>
        {/* On the far side from Submit, which a finger that misses it must not press. */}
        {!narrow && choices}
        <LiveTotal sale={sale} backdate={backdate} badTaxId={badChecksum} />
        <View style={narrow ? styles.submit : styles.wideSubmit}>
          <Button
            ref={submitRef}
            kind="main"
            label={t.submit}
            busy={issuing.busy}
            disabled={!issuing.busy && (badChecksum || !issuing.ready)}
            onPress={issuing.submit}
          />
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // Submit stays where it is when a code or a hint appears beside it.
  row: { alignItems: 'flex-end' },
  choices: { width: 208 },
  submit: { flexGrow: 1, minWidth: 128 },
  wideSubmit: { width: '28%' },
});
