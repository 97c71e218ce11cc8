import type { Sale } from '@einvoice/core/api/invoice';
import { MAX_EMAILS } from '@einvoice/core/invoices/buyer';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTexts } from '../../../i18n';
import { useCustomer } from '../../../queries/customers';
import { Button, Notice } from '../../../ui';
import { AddressField, hasFilledAddress } from '../AddressField';
import { buyerDetailsOf, type BuyerDetails } from '../values';
import { EmailField } from '../EmailField';
import { applyEdit, useValuesAfterKey, useSaleForm } from '../form';
import { texts } from '../texts';
import { missingDetails, newerDetails, taxIdOf } from './filling';
import { NameField } from './NameField';

/** All that a tax ID fills in stands right under it. */
export function CustomerFields({
  replaced,
  onDone,
}: {
  replaced?: Sale;
  onDone: () => void;
}): ReactNode {
  const t = useTexts(texts);
  const taxId = useWatch({ compute: taxIdOf });
  const showsAddress = useWatch({ compute: hasFilledAddress });
  return (
    <>
      {taxId && <OtherDetails taxId={taxId} replaced={replaced} />}
      <NameField onDone={onDone} />
      <EmailField format={t.severalEmails(MAX_EMAILS)} onDone={onDone} />
      {showsAddress && <AddressField onDone={onDone} />}
    </>
  );
}

/**
 * Offers details that only the cashier can judge. An invoice that is issued again may be for another
 * department, and a replaced one may have had the wrong company or only the wrong tax ID.
 */
function OtherDetails({ taxId, replaced }: { taxId: string; replaced?: Sale }): ReactNode {
  const t = useTexts(texts);
  const form = useSaleForm();
  const values = useValuesAfterKey();
  const { data: customer, isFetched } = useCustomer(taxId);

  function offer(title: string, label: string, details: Partial<BuyerDetails>): ReactNode {
    const text = Object.values(details).join('\n');
    if (!text) return null;
    const edit = { ...details, filled: { ...values.filled, taxId, ...details } };
    return (
      <Notice tone="warn" title={title} text={text}>
        <Button label={label} onPress={() => applyEdit(form, edit)} />
      </Notice>
    );
  }

  if (customer)
    return offer(t.savedDetailsDiffer, t.useSavedDetails, newerDetails(values, customer));
  if (!isFetched || !replaced || [null, taxId].includes(replaced.buyerTaxId)) return null;
  return offer(t.sameBuyer, t.keepDetails, missingDetails(values, buyerDetailsOf(replaced)));
}
