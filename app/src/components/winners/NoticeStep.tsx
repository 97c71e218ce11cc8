import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useHealth } from '../../queries/health';
import { useInvoice } from '../../queries/invoices';
import { useMarkNotified } from '../../queries/winners';
import { Button, Row } from '../../ui';
import { ConfirmButton } from '../ConfirmButton';
import { useCauseText } from '../mail/cause';
import { deliveriesOf } from '../mail/deliveries';
import { MailDialog } from '../mail/MailDialog';
import { Step, type DutyProps } from './Step';
import { winnerTexts } from './texts';

/** A screen may hold dozens of rows. */
const ROW_POLL_MS = 15_000;

export function NoticeStep({ id, winner, canAct }: DutyProps): ReactNode {
  const t = useTexts(winnerTexts);
  const { mail } = useHealth().features;
  const markNotified = useMarkNotified(id);
  const [mailing, setMailing] = useState(false);
  const { number, notifiedAt, buyerEmail } = winner;
  if (notifiedAt) return <Step done title={t.told} at={notifiedAt} />;

  const question = { title: t.toldQuestion(number), text: t.toldText };
  return (
    <>
      {mail && buyerEmail ? (
        <NotReached id={id} />
      ) : (
        <Step done={false} title={t.notTold} detail={mail ? t.noEmail : t.noMailServer} />
      )}
      {canAct && (
        <Row wrap justify="flex-end">
          <ConfirmButton
            kind="plain"
            label={t.markTold}
            question={question}
            onConfirm={markNotified}
          />
          {mail && (
            <Button
              label={buyerEmail ? t.mailAgain : t.enterEmail}
              onPress={() => setMailing(true)}
            />
          )}
        </Row>
      )}
      {mailing && (
        <MailDialog invoice={{ id, buyerEmail, winner }} onClose={() => setMailing(false)} />
      )}
    </>
  );
}

/** Only the invoice's history knows what became of the mail. */
function NotReached({ id }: { id: string }): ReactNode {
  const t = useTexts(winnerTexts);
  const causeText = useCauseText();
  const { data: invoice } = useInvoice(id, ROW_POLL_MS);
  const faults = (invoice ? deliveriesOf(invoice) : []).flatMap(({ state, note }) =>
    state === 'refused' || state === 'deferred' ? t.mailFaults[state](causeText(note) ?? '') : [],
  );
  return <Step done={false} title={t.notTold} detail={faults[0] ?? t.notMailed} />;
}
