import { allowanceObstacle } from '@einvoice/core/allowances/allowance';
import { hasRemainder } from '@einvoice/core/allowances/refundable';
import { withReserved } from '@einvoice/core/allowances/reserved';
import type { Invoice } from '@einvoice/core/api/invoice';
import type { Offer } from '@einvoice/core/api/offer';
import { annulObstacle, voidObstacle } from '@einvoice/core/invoices/voiding';
import { useState, type ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { useObstacleTexts } from '../../i18n/errors';
import { useAppNavigation } from '../../navigation/routes';
import { useCan, useHealth } from '../../queries/health';
import { useIsWaiting } from '../../queries/offers';
import { useVoidTerms } from '../../queries/periods';
import { useReachable } from '../../state';
import { Button, Card, FieldNote, Row } from '../../ui';
import { CorrectionDialog, type Correction } from './CorrectionDialog';
import { detailTexts } from './detail-texts';

/** Only what the rules and the key's role allow. */
export function Corrections({ invoice, offers }: { invoice: Invoice; offers: Offer[] }): ReactNode {
  const t = useTexts(detailTexts);
  const words = useWords();
  const navigation = useAppNavigation();
  const { serverTime } = useHealth();
  const offline = !useReachable();
  const [open, setOpen] = useState<Correction | null>(null);
  const cashier = useCan('cashier');
  const terms = useVoidTerms(invoice.period);
  const obstacles = useObstacleTexts();
  const waiting = offers.filter(useIsWaiting());
  const standing = { ...invoice, hasOffer: waiting.length > 0 };
  const obstacle = voidObstacle(standing, serverTime, terms);
  const canVoid = !obstacle;
  const canRefund = !allowanceObstacle(invoice) && hasRemainder(withReserved(invoice, waiting));
  const canAnnul = useCan('admin') && !annulObstacle(standing, serverTime);
  const hasButtons = canVoid || canRefund || canAnnul;

  const button = (kind: Correction): ReactNode => (
    <Button
      grow
      destructive={kind === 'void'}
      label={t.corrections[kind]}
      disabled={offline}
      onPress={() => setOpen(kind)}
    />
  );

  return (
    <>
      {cashier && (hasButtons || obstacle === 'has_offer') && (
        <Card>
          {hasButtons && (
            <Row wrap>
              {canVoid && button('void')}
              {canVoid && button('reissue')}
              {canRefund && (
                <Button
                  grow
                  label={t.refund}
                  disabled={offline}
                  onPress={() => navigation.navigate('Refund', { id: invoice.id })}
                />
              )}
              {canAnnul && button('annul')}
            </Row>
          )}
          {obstacle === 'has_offer' && <FieldNote hint={t.heldByOffer} />}
          {obstacle === 'admin_only' && <FieldNote hint={obstacles.admin_only} />}
          {offline && <FieldNote hint={words.unreachable} />}
        </Card>
      )}
      {open && <CorrectionDialog kind={open} invoice={invoice} onClose={() => setOpen(null)} />}
    </>
  );
}
