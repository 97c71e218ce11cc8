import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import { memo, type ReactNode } from 'react';
import { DocumentBadges } from '../../components/DocumentBadges';
import { useWords } from '../../i18n';
import { Figure, formatDateTime, formatMoney, ListRow, Row, Text } from '../../ui';

interface InvoiceRowProps {
  invoice: InvoiceSummary;
  selected: boolean;
  /** Saved before the server went away. */
  stale: boolean;
  onOpen: (id: string) => void;
}

export const InvoiceRow = memo(function InvoiceRow({
  invoice,
  selected,
  stale,
  onOpen,
}: InvoiceRowProps): ReactNode {
  const words = useWords();
  const { status, transmission, voidTransmission } = invoice;
  const voided = status === 'voided';
  const color = stale || voided ? 'faded' : 'ink';
  const membersEmail = invoice.memberId && invoice.buyerEmail;
  const buyer = [invoice.buyerTaxId, invoice.buyerName, membersEmail].filter(Boolean).join(' ');
  return (
    <ListRow selected={selected} onPress={() => onOpen(invoice.id)}>
      <Row wrap justify="space-between">
        <Figure bold color={color}>
          {invoice.number}
        </Figure>
        <Figure bold color={color} style={voided && { textDecorationLine: 'line-through' }}>
          {formatMoney(invoice.totalAmount)}
        </Figure>
      </Row>
      <Text size="caption" color="faded" numberOfLines={1}>
        <Figure size="caption" color="faded">
          {formatDateTime(invoice.issuedAt)}
        </Figure>
        {` · ${buyer || words.carrier[invoice.carrierType]}`}
      </Text>
      <DocumentBadges {...{ status, transmission, voidTransmission, stale }} />
    </ListRow>
  );
});
