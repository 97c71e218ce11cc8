import type { Track } from '@einvoice/core/api/track';
import { isInDoubt } from '@einvoice/core/tracks/track';
import { useState, type ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useTexts, useWords } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useCan, useHealth } from '../../queries/health';
import type { PagedQuery } from '../../queries/server-query';
import { useBranches, useTracks } from '../../queries/tracks';
import { Button, Loaded, Row } from '../../ui';
import { addTexts } from './add-texts';
import { ImportButton } from './ImportButton';
import { PeriodTracks } from './PeriodTracks';
import { texts } from './texts';

export function TracksScreen({ navigation }: ScreenProps<'Tracks'>): ReactNode {
  const add = useTexts(addTexts);
  const words = useWords();
  const isAdmin = useCan('admin');
  const query = useTracks();
  const footer = isAdmin && (
    <Row wrap align="stretch">
      <Button grow label={add.title} onPress={() => navigation.navigate('AddTrack')} />
      <ImportButton />
    </Row>
  );
  return (
    <Screen
      title={words.destination.Tracks}
      width="narrow"
      onRefresh={query.refetch}
      footer={footer}
    >
      <Loaded query={query}>{(tracks) => <Periods tracks={tracks} query={query} />}</Loaded>
    </Screen>
  );
}

/** This period and those to come, then the past ones: on request, or if a track is in doubt. */
function Periods({ tracks, query }: { tracks: Track[]; query: PagedQuery<Track> }): ReactNode {
  const t = useTexts(texts);
  const { currentPeriod } = useHealth();
  const [withPast, setWithPast] = useState(false);
  const branches = useBranches();
  const all = [...tracks, ...branches.flatMap((branch) => branch.tracks)];
  const periods = [...new Set([currentPeriod, ...all.map(({ period }) => period)])].sort();
  const coming = periods.filter((period) => period >= currentPeriod);
  const past = periods.filter((period) => period < currentPeriod).reverse();
  const inOrderOfUse = (period: string): Track[] =>
    tracks.filter((track) => track.period === period).reverse();
  const shownPast = past.filter((period) => withPast || inOrderOfUse(period).some(isInDoubt));

  function showEarlier(): void {
    if (withPast) void query.fetchNextPage();
    setWithPast(true);
  }

  return (
    <>
      {[...coming, ...shownPast].map((period) => (
        <PeriodTracks
          key={period}
          period={period}
          tracks={inOrderOfUse(period)}
          branches={branches}
        />
      ))}
      {(query.hasNextPage || shownPast.length < past.length) && (
        <Button
          kind="plain"
          label={t.earlier}
          busy={query.isFetchingNextPage}
          onPress={showEarlier}
        />
      )}
    </>
  );
}
