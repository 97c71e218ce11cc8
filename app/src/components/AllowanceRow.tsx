import type { Allowance } from '@einvoice/core/api/allowance';
import type { ReactNode } from 'react';
import { Figure, formatDateTime, formatMoney, ListRow, Row, StateStamp, StatusStamp } from '../ui';

interface AllowanceRowProps {
  allowance: Allowance;
  selected?: boolean;
  onPress: () => void;
}

export function AllowanceRow({ allowance, ...row }: AllowanceRowProps): ReactNode {
  const voided = allowance.status === 'voided';
  return (
    <ListRow {...row}>
      <Row wrap justify="space-between">
        <Figure bold>{allowance.number}</Figure>
        <Figure
          bold
          color={voided ? 'faded' : 'ink'}
          style={voided && { textDecorationLine: 'line-through' }}
        >
          {formatMoney(allowance.totalAmount)}
        </Figure>
      </Row>
      <Figure size="caption" color="faded">
        {formatDateTime(allowance.issuedAt)} · {allowance.invoiceNumber}
      </Figure>
      <AllowanceStamps allowance={allowance} />
    </ListRow>
  );
}

/** Its status, and the state of whichever of its messages is now on its way. */
export function AllowanceStamps({ allowance }: { allowance: Allowance }): ReactNode {
  const { status, transmission, voidTransmission } = allowance;
  return (
    <Row wrap gap="xs">
      <StatusStamp status={status} />
      <StateStamp state={(transmission === 'uploaded' && voidTransmission) || transmission} />
    </Row>
  );
}
