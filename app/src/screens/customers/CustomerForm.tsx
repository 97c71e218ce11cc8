import type { Customer } from '@einvoice/core/api/customer';
import { acceptCustomer } from '@einvoice/core/customer';
import { joinEmails, MAX_EMAILS, splitEmails } from '@einvoice/core/invoices/buyer';
import { isTaxId } from '@einvoice/core/tax-id';
import { tidyCode } from '@einvoice/core/text';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { ConfirmButton } from '../../components/ConfirmButton';
import { resolverOf, useServerErrors } from '../../components/form/errors';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { useTexts } from '../../i18n';
import { terms } from '../../i18n/terms';
import { useCustomer, useDeleteCustomer, useSaveCustomer } from '../../queries/customers';
import {
  booleanOptions,
  Button,
  Card,
  ErrorNotice,
  FieldNote,
  Notice,
  Segmented,
  toast,
} from '../../ui';
import { texts } from './texts';

/** A customer as it is typed. */
type CustomerValues = Record<'taxId' | 'name' | 'emails' | 'address', string> &
  Pick<Customer, 'pricesIncludeTax'>;

const valuesOf = (customer: Partial<Customer> = {}): CustomerValues => ({
  taxId: customer.taxId ?? '',
  name: customer.name ?? '',
  emails: joinEmails(customer.emails ?? []),
  address: customer.address ?? '',
  pricesIncludeTax: customer.pricesIncludeTax ?? false,
});

const resolver = resolverOf(({ taxId, name, emails, address, pricesIncludeTax }: CustomerValues) =>
  acceptCustomer(taxId, {
    name: name.trim(),
    emails: splitEmails(emails),
    address: address.trim(),
    pricesIncludeTax,
  }),
);

/** Without a customer, it adds one. */
export function CustomerForm({ customer }: { customer?: Customer }): ReactNode {
  const t = useTexts(texts);
  const term = useTexts(terms);
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues: valuesOf(customer),
    resolver,
  });
  const basis = useController({ control, name: 'pricesIncludeTax' }).field;
  const taxId = tidyCode(useWatch({ control, name: 'taxId' }));
  const [finished, setFinished] = useState(false);
  const other = useCustomer(
    isTaxId(taxId) && taxId !== customer?.taxId && !finished ? taxId : null,
  ).data;

  function finish(message: string): void {
    toast(message);
    setFinished(true);
  }
  const deleteCustomer = useDeleteCustomer();
  const save = useSaveCustomer(customer?.taxId, () => finish(t.saved));
  const failure = useServerErrors(setError, save.error);
  const submit = (): Promise<void> => handleSubmit((checked) => save.run(checked))();
  const before = (next: keyof CustomerValues) =>
    ({ control, enterKeyHint: 'next', onSubmitEditing: () => setFocus(next) }) as const;

  const deleteButton = customer && (
    <ConfirmButton
      kind="plain"
      destructive
      label={t.delete}
      question={{
        title: t.deleteTitle(customer.name ?? customer.taxId),
        text: t.deleteText,
        destructive: true,
      }}
      onConfirm={() => deleteCustomer(customer.taxId).then(() => finish(t.deleted))}
    />
  );
  const footer = (
    <>
      <ErrorNotice error={failure} />
      <Button kind="main" label={t.save} busy={save.busy} onPress={submit} />
    </>
  );

  return (
    <FormScreen
      role="cashier"
      title={customer ? t.edit : t.add}
      unsaved={formState.isDirty}
      finished={finished}
      actions={deleteButton}
      footer={footer}
    >
      <Card>
        <FormField
          {...before('name')}
          name="taxId"
          label={t.taxId}
          keypad="digits"
          autoFocus={!customer}
          causes={{ invalid_format: t.eightDigits, duplicate: t.known }}
        />
        {other && !formState.errors.taxId && (
          <Notice tone="warn" title={t.known} text={other.name ?? undefined} />
        )}
        <FormField {...before('emails')} name="name" label={t.name} />
        <FormField
          {...before('address')}
          name="emails"
          label={t.emails}
          keypad="email"
          hint={t.emailsHint(MAX_EMAILS)}
          causes={{ invalid_format: t.emailsFormat(MAX_EMAILS) }}
        />
        <FormField control={control} name="address" label={t.address} onSubmitEditing={submit} />
        <Segmented
          label={term.pricesIncludeTax}
          options={booleanOptions(term.priceBasis)}
          value={basis.value}
          onChange={basis.onChange}
        />
        <FieldNote hint={t.note} />
      </Card>
    </FormScreen>
  );
}
