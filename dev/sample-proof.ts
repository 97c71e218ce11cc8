// Draws demo mode's one proof. Run it after changing the layout: npx tsx dev/sample-proof.ts
import { writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { newInvoice } from '@einvoice/core/invoices/issuing';
import { acceptSale } from '@einvoice/core/invoices/sale';
import { draw } from '@einvoice/server/proofs/draw';
import type { Paper } from '@einvoice/server/proofs/paper';

const sale = acceptSale(
  { type: 'B2C', items: [{ description: '拿鐵', quantity: 1, unitPrice: 105 }] },
  { carrierCombinations: false },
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

const pdf = await buffer(draw({ paper, form: 'proof', format: 'pdf' }));
await writeFile(
  new URL('../app/src/demo/sample-proof.json', import.meta.url),
  `${JSON.stringify({ pdf: pdf.toString('base64') }, null, 2)}\n`,
);
