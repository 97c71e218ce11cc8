import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import type { MailLink } from '../notices/link-mail';
import { useAddressPage } from './steps/address';
import { useArrivalPage } from './steps/arrival';
import { useCallback } from './steps/callback';
import { useInvoiceOffer } from './steps/from-invoice';
import { useLinkPage } from './steps/link';

/**
 * A buyer starts from an invoice, or arrives from the platform and gives an address. Either way they are
 * mailed a link, whose page leads to the platform. The shop's own site can hand out such a link too.
 */
export function useLinkingPages(
  pages: FastifyInstance,
  server: ServerContext,
  mailLink: MailLink,
): void {
  useInvoiceOffer(pages, server, mailLink);
  useArrivalPage(pages, server);
  useAddressPage(pages, server, mailLink);
  useLinkPage(pages, server);
  useCallback(pages, server);
}
