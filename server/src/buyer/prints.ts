import { isOwnPrint } from '@einvoice/core/invoices/prints';
import { notFound } from '@einvoice/core/refusal';
import type { FastifyInstance } from 'fastify';
import { forSellerWithId, type Context, type ServerContext } from '../context';
import { html } from '../html/html';
import { BUYER_PREFIX, unwrapToken, uuidAt, wrapToken } from '../invoices/buyer-link';
import { invoiceFacts, totalFacts } from '../notices/facts';
import { fileReply } from '../proofs/file-reply';
import { paperOf } from '../proofs/paper';
import type { PrintRecord } from '../proofs/prints';
import { subjectOf } from '../proofs/subject';
import type { InvoiceHead } from '../store/invoices/columns';
import { sellerAsIssued } from '../store/sellers';
import { sendPage } from './frame';
import { factList, linkButton, notice } from './parts';

/** Lets a browser with no key draw one recorded print, for the hour in which its key could. */
interface Ticket {
  invoiceId: string;
  printId: string;
  /** The invoice's. After a correction, it may be another buyer's. */
  version: number;
  isA4: boolean;
  /** Titled as a reprint even if it is the first that we know of. */
  isReprint: boolean;
}

const TICKET_LENGTH = 96;
const PATH = '/prints';

export function printPath(server: ServerContext, ticket: Ticket): string {
  const { invoiceId, printId, version, isA4, isReprint } = ticket;
  const rest = (version << 2) | (Number(isA4) << 1) | Number(isReprint);
  return `${BUYER_PREFIX}${PATH}/${wrapToken(server, invoiceId, printId, rest)}`;
}

function readTicket(server: ServerContext, token: string): Ticket {
  const plain = unwrapToken(server, token, TICKET_LENGTH);
  const rest = Number(plain.readBigUInt64BE(32));
  return {
    invoiceId: uuidAt(plain, 0),
    printId: uuidAt(plain, 16),
    version: rest >> 2,
    isA4: Boolean(rest & 2),
    isReprint: Boolean(rest & 1),
  };
}

async function openTicket(
  server: ServerContext,
  token: string,
): Promise<{ context: Context; invoice: InvoiceHead; print: PrintRecord; isA4: boolean }> {
  const { invoiceId, printId, version, isA4, isReprint } = readTicket(server, token);
  const { sellerId } = await server.store.allSellers.invoices.identify(invoiceId);
  const context = await forSellerWithId(server, sellerId);
  const invoice = await context.store.invoices.getHead(invoiceId);
  const print = await context.store.prints.get(invoiceId, printId);
  const isFresh = isOwnPrint(print, print.printedBy ?? '', server.clock());
  if (!isFresh || print.state === 'cancelled' || invoice.version !== version)
    throw notFound('print');
  return { context, invoice, print: isReprint ? { ...print, copy: 'reprint' } : print, isA4 };
}

interface Link {
  Params: { ticket: string };
}

export function usePrintPages(pages: FastifyInstance, server: ServerContext): void {
  pages.get<Link>(`${PATH}/:ticket`, async ({ params: { ticket } }, reply) => {
    const { context, invoice, print } = await openTicket(server, ticket);
    const body = html`<section>
      ${print.copy === 'original' ? notice('warn', '這是證明聯正本，只能列印一次。') : notice('warn', '這是補印的證明聯，須連同正本才能兌獎。')}
      ${factList([...invoiceFacts(invoice), ...totalFacts(invoice, invoice)])}
      ${linkButton(`${BUYER_PREFIX}${PATH}/${ticket}/proof.pdf`, '開啟證明聯（PDF）')}
      <small>請以實際大小（100%）列印。這個網址一小時後失效。</small>
    </section>`;
    const seller = sellerAsIssued(context.seller, invoice);
    return sendPage(server, reply, { title: '列印電子發票證明聯', seller, body });
  });

  pages.get<Link>(`${PATH}/:ticket/proof.pdf`, async ({ params }, reply) => {
    const { context, print, isA4 } = await openTicket(server, params.ticket);
    return fileReply(context, reply.type('application/pdf'), async () => ({
      paper: paperOf(context, await subjectOf(context.store, context.clock(), print, print)),
      form: isA4 ? 'a4' : 'proof',
      format: 'pdf',
    }));
  });
}
