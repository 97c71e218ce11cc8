import type { Invoice } from '@einvoice/core/api/invoice';
import { correctObstacle, MAX_REASON_LENGTH } from '@einvoice/core/invoices/voiding';
import type { ReactNode } from 'react';
import { VoidDialog } from '../../components/consent/VoidDialog';
import { ReturnNotice } from '../../components/ReturnNotice';
import { useTexts, useWords } from '../../i18n';
import { useObstacleTexts } from '../../i18n/errors';
import { useAppNavigation } from '../../navigation/routes';
import { useHealth } from '../../queries/health';
import { useCorrectInvoice } from '../../queries/invoices';
import { useVoidTerms } from '../../queries/periods';
import { useReachable } from '../../state';
import { Button, formatMoney, Notice, ReasonDialog, Text, toast, ValueRow } from '../../ui';
import { useIsMounted } from '../../ui/mounted';
import { detailTexts } from './detail-texts';

export type Correction = 'void' | 'reissue' | 'annul';

interface CorrectionDialogProps {
  kind: Correction;
  invoice: Invoice;
  onClose: () => void;
}

export function CorrectionDialog({ kind, invoice, onClose }: CorrectionDialogProps): ReactNode {
  const t = useTexts(detailTexts);
  const words = useWords();
  const navigation = useAppNavigation();
  const offline = !useReachable();
  const isOpen = useIsMounted();
  const { currentPeriod } = useHealth();
  const { id, period } = invoice;
  // Another device may mark it while this is open.
  const { filedAt } = useVoidTerms(period);
  const late = period < currentPeriod && !filedAt;
  const total = formatMoney(invoice.totalAmount);

  function resultOf({ transmission, voidTransmission }: Invoice): string {
    if (kind === 'annul') return t.annulQueued;
    if (transmission === 'withdrawn') return t.withdrawn;
    // While Turnkey's folder is away, the server cannot tell yet which of the two it will be.
    return voidTransmission ? t.voidQueued : t.voided;
  }

  const correct = useCorrectInvoice(id, kind, (corrected) => {
    toast(resultOf(corrected));
    // Somebody who has gone on to a sale would submit the reissue in its place. A note offers it there.
    if (!isOpen.current) return;
    onClose();
    if (kind === 'reissue' && navigation.isFocused())
      navigation.navigate('Issue', { from: id }, { pop: true });
  });

  const Asking = kind === 'annul' ? ReasonDialog : VoidDialog;
  return (
    <Asking
      destructive
      title={t.corrections[kind]}
      confirmLabel={t.corrections[kind]}
      initialReason={kind === 'reissue' ? t.reissueReason : undefined}
      maxLength={MAX_REASON_LENGTH}
      disabled={offline}
      busy={correct.busy}
      error={correct.error}
      onConfirm={(reason: string, consent?: string | null) => correct.run({ reason, consent })}
      onClose={onClose}
    >
      <ValueRow bold figure label={invoice.number} value={total} />
      <Text>{t.consequences[kind]}</Text>
      {late && kind === 'reissue' && <Text>{t.reissuedToday(words.period(currentPeriod))}</Text>}
      {late && (
        <ReturnNotice
          period={period}
          title={t.leavesReturn(total, formatMoney(invoice.taxAmount))}
        />
      )}
      {kind === 'annul' ? <OtherContent invoice={invoice} /> : <BuyersCopy invoice={invoice} />}
      {offline && <Notice tone="bad" text={words.unreachable} />}
    </Asking>
  );
}

/** A till may have printed the proof without telling us, so only a mailed one is known not to be paper. */
function BuyersCopy({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTexts(detailTexts);
  const { printProof, printed, deliveredByMail } = invoice;
  if (deliveredByMail && !printed) return <Notice tone="warn" text={t.discardMailed} />;
  return printProof && <Notice tone="warn" text={t.takePaperBack} />;
}

function OtherContent({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTexts(detailTexts);
  const obstacles = useObstacleTexts();
  const navigation = useAppNavigation();
  const obstacle = correctObstacle(invoice, useHealth().serverTime);
  if (obstacle) return <Notice text={t.cannotCorrect(obstacles[obstacle])} />;
  return (
    <Notice text={t.wrongContent}>
      <Button
        label={t.correctContent}
        onPress={() => navigation.navigate('Correct', { id: invoice.id })}
      />
    </Notice>
  );
}
