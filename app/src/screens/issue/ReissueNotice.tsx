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
  const valid = original.status === 'issued';
  const title = (valid ? t.repeating : t.reissuing)(
    original.number,
    formatMoney(original.totalAmount),
  );
  if (reissuedAs) {
    return (
      <Notice tone={valid ? 'warn' : 'bad'} title={title} text={t.alreadyReissued(reissuedAs)} />
    );
  }
  if (valid) return <Notice title={title} text={t.staysValid} />;
  return <Notice tone="warn" title={title} text={t.reissuingHint} />;
}
