import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { scratchFolder } from '../../../../test/support/scratch';
import { mayBeInbound, readInbound } from './inbox';

function open(content: string | Buffer, name = 'a.xml', signal?: AbortSignal) {
  const dir = scratchFolder();
  writeFileSync(join(dir, name), content);
  return readInbound(dir, name, signal);
}
const read = (content: string | Buffer, name?: string) => Array.fromAsync(open(content, name));

const ID = '<Id>v41-F0401-20270115-100500000-11111111-1111-4111-8111-111111111111</Id>';
const REJECTION = `<ProcessResult xmlns="urn:GEINV:ProcessResult:4.1">
  <RoutingInfo><From><PartyId>12345675</PartyId></From></RoutingInfo>
  <MessageInfo>${ID}</MessageInfo>
  <Result><Info><Code>E0101</Code><Description>結果</Description>
  <Parameter0>AB10000000</Parameter0></Info></Result></ProcessResult>`;
const BATCH = `<Message><Info>${ID}</Info><Good><Count>1</Count>
  <Invoice><ReferenceNumber>AB10000000</ReferenceNumber></Invoice></Good></Message>`;
const ALLOCATION = `<InvoiceAssignNo xmlns="urn:GEINV:E0501:4.1"><Ban>12345675</Ban>
  <InvoiceType>07</InvoiceType><YearMonth>11602</YearMonth><InvoiceTrack>AB</InvoiceTrack>
  <InvoiceBeginNo>00000050</InvoiceBeginNo><InvoiceEndNo>00000099</InvoiceEndNo></InvoiceAssignNo>`;

const summary = (xml: string) =>
  `<SummaryResult xmlns="urn:GEINV:SummaryResult:4.1">${xml}</SummaryResult>`;
const exchanged = (xml = '') =>
  `<Invoice xmlns="urn:GEINV:eInvoiceMessage:A0101:4.1">${xml}</Invoice>`;
const envelope = (xml: string) =>
  `<InvoiceEnvelope xmlns="urn:GEINV:InvoiceEnvelope:4.1"><InvoicePack>${xml}</InvoicePack></InvoiceEnvelope>`;
const declared = (encoding: string) => `<?xml version='1.0' encoding='${encoding}'?>${REJECTION}`;
const inBig5 = (xml: string) => Buffer.from(xml.replace('結果', '\xb5\xb2\xaa\x47'), 'latin1');

describe('a kind that we know', () => {
  it.each(
    Object.entries({
      'as it comes': REJECTION,
      'in another version': REJECTION.replace('4.1', '3.2'),
      'with prefixes': REJECTION.replace(/<\/?/g, '$&ns2:').replace('xmlns', 'xmlns:ns2'),
      'without its namespace': REJECTION.replace(/ xmlns="[^"]+"/, ''),
      'in an envelope': envelope(REJECTION),
      'with its text in pieces': REJECTION.replace('結果', ' <![CDATA[結]]><!-- a -->&#x679C; '),
      'after a byte order mark': `\uFEFF${declared('UTF-8')}`,
      'in UTF-16LE': Buffer.from(`\uFEFF${declared('UTF-8')}`, 'utf16le'),
      'in UTF-16BE': Buffer.from(`\uFEFF${REJECTION}`, 'utf16le').swap16(),
      'in UTF-16 without a mark': Buffer.from(declared('UTF-16'), 'utf16le'),
      'in Big5': inBig5(declared('Big5')),
      "in Big5 by Windows' name for it": inBig5(declared('CP950')),
      'after a blank line': `\n${declared('UTF-8')}`,
      'with characters across chunks': `<!--${'長'.repeat(100_000)}-->${REJECTION}`,
    }),
  )('is read %s', async (_, content) => {
    const verdicts = [{ reference: 'AB10000000', code: 'E0101', reason: '結果' }];
    expect(await read(content)).toMatchObject([
      { kind: 'result', result: { verdicts }, taxIds: ['12345675'] },
    ]);
  });

  it("gives an envelope's ranges together", async () => {
    const range = { period: '202702', prefix: 'AB', startNo: 50, endNo: 99 };
    expect(await read(envelope(ALLOCATION + ALLOCATION.replace('AB', 'CD')))).toMatchObject([
      { kind: 'allocation', ranges: [range, { ...range, prefix: 'CD' }] },
    ]);
  });

  it('stops reading a summary when the server stops', async () => {
    const reading = open(summary(BATCH), 'a.xml', AbortSignal.abort());
    await expect(reading.next()).rejects.toMatchObject({ name: 'AbortError' });
  });
});

describe('a kind that we do not know', () => {
  it.each(
    Object.entries({
      bare: exchanged(),
      'twice in an envelope': envelope(exchanged().repeat(2)),
      'past the limits': exchanged('<ProductItem/>'.repeat(210_000)),
      'with the element names of a known kind': exchanged('<InvoiceAssignNo/><Message/>'),
    }),
  )('is named once when it comes %s', async (_, content) => {
    expect(await read(content)).toEqual([{ kind: 'unknown', name: 'A0101' }]);
  });

  it('is looked for under the names that Turnkey gives', () => {
    const names = ['v41-12345675.A0101', 'A0101/a.XML', 'a-Final.SummaryResult', 'notes.txt'];
    expect(names.filter(mayBeInbound)).toEqual(['v41-12345675.A0101', 'A0101/a.XML']);
  });

  it('does not pass for the result that its name promises', async () => {
    await expect(read(exchanged(), 'a.ProcessResult')).rejects.toThrow('no result');
  });

  it("is not seen in XML that is not the platform's", async () => {
    expect(await read('<html xmlns="http://www.w3.org/1999/xhtml"/>')).toEqual([]);
  });
});

it.each([
  ['is cut short', summary(BATCH.repeat(1000)).slice(0, -1), 'not all of it'],
  ['is unknown and cut short', exchanged().slice(0, -1), 'not all of it'],
  ['has an entity', `<!DOCTYPE a [<!ENTITY e "x">]>${summary(`${BATCH}&e;`)}`, 'not XML'],
  [
    'is not in its encoding',
    Buffer.from(REJECTION.replace('結果', '\xb5\xb2'), 'latin1'),
    'not XML',
  ],
  ['declares no real encoding', declared('nonsense'), 'not XML'],
  ['is too deep', summary(BATCH + '<a>'.repeat(40)), 'nested'],
  ['has too many tags', summary(`${BATCH}<Message>${'<a/>'.repeat(200_000)}`), 'tags'],
  ['has too many attributes', summary(`${BATCH}<a${' b=""'.repeat(200_000)}`), 'attributes'],
  ['has too large a batch', summary(`${BATCH}<Message>${'x'.repeat(9e6)}</Message>`), '8 MB'],
])('gives nothing of a file that %s', async (_, content, why) => {
  await expect(open(content).next()).rejects.toThrow(why);
});
