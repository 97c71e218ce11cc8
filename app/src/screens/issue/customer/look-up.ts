import type { Customer } from '@einvoice/core/api/customer';
import { useLayoutEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useCustomer } from '../../../queries/customers';
import { applyEdit, useSaleForm } from '../form';
import { useSending } from '../till';
import { taxIdOf, withCustomer, withoutCustomer } from './filling';

/** The customer whose tax ID is on the form. If the look-up fails, the sale goes on without. */
export const useKnownCustomer = (): Customer | undefined =>
  useCustomer(useWatch({ compute: taxIdOf })).data ?? undefined;

/** Keeps the buyer's details in step with the tax ID. */
export function useCustomerFilling(): void {
  const form = useSaleForm();
  const taxId = useWatch({ compute: taxIdOf });
  const customer = useKnownCustomer();
  const sending = useSending();

  // Before the next key or tap, which could submit one company's details under another's tax ID.
  useLayoutEffect(() => {
    if (sending) return;
    const filled = form.getValues('filled');
    if (filled?.taxId === taxId) return;
    if (filled) applyEdit(form, withoutCustomer(form.getValues()));
    if (customer) applyEdit(form, withCustomer(form.getValues(), customer));
  }, [form, taxId, customer, sending]);
}
