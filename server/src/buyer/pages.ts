import { Refusal } from '@einvoice/core/refusal';
import { MINUTE } from '@einvoice/core/time';
import formBody from '@fastify/formbody';
import type { FastifyError, FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { unknownRoute } from '../http/app';
import { useLoadLimit } from '../http/load-limit';
import { BUYER_PREFIX, TOKEN_LENGTH } from '../invoices/buyer-link';
import { useLinkingPages } from '../linking/pages';
import { SECRET_LENGTH } from '../linking/tokens';
import type { MailLink } from '../notices/link-mail';
import { sendErrorPage } from './error-page';
import { contentPolicy } from './frame';
import { usePrintPages } from './prints';
import { useInvoicePages } from './routes';

const REQUESTS_PER_MINUTE = 60;
const MAX_FORM_BYTES = 16_384;

// A page's address is all that guards it, so no cache, search engine or other site may learn it.
const HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': contentPolicy(),
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex, nofollow',
};

// A link that is pasted into a chat often gets a full stop or the next word stuck to its end.
const LINK_WITH_TAIL = RegExp(
  `^(${BUYER_PREFIX}/(?:[\\da-f]{${TOKEN_LENGTH}}|linking/links/[\\da-f]{${SECRET_LENGTH}}))(?!$|[?]|/\\w)`,
  'i',
);

/** Drops such a tail, or a slash after the linking page's address. */
const tidyUrl = (url: string): string =>
  LINK_WITH_TAIL.exec(url)?.[1] ?? url.replace(/(?<=^[^?]*\/linking)\/(?=\?|$)/, '');

/** The pages that take no key. Mail scanners follow links, so only a POST may change anything. */
export async function useBuyerPages(
  app: FastifyInstance,
  server: ServerContext,
  mailLink?: MailLink,
): Promise<void> {
  const { publicUrl } = server.settings;
  const count = app.createRateLimit({ max: REQUESTS_PER_MINUTE, timeWindow: MINUTE });

  await app.register(
    async (pages) => {
      pages.addHook('onRequest', async (request, reply) => {
        reply.headers(HEADERS);
        const limit = await count(request);
        if (limit.isAllowed || !limit.isExceeded) return;
        reply.header('retry-after', limit.ttlInSeconds);
        throw new Refusal('rate_limited', 'Too many requests have come from this address.');
      });
      pages.addHook('onRequest', async ({ url }, reply) => {
        const tidy = tidyUrl(url);
        if (tidy !== url) return reply.redirect(tidy, 307);
      });
      useLoadLimit(pages);
      pages.setErrorHandler<FastifyError>((...failure) => sendErrorPage(server, ...failure));
      pages.removeAllContentTypeParsers();
      await pages.register(formBody, { bodyLimit: MAX_FORM_BYTES });

      usePrintPages(pages, server);
      if (publicUrl) useInvoicePages(pages, server);
      if (publicUrl && mailLink) useLinkingPages(pages, server, mailLink);
      // Or the app would answer here, at an address that is open to the world.
      pages.all('/*', unknownRoute);
    },
    { prefix: BUYER_PREFIX },
  );
}
