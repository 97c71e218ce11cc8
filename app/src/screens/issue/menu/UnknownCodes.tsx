import { kindOfCode } from '@einvoice/core/invoices/carrier';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTexts } from '../../../i18n';
import { useMenu } from '../../../queries/products';
import { Button, FieldNote, IconButton, space } from '../../../ui';
import { CheckoutNote } from '../CheckoutNote';
import { Entries } from '../Entries';
import { dropUnknownCode, useFeedback } from '../feedback';
import { useSaleForm } from '../form';
import { useCodes } from '../scanning';
import { addAmount } from './adding';
import { menuTexts } from './texts';

/** The scans that added nothing. Only the cashier can tell a donation code from a shop's label. */
export function UnknownCodes(): ReactNode {
  const t = useTexts(menuTexts);
  const form = useSaleForm();
  const { take } = useCodes();
  const unknown = useFeedback((feedback) => feedback.unknown);
  const text = useMenu().data ? t.notOnMenu : t.menuUnread;
  if (!unknown?.codes.length) return null;

  function charge(code: string): void {
    dropUnknownCode(code);
    addAmount(form);
  }

  return (
    <Entries style={{ gap: space.xs }}>
      {unknown.stoppedSubmit && <FieldNote error={t.unanswered} />}
      {unknown.codes.map((code) => (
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
              <IconButton icon={X} label={t.leaveOut(code)} onPress={() => dropUnknownCode(code)} />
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
