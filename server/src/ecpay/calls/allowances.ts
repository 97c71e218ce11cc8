import { taiwanDateTime } from '@einvoice/core/time';
import Joi from 'joi';
import { issueAllowance } from '../../allowances/allowances';
import { addOffer } from '../../allowances/offers';
import { oneOf } from '../../http/shapes';
import { defineCall } from '../call';
import { expectCallback } from '../callback-address';
import { ownFault } from '../faults';
import { findInvoice, whichInvoice, type WhichInvoice } from '../find';
import { remainderOf } from '../invoice-fields';
import { itemsShape } from '../items';
import { noteOnSms, recipients, refuseSms, requireMail } from '../mailing';
import { giveRefund, type RefundData } from '../refund';

interface AllowanceData extends WhichInvoice, RefundData {
  AllowanceNotify?: string;
  NotifyMail?: string;
  ReturnURL?: string;
}

const shape = {
  ...whichInvoice,
  AllowanceAmount: Joi.number().required(),
  Items: itemsShape,
  Reason: Joi.string(),
  AllowanceNotify: oneOf(['E', 'S', 'A', 'N']),
  NotifyMail: Joi.string(),
  ReturnURL: Joi.string(),
};

const Allowance = defineCall<AllowanceData>('cashier', shape, async (asking, data) => {
  const { context, caller } = asking;
  const channel = data.AllowanceNotify;
  refuseSms(channel);
  const invoice = await findInvoice(asking, data);
  const to = channel && channel !== 'N' ? recipients(invoice, data.NotifyMail) : '';
  return giveRefund(asking, invoice.id, data, {
    name: 'Allowance',
    mailing: channel ? { to, became: 'issued' } : undefined,
    add: (trx, locked, refund, handling) =>
      issueAllowance(
        context,
        trx,
        locked,
        { ...refund, consent: null, issuedBy: caller.name },
        handling,
      ),
    describe: async ({ id, number }) => ({
      ...noteOnSms(channel),
      ...(to && !context.settings.mail && { RtnMsg: '成功，但伺服器尚未設定電子郵件，未通知買方' }),
      IA_Allow_No: number,
      IA_Invoice_No: invoice.number,
      IA_Date: taiwanDateTime((await context.store.allowances.getHead(id)).issuedAt),
      IA_Remain_Allowance_Amt: await remainderOf(context, invoice),
    }),
  });
});

const AllowanceByCollegiate = defineCall<AllowanceData>('cashier', shape, async (asking, data) => {
  const { context, caller } = asking;
  refuseSms(data.AllowanceNotify);
  requireMail(context.settings);
  if (!context.settings.publicUrl) {
    throw ownFault('setting_missing', '伺服器尚未設定 PUBLIC_URL，買方沒有可以回覆折讓的網頁。');
  }
  const invoice = await findInvoice(asking, data);
  return giveRefund(asking, invoice.id, data, {
    name: 'AllowanceByCollegiate',
    mailing: { to: recipients(invoice, data.NotifyMail), became: 'offered' },
    async add(trx, locked, refund, handling) {
      await addOffer(context, trx, locked, { ...refund, offeredBy: caller.name }, handling);
      await expectCallback(asking, trx, refund.id, 'ReturnURL', data.ReturnURL);
    },
    async describe({ id, number }) {
      const { offeredAt, expiresAt } = await context.store.offers.get(id);
      return {
        ...noteOnSms(data.AllowanceNotify),
        IA_Allow_No: number,
        IA_Invoice_No: invoice.number,
        IA_TempDate: taiwanDateTime(offeredAt),
        IA_TempExpireDate: taiwanDateTime(expiresAt),
        IA_Remain_Allowance_Amt: await remainderOf(context, invoice),
      };
    },
  });
});

export const allowanceCalls = { Allowance, AllowanceByCollegiate };
