import type { Track } from '@einvoice/core/api/track';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useHealth } from '../../state';
import { Button, Row } from '../../ui';
import { FirstNumberDialog } from './FirstNumberDialog';
import { RetireDialog, type Retirement } from './RetireDialog';
import { texts } from './texts';

export function TrackActions({ track }: { track: Track }): ReactNode {
  const t = useTexts(texts);
  const { currentPeriod } = useHealth();
  const [asking, setAsking] = useState<Retirement | 'firstNo' | null>(null);
  const close = (): void => setAsking(null);
  const { state, period, used, remaining } = track;
  const canStart = (used === 0 || remaining > 0) && state !== 'stopped' && period <= currentPeriod;
  const canRetire = used === 0 ? state !== 'waiting' : state === 'active' && remaining > 0;
  const how = used === 0 ? 'delete' : 'stop';

  return (
    <Row wrap justify="flex-end" style={{ flexGrow: 1, maxWidth: '100%' }}>
      {canStart && (
        <Button
          kind={state === 'waiting' ? 'outline' : 'plain'}
          label={t.setFirstNo}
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
