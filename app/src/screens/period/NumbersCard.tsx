import type { NumberCounts, PeriodReport } from '@einvoice/core/api/period';
import { sum } from '@einvoice/core/money';
import { rangeLabel, rangeSize } from '@einvoice/core/tracks/track';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { Card, Figure, Fold, formatNumber, Rule, Ruled, Stack, Text, ValueRow } from '../../ui';
import { numberTexts } from './number-texts';

const USUAL = ['issued', 'voided', 'unconfirmed', 'blank'] as const;
const RARE = ['elsewhere', 'unallocated', 'missing'] as const;

export function NumbersCard({
  report: { period, numbers, tracks },
}: {
  report: PeriodReport;
}): ReactNode {
  const t = useTexts(numberTexts);
  if (tracks.length === 0) {
    return (
      <Card title={t.title}>
        <Text color="faded">{t.noTracks}</Text>
      </Card>
    );
  }
  return (
    <Card title={t.title}>
      <Standing counts={numbers} />
      <Rule heavy />
      <ValueRow figure bold label={t.allNumbers} value={formatNumber(sum(tracks.map(rangeSize)))} />
      <Fold label={t.byTrack}>
        <Ruled>
          {tracks.map((track) => (
            <Stack key={track.prefix + track.startNo} gap="xs">
              <Figure bold>{rangeLabel({ ...track, period })}</Figure>
              <Standing counts={track} />
            </Stack>
          ))}
        </Ruled>
      </Fold>
    </Card>
  );
}

function Standing({ counts }: { counts: NumberCounts }): ReactNode {
  const t = useTexts(numberTexts);
  return (
    <Stack gap="xs">
      {[...USUAL, ...RARE.filter((name) => counts[name] > 0)].map((name) => (
        <ValueRow
          key={name}
          figure
          color={name === 'missing' ? 'bad' : undefined}
          label={t.standing[name]}
          value={formatNumber(counts[name])}
        />
      ))}
    </Stack>
  );
}
