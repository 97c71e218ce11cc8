import type { InvoiceRequest } from '@einvoice/core/api/invoice';
import type { FieldCode, FieldError } from '@einvoice/core/api/problem';
import { get, type ControllerFieldState } from 'react-hook-form';
import { create } from 'zustand';

/** A submit that faults have stopped, with the field to go to. */
export interface Stop {
  field: string | undefined;
}

/** What the open form has to tell the cashier. */
interface Feedback {
  /** Until the faults are mended. */
  stopped?: Stop;
  /** What only the server could find wrong, and the request that it found it in. */
  refused?: { faults: FieldError[]; request: InvoiceRequest };
  /** What became of a scanned code or a carrier. The next entry clears it. */
  note?: { text: string; hint?: string };
}

export const useFeedback = create<Feedback>(() => ({}));

export const clearFeedback = (): void => useFeedback.setState({}, true);

export function showNote(note: Feedback['note']): void {
  if (note !== useFeedback.getState().note) useFeedback.setState({ note });
}

export function showFaults(faults: FieldError[]): void {
  // The lines are at the top of the form. A fault in their sum has no field.
  const first =
    faults.find(({ field }) => field.startsWith('items.')) ??
    faults.find(({ field }) => field !== 'items');
  useFeedback.setState({ stopped: { field: first?.field }, note: undefined });
}

export function showRefusal(faults: FieldError[], request: InvoiceRequest): void {
  if (faults.length === 0) return;
  useFeedback.setState({ refused: { faults, request } });
  showFaults(faults);
}

/** The server's faults whose fields have not been changed since. */
export function stillRefused(request: InvoiceRequest): FieldError[] {
  const { refused } = useFeedback.getState();
  if (!refused) return [];
  return refused.faults.filter(
    ({ field }) =>
      JSON.stringify(get(request, field)) === JSON.stringify(get(refused.request, field)),
  );
}

/** A field is not blamed for being empty, or half typed, while the cashier is still at work. */
export function useShownFault({ error, isTouched }: ControllerFieldState): FieldCode | undefined {
  const stopped = useFeedback((feedback) => Boolean(feedback.stopped));
  const code = error?.type as FieldCode | undefined;
  const halfTyped = !isTouched && (code === 'invalid_format' || code === 'too_small');
  return !stopped && (code === 'required' || halfTyped) ? undefined : code;
}
