import { SELLER_HEADER } from '@einvoice/core/api/seller';
import { notFound, Refusal } from '@einvoice/core/refusal';
import type { FastifyRequest } from 'fastify';
import { forAllSellers, onePerServer, type Context, type ServerContext } from '../context';
import type { Caller } from '../http/access';
import { TRUSTED_MS, type Admission } from './look-up';

interface Known {
  sellers: Promise<Context[]>;
  until: number;
}

const knownOf = onePerServer((): Known => ({ sellers: Promise.resolve([]), until: 0 }));

/** Makes a change to the sellers hold at once on this server. */
export function forgetSellers(server: ServerContext): void {
  knownOf(server).until = 0;
}

function recentSellers(server: ServerContext): Promise<Context[]> {
  const known = knownOf(server);
  if (performance.now() > known.until) {
    known.sellers = forAllSellers(server);
    known.until = performance.now() + TRUSTED_MS;
  }
  return known.sellers;
}

/** For a request that is about all the sellers that its key may see. */
export const visibleSellers = async (context: Context, caller: Caller): Promise<Context[]> =>
  caller.allSellers ? forAllSellers(context) : [context];

export const needsAllSellers = (): Refusal =>
  new Refusal('forbidden', 'This needs a key for all sellers.');

/** The seller that a request is about: its key's, or for a key for all, the one that it names. */
export async function chooseSeller(
  { headers, routeOptions }: FastifyRequest,
  { caller, context }: Admission,
): Promise<Context> {
  const named = headers[SELLER_HEADER];
  const { sellers: about } = routeOptions.config;
  if (!caller.allSellers) {
    if (about !== 'all' && (!named || named === context.seller.taxId)) return context;
    throw needsAllSellers();
  }
  if (about) return context;
  const sellers = await recentSellers(context);
  if (!named && sellers.length === 1) return context;
  if (!named)
    throw new Refusal('seller_required', "Send the seller's tax ID in the header X-Seller.");
  const chosen = sellers.find(({ seller }) => seller.taxId === named);
  if (!chosen) throw notFound('seller');
  return chosen;
}
