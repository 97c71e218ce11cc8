import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { authorityFile, hasAuthority } from '../../../../test/support/authority';
import { qrHead, qrTexts } from './qr-text';

const HEAD = 'AB112233441020523999900000144000001540000000001234567ydXZt4LAN1UHN/j1juVcRA==';
const item = (description, unitPrice = '1') => ({ description, quantity: '1', unitPrice });

function headOf({ invoiceNumber, rocDate, buyer, seller, ...rest }, key) {
  const [, year, month, day] = /(...)(..)(..)/.exec(rocDate);
  const invoice = {
    ...rest,
    type: 'B2B',
    number: invoiceNumber,
    issuedAt: `${Number(year) + 1911}-${month}-${day}T00:00:00+08:00`,
    buyerTaxId: buyer === '00000000' ? null : buyer,
  };
  return qrHead(invoice, seller, key);
}

test.each([
  ['6647A889B4B5912BECB5D01065CCD670', 'dSypnr83S3oOPU5HiEx49w=='],
  ['FE0F50D87215F625D1248F5FDAEBA37F', '73UqXrAk5DsVNv2VEvIFkQ=='],
])('the published example key %s gives %s', (key, verification) => {
  const fields = {
    invoiceNumber: 'AA12345678',
    rocDate: '1040511',
    randomCode: '1234',
    salesAmount: 100,
    totalAmount: 100,
    buyer: '00000000',
    seller: '00000000',
  };
  expect(headOf(fields, key)).toBe(
    `AA12345678104051112340000006400000064${'0'.repeat(16)}${verification}`,
  );
});

test.skipIf(!hasAuthority)('reproduces the vectors', () => {
  const { official, derived } = JSON.parse(authorityFile('vectors.json').toString()).qr;
  for (const { fields, keyHex, left, right } of derived) {
    const [name, , price] = left.split(':').slice(-3);
    const lines = [item(name.replace('：', ':'), price)];
    expect(qrTexts(headOf(fields, keyHex), lines, 134)).toMatchObject({ left, right });
  }

  const { leftBytesHex, rightBytesHex } = official.pairs.find(({ encoding }) => encoding === 1);
  const lines = official.items.map(({ name, unitPrice }) => item(name, unitPrice));
  const { left, right } = qrTexts(official.head, lines, leftBytesHex.length / 2);
  expect(Buffer.from(left).toString('hex')).toBe(leftBytesHex);
  expect(Buffer.from(right).toString('hex')).toBe(rightBytesHex);
});

test('leaves out a line that no code can hold, and says so in the counts', () => {
  expect(qrTexts(HEAD, [item('茶'.repeat(256)), item('1:1 模型')], 230)).toEqual({
    left: `${HEAD}:**********:1:2:1:1：1 模型:1:1`,
    right: '**',
    holdsEveryLine: false,
  });
});

test('the halves always fit, and join into as many whole lines as they say', async () => {
  const names = fc.array(fc.string({ unit: 'grapheme', minLength: 1 }), {
    minLength: 1,
    maxLength: 120,
    size: 'max',
  });
  await fc.assert(
    fc.property(names, fc.constantFrom(134, 230), (descriptions, capacity) => {
      const { left, right } = qrTexts(
        HEAD,
        descriptions.map((name) => item(name)),
        capacity,
      );
      expect(Math.max(Buffer.byteLength(left), Buffer.byteLength(right))).toBeLessThanOrEqual(
        capacity,
      );
      const [, , encoded, total, , ...fields] = (left + right.slice(2)).split(':');
      expect(fields).toHaveLength(3 * Number(encoded));
      expect(Number(total)).toBe(descriptions.length);
    }),
    { seed: 1 },
  );
});
