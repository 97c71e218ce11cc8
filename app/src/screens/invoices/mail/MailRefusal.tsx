import type { Invoice } from '@einvoice/core/api/invoice';
import { useState, type ReactNode } from 'react';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { useCauseText } from '../../../components/mail/cause';
import { deliveriesOf } from '../../../components/mail/deliveries';
import { MailDialog } from '../../../components/mail/MailDialog';
import { mailTexts } from '../../../components/mail/texts';
import { useTexts } from '../../../i18n';
import { useCan, useHealth } from '../../../queries/health';
import { useDismissMailRefusal, useIsMailRefused } from '../../../queries/mail';
import { Button, Notice } from '../../../ui';

/** Stays until the mail is sent again or given up on. */
export function MailRefusal({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTexts(mailTexts);
  const causeText = useCauseText();
  const cashier = useCan('cashier');
  const { mail } = useHealth().features;
  const dismiss = useDismissMailRefusal(invoice.id);
  const [correcting, setCorrecting] = useState(false);
  const deliveries = deliveriesOf(invoice);
  const isOpen =
    useIsMailRefused(invoice) && deliveries.every(({ state }) => state !== 'requested');
  const notes = deliveries
    .filter(({ state }) => state === 'refused')
    .flatMap(({ note }) => [causeText(note), note]);
  return (
    <>
      {isOpen && (
        <Notice tone="warn" title={t.refused} text={notes.filter(Boolean).join('\n')}>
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
