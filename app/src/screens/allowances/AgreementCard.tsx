import { OFFER_HOURS } from '@einvoice/core/allowances/offer';
import type { ReactNode } from 'react';
import { ConsentFields } from '../../components/consent/ConsentFields';
import { useFieldTexts, useTexts, useWords } from '../../i18n';
import { useHealth } from '../../queries/health';
import { Card, Field, FieldNote, optionsOf, Segmented } from '../../ui';
import { errorsOf, type Agreement } from './agreement';
import { refundTexts } from './refund-texts';

interface AgreementCardProps {
  agreement: Agreement;
  onChange: (agreement: Agreement) => void;
  /** For an invoice that has no page on which its buyer could agree. */
  withoutPage?: boolean;
}

export function AgreementCard({ agreement, onChange, withoutPage }: AgreementCardProps): ReactNode {
  const t = useTexts(refundTexts);
  const words = useWords();
  const fieldTexts = useFieldTexts();
  const { buyerPages } = useHealth().features;
  const error = errorsOf(agreement).find(({ field }) => field === 'reason');
  const offering = agreement.way === 'offer';
  return (
    <Card>
      <Field
        label={words.reason}
        placeholder={t.reasonHint}
        value={agreement.reason}
        error={error && fieldTexts[error.code]}
        onChangeText={(reason) => onChange({ ...agreement, reason })}
      />
      {!withoutPage && (buyerPages || offering) && (
        <Segmented
          label={t.way}
          options={optionsOf(['give', 'offer'] as const, t.ways)}
          value={agreement.way}
          hint={offering ? t.offerHint(OFFER_HOURS) : undefined}
          onChange={(way) => onChange({ ...agreement, way })}
        />
      )}
      {!offering && (
        <>
          <ConsentFields
            entry={agreement.consent}
            onChange={(consent) => onChange({ ...agreement, consent })}
          />
          <FieldNote hint={t.consent} />
        </>
      )}
    </Card>
  );
}
