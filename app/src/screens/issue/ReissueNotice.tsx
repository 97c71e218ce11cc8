import type { Invoice } from '@einvoice/core/api/invoice';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { formatMoney, Notice } from '../../ui';
import { texts } from './texts';
import { useTill } from './till';

/** Keeps a reissue from being taken for the next customer's sale, or from being made twice. */
export function ReissueNotice({ original }: { original: Invoice }): ReactNode {
  const t = useTexts(texts);
  const reissuedAs = useTill((till) => till.reissuedAs[original.id]);
  const title = t.reissuing(original.number, formatMoney(original.totalAmount));
  if (original.status === 'issued') return <Notice tone="bad" title={title} text={t.stillValid} />;
  if (reissuedAs) return <Notice tone="bad" title={title} text={t.alreadyReissued(reissuedAs)} />;
  return <Notice tone="warn" title={title} text={t.reissuingHint} />;
}
