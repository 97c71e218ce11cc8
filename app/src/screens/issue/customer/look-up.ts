import type { Customer } from '@einvoice/core/api/customer';
import { useLayoutEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useCustomer } from '../../../queries/customers';
import { showNote, useFeedback } from '../feedback';
import { applyEdit, useSaleForm } from '../form';
import { useSending } from '../till';
import { followTaxId, taxIdOf } from './filling';

/** How long a submit waits to learn who the customer is. */
const PATIENCE_MS = 2_000;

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
    const edit = !sending && followTaxId(form.getValues(), customer);
    if (!edit) return;
    // An entry clears the note, but this one is not the cashier's.
    const { note } = useFeedback.getState();
    applyEdit(form, edit);
    showNote(note);
  }, [form, taxId, customer, sending]);
}

/**
 * While a look-up has no answer, gives a function that waits briefly for one and fills the form.
 * It resolves to false if none came, and the next submit then goes without.
 */
export function usePendingLookUp(): (() => Promise<boolean>) | undefined {
  const form = useSaleForm();
  const taxId = useWatch({ compute: taxIdOf });
  const { data, refetch } = useCustomer(taxId);
  const [givenUpOn, giveUpOn] = useState<string>();
  if (!taxId || data !== undefined || taxId === givenUpOn) return undefined;
  return async () => {
    const answer = await Promise.race([
      refetch({ cancelRefetch: false }),
      new Promise<null>((resolve) => setTimeout(() => resolve(null), PATIENCE_MS)),
    ]);
    const edit = followTaxId(form.getValues(), answer?.data);
    if (edit) applyEdit(form, edit);
    if (answer?.data === undefined) giveUpOn(taxId);
    return answer?.data !== undefined;
  };
}
