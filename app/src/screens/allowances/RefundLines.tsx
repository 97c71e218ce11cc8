import type { RefundableLine } from '@einvoice/core/allowances/returns';
import type { FieldError } from '@einvoice/core/api/problem';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { Button, Ruled, Segmented } from '../../ui';
import type { Entry } from './refund-entries';
import { RefundLine, RemainingLine } from './RefundLine';
import { refundTexts } from './refund-texts';

// An invoice may have thousands.
const LINES_AT_ONCE = 100;

interface RefundLinesProps {
  lines: RefundableLine[];
  /** Null refunds all that remains. */
  chosen: Entry[] | null;
  /** These name an entry by its place in `chosen`. */
  errors: FieldError[];
  onChange: (chosen: Entry[] | null) => void;
}

export function RefundLines({ lines, chosen, errors, onChange }: RefundLinesProps): ReactNode {
  const t = useTexts(refundTexts);
  const [shown, setShown] = useState(LINES_AT_ONCE);

  function row(line: RefundableLine): ReactNode {
    if (!chosen) return <RemainingLine key={line.seq} line={line} />;
    const index = chosen.findIndex(({ seq }) => seq === line.seq);
    const others = chosen.filter(({ seq }) => seq !== line.seq);
    return (
      <RefundLine
        key={line.seq}
        line={line}
        entry={chosen[index]}
        errorCodeOf={(name) => errors.find(({ field }) => field === `items.${index}.${name}`)?.code}
        onChange={(entry) => onChange(others.concat(entry ?? []).sort((a, b) => a.seq - b.seq))}
      />
    );
  }

  return (
    <>
      <Segmented
        hideLabel
        label={t.scope}
        options={[
          { value: false, label: t.everything },
          { value: true, label: t.someLines },
        ]}
        value={chosen !== null}
        onChange={(partial) => onChange(partial ? (chosen ?? []) : null)}
      />
      <Ruled>{lines.slice(0, shown).map(row)}</Ruled>
      {shown < lines.length && (
        <Button label={t.moreLines} onPress={() => setShown(shown + LINES_AT_ONCE)} />
      )}
    </>
  );
}
