import { kindOfCode } from '@einvoice/core/invoices/carrier';
import type { ReactNode } from 'react';
import { useTexts, useWords } from '../../../i18n';
import { useMenu } from '../../../queries/products';
import { Button, Notice } from '../../../ui';
import { useFeedback } from '../feedback';
import { useCodes } from '../scanning';
import { menuTexts } from './texts';

const dismiss = (): void => useFeedback.setState({ unknownCode: undefined });

/** Says that a scan added nothing. Only the cashier can tell a donation code from a shop's label. */
export function UnknownCodeNotice({ code }: { code: string }): ReactNode {
  const t = useTexts(menuTexts);
  const words = useWords();
  const { take } = useCodes();
  const text = useMenu().data ? t.notOnMenu : t.menuUnread;

  function donate(): void {
    dismiss();
    take(code, true);
  }

  return (
    <Notice tone="warn" text={text(code)}>
      {kindOfCode(code) === 'donation' && <Button label={t.donate} onPress={donate} />}
      <Button label={words.close} onPress={dismiss} />
    </Notice>
  );
}
