import type { Transmitted } from '@einvoice/core/periods/standing';
import { memo, type ReactNode } from 'react';
import { useWords } from '../../i18n';
import { Row, Stamp, STATE_LOOKS, StatusStamp } from '../../ui';

interface InvoiceStampsProps extends Transmitted {
  /** Greys them, since they may no longer be true. */
  stale?: boolean;
}

export const InvoiceStamps = memo(function InvoiceStamps({
  status,
  transmission,
  voidTransmission,
  stale,
}: InvoiceStampsProps): ReactNode {
  const words = useWords();
  const { icon, tone } = STATE_LOOKS[transmission];
  return (
    <Row wrap gap="xs">
      <StatusStamp status={status} />
      <Stamp label={words.state[transmission]} icon={icon} tone={stale ? 'plain' : tone} />
      {voidTransmission === 'failed' && (
        <Stamp
          label={`${words.messageType.F0501}: ${words.state.failed}`}
          {...STATE_LOOKS.failed}
        />
      )}
    </Row>
  );
});
