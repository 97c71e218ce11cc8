import type { CarrierType } from '@einvoice/core/api/invoice';
import type { ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { Segmented } from '../../ui';
import { InView } from '../../ui/InView';
import { hasTypedCode } from './values';
import { useStoppedAt } from './feedback';
import { texts } from './texts';

const CARRIER_FIELDS = /^carrier/;

interface CarrierChoiceProps {
  carriers: CarrierType[];
  /** An earlier invoice may have brought one that is not on offer. The sale then waits for a choice. */
  value: CarrierType;
  onChange: (choice: CarrierType) => void;
}

export function CarrierChoice({ carriers, value, onChange }: CarrierChoiceProps): ReactNode {
  const t = useTexts(texts);
  const names = { ...useWords().carrier, none: t.noCarrier };
  const stop = useStoppedAt(CARRIER_FIELDS);
  const offered = carriers.includes(value);
  // On two lines, so that the counter's four choices stand side by side on a phone.
  const labelOf = (choice: CarrierType): string =>
    hasTypedCode(choice) ? names[choice].replace(' ', '\n') : names[choice];
  return (
    <InView cue={!offered && stop}>
      <Segmented
        label={t.carrier}
        options={carriers.map((choice) => ({ value: choice, label: labelOf(choice) }))}
        value={value}
        error={offered ? undefined : t.cannotBeReused(names[value])}
        onChange={onChange}
      />
    </InView>
  );
}
