import type { Branch, Track } from '@einvoice/core/api/track';
import { assignObstacle, hasBookletsToMove } from '@einvoice/core/tracks/booklets';
import Hash from 'lucide-react-native/icons/hash';
import { useState, type ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { useCan, useHealth } from '../../queries/health';
import { Card, Empty, Text } from '../../ui';
import { AssignDialog } from './branches/AssignDialog';
import { HeldTrackRow, type HeldTrack } from './branches/HeldTrackRow';
import { TakeBackDialog } from './branches/TakeBackDialog';
import { texts } from './texts';
import { TrackRow } from './TrackRow';

interface PeriodTracksProps {
  period: string;
  tracks: Track[];
  branches: Branch[];
}

export function PeriodTracks({ period, tracks, branches }: PeriodTracksProps): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const isAdmin = useCan('admin');
  const { currentPeriod, serverTime } = useHealth();
  const current = currentPeriod === period;
  // The dialogs are kept here, since a row goes when its last booklet does.
  const [toAssign, setToAssign] = useState<Track | null>(null);
  const [toTakeBack, setToTakeBack] = useState<HeldTrack | null>(null);
  const assignable = branches.filter((branch) => branch.assignable);
  const canAssign = (track: Track): boolean =>
    assignable.length > 0 && hasBookletsToMove(track) && !assignObstacle(track, serverTime);
  const held = branches.flatMap((branch) =>
    branch.tracks.filter((track) => track.period === period).map((track) => ({ branch, track })),
  );
  const aside = (
    <Text size="caption" color="faded">
      {current && `${t.current} · `}
      {t.otherCalendar(period)}
    </Text>
  );
  return (
    <>
      <Card rows title={words.period(period)} aside={aside}>
        {tracks.map((track) => (
          <TrackRow
            key={track.id}
            track={track}
            onAssign={canAssign(track) ? () => setToAssign(track) : undefined}
          />
        ))}
        {tracks.length === 0 && (
          <Empty icon={Hash} title={t.empty} text={isAdmin ? t.emptyHint : t.askAdmin} />
        )}
        {held.map((each) => (
          <HeldTrackRow key={each.track.id} {...each} onTakeBack={() => setToTakeBack(each)} />
        ))}
      </Card>
      {toAssign && (
        <AssignDialog track={toAssign} branches={assignable} onClose={() => setToAssign(null)} />
      )}
      {toTakeBack && <TakeBackDialog {...toTakeBack} onClose={() => setToTakeBack(null)} />}
    </>
  );
}
