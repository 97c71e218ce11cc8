import type { ReactNode, Ref } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n';
import { useShortcut } from '../../keyboard/keys';
import { Button, FieldNote, Notice, Row, useLayout, type TappableRef } from '../../ui';
import { FaultNotice } from './FaultNotice';
import { useFeedback } from './feedback';
import { previewOf, useDraftAfterKey, useSaleRules } from './form';
import { LiveTotal } from './LiveTotal';
import { PriceBasis } from './PriceBasis';
import { useSubmission } from './submission';
import { SubmissionNotice } from './SubmissionNotice';
import { texts } from './texts';

interface CheckoutProps {
  draftName: string;
  submitRef: Ref<TappableRef>;
  onSend: () => void;
}

/** The live total and Submit, with whatever stands in the way. */
export function Checkout({ draftName, submitRef, onSend }: CheckoutProps): ReactNode {
  const t = useTexts(texts);
  const phone = useLayout() === 'phone';
  const submission = useSubmission(draftName, onSend);
  const { stopped, note } = useFeedback();
  const { sale, faults } = previewOf(useDraftAfterKey(), useSaleRules());
  // Submit follows the tax ID at once, where the sums wait for the key to show.
  useWatch({ name: 'buyerTaxId' });
  const badChecksum = faults.some(({ code }) => code === 'invalid_checksum');
  useShortcut('Command+Enter', submission.submit);

  const basis = sale.type === 'B2B' && <PriceBasis />;
  return (
    <>
      <SubmissionNotice submission={submission} />
      {note && (
        <Notice tone="warn" text={note.text}>
          {note.hint && <FieldNote hint={note.hint} />}
        </Notice>
      )}
      {stopped && <FaultNotice stopped={stopped} faults={faults} />}
      {phone && basis}
      <Row wrap gap="md" justify="space-between">
        {/* On the far side from Submit, which a finger that misses it must not press. */}
        {!phone && basis}
        <LiveTotal sale={sale} badTaxId={badChecksum} />
        <View style={phone ? styles.submit : styles.wideSubmit}>
          <Button
            ref={submitRef}
            kind="main"
            label={t.submit}
            busy={submission.busy}
            disabled={!submission.busy && (badChecksum || !submission.ready)}
            onPress={submission.submit}
          />
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  submit: { flexGrow: 1, minWidth: 128 },
  wideSubmit: { minWidth: 280 },
});
