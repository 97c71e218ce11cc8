import { acceptOutsideSale, previewOutsideSale } from '@einvoice/core/allowances/outside/sale';
import type { OutsideSale } from '@einvoice/core/api/outside-invoice';
import { useEffect } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { resolverOf } from '../../../components/form/errors';
import { useHealth } from '../../../queries/health';
import { valuesOf, requestOf, type OutsideValues } from './values';

/** The outside invoice that is being typed, and what the server's rules make of it so far. */
export function useInvoiceForm(): ReturnType<typeof previewOutsideSale> & {
  form: UseFormReturn<OutsideValues, unknown, OutsideSale>;
} {
  const { serverTime } = useHealth();
  const form = useForm({
    defaultValues: valuesOf(),
    resolver: resolverOf((values: OutsideValues) =>
      acceptOutsideSale(requestOf(values), serverTime, ''),
    ),
  });
  const { control, trigger, formState } = form;
  const { isSubmitted } = formState;
  const request = useWatch({ control, compute: requestOf });
  // One field can mend another's error, as a price does the total's.
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [isSubmitted, trigger, request]);
  return { form, ...previewOutsideSale(request, serverTime) };
}
