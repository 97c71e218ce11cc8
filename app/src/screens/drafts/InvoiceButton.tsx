import type { Draft } from '@einvoice/core/api/draft';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useAction } from '../../queries/action';
import { useDraftWrites } from '../../queries/drafts';
import { useCacheInvoice } from '../../queries/invoices';
import { useReachable } from '../../state';
import { oweDrawer } from '../../state/drawer';
import { Button, ConfirmDialog, formatMoney, Notice, Text, ValueRow } from '../../ui';
import { useCaution } from './failure';
import { texts } from './texts';

/** Leads to a draft's invoice, and first issues it if it is still held. */
export function InvoiceButton({ draft }: { draft: Draft }): ReactNode {
  const t = useTexts(texts);
  const cacheInvoice = useCacheInvoice();
  const navigation = useAppNavigation();
  const reachable = useReachable();
  const caution = useCaution(draft);
  // The dialog stays when a poll finds the invoice first, so that a repeat still leads to its paper.
  const [asking, setAsking] = useState(false);
  const { invoiceId } = draft;

  const issue = useAction(useDraftWrites(draft.id).issue, (invoice) => {
    setAsking(false);
    // Somebody who has gone on to a sale is not pulled out of it.
    if (!navigation.isFocused()) return;
    cacheInvoice(invoice);
    if (invoice.payment === 'cash') oweDrawer(invoice.id);
    navigation.navigate('Invoice', { id: invoice.id, issued: true });
  });

  function ask(): void {
    issue.reset();
    setAsking(true);
  }

  return (
    <>
      {invoiceId ? (
        <Button
          kind="main"
          label={t.openInvoice}
          onPress={() => navigation.navigate('Invoice', { id: invoiceId })}
        />
      ) : (
        <Button kind="main" label={t.issueNow} disabled={!reachable} onPress={ask} />
      )}
      {asking && (
        <ConfirmDialog
          title={t.issueTitle}
          confirmLabel={t.issue}
          busy={issue.busy}
          error={issue.error}
          onConfirm={issue.run}
          onClose={() => setAsking(false)}
        >
          <ValueRow
            bold
            figure
            label={draft.orderId ?? draft.description}
            value={formatMoney(draft.totalAmount)}
          />
          <Text>{t.issueText}</Text>
          {caution && !issue.error && <Notice tone="warn" text={caution} />}
        </ConfirmDialog>
      )}
    </>
  );
}
