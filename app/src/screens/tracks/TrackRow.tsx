import type { Track } from '@einvoice/core/api/track';
import { eightDigits, invoiceNumber } from '@einvoice/core/invoice-number';
import { outsidePart, rangeLabel } from '@einvoice/core/tracks/track';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useCan } from '../../queries/health';
import {
  Badge,
  Figure,
  formatDateTime,
  formatNumber,
  LevelBar,
  Row,
  Stack,
  Text,
  ValueRow,
} from '../../ui';
import { partTexts } from './part-texts';
import { SkipNotice } from './SkipNotice';
import { texts } from './texts';
import { TrackActions, type TrackActionsProps } from './TrackActions';

const WARNING = { icon: CircleAlert, tone: 'warn' } as const;
const LOOKS = { waiting: WARNING, stopped: { icon: Ban }, sealed: { icon: Lock } };

export function TrackRow({ track, onAssign }: TrackActionsProps): ReactNode {
  const t = useTexts(texts);
  const part = useTexts(partTexts);
  const isAdmin = useCan('admin');
  const { prefix, startNo, endNo, lastNo, nextNo, state, used, total, remaining } = track;
  const drawing = state === 'active' && remaining > 0;
  const elsewhere = outsidePart(track);
  const low = track.warnings.includes('numbers_low');
  const origin = [t.source[track.source], track.assignedBy, formatDateTime(track.createdAt)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Stack role="group" aria-label={rangeLabel(track)} gap="sm" padding="lg">
      <Row wrap>
        <Figure size="heading" style={{ flexGrow: 1 }}>
          {prefix} {eightDigits(startNo)}–{eightDigits(endNo)}
        </Figure>
        <TrackBadges track={track} />
        {track.source === 'recovered' && <Badge label={t.importAgain} {...WARNING} />}
      </Row>
      <LevelBar label={t.used} value={used} max={total} color={low && drawing ? 'warn' : 'ink'} />
      <Stack gap="none">
        <ValueRow figure label={t.used} value={`${formatNumber(used)} / ${formatNumber(total)}`} />
        {drawing && <ValueRow figure label={t.next} value={invoiceNumber(prefix, nextNo)} />}
        {drawing && lastNo < endNo && (
          <ValueRow figure label={part.lastNo} value={invoiceNumber(prefix, lastNo)} />
        )}
        {elsewhere > 0 && <ValueRow figure label={t.elsewhere} value={formatNumber(elsewhere)} />}
      </Stack>
      {isAdmin && state === 'active' && <SkipNotice track={track} />}
      <Row wrap>
        <Text size="caption" color="faded">
          {origin}
        </Text>
        {isAdmin && state !== 'sealed' && <TrackActions track={track} onAssign={onAssign} />}
      </Row>
    </Stack>
  );
}

export function TrackBadges({
  track: { state, total, remaining, warnings },
}: {
  track: Track;
}): ReactNode {
  const t = useTexts(texts);
  if (state === 'active' && remaining === 0) {
    return <Badge label={total > 0 ? t.usedUp : t.notOurs} icon={Ban} />;
  }
  return (
    <>
      {state !== 'active' && <Badge label={t.state[state]} {...LOOKS[state]} />}
      {warnings.map((warning) => (
        <Badge key={warning} label={t.warning[warning]} {...WARNING} />
      ))}
    </>
  );
}
