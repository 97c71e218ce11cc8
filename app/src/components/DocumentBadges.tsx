import type { Transmitted } from '@einvoice/core/periods/standing';
import { memo, type ReactNode } from 'react';
import { useWords } from '../i18n';
import { Badge, Row, STATE_LOOKS, StatusBadge } from '../ui';

interface DocumentBadgesProps extends Transmitted {
  /** Greys them, since they may no longer be true. */
  stale?: boolean;
}

/** Where an invoice or an allowance stands, here and on the platform. */
export const DocumentBadges = memo(function DocumentBadges({
  status,
  transmission,
  voidTransmission,
  stale,
}: DocumentBadgesProps): ReactNode {
  const words = useWords();
  // Until its void has arrived too, the platform counts a voided document as live.
  const openVoid =
    transmission === 'uploaded' && voidTransmission !== 'uploaded' && voidTransmission;
  const state = openVoid || transmission;
  const label = openVoid ? words.voidIs(words.state[state]) : words.state[state];
  const { icon, tone } = STATE_LOOKS[state];
  return (
    <Row wrap gap="xs">
      <StatusBadge status={status} />
      <Badge label={label} icon={icon} tone={stale ? 'plain' : tone} />
    </Row>
  );
});
