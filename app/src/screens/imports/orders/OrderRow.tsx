import type { ImportOrder } from '@einvoice/core/api/import';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo, type ReactNode } from 'react';
import { useTexts } from '../../../i18n';
import {
  Badge,
  Figure,
  formatMoney,
  formatNumber,
  ListRow,
  Row,
  STATE_LOOKS,
  Text,
} from '../../../ui';
import { orderTexts } from './texts';
import { useDeliveryText, useFaultText } from './wording';

const LINES_SHOWN = 3;
const FAULTS_SHOWN = 3;

interface OrderRowProps {
  order: ImportOrder;
  onOpen: (order: ImportOrder) => void;
}

export const OrderRow = memo(function OrderRow({ order, onOpen }: OrderRowProps): ReactNode {
  const t = useTexts(orderTexts);
  const deliveryText = useDeliveryText();
  const faultText = useFaultText();
  const { row, orderId, state, sale, lineCount, errors } = order;
  const color = state === 'skipped' ? 'faded' : 'ink';
  const buyer = [sale?.buyerTaxId, sale?.buyerName, sale?.buyerEmail].filter(Boolean).join(' ');
  const lines = (sale?.items ?? [])
    .slice(0, LINES_SHOWN)
    .map(({ description, quantity }) =>
      quantity === '1' ? description : `${description} × ${formatNumber(quantity)}`,
    );
  if (lineCount > LINES_SHOWN) lines.push(t.moreLines(formatNumber(lineCount - LINES_SHOWN)));
  const faults = errors.slice(0, FAULTS_SHOWN).map(faultText);
  if (errors.length > FAULTS_SHOWN)
    faults.push(t.moreFaults(formatNumber(errors.length - FAULTS_SHOWN)));
  return (
    <ListRow onPress={() => onOpen(order)}>
      <Row wrap justify="space-between">
        <Figure bold color={color} style={{ maxWidth: '100%' }}>
          {orderId ?? t.noOrderId}
        </Figure>
        {sale && state !== 'faulty' && (
          <Figure bold color={color}>
            {formatMoney(sale.totalAmount)}
          </Figure>
        )}
        {state === 'faulty' && <Badge label={t.states.faulty} {...STATE_LOOKS.failed} />}
      </Row>
      {sale && (
        <Text color={color} numberOfLines={2}>
          {lines.join(t.comma)}
        </Text>
      )}
      {faults.length > 0 ? (
        <Text color="bad">{faults.join('\n')}</Text>
      ) : (
        <Text size="caption" color="faded" numberOfLines={2}>
          {[t.row(row), sale && deliveryText(sale), buyer].filter(Boolean).join(' · ')}
        </Text>
      )}
      <Standing order={order} />
    </ListRow>
  );
});

/** An order that is simply ready has no badge, so that the others stand out. */
function Standing({ order }: { order: ImportOrder }): ReactNode {
  const t = useTexts(orderTexts);
  const { state, skipReason, invoiceNumber, voidedNumber } = order;
  if (state === 'faulty' || (state === 'ready' && !voidedNumber)) return null;
  return (
    <Row wrap>
      {state === 'issued' && <Badge label={t.states.issued} {...STATE_LOOKS.uploaded} />}
      {state === 'skipped' && skipReason && <Badge label={t.skipped[skipReason]} icon={Ban} />}
      {state === 'differing' && <Badge label={t.states.differing} {...STATE_LOOKS.failed} />}
      {state === 'ready' && voidedNumber && (
        <Badge label={t.voided(voidedNumber)} icon={CircleAlert} tone="warn" />
      )}
      {invoiceNumber !== null && <Figure>{invoiceNumber}</Figure>}
    </Row>
  );
}
