import type { Allowance } from '@einvoice/core/api/allowance';
import type { ReactNode } from 'react';
import { Figure, formatDateTime, formatMoney, ListRow, Row } from '../ui';
import { DocumentBadges } from './DocumentBadges';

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
      <DocumentBadges {...allowance} />
    </ListRow>
  );
}
