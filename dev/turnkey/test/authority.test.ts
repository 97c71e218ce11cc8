import { readdirSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import {
  authorityFile,
  authorityPath,
  hasAuthority,
  schemaErrors,
} from '../../../test/support/authority';
import { allowance, blanks, issue, setUp } from './fixtures';

describe.skipIf(!hasAuthority)("against the authority's files", () => {
  test('accepts the sample of every message that the server sends', async () => {
    const { send } = await setUp({ sellerTaxId: '90000011' });
    const sample = (name: string) => authorityFile(`messages/${name}`).toString();
    // The sample allowances refer to two invoices that are not among the samples.
    await send(
      sample('F0401-KZ10000002-b2b.xml').replace('KZ10000002', 'KZ10000003'),
      sample('F0401-KZ10000012-b2c-printed.xml').replace('KZ10000012', 'KZ10000013'),
    );
    const names = readdirSync(authorityPath('messages'));

    expect(await send(...names.sort().map(sample))).toEqual(Array(13).fill('accepted'));
  });

  test('writes files that fit the schemas', async () => {
    const { turnkey, send, texts } = await setUp();
    await send(issue(), issue(), allowance('AL00000001', 20, 1), blanks([9, 49]), blanks([1, 1]));
    turnkey.nameInvoices(false);
    await send(issue('AB00000002'));
    turnkey.summarise();
    turnkey.allocate([{ period: '202704', prefix: 'CD', startNo: 0, endNo: 99 }]);

    const errors = (type: string, pattern: RegExp) =>
      texts(pattern).map((text) => schemaErrors(type, text));
    expect(errors('ProcessResult', /ProcessResult$/)).toEqual(Array(6).fill([]));
    expect(errors('SummaryResult', /\d\.SummaryResult$/)).toEqual([[]]);
    expect(errors('InvoiceEnvelope', /E0501$/)).toEqual([[]]);
    const [range] = /<InvoiceAssignNo.*InvoiceAssignNo>/.exec(texts(/E0501$/)[0]);
    expect(schemaErrors('E0501', range)).toEqual([]);
  });
});
