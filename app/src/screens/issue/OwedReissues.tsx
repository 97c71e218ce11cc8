import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { isRefused } from '../../backend/errors';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useInvoice } from '../../queries/invoices';
import { useOwedReissues } from '../../state/owed-reissues';
import { Button, formatMoney, IconButton } from '../../ui';
import { CheckoutNote } from './CheckoutNote';
import { Entries } from './Entries';
import { texts } from './texts';

/** A voided sale has no invoice until it is reissued, so it stays in sight beside the sale in hand. */
export function OwedReissues({ inHand }: { inHand?: string }): ReactNode {
  const { ids } = useStore(useOwedReissues().store);
  return ids.map((id) => id !== inHand && <OwedReissue key={id} id={id} />);
}

function OwedReissue({ id }: { id: string }): ReactNode {
  const t = useTexts(texts);
  const navigation = useAppNavigation();
  const owed = useOwedReissues();
  const { data: invoice, error } = useInvoice(id);
  const isSettled = Boolean(invoice?.replacement) || isRefused(error, 'not_found');
  useEffect(() => {
    if (isSettled) void owed.drop(id);
  }, [isSettled, owed, id]);

  if (!invoice || isSettled) return null;
  const isVoided = invoice.status === 'voided';
  const say = isVoided ? t.reissueOwed : t.voidOwed;
  const open = (): void =>
    isVoided
      ? navigation.navigate('Issue', { from: id }, { pop: true })
      : navigation.navigate('Invoice', { id });
  return (
    <Entries>
      <CheckoutNote
        text={say(invoice.number, formatMoney(invoice.totalAmount))}
        trailing={
          <>
            <Button kind="plain" label={isVoided ? t.reissueNow : t.checkVoid} onPress={open} />
            <IconButton
              icon={X}
              label={t.doNotReissue(invoice.number)}
              onPress={() => void owed.drop(id)}
            />
          </>
        }
      />
    </Entries>
  );
}
