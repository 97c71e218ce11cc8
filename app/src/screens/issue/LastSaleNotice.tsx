import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { NoAnswer } from '../../backend/errors';
import { useTexts } from '../../i18n';
import { useHolds } from '../../queries/holds';
import { useReachable } from '../../state';
import { Button, ErrorNotice, formatMoney, Notice } from '../../ui';
import type { Issuing } from './issuing';
import { OutageNotice } from './OutageNotice';
import { texts } from './texts';

/** Says what became of the last submit, and never calls an unknown outcome a failure. */
export function LastSaleNotice({ issuing }: { issuing: Issuing }): ReactNode {
  const t = useTexts(texts);
  const holdInDoubt = useHolds().inDoubt;
  const reachable = useReachable();
  const { lastSale, error, busy, openLastSale, startAnother } = issuing;

  // A small phone has no room for both these notices and its keyboard.
  const holdsUpSales = lastSale?.outcome === 'issued' || lastSale?.outcome === 'unknown';
  useEffect(() => {
    if (holdsUpSales) Keyboard.dismiss();
  }, [holdsUpSales]);

  if (lastSale?.outcome === 'issued') {
    const { invoice } = lastSale;
    return (
      <Notice
        tone="warn"
        title={t.wasIssued(invoice.number, formatMoney(invoice.totalAmount))}
        text={t.wasIssuedHint}
      >
        <Button grow label={t.openLastSale} onPress={() => openLastSale(invoice)} />
        <Button grow label={t.startAnother} onPress={() => startAnother(invoice)} />
      </Notice>
    );
  }
  return (
    <>
      {!reachable && !busy && (
        <OutageNotice inDoubt={lastSale?.outcome === 'unknown' || holdInDoubt} />
      )}
      {!(error instanceof NoAnswer) && <ErrorNotice error={error} />}
      {lastSale?.outcome === 'unknown' && (
        <Notice tone="warn" title={t.unknown} text={t.unknownHint} />
      )}
      {lastSale?.outcome === 'not_issued' && <Notice text={t.notIssued} />}
    </>
  );
}
