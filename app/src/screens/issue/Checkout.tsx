import type { Sale } from '@einvoice/core/api/invoice';
import type { FieldCode } from '@einvoice/core/api/problem';
import { previewSale, type SaleRules } from '@einvoice/core/invoices/sale';
import type { ReactNode, Ref } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFieldTexts, useTexts } from '../../i18n';
import { useShortcut } from '../../keyboard/keys';
import { Button, Notice, Row, useLayout, type TappableRef } from '../../ui';
import { requestOf, type Draft } from './draft';
import { useDraftAfterKey, useSaleRules } from './form';
import { LiveTotal } from './LiveTotal';
import { useSubmission } from './submission';
import { SubmissionNotice } from './SubmissionNotice';
import { texts } from './texts';

interface Preview {
  sale: Omit<Sale, 'items'>;
  faulty: boolean;
  badChecksum: boolean;
  /** What is wrong with the lines together, which no one field can show. */
  sumFault?: FieldCode;
}

function previewOf(draft: Draft, rules: SaleRules): Preview {
  const {
    sale: { items, ...sale },
    errors,
  } = previewSale(requestOf(draft), rules);
  return {
    sale,
    faulty: errors.length > 0,
    badChecksum: errors.some(({ code }) => code === 'invalid_checksum'),
    sumFault: errors.find(({ field }) => field === 'items')?.code,
  };
}

interface CheckoutProps {
  draftName: string;
  submitRef: Ref<TappableRef>;
}

/** The live total and Submit, with whatever stands in the way. */
export function Checkout({ draftName, submitRef }: CheckoutProps): ReactNode {
  const t = useTexts(texts);
  const fieldTexts = useFieldTexts();
  const rules = useSaleRules();
  const phone = useLayout() === 'phone';
  const submission = useSubmission(draftName);
  const { isSubmitted } = useFormState();
  const { sale, faulty, badChecksum, sumFault } = previewOf(useDraftAfterKey(), rules);
  useShortcut('Command+Enter', submission.submit);

  return (
    <>
      <SubmissionNotice submission={submission} />
      {isSubmitted && faulty && (
        <Notice tone="bad" text={sumFault ? fieldTexts[sumFault] : t.needsCorrecting} />
      )}
      <Row wrap gap="md" justify="space-between">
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
