import type { Customer } from '@einvoice/core/api/customer';
import { MAX_EMAILS } from '@einvoice/core/invoices/buyer';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTexts } from '../../../i18n';
import { terms } from '../../../i18n/terms';
import { Button, Notice } from '../../../ui';
import { AddressField, hasFilledAddress } from '../AddressField';
import { EmailField } from '../EmailField';
import { SaleField } from '../fields';
import { applyEdit, useDraftAfterKey, useSaleForm } from '../form';
import { texts } from '../texts';
import { CustomerMatches } from './CustomerMatches';
import { newerDetails } from './filling';
import { useKnownCustomer } from './look-up';

/** All that a tax ID fills in stands right under it. */
export function CustomerFields({ onDone }: { onDone: () => void }): ReactNode {
  const t = useTexts(texts);
  const term = useTexts(terms);
  const customer = useKnownCustomer();
  const showsAddress = useWatch({ compute: hasFilledAddress });
  return (
    <>
      <SaleField
        name="buyerName"
        label={term.buyerName}
        placeholder={t.findsCustomers}
        onSubmitEditing={onDone}
      />
      <CustomerMatches />
      <EmailField format={t.severalEmails(MAX_EMAILS)} onDone={onDone} />
      {showsAddress && <AddressField onDone={onDone} />}
      {customer && <NewerDetails customer={customer} />}
    </>
  );
}

/** An invoice that is issued again may be for another department, so the cashier decides. */
function NewerDetails({ customer }: { customer: Customer }): ReactNode {
  const t = useTexts(texts);
  const form = useSaleForm();
  const draft = useDraftAfterKey();
  const newer = newerDetails(draft, customer);
  const text = Object.values(newer).join('\n');
  if (!text || draft.filled?.taxId !== customer.taxId) return null;
  const edit = { ...newer, filled: { ...draft.filled, ...newer } };
  return (
    <Notice tone="warn" title={t.savedDetailsDiffer} text={text}>
      <Button label={t.useSavedDetails} onPress={() => applyEdit(form, edit)} />
    </Notice>
  );
}
