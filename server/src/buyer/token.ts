import { forSellerWithId, type Context, type ServerContext } from '../context';
import { invoiceIdIn } from '../invoices/buyer-link';

/** The one invoice that a link opens, and its seller's context. */
export async function openToken(
  server: ServerContext,
  token: string,
): Promise<{ context: Context; invoiceId: string }> {
  const invoiceId = invoiceIdIn(server, token);
  const { sellerId } = await server.store.allSellers.invoices.identify(invoiceId);
  return { context: await forSellerWithId(server, sellerId), invoiceId };
}
