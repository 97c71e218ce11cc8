import { previewSale, type SaleRules } from '@einvoice/core/invoices/sale';
import { createContext, startTransition, use, useLayoutEffect, useReducer, useState } from 'react';
import {
  set,
  useForm,
  useFormContext,
  type FieldErrors,
  type FieldPath,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { useShortcut } from '../../keyboard/keys';
import { useHealth } from '../../queries/health';
import { requestOf, type SaleValues, type Edit } from './values';
import { showSale, stillRefused } from './feedback';
import { useTillStore } from './till';

export type SaleForm = UseFormReturn<SaleValues>;

export const FIRST_PRICE = 'items.0.unitPrice';

export const useSaleForm = (): SaleForm => useFormContext<SaleValues>();

/** For a form whose rules are not simply the seller's. */
export const OwnSaleRules = createContext<SaleRules | null>(null);

export function useSaleRules(): SaleRules {
  const { features } = useHealth();
  return use(OwnSaleRules) ?? features;
}

export function useNewSaleForm(opening: () => SaleValues): SaleForm {
  const [defaultValues] = useState(opening);
  return useForm({ defaultValues, mode: 'all', resolver: saleResolver(useSaleRules()) });
}

/** For sums. Unlike `useWatch`, it redraws only after the typed character has shown. */
export function useValuesAfterKey(name?: FieldPath<SaleValues>): SaleValues {
  const { subscribe, getValues } = useSaleForm();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useLayoutEffect(
    () => subscribe({ name, formState: { values: true }, callback: () => startTransition(redraw) }),
    [subscribe, name],
  );
  return getValues();
}

// react-hook-form keeps an error about a whole list under its `root`.
const pathOf = (field: string): FieldPath<SaleValues> =>
  (field === 'items' ? 'items.root' : field) as FieldPath<SaleValues>;

/** The sale as it stands, with all that is known to be wrong with it. */
export function previewOf(values: SaleValues, rules: SaleRules): ReturnType<typeof previewSale> {
  const request = requestOf(values);
  const preview = previewSale(request, rules);
  const errors = [...preview.errors, ...stillRefused(request)].map((error) =>
    values.type === 'B2C' && error.field === 'buyerName'
      ? { ...error, field: 'consumerName' }
      : error,
  );
  return { ...preview, errors };
}

const saleResolver =
  (rules: SaleRules): Resolver<SaleValues> =>
  (values) => {
    const { errors } = previewOf(values, rules);
    if (errors.length === 0) return { values, errors: {} };
    const byField: FieldErrors<SaleValues> = {};
    for (const { field, code } of errors) set(byField, pathOf(field), { type: code });
    return { values: {}, errors: byField };
  };

export function applyEdit(form: SaleForm, edit: Edit): void {
  for (const [name, value] of Object.entries(edit)) form.setValue(name as keyof SaleValues, value);
  // A choice can mend or spoil fields other than its own.
  void form.trigger();
}

/** A shortcut that changes the sale, and so rests while it is being sent. */
export function useEntryShortcut(combination: string, action: () => void): void {
  const till = useTillStore();
  useShortcut(combination, () => {
    if (till.getState().sending) return;
    showSale(true);
    action();
  });
}
