import { kindOfCode } from '@einvoice/core/invoices/carrier';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTexts } from '../../../i18n';
import { useMenu } from '../../../queries/products';
import { Button, FieldNote, IconButton, space } from '../../../ui';
import { CheckoutNote } from '../CheckoutNote';
import type { SaleValues } from '../values';
import { Entries } from '../Entries';
import { useFeedback } from '../feedback';
import { useSaleForm } from '../form';
import { useCodes } from '../scanning';
import { addAmount } from './adding';
import { menuTexts } from './texts';
import { dropUnknownCode } from './unknown-codes';

/** The scans that added nothing. Only the cashier can tell a donation code from a shop's label. */
export function UnknownCodes(): ReactNode {
  const t = useTexts(menuTexts);
  const form = useSaleForm();
  const { take } = useCodes();
  const codes = useWatch<SaleValues, 'unknownCodes'>({ name: 'unknownCodes' });
  const stopped = useFeedback((feedback) => feedback.stoppedForCodes);
  const text = useMenu().data ? t.notOnMenu : t.menuUnread;
  if (codes.length === 0) return null;

  function charge(code: string): void {
    dropUnknownCode(form, code);
    addAmount(form);
  }

  return (
    <Entries style={{ gap: space.xs }}>
      {stopped && <FieldNote error={t.unanswered} />}
      {codes.map((code) => (
        <CheckoutNote
          key={code}
          text={text(code)}
          trailing={
            <>
              <Button
                kind="plain"
                label={t.amount}
                aria-label={t.amountFor(code)}
                onPress={() => charge(code)}
              />
              <IconButton
                icon={X}
                label={t.leaveOut(code)}
                onPress={() => dropUnknownCode(form, code)}
              />
            </>
          }
        >
          {kindOfCode(code) === 'donation' && (
            <Button kind="plain" label={t.donate} onPress={() => take(code, true)} />
          )}
        </CheckoutNote>
      ))}
    </Entries>
  );
}
