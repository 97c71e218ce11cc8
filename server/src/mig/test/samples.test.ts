import { describe, expect, it } from 'vitest';
import { authorityFile, hasAuthority, schemaErrors } from '../../../../test/support/authority';
import { line } from '../../../../test/support/shop';
import { allowanceXml } from '../allowance';
import { blankXml, shareXml } from '../reports';
import { allowanceVoidXml, annulXml, voidXml } from '../cancellation';
import { issueXml } from '../invoice';
import { allowanceOf, business, invoiceOf, leaves } from './fixtures';

const instant = (date: string, time = '09:00:00') =>
  `${date.replace(/(....)(..)(..)/, '$1-$2-$3')}T${time}+08:00`;

const sellerIn = (sample) => ({
  taxId: sample['Main.Seller.Identifier'] ?? sample['Main.HeadBan'] ?? sample.SellerId,
  name: sample['Main.Seller.Name'],
  address: sample['Main.Seller.Address'],
});

function linesIn(sample) {
  const lines = [];
  for (const [path, text] of Object.entries(sample)) {
    const [part, index, name] = path.split('.');
    if (part === 'Details') (lines[index] ??= {})[name] = text;
  }
  return lines;
}

/** The samples' tax IDs fail the checksum, so the buyer's is put in after the sale is accepted. */
function invoiceIn(sample, request, stamp) {
  const buyerTaxId = sample['Main.Buyer.Identifier'] ?? sample.BuyerId;
  const named = { buyerName: sample['Main.Buyer.Name'], ...request };
  return buyerTaxId.length === 8
    ? { ...invoiceOf({ ...business, ...named }, stamp), buyerTaxId }
    : invoiceOf(named, stamp);
}

const cancellationIn = (sample, verb: string) => ({
  reason: sample[`${verb}Reason`],
  at: instant(sample[`${verb}Date`], sample[`${verb}Time`]),
});

const cancelWith = (write, verb: string) => (sample) => {
  const stamp = { number: sample[`${verb}InvoiceNumber`], issuedAt: instant(sample.InvoiceDate) };
  return write(sellerIn(sample), invoiceIn(sample, {}, stamp), cancellationIn(sample, verb));
};

// Each takes from a sample only what a caller would state. Amounts and codes are ours to work out.
const REBUILD = {
  F0401(sample) {
    const request = {
      items: linesIn(sample).map((item) =>
        line(item.UnitPrice, { description: item.Description, quantity: item.Quantity }),
      ),
      carrierCode: sample['Main.CarrierId1'],
      donationCode: sample['Main.NPOBAN'],
      remark: sample['Main.MainRemark'],
    };
    const stamp = {
      number: sample['Main.InvoiceNumber'],
      issuedAt: instant(sample['Main.InvoiceDate'], sample['Main.InvoiceTime']),
      randomCode: sample['Main.RandomNumber'],
    };
    return issueXml(sellerIn(sample), invoiceIn(sample, request, stamp));
  },
  F0501: cancelWith(voidXml, 'Cancel'),
  F0701: cancelWith(annulXml, 'Void'),
  G0401(sample) {
    const [item] = linesIn(sample);
    const invoice = invoiceIn(
      sample,
      { items: [line(25, { description: item.OriginalDescription, quantity: item.Quantity })] },
      { number: item.OriginalInvoiceNumber, issuedAt: instant(item.OriginalInvoiceDate) },
    );
    const amount = Number(item.Amount) + Number(item.Tax);
    const allowance = allowanceOf(invoice, [{ seq: 1, amount }], {
      number: sample['Main.AllowanceNumber'],
      issuedAt: instant(sample['Main.AllowanceDate']),
    });
    return allowanceXml(sellerIn(sample), invoice, allowance);
  },
  G0501: (sample) =>
    allowanceVoidXml(
      sellerIn(sample),
      invoiceIn(sample, {}, {}),
      { number: sample.CancelAllowanceNumber, issuedAt: instant(sample.AllowanceDate) },
      cancellationIn(sample, 'Cancel'),
    ),
  E0402: (sample) =>
    blankXml(sellerIn(sample), {
      period: '202308',
      prefix: sample['Main.InvoiceTrack'],
      ranges: linesIn(sample).map((item) => ({
        startNo: Number(item.InvoiceBeginNo),
        endNo: Number(item.InvoiceEndNo),
      })),
    }),
  E0401: (sample) =>
    shareXml(sample['Main.HeadBan'], {
      ...{ period: '202308', prefix: 'AA', startNo: 1000, endNo: 1999 },
      sellerTaxId: sample['Main.BranchBan'],
      parts: [{ startNo: 1000, endNo: 1249 }],
    }),
};

describe.skipIf(!hasAuthority)("the authority's samples", () => {
  it.each([
    'F0401-KZ10000002-b2b',
    'F0401-KZ10000010-b2c-mobile-barcode',
    'F0401-KZ10000011-b2c-donated',
    'F0401-KZ10000012-b2c-printed',
    'F0501-KZ10000002-b2b',
    'F0501-KZ10000010-b2c',
    'F0701-KZ10000012-b2c',
    'G0401-ALW10000003-b2b',
    'G0401-ALW10000013-b2c',
    'G0501-ALW10000003-b2b',
    'G0501-ALW10000013-b2c',
    'E0402-blank-numbers',
    'E0401-branch-ranges',
  ])('%s agrees with ours on every element that we write', (name) => {
    const type = name.slice(0, 5);
    const sample = leaves(authorityFile(`messages/${name}.xml`).toString());
    const ours = REBUILD[type](sample);
    expect(schemaErrors(type, ours)).toEqual([]);
    expect(sample).toMatchObject(leaves(ours));
  });
});
