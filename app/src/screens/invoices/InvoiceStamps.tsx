import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import type { ReactNode } from 'react';
import { useWords } from '../../i18n';
import { Row, Stamp, STATE_LOOKS, StatusStamp } from '../../ui';

interface InvoiceStampsProps {
  invoice: InvoiceSummary;
  /** Greys them, since they may no longer be true. */
  stale?: boolean;
}

export function InvoiceStamps({ invoice, stale }: InvoiceStampsProps): ReactNode {
  const words = useWords();
  const { status, transmission, voidTransmission } = invoice;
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
}
