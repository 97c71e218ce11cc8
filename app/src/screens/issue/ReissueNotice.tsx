import type { Invoice } from '@einvoice/core/api/invoice';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { shallow } from 'zustand/shallow';
import { useTexts } from '../../i18n';
import { formatMoney, Notice, Stack, Text } from '../../ui';
import { detailsOf, isCorrectedSince } from './customer/filling';
import { useKnownCustomer } from './customer/look-up';
import { buyerDetailsOf, type SaleValues } from './values';
import { texts } from './texts';
import { useTill } from './till';

/** A member without an ID is known by their address, so a corrected one means another carrier. */
function changeOfMember({ carrierType, memberId, events }: Invoice): string | null | undefined {
  if (carrierType !== 'member' || memberId) return null;
  return events.find(({ subject, note }) => subject === 'mail' && note?.includes('→'))?.note;
}

/** Keeps a reissue from being taken for the next customer's sale, or from being made twice. */
export function ReissueNotice({ original }: { original: Invoice }): ReactNode {
  const t = useTexts(texts);
  const valid = original.status === 'issued';
  // A repeat of a valid invoice is another sale, and does not replace it once it is voided.
  const repeatedAs = useTill((till) => till.lastCopies[original.id]);
  const reissuedAs = valid ? repeatedAs : original.replacement?.number;
  const title = (valid ? t.repeating : t.reissuing)(
    original.number,
    formatMoney(original.totalAmount),
  );
  const remark = useWatch<SaleValues, 'remark'>({ name: 'remark' });
  const name = useWatch({
    compute: ({ type, consumerName }: SaleValues) =>
      type === 'B2C' && consumerName === original.buyerName && consumerName,
  });
  const customer = useKnownCustomer();
  const corrected =
    customer?.taxId === original.buyerTaxId &&
    isCorrectedSince(customer, original.issuedAt) &&
    !shallow(detailsOf(customer), buyerDetailsOf(original));
  const copied = remark === original.remark;
  const change = changeOfMember(original);
  // Their fields may be out of view.
  const toCheck = (corrected || copied || change || name) && (
    <Stack gap="xs" grow>
      {corrected && <Text bold>{t.customerCorrected}</Text>}
      {change ? <Text bold>{t.memberChanged(change)}</Text> : null}
      {name ? <Text bold>{t.nameCopied(name)}</Text> : null}
      {copied && <Text bold>{t.remarkCopied(remark)}</Text>}
    </Stack>
  );

  if (reissuedAs) {
    return (
      <Notice tone={valid ? 'warn' : 'bad'} title={title} text={t.alreadyReissued(reissuedAs)}>
        {toCheck}
      </Notice>
    );
  }
  return (
    <Notice
      tone={valid ? 'plain' : 'warn'}
      title={title}
      text={valid ? t.staysValid : t.reissuingHint}
    >
      {toCheck}
    </Notice>
  );
}
