import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import { taiwanDateTime } from '@einvoice/core/time';
import Joi from 'joi';
import { v7 as uuid } from 'uuid';
import { annulInvoice } from '../../invoices/corrections/annul';
import { voidInvoice, type Correction } from '../../invoices/corrections/void';
import { issueInvoice } from '../../invoices/issuing/issue';
import { defineCall, type Answer, type Asking } from '../call';
import { findInvoice, whichInvoice, type WhichInvoice } from '../find';
import { readExtras, readSale } from '../sale';
import { saleShape, type SaleData } from '../sale-shape';

type Numbered = Pick<InvoiceSummary, 'number' | 'issuedAt' | 'randomCode'>;

const issued = ({ number, issuedAt, randomCode }: Numbered): Answer => ({
  RtnMsg: '開立發票成功',
  InvoiceNo: number,
  InvoiceDate: taiwanDateTime(issuedAt),
  RandomNumber: randomCode,
});

/** The order makes a retry safe: as at ECPay, it is refused, and `GetIssue` finds the first invoice. */
const Issue = defineCall<SaleData>('cashier', saleShape, async ({ context, caller }, data) => {
  const accepted = readSale(context.settings, data);
  const { invoice } = await issueInvoice(context, {
    ...accepted,
    extras: readExtras(data),
    caller: caller.name,
    key: `ecpay:${uuid()}`,
    oncePerOrder: 'ever',
  });
  return issued(invoice);
});

const correction = ({ caller }: Asking, invoiceId: string, reason: string): Correction => ({
  invoiceId,
  reason,
  by: caller.name,
  role: caller.role,
  idempotency: null,
});

const Invalid = defineCall<WhichInvoice & { Reason: string }>(
  'cashier',
  { ...whichInvoice, Reason: Joi.string().required() },
  async (asking, data) => {
    const { id, number } = await findInvoice(asking, data);
    await voidInvoice(asking.context, correction(asking, id, data.Reason));
    return { InvoiceNo: number };
  },
);

interface Reissue {
  VoidModel: WhichInvoice & { VoidReason: string };
  IssueModel: SaleData;
}

/** The invoice stays with its order, whatever `RelateNumber` says. */
const VoidWithReIssue = defineCall<Reissue>(
  'admin',
  {
    VoidModel: Joi.object({ ...whichInvoice, VoidReason: Joi.string().required() }).required(),
    IssueModel: Joi.object(saleShape).required(),
  },
  async (asking, { VoidModel, IssueModel }) => {
    const { context } = asking;
    const { id, orderId } = await findInvoice(asking, VoidModel);
    const accepted = readSale(context.settings, IssueModel);
    const corrected = { ...accepted, sale: { ...accepted.sale, orderId } };
    await annulInvoice(context, {
      ...correction(asking, id, VoidModel.VoidReason),
      corrected,
      extras: readExtras(IssueModel),
    });
    return issued(await context.store.invoices.getHead(id));
  },
);

export const invoiceCalls = { Issue, Invalid, VoidWithReIssue };
