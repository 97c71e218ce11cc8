import { checkReplaceable } from '@einvoice/core/invoices/replacing';
import type { Context } from '../../context';
import { isRepeat, type Idempotency } from '../../idempotency/once';

/** Keeps a voided invoice from being issued again twice, as from two windows or two tills. */
export async function checkReplacing(
  { store }: Context,
  id: string,
  key: Pick<Idempotency, 'caller' | 'key'>,
): Promise<void> {
  const [[original], replacement] = await Promise.all([
    store.invoices.heads([id]),
    store.invoices.replacementOf(id),
  ]);
  // A repeat finds its own invoice here, and must be answered with it.
  if (replacement && (await isRepeat(store, key))) return;
  checkReplaceable(original && { ...original, replacement });
}
