import type { Invoice } from '@einvoice/core/api/invoice';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { isRefused } from '../../backend/errors';
import { defineTexts, useErrorText, useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useDrawer, useOpenDrawer } from '../../queries/drawer';
import { claimDrawer } from '../../state/drawer';
import { Button, Card, Notice, toast } from '../../ui';

const texts = defineTexts({
  en: {
    failed: 'The cash drawer did not open',
    unconfirmed: 'The printer did not confirm that the cash drawer opened.',
    open: 'Open the drawer',
  },
  zh: { failed: '錢櫃沒有開啟', unconfirmed: '印表機沒有回報錢櫃是否已開啟。', open: '開啟錢櫃' },
});

/** Opens the drawer for a cash sale that has just been made. It shows only a failure. */
export function AutoDrawer({ invoiceId }: { invoiceId: string }): ReactNode {
  const t = useTexts(texts);
  const errorText = useErrorText();
  const navigation = useAppNavigation();
  const drawer = useDrawer();
  // By the time that a printer is given up on, the next sale may have begun.
  const open = useOpenDrawer(() => navigation.isFocused() || toast(t.failed));

  const start = useEffectEvent(() => {
    if (claimDrawer(invoiceId) && drawer !== null) open.run(drawer);
  });
  useEffect(() => start(), []);

  if (!open.error || drawer === null) return null;
  const retry = <Button label={t.open} onPress={() => open.run(drawer)} />;
  if (isRefused(open.error, 'print_outcome_unknown')) {
    return (
      <Notice tone="warn" text={t.unconfirmed}>
        {retry}
      </Notice>
    );
  }
  return (
    <Notice tone="bad" title={t.failed} text={errorText(open.error)}>
      {retry}
    </Notice>
  );
}

/** For handing cash back. The cashier decides, since a void is often only a correction. */
export function RefundDrawer({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTexts(texts);
  const drawer = useDrawer();
  const open = useOpenDrawer(() => toast(t.failed));
  const isRefunded = invoice.status === 'voided' || invoice.allowances.length > 0;
  if (drawer === null || invoice.payment !== 'cash' || !isRefunded) return null;
  return (
    <Card>
      <Button label={t.open} busy={open.busy} onPress={() => open.run(drawer)} />
    </Card>
  );
}
