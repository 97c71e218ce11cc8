import type { TrackImport } from '@einvoice/core/api/track';
import { rangeLabel } from '@einvoice/core/tracks/track';
import type { ReactNode } from 'react';
import { useFieldTexts, useTexts, useWords } from '../../i18n';
import { Figure, Row, Ruled, Stack, Text, ValueRow } from '../../ui';
import { addTexts } from './add-texts';

export function ImportResult({ result }: { result: TrackImport }): ReactNode {
  const t = useTexts(addTexts);
  const words = useWords();
  const fieldTexts = useFieldTexts();
  return (
    <Ruled>
      {(['added', 'unchanged'] as const).map((outcome) => (
        <Outcome key={outcome} label={t.outcome[outcome]}>
          {result[outcome].map((track, index) => (
            <Row key={index} wrap justify="space-between">
              <Figure size="caption">{rangeLabel(track)}</Figure>
              <Text size="caption" color="faded">
                {[track.seller?.name, words.period(track.period)].filter(Boolean).join(' · ')}
              </Text>
            </Row>
          ))}
        </Outcome>
      ))}
      <Outcome label={t.outcome.skipped}>
        {result.warnings.map(({ row, prefix, period, code }) => (
          <Text key={row} size="caption" color="faded">
            {[t.row(row), prefix, words.period(period), fieldTexts[code]].join(' · ')}
          </Text>
        ))}
      </Outcome>
    </Ruled>
  );
}

function Outcome({ label, children }: { label: string; children: ReactNode[] }): ReactNode {
  return (
    <Stack role="group" aria-label={label} gap="xs">
      <ValueRow figure bold={children.length > 0} label={label} value={children.length} />
      {children}
    </Stack>
  );
}
