import { notFound } from '@einvoice/core/refusal';
import { forSellerWithId, type Context, type ServerContext } from '../context';
import { buyerPath, readToken } from '../invoices/buyer-link';

/** The one invoice that a link opens, with its seller's context and its page's path. */
export async function openToken(
  server: ServerContext,
  token: string,
): Promise<{ context: Context; invoiceId: string; path: string }> {
  const link = readToken(server, token);
  const { sellerId, linkVersion } = await server.store.allSellers.invoices.identify(link.id);
  if (linkVersion !== link.linkVersion) throw notFound('invoice');
  return {
    context: await forSellerWithId(server, sellerId),
    invoiceId: link.id,
    path: buyerPath(server, link),
  };
}
