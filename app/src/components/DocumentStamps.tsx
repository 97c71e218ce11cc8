import type { Transmitted } from '@einvoice/core/periods/standing';
import { memo, type ReactNode } from 'react';
import { useWords } from '../i18n';
import { Row, Stamp, STATE_LOOKS, StatusStamp } from '../ui';

interface DocumentStampsProps extends Transmitted {
  /** Greys them, since they may no longer be true. */
  stale?: boolean;
}

/** Where an invoice or an allowance stands, here and on the platform. */
export const DocumentStamps = memo(function DocumentStamps({
  status,
  transmission,
  voidTransmission,
  stale,
}: DocumentStampsProps): ReactNode {
  const words = useWords();
  // Until its void has arrived too, the platform counts a voided document as live.
  const openVoid =
    transmission === 'uploaded' && voidTransmission !== 'uploaded' && voidTransmission;
  const state = openVoid || transmission;
  const label = openVoid ? words.voidIs(words.state[state]) : words.state[state];
  const { icon, tone } = STATE_LOOKS[state];
  return (
    <Row wrap gap="xs">
      <StatusStamp status={status} />
      <Stamp label={label} icon={icon} tone={stale ? 'plain' : tone} />
    </Row>
  );
});
