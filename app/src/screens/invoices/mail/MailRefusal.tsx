import type { Invoice } from '@einvoice/core/api/invoice';
import { useState, type ReactNode } from 'react';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { deliveriesOf } from '../../../components/mail-deliveries';
import { useTexts } from '../../../i18n';
import { useCan, useHealth } from '../../../queries/health';
import { useDismissMailRefusal, useIsMailRefused } from '../../../queries/mail';
import { Button, Notice } from '../../../ui';
import { MailDialog } from './MailDialog';
import { mailTexts } from './texts';

/** Stays until the mail is sent again or given up on. */
export function MailRefusal({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTexts(mailTexts);
  const cashier = useCan('cashier');
  const { mail } = useHealth().features;
  const dismiss = useDismissMailRefusal(invoice.id);
  const [correcting, setCorrecting] = useState(false);
  const deliveries = deliveriesOf(invoice);
  const isOpen =
    useIsMailRefused(invoice) && deliveries.every(({ state }) => state !== 'requested');
  const notes = deliveries.filter(({ state }) => state === 'refused').map(({ note }) => note);
  return (
    <>
      {isOpen && (
        <Notice tone="warn" title={t.refused} text={notes.join('\n')}>
          {cashier && (
            <>
              {mail && <Button label={t.correct} onPress={() => setCorrecting(true)} />}
              <ConfirmButton
                kind="plain"
                label={t.giveUp}
                question={{ title: t.giveUpTitle, text: t.giveUpText }}
                onConfirm={dismiss}
              />
            </>
          )}
        </Notice>
      )}
      {correcting && <MailDialog invoice={invoice} onClose={() => setCorrecting(false)} />}
    </>
  );
}
