import { joinEmails, splitEmails } from '@einvoice/core/invoices/buyer';
import type { Context } from '../../context';
import { recordEvents } from '../../events/history';
import { lockEither } from '../../outbox/documents';
import type { Transaction } from '../../store/store';
import type { Receipt, Rejection } from '../smtp';
import type { BuyerMail } from './compose';
import type { BuyerNotice } from './notices';

/** What one try means for the invoice. */
export interface Outcome {
  sent: string[];
  /** These two have only what the history does not have yet. */
  refused: Required<Rejection>[];
  deferred: Required<Rejection>[];
  /** One for each address that may yet take the mail. */
  retries: BuyerNotice[];
}

/** On its way out, an address may gain quotes, and its domain loses its capitals. */
const plain = (address = ''): string => address.replaceAll('"', '').toLowerCase();

export const isAmong = (addresses: string[], address: string): boolean =>
  addresses.some((each) => plain(each) === plain(address));

function rejectionOf(address: string, { accepted, rejections }: Receipt): Required<Rejection> | [] {
  if (isAmong(accepted, address)) return [];
  const its = rejections.find((each) => plain(each.address) === plain(address)) ?? rejections[0];
  return its ? { ...its, address } : [];
}

export function outcomeOf(
  notice: BuyerNotice,
  to: string[],
  receipt: Receipt,
  isLastTry: boolean,
): Outcome {
  const rejected = to.flatMap((address) => rejectionOf(address, receipt));
  const isRefusal = ({ kind }: Rejection): boolean =>
    isLastTry || kind === 'unknown' || kind === 'refused';
  const isDeferral = ({ kind }: Rejection): boolean => !isLastTry && kind === 'deferred';
  const { wasRefused, wasDeferred } = notice.retry ?? {};
  return {
    sent: to.filter((address) => rejected.every((each) => each.address !== address)),
    refused: wasRefused ? [] : rejected.filter(isRefusal),
    deferred: wasRefused || wasDeferred ? [] : rejected.filter(isDeferral),
    retries: rejected
      .filter(({ kind }) => !isLastTry && kind !== 'unknown')
      .map((each) => ({
        ...notice,
        retry: {
          address: each.address,
          wasRefused: isRefusal(each),
          wasDeferred: isDeferral(each),
        },
      })),
  };
}

/** Whether a line in the history is all there is to record, which needs no lock and no transaction. */
export async function isRoutine(
  { store }: Context,
  { invoiceId }: BuyerNotice,
  { rejections }: Receipt,
  { deliversVersion, prizeTerms }: BuyerMail,
): Promise<boolean> {
  if (rejections.length > 0 || deliversVersion !== undefined || prizeTerms) return false;
  return (await store.mailRefusals.addressesOf(invoiceId)).length === 0;
}

export function recordSent(
  context: Context,
  { invoiceId, allowanceId }: BuyerNotice,
  sent: string[],
): Promise<void> {
  const at = context.clock().toISOString();
  return recordEvents(context, context.store, [
    { invoiceId, allowanceId, at, subject: 'mail', to: 'sent', note: joinEmails(sent) },
  ]);
}

export async function recordOutcome(
  context: Context,
  trx: Transaction,
  { invoiceId, allowanceId }: BuyerNotice,
  { sent, refused, deferred }: Outcome,
  { deliversVersion, prizeTerms }: BuyerMail,
): Promise<void> {
  const invoice = await lockEither(trx, invoiceId);
  const at = context.clock().toISOString();
  const record = (subject: 'mail' | 'prize', to: string, notes: string[]): Promise<void> =>
    recordEvents(context, trx, [
      { invoiceId, allowanceId, at, subject, to, note: joinEmails(notes) },
    ]);
  // They may have been corrected while the mail was under way. An outside invoice keeps only a history.
  const addresses = splitEmails(invoice?.buyerEmail);

  if (sent.length > 0) {
    await record('mail', 'sent', sent);
    await trx.mailRefusals.clear(
      invoiceId,
      addresses.filter((each) => !sent.includes(each)),
    );
  }
  if (invoice && sent.some((address) => isAmong(addresses, address))) {
    if (
      deliversVersion === invoice.version &&
      invoice.status === 'issued' &&
      !invoice.deliveredByMail
    ) {
      await trx.invoices.update(invoiceId, { deliveredByMail: true });
    }
    if (prizeTerms) {
      const toldAt = (await trx.winners.ofInvoice(invoiceId))?.notifiedAt;
      await trx.winners.update(invoiceId, { notifiedAt: toldAt ?? at, mailedTerms: prizeTerms });
      if (!toldAt) await record('prize', 'notified', sent);
    }
  }
  for (const { address, cause } of deferred) {
    await record('mail', 'deferred', [`${address} (${cause})`]);
  }
  for (const { address, cause } of refused) {
    await record('mail', 'refused', [`${address} (${cause})`]);
    if (addresses.includes(address)) await trx.mailRefusals.add(invoiceId, address, at);
  }
}
