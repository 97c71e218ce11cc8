import Joi from 'joi';
import { printPath } from '../../buyer/prints';
import { oneOf } from '../../http/shapes';
import { addPrint } from '../../proofs/prints';
import { defineCall } from '../call';
import { badInput, Fault, invoiceVoided } from '../faults';
import { findInvoice, whichInvoice, type WhichInvoice } from '../find';

interface PrintData extends WhichInvoice {
  /** 1 to 3 for the proof, 4 for A4, 5 for A5. */
  PrintStyle?: string;
  IsShowingDetail?: string;
  IsReprintInvoice?: string;
}

const shape = {
  ...whichInvoice,
  PrintStyle: oneOf(['1', '2', '3', '4', '5']),
  IsShowingDetail: Joi.string(),
  IsReprintInvoice: Joi.string(),
};

/** The call records the print, since opening its address must change nothing. So only the first is the original. */
export const InvoicePrint = defineCall<PrintData>('cashier', shape, async (asking, data) => {
  const { context, caller, reply } = asking;
  const { id: invoiceId } = await findInvoice(asking, data);
  const isA4 = Number(data.PrintStyle) >= 4;
  const path = await context.store.transaction(async (trx) => {
    const invoice = await trx.invoices.lock(invoiceId);
    if (!invoice.printProof) throw new Fault(2, '查無可列印的發票：存入載具或捐贈的發票沒有紙本。');
    if (invoice.status === 'voided') throw invoiceVoided();
    if (isA4 && invoice.type !== 'B2B')
      throw badInput('PrintStyle 4 與 5 只適用於有統一編號的發票。');
    const command = {
      invoiceId,
      allowanceId: null,
      printer: null,
      detail: data.IsShowingDetail === '1',
    };
    const { id } = await addPrint(context, trx, invoice, command, caller.name);
    const isReprint = data.IsReprintInvoice === 'Y';
    return printPath(context, {
      invoiceId,
      printId: id,
      version: invoice.version,
      isA4,
      isReprint,
    });
  });
  const { protocol, host } = reply.request;
  return {
    ...(data.PrintStyle === '5' && { RtnMsg: '成功，但本伺服器沒有 A5 格式，改用 A4' }),
    InvoiceHtml: (context.settings.publicUrl ?? `${protocol}://${host}`) + path,
  };
});
