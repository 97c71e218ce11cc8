import type { Context } from '../context';
import { noteChange } from '../filing/filing';
import type { Tables } from '../store/store';

// The period's figures and form 401 come from tallies, which triggers keep. Whatever passes the
// triggers by, such as a partial restore or a repair by hand, leaves them wrong.

export const talliesAgree = async (store: Tables, period: string): Promise<boolean> =>
  (await store.invoiceTallies.differences(period)).length === 0 &&
  (await store.allowanceTallies.differences(period)).length === 0;

/**
 * Makes the period's tallies agree with its invoices and allowances, and says whether they did not.
 * It adds the differences rather than starting afresh, so sales can go on beside it.
 */
export const rebuildTallies = ({ store, clock }: Context, period: string): Promise<boolean> =>
  store.transaction(async (trx) => {
    // Two at once would each add the same differences.
    await trx.lock('tallies');
    const invoices = await trx.invoiceTallies.differences(period);
    const allowances = await trx.allowanceTallies.differences(period);
    if (invoices.length + allowances.length === 0) return false;
    await noteChange(trx, period, clock());
    await trx.invoiceTallies.add(invoices);
    await trx.allowanceTallies.add(allowances);
    return true;
  });
