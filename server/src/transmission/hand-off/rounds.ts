import { forSeller, type Context, type ServerContext } from '../../context';
import { giveWayToSales } from '../../invoices/issuing/rush';
import type { Pass } from '../../scheduler/job';
import type { SellerRow } from '../../store/sellers';

/**
 * Sellers take turns, a chunk each, so that no backlog holds up another seller's sales. `turn` says
 * whether its seller has more. One whose turn fails is left for the next pass.
 */
export async function inRounds(
  server: ServerContext,
  sellers: SellerRow[],
  { signal }: Pass,
  turn: (context: Context) => Promise<boolean>,
): Promise<void> {
  const failures = new Map<number, unknown>();
  let turns = 0;
  for (;;) {
    let more = false;
    for (const seller of sellers.filter(({ id }) => !failures.has(id))) {
      if (turns++ > 0) await giveWayToSales(server);
      try {
        if (await turn(forSeller(server, seller))) more = true;
      } catch (error) {
        failures.set(seller.id, error);
      }
      if (signal.aborted) break;
    }
    if (!more || signal.aborted) break;
    sellers = await server.store.allSellers.busy.sending();
  }
  if (failures.size > 0) throw [...failures.values()][0];
}
