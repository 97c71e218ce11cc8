import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import type { MailLink } from '../notices/link-mail';

export function useLinkingPages(
  pages: FastifyInstance,
  server: ServerContext,
  mailLink: MailLink,
): void {
  void [pages, server, mailLink];
}
