import type { PeriodReport } from '@einvoice/core/api/period';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { formatNumber, Notice } from '../../ui';
import { filingTexts } from './texts';

/** Says what the period's figures and exports lack, if anything. */
export function LeftOut({ report }: { report: PeriodReport }): ReactNode {
  const t = useTexts(filingTexts);
  const { numbers, incomplete } = report;
  return (
    <>
      {incomplete && <Notice tone="warn" title={t.incomplete} text={t.incompleteText} />}
      {numbers.elsewhere > 0 && (
        <Notice
          tone="warn"
          title={t.leftOut}
          text={t.leftOutText(formatNumber(numbers.elsewhere))}
        />
      )}
    </>
  );
}
