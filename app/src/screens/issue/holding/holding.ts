import type { DraftRequest } from '@einvoice/core/api/draft';
import { fieldErrors, isDefinite } from '../../../backend/errors';
import { useTexts } from '../../../i18n';
import { useAction, type Action } from '../../../queries/action';
import { useHolds } from '../../../queries/holds';
import { shownScope, useScope } from '../../../state/session';
import { formatMoney, toast } from '../../../ui';
import { showRefusal } from '../feedback';
import { clearForm, NEW_SALE, useTillStore } from '../till';
import { holdTexts } from './texts';

interface Holding extends Action<DraftRequest> {
  /** Gives up on learning what became of it. The form is cleared, since its sale may be a draft. */
  letGo: () => Promise<void>;
}

/**
 * Holds the new sale as a draft. Until the server has answered, the form takes no entries and cannot be
 * submitted, since a sale that is both held and submitted would get two invoices.
 */
export function useHolding(onFormFault?: () => void): Holding {
  const t = useTexts(holdTexts);
  const till = useTillStore();
  const scope = useScope();
  const { hold, endDoubt } = useHolds();

  async function release(): Promise<void> {
    await endDoubt();
    till.setState({ holding: undefined, sending: false });
  }

  async function letGo(): Promise<void> {
    const { holding } = till.getState();
    await release();
    if (holding) clearForm(till, NEW_SALE);
  }

  const action = useAction(async (request: DraftRequest, key) => {
    const earlier = till.getState().holding;
    const holding = earlier ?? { request, key };
    till.setState({ holding, sending: true });
    const draft = await hold(holding.request, holding.key).catch(async (error: unknown) => {
      // A refusal answers this try, and says nothing about an earlier one.
      if (earlier || !isDefinite(error)) throw error;
      await release();
      const faults = fieldErrors(error).filter(({ field }) => field !== 'issueAt');
      if (faults.length > 0) onFormFault?.();
      if (scope === shownScope()) showRefusal(faults, request);
      throw error;
    });
    // Otherwise the cashier has let it go, and the form has the next sale.
    if (till.getState().holding === holding) await letGo();
    const isSecond = draft.warnings.includes('order_already_invoiced');
    toast(isSecond ? t.heldButInvoiced : t.held(formatMoney(draft.totalAmount)));
  });
  return { ...action, letGo };
}
