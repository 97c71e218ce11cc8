import type { Branch, Track } from '@einvoice/core/api/track';
import { hasBookletsToMove } from '@einvoice/core/tracks/booklets';
import { rangeLabel } from '@einvoice/core/tracks/track';
import type { ReactNode } from 'react';
import { useTexts } from '../../../i18n';
import { Button, Figure, formatNumber, LevelBar, Row, Stack, Text, ValueRow } from '../../../ui';
import { texts } from '../texts';
import { TrackBadges } from '../TrackRow';
import { branchTexts } from './texts';

export interface HeldTrack {
  branch: Branch;
  track: Track;
}

/** A branch's track, as its head office sees it. */
export function HeldTrackRow({
  branch,
  track,
  onTakeBack,
}: HeldTrack & { onTakeBack: () => void }): ReactNode {
  const t = useTexts(branchTexts);
  const common = useTexts(texts);
  const { used, total, remaining, warnings } = track;
  const low = warnings.includes('numbers_low');
  return (
    <Stack role="group" aria-label={`${branch.name} ${rangeLabel(track)}`} gap="sm" padding="lg">
      <Row wrap>
        <Text bold style={{ flexGrow: 1, flexShrink: 1 }}>
          {t.heldBy(branch.name)}
        </Text>
        <TrackBadges track={track} />
      </Row>
      <LevelBar label={common.used} value={used} max={total} color={low ? 'warn' : 'ink'} />
      <Stack gap="none">
        <ValueRow
          figure
          label={common.used}
          value={`${formatNumber(used)} / ${formatNumber(total)}`}
        />
        <ValueRow figure label={t.left} value={formatNumber(remaining)} />
      </Stack>
      <Row wrap justify="space-between">
        <Figure size="caption" color="faded">
          {rangeLabel(track)}
        </Figure>
        {hasBookletsToMove(track) && (
          <Button kind="plain" label={t.takeBack} onPress={onTakeBack} />
        )}
      </Row>
    </Stack>
  );
}
