import type { ImportOrder } from '@einvoice/core/api/import';
import type { ReactNode } from 'react';
import { SaleContent } from '../../../components/sales/SaleContent';
import { useTexts } from '../../../i18n';
import { Dialog, Fact, formatNumber, Notice } from '../../../ui';
import { orderTexts } from './texts';
import { useDeliveryText, useFaultText } from './wording';

interface OrderDialogProps {
  order: ImportOrder;
  onClose: () => void;
}

/** What an order's invoice would say, or all that is wrong with it. */
export function OrderDialog({ order, onClose }: OrderDialogProps): ReactNode {
  const t = useTexts(orderTexts);
  const deliveryText = useDeliveryText();
  const faultText = useFaultText();
  const { row, orderId, sale, lineCount, skipReason, errors } = order;
  return (
    <Dialog title={orderId ?? t.noOrderId} onClose={onClose} closeOnBackdrop>
      {skipReason && <Notice title={t.skipped[skipReason]} text={t.row(row)} />}
      {errors.length > 0 && <Notice tone="bad" text={errors.map(faultText).join('\n')} />}
      {sale && lineCount > sale.items.length && (
        <Notice text={t.firstLines(sale.items.length, formatNumber(lineCount))} />
      )}
      {sale && (
        <SaleContent sale={sale}>
          <Fact label={t.goesTo} value={deliveryText(sale)} />
        </SaleContent>
      )}
    </Dialog>
  );
}
