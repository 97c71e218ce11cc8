import type { Track } from '@einvoice/core/api/track';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import type { Retirement } from '../../queries/tracks';
import { Button, Row } from '../../ui';
import { branchTexts } from './branches/texts';
import { FirstNumberDialog } from './FirstNumberDialog';
import { partTexts } from './part-texts';
import { RetireDialog } from './RetireDialog';
import { texts } from './texts';

export interface TrackActionsProps {
  track: Track;
  /** Given if some of its booklets can be handed to a branch. */
  onAssign?: () => void;
}

export function TrackActions({ track, onAssign }: TrackActionsProps): ReactNode {
  const branch = useTexts(branchTexts);
  const t = useTexts(texts);
  const part = useTexts(partTexts);
  const [asking, setAsking] = useState<Retirement | 'firstNo' | null>(null);
  const close = (): void => setAsking(null);
  const { state, used, remaining, lastNo, endNo } = track;
  const canStart = used === 0 || remaining > 0 || lastNo < endNo;
  const canRetire = used === 0 ? state !== 'waiting' : state === 'active' && remaining > 0;
  const how = used === 0 ? 'delete' : 'stop';

  return (
    <Row wrap justify="flex-end" style={{ flexGrow: 1, maxWidth: '100%' }}>
      {onAssign && <Button kind="plain" label={branch.assign} onPress={onAssign} />}
      {canStart && (
        <Button
          kind={state === 'waiting' ? 'outline' : 'plain'}
          label={state === 'stopped' ? part.startAgain : part.setFirstNo}
          onPress={() => setAsking('firstNo')}
        />
      )}
      {canRetire && (
        <Button kind="plain" label={t.retire[how].button} onPress={() => setAsking(how)} />
      )}
      {asking === 'firstNo' && <FirstNumberDialog track={track} onClose={close} />}
      {asking && asking !== 'firstNo' && (
        <RetireDialog track={track} how={asking} onClose={close} />
      )}
    </Row>
  );
}
