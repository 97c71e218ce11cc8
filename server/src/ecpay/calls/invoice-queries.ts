import { declared } from '@einvoice/core/invoices/pricing';
import { proofBarcode } from '@einvoice/core/invoices/proof-barcode';
import type { Context } from '../../context';
import { queryText } from '../../http/shapes';
import { qrHead, qrTexts, SMALLEST_QR_BYTES } from '../../proofs/codes/qr-text';
import type { AllowanceHead } from '../../store/allowances';
import type { InvoiceHead } from '../../store/invoices/columns';
import { NO_TAX_ID } from '../buyer';
import { day, defineCall, type Answer, type Asking } from '../call';
import { badInput, Fault } from '../faults';
import { findInvoice, inTurn, noSuchInvoice, type WhichInvoice } from '../find';
import { describeInvoices, timeOrNone, uploadFields } from '../invoice-fields';
import { toItems } from '../items';

type Asked = Partial<WhichInvoice> & { RelateNumber?: string };

const shape = { RelateNumber: queryText, InvoiceNo: queryText, InvoiceDate: day };

async function findAsked(asking: Asking, data: Asked): Promise<InvoiceHead> {
  const { InvoiceNo, InvoiceDate, RelateNumber: orderId } = data;
  if (InvoiceNo) return findInvoice(asking, { InvoiceNo, InvoiceDate });
  if (!orderId) throw badInput('RelateNumber 與 InvoiceNo 必須填寫其中一個。');
  const { orders, invoices } = asking.context.store;
  const id = (await orders.uses([{ orderId }])).get(orderId)?.invoice?.id;
  if (!id) throw noSuchInvoice();
  await inTurn(asking, id);
  return invoices.getHead(id);
}

const GetIssue = defineCall<Asked>('readonly', shape, async (asking, data) => {
  const { store, seller, settings } = asking.context;
  const invoice = await store.invoices.get((await findAsked(asking, data)).id);
  const [described] = await describeInvoices(asking, [invoice]);
  const head = qrHead(invoice, seller.taxId, settings.qrAesKey);
  const { left, right } = qrTexts(head, declared(invoice).items, SMALLEST_QR_BYTES);
  return {
    ...described,
    Items: toItems(invoice.items, invoice.extras?.remarks),
    PosBarCode: proofBarcode(invoice),
    QRCode_Left: left,
    QRCode_Right: right,
  };
});

/** The void of an invoice, or of one of its allowances. */
export async function describeVoid(
  { store, seller }: Context,
  invoice: InvoiceHead,
  allowance?: AllowanceHead,
): Promise<Answer> {
  const [prefix, type] = allowance ? ['AI', 'G0501'] : ['II', 'F0501'];
  const { status, voidReason, voidedAt } = allowance ?? invoice;
  if (status !== 'voided') throw new Fault(allowance ? 2000039 : 2, '查無作廢紀錄。');
  const message = (await store.messages.about([invoice.id])).findLast(
    (each) => each.type === type && each.allowanceId === (allowance?.id ?? null),
  );
  return {
    Reason: voidReason,
    [`${prefix}_Invoice_No`]: invoice.number,
    [`${prefix}_Date`]: timeOrNone(voidedAt),
    [`${prefix}_Seller_Identifier`]: seller.taxId,
    [`${prefix}_Buyer_Identifier`]: invoice.buyerTaxId ?? NO_TAX_ID,
    ...uploadFields(prefix, message),
  };
}

const GetInvalid = defineCall<Asked>('readonly', shape, async (asking, data) =>
  describeVoid(asking.context, await findAsked(asking, data)),
);

export const invoiceQueries = { GetIssue, GetInvalid };
