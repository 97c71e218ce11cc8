import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { dropOwedReissue, useOwedReissues } from '../../state/owed-reissues';
import { Button, formatMoney, IconButton } from '../../ui';
import { CheckoutNote } from './CheckoutNote';
import { Entries } from './Entries';
import { texts } from './texts';

/** A voided sale has no invoice until it is reissued, so it stays in sight beside the sale in hand. */
export function OwedReissues(): ReactNode {
  const t = useTexts(texts);
  const navigation = useAppNavigation();
  const owed = useOwedReissues();
  const { invoices } = useStore(owed);
  return invoices.map(({ id, number, totalAmount, status }) => (
    <Entries key={id}>
      <CheckoutNote
        text={(status === 'voided' ? t.reissueOwed : t.voidUnanswered)(
          number,
          formatMoney(totalAmount),
        )}
        trailing={
          <>
            {status === 'voided' ? (
              <Button
                kind="plain"
                label={t.reissueNow}
                onPress={() => navigation.navigate('Issue', { from: id }, { pop: true })}
              />
            ) : (
              <Button
                kind="plain"
                label={t.checkVoid}
                onPress={() => navigation.navigate('Invoice', { id })}
              />
            )}
            <IconButton
              icon={X}
              label={t.doNotReissue(number)}
              onPress={() => dropOwedReissue(owed, id)}
            />
          </>
        }
      />
    </Entries>
  ));
}
