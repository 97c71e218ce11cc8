import { splitEmails } from '@einvoice/core/invoices/buyer';
import { hideIfDonated } from '@einvoice/core/invoices/donation';
import type { InvoiceHeading } from '@einvoice/core/invoices/heading';
import pLimit from 'p-limit';
import { forSellerWithId, type Context, type ServerContext } from '../../context';
import { invoiceOf } from '../../outbox/documents';
import { titleOf, type Drawing } from '../../proofs/paper';
import { rendererOf } from '../../proofs/renderer';
import type { Identify } from '../../store/invoices/invoices';
import type { Mail, Mailer } from '../mailer';
import type { Enqueue, NoticeQueues, Try } from '../queues';
import type { Subscriber } from '../relay';
import { notTaken, SMTP_CONNECTIONS } from '../smtp';
import { composeAllowanceMail, composeMail, type BuyerMail } from './compose';
import { asFormerBuyerKnewIt } from './former-buyer';
import { buyerNoticesOf, isOvertaken, type BuyerNotice } from './notices';
import { isRoutine, outcomeOf, recordOutcome, recordSent } from './outcome';

async function prepare(
  server: ServerContext,
  notice: BuyerNotice,
  identify: Identify,
): Promise<{ context: Context; invoice: InvoiceHeading; mail: BuyerMail | null }> {
  const { invoiceId, allowanceId, became } = notice;
  const { sellerId, isOutside } = identify(invoiceId);
  const context = await forSellerWithId(server, sellerId);
  if (isOutside && allowanceId) {
    // An outside invoice has no page, and no news but of its allowances.
    const invoice = await invoiceOf(context.store, notice);
    const status = became === 'voided' ? became : 'issued';
    const mail = await composeAllowanceMail(
      context,
      { invoice, url: undefined },
      allowanceId,
      status,
    );
    return { context, invoice, mail };
  }
  const current = await context.store.invoices.get(invoiceId);
  const invoice =
    notice.became === 'replaced'
      ? await asFormerBuyerKnewIt(context.store, current, notice)
      : current;
  return { context, invoice, mail: await composeMail(context, invoice, notice) };
}

/** An address that has been replaced is tried no more. */
const recipientsOf = ({ buyerEmail }: InvoiceHeading, { to, retry }: BuyerNotice): string[] =>
  [...new Set(splitEmails(to ?? buyerEmail))].filter(
    (address) => !retry || address === retry.address,
  );

const attach = async (context: Context, a4: Drawing): Promise<Mail['attachments']> => [
  { filename: `${titleOf(a4)}.pdf`, content: await rendererOf(context).render(() => a4) },
];

export async function useBuyerMail(
  server: ServerContext,
  queues: NoticeQueues,
  mailer: Mailer,
): Promise<Subscriber> {
  // So that a backlog takes only one of the connections that sales need.
  const oneAtATime = pLimit(1);

  async function deliver(
    notice: BuyerNotice,
    { id, isFirst, isLast }: Try,
    identify: Identify,
  ): Promise<void> {
    const { context, invoice, mail } = await oneAtATime(prepare, server, notice, identify);
    const to = recipientsOf(invoice, notice);
    if (!mail || to.length === 0) return;
    const isRetry = !isFirst || notice.retry;
    if (isRetry && (await oneAtATime(isOvertaken, context.store, invoice, notice))) return;
    const { content, a4 } = mail;
    const whole: Mail = {
      to: to.map((address) => ({ name: '', address })),
      content,
      attachments: a4 && (await attach(context, a4)),
      // A cashier may have typed the number into any text.
      conceal: (text) => hideIfDonated(invoice, text),
    };
    const receipt = await mailer.send(context, whole, id);

    const outcome = outcomeOf(notice, to, receipt, isLast);
    const { sent, refused, deferred, retries } = outcome;
    if (sent.length + refused.length + deferred.length === 0) throw notTaken(receipt.rejections);
    try {
      if (await isRoutine(context, notice, receipt, mail))
        return await recordSent(context, notice, sent);
      await context.store.transaction(async (trx) => {
        await recordOutcome(context, trx, notice, outcome, mail);
        await enqueue(trx, retries);
      });
    } catch (err) {
      if (sent.length === 0) throw err;
      // Trying again would send it again.
      server.log.error({ err, notice: id }, 'A mail was sent, but its history does not say so');
    }
  }

  const lookUp = (notices: BuyerNotice[]): Promise<Identify> =>
    server.store.allSellers.invoices.identifyEither(notices);
  const tellBuyers = await queues.open({
    name: 'buyer-mail',
    atOnce: SMTP_CONNECTIONS,
    batchSize: 4 * SMTP_CONNECTIONS,
    lookUp,
    deliver,
    close: () => mailer.close(),
  });
  // A long list then holds up no other mail, and two notices of one prize cannot both leave.
  const tellWinners = await queues.open({ name: 'winner-mail', atOnce: 1, lookUp, deliver });

  const enqueue: Enqueue<BuyerNotice> = async (trx, notices) => {
    const isWin = ({ became }: BuyerNotice): boolean => became === 'won' || became === 'changed';
    await tellBuyers(
      trx,
      notices.filter((notice) => !isWin(notice)),
    );
    await tellWinners(trx, notices.filter(isWin));
  };
  return async (trx, events) =>
    enqueue(trx, await Array.fromAsync(buyerNoticesOf(server.store, events)));
}
