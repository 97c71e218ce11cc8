import type { WaitingPrints } from '@einvoice/core/api/print';
import { DAY, taiwanDate } from '@einvoice/core/time';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useHealth } from '../../queries/health';
import { Notice, Text } from '../../ui';
import { batchTexts } from './batch-texts';

/** One that has waited long was most likely printed by a POS that did not record it. */
export function OldestWaiting({
  number,
  issuedAt,
}: NonNullable<WaitingPrints['oldestInvoice']>): ReactNode {
  const t = useTexts(batchTexts);
  const waited = Date.parse(useHealth().serverTime) - Date.parse(issuedAt);
  const oldest = t.oldest(number, taiwanDate(issuedAt));
  if (waited > 7 * DAY) return <Notice tone="warn" title={oldest} text={t.longAgo} />;
  return <Text bold>{oldest}</Text>;
}
