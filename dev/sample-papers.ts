// Draws demo mode's papers. Run it after changing their layout: npx tsx dev/sample-papers.ts
import { writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { newInvoice } from '@einvoice/core/invoices/issuing';
import { acceptSale } from '@einvoice/core/invoices/sale';
import { takingsFrom } from '@einvoice/core/takings';
import { draw } from '@einvoice/server/proofs/draw';
import type { Content, DayClosePaper, Paper } from '@einvoice/server/proofs/paper';

const sale = acceptSale(
  { type: 'B2C', items: [{ description: '拿鐵', quantity: 1, unitPrice: 105 }] },
  { carrierCombinations: false, memberCarrier: false },
);

const paper: Paper = {
  invoice: newInvoice(sale, {
    id: 'sample',
    number: 'AB00000000',
    issuedAt: '2027-01-15T02:00:00.000Z',
    issuedBy: 'sample',
    idempotencyKey: 'sample',
    randomCode: '0000',
  }),
  seller: { taxId: '12345675', name: '晨光咖啡（示範）', address: '' },
  qrAesKey: '0'.repeat(32),
  copy: 'original',
  detail: false,
  marks: ['樣張 不得兌獎'],
};

const date = '2027-01-15';
const till = '櫃台';
const dayClose: DayClosePaper = {
  seller: paper.seller,
  marks: ['樣張'],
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

const asPdf = async (content: Content): Promise<string> =>
  (await buffer(draw({ ...content, format: 'pdf' }))).toString('base64');

const papers = {
  proof: await asPdf({ form: 'proof', paper }),
  'day-close': await asPdf({ form: 'day-close', paper: dayClose }),
};
await writeFile(
  new URL('../app/src/demo/sample-papers.json', import.meta.url),
  `${JSON.stringify(papers, null, 2)}\n`,
);
