import type { InvoiceRequest } from '@einvoice/core/api/invoice';
import type { FieldCode, FieldError } from '@einvoice/core/api/problem';
import { get, type ControllerFieldState } from 'react-hook-form';
import { create } from 'zustand';

/** A submit that errors have stopped, with the field to go to. */
export interface Stop {
  field: string | undefined;
}

/** What the open form has to tell the cashier. */
interface Feedback {
  /** Until the errors are mended. */
  stopped?: Stop;
  /** What only the server could find wrong, and the request that it found it in. */
  refused?: { errors: FieldError[]; request: InvoiceRequest };
  /** What became of a scanned code, a carrier or the total. The next entry clears it. */
  note?: { text: string; hint?: string };
  /** Whether a submit has stopped for the sale's unknown codes. */
  stoppedForCodes?: boolean;
  /** The product that was added last, whose line is brought into view, and the search at that time. */
  added?: { name: string; search: string };
  /** When it changes, the focused field is brought back into view. */
  checkoutHeight?: number;
  /** When it changes, the menu's search takes the focus, in time for the key that is going down. */
  searchCue?: object;
  /** On a phone, whether the sale covers the menu. */
  saleInFront?: boolean;
}

export const useFeedback = create<Feedback>(() => ({}));

export const clearFeedback = (): void => useFeedback.setState({}, true);

export function showNote(note: Feedback['note']): void {
  if (note !== useFeedback.getState().note) useFeedback.setState({ note });
}

export const showSale = (saleInFront: boolean): void => useFeedback.setState({ saleInFront });

export const goToSearch = (): void => useFeedback.setState({ searchCue: {} });

export function showErrors(errors: FieldError[]): void {
  // The lines are at the top of the form. An error in their sum has no field.
  const first =
    errors.find(({ field }) => field.startsWith('items.')) ??
    errors.find(({ field }) => field !== 'items');
  useFeedback.setState({ stopped: { field: first?.field }, note: undefined, saleInFront: true });
}

export function showRefusal(errors: FieldError[], request: InvoiceRequest): void {
  if (errors.length === 0) return;
  useFeedback.setState({ refused: { errors, request } });
  showErrors(errors);
}

/** The server's errors whose fields have not been changed since. */
export function stillRefused(request: InvoiceRequest): FieldError[] {
  const { refused } = useFeedback.getState();
  if (!refused) return [];
  return refused.errors.filter(
    ({ field }) =>
      JSON.stringify(get(request, field)) === JSON.stringify(get(refused.request, field)),
  );
}

/** The last submit, if it was stopped at one of these fields, which must then be unfolded. */
export const useStoppedAt = (fields: RegExp): Stop | undefined =>
  useFeedback(({ stopped }) => (fields.test(stopped?.field ?? '') ? stopped : undefined));

/** A field is not blamed for being empty, or half typed, while the cashier is still at work. */
export function useShownError({ error, isTouched }: ControllerFieldState): FieldCode | undefined {
  const stopped = useFeedback((feedback) => Boolean(feedback.stopped));
  const code = error?.type as FieldCode | undefined;
  const halfTyped = !isTouched && (code === 'invalid_format' || code === 'too_small');
  return !stopped && (code === 'required' || halfTyped) ? undefined : code;
}
