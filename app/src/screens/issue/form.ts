import type { FieldCode, FieldError } from '@einvoice/core/api/problem';
import { previewSale, type SaleRules } from '@einvoice/core/invoices/sale';
import { startTransition, useLayoutEffect, useReducer } from 'react';
import {
  set,
  useFormContext,
  type FieldErrors,
  type FieldPath,
  type Resolver,
  type UseControllerReturn,
  type UseFormReturn,
} from 'react-hook-form';
import { useHealth } from '../../state';
import { requestOf, type Draft } from './draft';
import type { Edit } from './edits';

export type SaleForm = UseFormReturn<Draft>;

export const useSaleForm = (): SaleForm => useFormContext<Draft>();

export const useSaleRules = (): SaleRules => useHealth().features;

/** For sums. Unlike `useWatch`, it lets a key show before anything is worked out from it. */
export function useDraftAfterKey(name?: FieldPath<Draft>): Draft {
  const { subscribe, getValues } = useSaleForm();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useLayoutEffect(
    () => subscribe({ name, formState: { values: true }, callback: () => startTransition(redraw) }),
    [subscribe, name],
  );
  return getValues();
}

// react-hook-form keeps an error about a whole list under its `root`.
const pathOf = (field: string): FieldPath<Draft> =>
  (field === 'items' ? 'items.root' : field) as FieldPath<Draft>;

export const saleResolver =
  (rules: SaleRules): Resolver<Draft> =>
  (values) => {
    const faults = previewSale(requestOf(values), rules).errors;
    if (faults.length === 0) return { values, errors: {} };
    const errors: FieldErrors<Draft> = {};
    for (const { field, code } of faults) set(errors, pathOf(field), { type: code });
    return { values: {}, errors };
  };

export function showFaults(form: SaleForm, faults: FieldError[]): void {
  for (const { field, code } of faults) {
    form.setError(pathOf(field), { type: code }, { shouldFocus: true });
  }
}

export function applyEdit(form: SaleForm, edit: Edit): void {
  for (const [name, value] of Object.entries(edit)) {
    form.setValue(name as keyof Draft, value, { shouldValidate: true });
  }
}

/** A field is not blamed for being empty, or half typed, while the cashier is still at work. */
export function shownFault({
  fieldState: { error, isTouched },
  formState: { isSubmitted },
}: Omit<UseControllerReturn<Draft>, 'field'>): FieldCode | undefined {
  const code = error?.type as FieldCode | undefined;
  const halfTyped = !isTouched && (code === 'invalid_format' || code === 'too_small');
  return !isSubmitted && (code === 'required' || halfTyped) ? undefined : code;
}
