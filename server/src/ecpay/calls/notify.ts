import { isWaiting } from '@einvoice/core/allowances/offer';
import { isBuyersPrize } from '@einvoice/core/winners/duties';
import Joi from 'joi';
import type { Mailing } from '../../db/column-types';
import { recordEvents } from '../../events/history';
import { oneOf, queryText } from '../../http/shapes';
import type { InvoiceHead } from '../../store/invoices/columns';
import { defineCall, type Asking } from '../call';
import { Fault, invoiceVoided, ownFault } from '../faults';
import {
  findAllowance,
  findInvoice,
  noSuchAllowance,
  whichInvoice,
  type WhichAllowance,
} from '../find';
import { noteOnSms, recipients, refuseSms, requireMail } from '../mailing';

interface NotifyData extends WhichAllowance {
  Notify: string;
  NotifyMail?: string;
  InvoiceTag: keyof typeof TAGS;
  /** C for the buyer, M for the seller, A for both. */
  Notified: string;
}

interface News extends Pick<Mailing, 'became'> {
  invoice: InvoiceHead;
  allowanceId?: string;
}

type FindNews = (asking: Asking, which: WhichAllowance) => Promise<News>;

const ofAllowance =
  (became: 'issued' | 'voided'): FindNews =>
  async (asking, which) => {
    const { invoice, allowance } = await findAllowance(asking, which);
    // One from before a correction may have been another buyer's.
    if (allowance.status !== became || allowance.versionId) throw noSuchAllowance();
    return { invoice, allowanceId: allowance.id, became };
  };

/** Each refuses to tell of what is not so. */
const TAGS = {
  async I(asking, which) {
    const invoice = await findInvoice(asking, which);
    if (invoice.status === 'voided') throw invoiceVoided();
    return { invoice, became: 'requested' };
  },
  async II(asking, which) {
    const invoice = await findInvoice(asking, which);
    if (invoice.status !== 'voided') throw new Fault(2, '查無作廢紀錄。');
    return { invoice, became: 'voided' };
  },
  A: ofAllowance('issued'),
  AI: ofAllowance('voided'),
  async AW(asking, which) {
    const invoice = await findInvoice(asking, which);
    const winner = await asking.context.store.winners.ofInvoice(invoice.id);
    if (!winner || !isBuyersPrize(winner)) throw new Fault(2, '查無中獎紀錄。');
    return { invoice, became: 'reminded' };
  },
  async OA(asking, which) {
    const { store, clock } = asking.context;
    const invoice = await findInvoice(asking, which);
    const offer = await store.offers.withNumber(invoice.id, which.AllowanceNo);
    if (!offer || !isWaiting(offer, clock())) throw noSuchAllowance();
    return { invoice, allowanceId: offer.id, became: 'offered' };
  },
} satisfies Record<string, FindNews>;

const shape = {
  ...whichInvoice,
  InvoiceTag: oneOf(Object.keys(TAGS)).required(),
  AllowanceNo: queryText.when('InvoiceTag', { is: oneOf(['A', 'AI', 'OA']), then: Joi.required() }),
  Notify: oneOf(['E', 'S', 'A']).default('E'),
  NotifyMail: Joi.string(),
  Notified: oneOf(['C', 'M', 'A']).default('C'),
};

export const InvoiceNotify = defineCall<NotifyData>('cashier', shape, async (asking, data) => {
  const { context, caller } = asking;
  refuseSms(data.Notify);
  const { invoice, allowanceId, became }: News = await TAGS[data.InvoiceTag](asking, data);
  requireMail(context.settings);
  const addresses = data.Notified === 'M' ? [] : [recipients(invoice, data.NotifyMail)];
  if (data.Notified !== 'C') {
    const sellers = context.settings.mail?.alertsTo;
    if (!sellers) throw ownFault('setting_missing', '伺服器尚未設定 ALERT_EMAIL，不能通知賣方。');
    addresses.push(sellers);
  }
  const at = context.clock().toISOString();
  const request = {
    invoiceId: invoice.id,
    allowanceId,
    at,
    subject: 'mail',
    to: 'requested',
    by: caller.name,
  } as const;
  // A mail for each, so that the buyer does not see the seller's address.
  const events = addresses.map((to) => ({ ...request, note: to, mailing: { to, became } }));
  await context.store.transaction((trx) => recordEvents(context, trx, events));
  return noteOnSms(data.Notify);
});
