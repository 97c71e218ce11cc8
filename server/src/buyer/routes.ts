import type { Readable } from 'node:stream';
import { PROBLEM_STATUS } from '@einvoice/core/api/problem';
import type { PostalAddress } from '@einvoice/core/api/winner';
import { notFound, Refusal } from '@einvoice/core/refusal';
import { taiwanDateTime } from '@einvoice/core/time';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import Joi from 'joi';
import { agreeToOffer, declineOffer } from '../allowances/offers';
import type { Context, ServerContext } from '../context';
import { waitIfLong } from '../http/long-replies';
import { addressBody, text, uuid } from '../http/shapes';
import { fileReply } from '../proofs/file-reply';
import { buyersA4 } from '../proofs/paper';
import { saveAddress } from '../winners/posting';
import { sendPage } from './frame';
import { invoicePage } from './invoice-page';
import type { AddressEntry } from './prize';
import { openToken } from './token';

interface Link {
  Params: { token: string };
}

/** With the id of one of the invoice's allowances or offers. */
interface RefundLink {
  Params: { token: string; id: string };
}

export function useInvoicePages(pages: FastifyInstance, server: ServerContext): void {
  async function show(
    token: string,
    reply: FastifyReply,
    entry?: AddressEntry,
  ): Promise<FastifyReply> {
    const { context, invoiceId } = await openToken(server, token);
    await waitIfLong(reply, await context.store.invoices.bytes(invoiceId));
    return sendPage(server, reply, await invoicePage(context, invoiceId, entry));
  }

  async function sendA4(
    token: string,
    reply: FastifyReply,
    allowanceId?: string,
  ): Promise<Readable> {
    const { context, invoiceId } = await openToken(server, token);
    const { invoices, allowances } = context.store;
    const allowance = allowanceId && (await allowances.getHead(allowanceId));
    const isOwn = !allowance || (allowance.invoiceId === invoiceId && !allowance.versionId);
    if (!isOwn || (await invoices.getHead(invoiceId)).type !== 'B2B') throw notFound('A4 form');
    return fileReply(context, reply.type('application/pdf'), async () =>
      buyersA4(context, {
        invoice: await invoices.get(invoiceId),
        allowance: allowanceId ? await allowances.get(allowanceId) : undefined,
      }),
    );
  }

  const answering =
    (answer: (context: Context, id: string, consent: string) => Promise<unknown>) =>
    async ({ params: { token, id }, ip }: FastifyRequest<RefundLink>, reply: FastifyReply) => {
      const { context, invoiceId, path } = await openToken(server, token);
      if ((await context.store.offers.getHead(id)).invoiceId !== invoiceId) throw notFound('offer');
      await waitIfLong(reply, await context.store.invoices.bytes(invoiceId));
      const consent = `買方於發票網頁同意（${taiwanDateTime(context.clock())}，IP ${ip}）`;
      await answer(context, id, consent).catch((error: unknown) => {
        // The page says what has become of it.
        if (!(error instanceof Refusal && error.code === 'offer_closed')) throw error;
      });
      return reply.redirect(`${path}#${id}`, 303);
    };

  const withId = { schema: { params: Joi.object({ token: text, id: uuid }) } };

  pages.get<Link>('/:token', ({ params }, reply) => show(params.token, reply));
  pages.get<Link>('/:token/a4.pdf', ({ params }, reply) => sendA4(params.token, reply));
  pages.get<RefundLink>('/:token/allowances/:id/a4.pdf', withId, ({ params }, reply) =>
    sendA4(params.token, reply, params.id),
  );
  pages.post<RefundLink>('/:token/offers/:id/agree', withId, answering(agreeToOffer));
  pages.post<RefundLink>('/:token/offers/:id/decline', withId, answering(declineOffer));

  // At the page's own address, so that a form which comes back with errors can be opened again.
  pages.post<Link & { Body: PostalAddress }>(
    '/:token',
    { schema: { body: Joi.object(addressBody) } },
    async ({ params, body }, reply) => {
      const { context, invoiceId, path } = await openToken(server, params.token);
      try {
        await saveAddress(context, invoiceId, body, null);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        // If it is too late for an address, the page says why.
        const { errors = [] } = error.extras;
        return show(params.token, reply.status(PROBLEM_STATUS[error.code]), {
          typed: body,
          errors,
        });
      }
      return reply.redirect(path, 303);
    },
  );
}
