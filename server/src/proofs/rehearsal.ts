import { newInvoice } from '@einvoice/core/invoices/issuing';
import { acceptSale } from '@einvoice/core/invoices/sale';
import type { Drawing, Format } from './paper';

const FORMATS: Format[] = ['pdf', 'png', 'escpos'];
/** After a single round, the next proof still takes about half as long again. */
const ROUNDS = 3;

/** Proofs that nobody sees. Drawing them loads and compiles all that a customer's proof will need. */
export function rehearsal(): Drawing[] {
  const sale = acceptSale(
    { type: 'B2C', items: [{ description: '品名', quantity: 1, unitPrice: 1_234_567_890 }] },
    { carrierCombinations: false, memberCarrier: false },
  );
  const invoice = newInvoice(sale, {
    id: '',
    number: 'AA00000000',
    issuedAt: '2026-01-01T00:00:00Z',
    issuedBy: '',
    idempotencyKey: '',
    randomCode: '0000',
  });
  const seller = { taxId: '00000000', name: '營業人', address: '地址' };
  const qrAesKey = '0'.repeat(32);
  return Array.from({ length: ROUNDS }, () => FORMATS)
    .flat()
    .map((format) => ({
      format,
      form: 'proof',
      paper: { invoice, seller, qrAesKey, marks: [], copy: 'original', detail: true },
    }));
}
