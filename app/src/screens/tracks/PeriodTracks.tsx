import type { Track } from '@einvoice/core/api/track';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { useCan, useHealth } from '../../queries/health';
import { Card, Empty, Text } from '../../ui';
import { texts } from './texts';
import { TrackRow } from './TrackRow';

export function PeriodTracks({ period, tracks }: { period: string; tracks: Track[] }): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const isAdmin = useCan('admin');
  const current = useHealth().currentPeriod === period;
  const aside = (
    <Text size="caption" color="faded">
      {current && `${t.current} · `}
      {t.otherCalendar(period)}
    </Text>
  );
  return (
    <Card rows title={words.period(period)} aside={aside}>
      {tracks.map((track) => (
        <TrackRow key={track.id} track={track} />
      ))}
      {tracks.length === 0 && (
        <Empty icon={Hash} title={t.empty} text={isAdmin ? t.emptyHint : t.askAdmin} />
      )}
    </Card>
  );
}
