import type { ImportConfirmation, ImportState, ImportSummary } from '../api/import';
import type { ImportChoices } from '../api/order-file';
import { Refusal } from '../refusal';

/** The states in which each step can be taken. */
const STEPS = {
  'read again': ['reading', 'needs_input', 'previewed'],
  confirmed: ['previewed'],
  stopped: ['issuing'],
  discarded: ['reading', 'needs_input', 'previewed', 'failed'],
  exported: ['previewed', 'issuing', 'done'],
} satisfies Record<string, ImportState[]>;

export function checkStep({ state }: Pick<ImportSummary, 'state'>, step: keyof typeof STEPS): void {
  if (STEPS[step].some((allowed) => allowed === state)) return;
  throw new Refusal('import_not_ready', `An import whose state is "${state}" cannot be ${step}.`);
}

/** Other columns may bring other amounts, so those are asked about again. */
export const choicesAfter = (before: ImportChoices, given: ImportChoices): ImportChoices =>
  given.columns ? given : { ...before, ...given };

/** False if it has been confirmed already. Refuses if the preview is no longer as it was `shown`. */
export function takesConfirmation(
  before: Pick<ImportSummary, 'state' | 'confirmedBy' | 'stopped' | 'ready' | 'totalAmount'>,
  shown: ImportConfirmation,
): boolean {
  if (before.confirmedBy && !before.stopped) return false;
  checkStep(before, 'confirmed');
  const { ready = before.ready, totalAmount = before.totalAmount } = shown;
  if (ready === before.ready && totalAmount === before.totalAmount) return true;
  throw new Refusal('import_not_ready', 'The preview has another count or total now.');
}
