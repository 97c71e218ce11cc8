import { buffer } from 'node:stream/consumers';
import { acceptRefund } from '@einvoice/core/allowances/allowance';
import type { InvoiceRequest } from '@einvoice/core/api/invoice';
import type { MessageType } from '@einvoice/core/api/message';
import { newInvoice } from '@einvoice/core/invoices/issuing';
import { acceptSale } from '@einvoice/core/invoices/sale';
import { NOT_VOIDED } from '@einvoice/core/invoices/voiding';
import { takingsFrom } from '@einvoice/core/takings';
import { allowanceXml } from '@einvoice/server/mig/allowance';
import { allowanceVoidXml, annulXml, voidXml } from '@einvoice/server/mig/cancellation';
import { issueXml } from '@einvoice/server/mig/invoice';
import { blankXml, shareXml } from '@einvoice/server/mig/reports';
import { draw } from '@einvoice/server/proofs/draw';
import type {
  AllowancePaper,
  Content,
  DayClosePaper,
  Format,
  Paper,
} from '@einvoice/server/proofs/paper';

export const PAPERS_DIR = new URL('../../app/src/demo/papers/', import.meta.url);

const MARKS = ['樣張'];
const issuedAt = '2027-01-15T02:00:00.000Z';
const seller = { taxId: '12345675', name: '晨光咖啡（示範）', address: '臺北市中正區範例路 1 號' };

const paperOf = (number: string, request: InvoiceRequest): Paper => ({
  invoice: newInvoice(acceptSale(request, { carrierCombinations: false, memberCarrier: false }), {
    id: 'sample',
    number,
    issuedAt,
    issuedBy: 'sample',
    idempotencyKey: 'sample',
    randomCode: '0000',
  }),
  seller,
  qrAesKey: '0'.repeat(32),
  copy: 'original',
  detail: false,
  marks: ['樣張 不得兌獎'],
});

const latte: InvoiceRequest = {
  type: 'B2C',
  items: [{ description: '拿鐵', quantity: 1, unitPrice: 105 }],
};
const consumer = paperOf('AB00000000', latte);
const business = paperOf('AB00000001', {
  type: 'B2B',
  buyerTaxId: '04595252',
  buyerName: '範例設計有限公司',
  items: [{ description: '會議餐盒', quantity: 20, unitPrice: 120 }],
});

const { invoice } = business;
const refund: AllowancePaper = {
  invoice,
  seller,
  marks: MARKS,
  allowance: {
    ...acceptRefund(
      { ...invoice, allowances: [] },
      { items: [{ seq: 1, quantity: 2, amount: 252 }] },
    ),
    ...NOT_VOIDED,
    id: 'sample',
    number: 'SAMPLE0000000000',
    invoiceId: invoice.id,
    invoiceNumber: invoice.number,
    period: invoice.period,
    issuedAt,
    issuedBy: 'sample',
    transmission: 'uploaded',
    voidTransmission: null,
    reason: null,
    consent: null,
    sellerName: seller.name,
    sellerAddress: seller.address,
  },
};

const date = '2027-01-15';
const till = '櫃台';
const dayClose: DayClosePaper = {
  seller,
  marks: MARKS,
  date,
  till,
  close: takingsFrom(
    date,
    [
      { kind: 'issued', till, payment: 'cash', count: 31, amount: 5420 },
      { kind: 'issued', till, payment: 'card', count: 16, amount: 4315 },
      { kind: 'voided', till, payment: 'cash', count: 1, amount: 105 },
    ],
    ['AB00000000', 'AB00000047'].map((number) => ({ till, number })),
  ),
  printedAt: '2027-01-15T12:00:00.000Z',
};

const batch = [consumer, paperOf('AB00000002', latte)].map((paper) => ({ ...paper, detail: true }));

const PAPERS: [name: string, Content, Format[]][] = [
  ['proof', { form: 'proof', paper: consumer }, ['pdf', 'png']],
  ['detail', { form: 'detail', paper: consumer }, ['pdf', 'png']],
  ['a4', { form: 'a4', paper: business }, ['pdf']],
  ['slip', { form: 'slip', paper: refund }, ['pdf', 'png']],
  ['allowance-a4', { form: 'a4', paper: refund }, ['pdf']],
  ['day-close', { form: 'day-close', paper: dayClose }, ['pdf']],
  ['batch', { form: 'batch', paper: { proofs: batch, printedAt: issuedAt } }, ['pdf']],
];

function messages(): Record<string, string> {
  const cancellation = { reason: '樣張', at: issuedAt };
  const range = { period: invoice.period, prefix: 'AB', startNo: 50, endNo: 99 };
  const xml: Record<MessageType, string> = {
    F0401: issueXml(seller, consumer.invoice),
    F0501: voidXml(seller, consumer.invoice, cancellation),
    F0701: annulXml(seller, consumer.invoice, cancellation),
    G0401: allowanceXml(seller, invoice, refund.allowance),
    G0501: allowanceVoidXml(seller, invoice, refund.allowance, cancellation),
    E0402: blankXml(seller, { ...range, ranges: [range] }),
    E0401: shareXml(seller.taxId, { ...range, sellerTaxId: seller.taxId, parts: [range] }),
  };
  const marked = (text: string): string => text.replace('?>', '?>\n<!-- 樣張 Sample -->');
  return Object.fromEntries(Object.entries(xml).map(([type, text]) => [type, marked(text)]));
}

/** What each file of demo mode's papers holds, by its name. The server's own code makes them all. */
export async function demoPapers(): Promise<Record<string, object>> {
  const files: Record<string, object> = { 'messages.json': messages() };
  for (const [name, content, formats] of PAPERS) {
    for (const format of formats) {
      const base64 = (await buffer(draw({ ...content, format }))).toString('base64');
      files[`${name}-${format}.json`] = { base64 };
    }
  }
  return files;
}
