import { toSetback } from '@einvoice/core/refusal';
import Joi from 'joi';
import { voidAllowance } from '../../allowances/allowances';
import { withdrawOffer } from '../../allowances/offers';
import { defineCall } from '../call';
import { Fault } from '../faults';
import {
  findAllowance,
  findInvoice,
  noSuchAllowance,
  whichAllowance,
  type WhichAllowance,
} from '../find';

const allowanceVoided = (): Fault => new Fault(2000063, '這張折讓單已被作廢過，或已經失效。');

const AllowanceInvalid = defineCall<WhichAllowance & { Reason: string }>(
  'cashier',
  { ...whichAllowance, Reason: Joi.string().required() },
  async (asking, data) => {
    const { name: by, role } = asking.caller;
    const { allowance, invoice } = await findAllowance(asking, data);
    try {
      await voidAllowance(asking.context, allowance.id, { reason: data.Reason, by, role }, null);
    } catch (error) {
      throw toSetback(error).obstacle === 'voided' ? allowanceVoided() : error;
    }
    return { IA_Allow_No: data.AllowanceNo, IA_Invoice_No: invoice.number };
  },
);

const AllowanceInvalidByCollegiate = defineCall<WhichAllowance>(
  'cashier',
  whichAllowance,
  async (asking, data) => {
    const { context, caller } = asking;
    const { offers, ecpayCallbacks } = context.store;
    const invoice = await findInvoice(asking, data);
    const offer = await offers.withNumber(invoice.id, data.AllowanceNo);
    if (!offer) throw noSuchAllowance();
    if (offer.state === 'withdrawn') throw allowanceVoided();
    try {
      await withdrawOffer(context, offer.id, caller.name);
    } catch (error) {
      if (toSetback(error).code !== 'offer_closed') throw error;
      if ((await offers.getHead(offer.id)).state !== 'agreed') throw allowanceVoided();
      throw new Fault(5070250, '買方已經同意這筆折讓，請改用 AllowanceInvalid。');
    }
    await ecpayCallbacks.remove(offer.id);
    return { IA_Allow_No: data.AllowanceNo, IA_Invoice_No: invoice.number };
  },
);

export const allowanceVoids = { AllowanceInvalid, AllowanceInvalidByCollegiate };
