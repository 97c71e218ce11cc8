import { expect, test } from 'vitest';
import { issue, SELLER, setUp } from './fixtures';

const CARRIER =
  '<CarrierType>3J0002</CarrierType><CarrierId1>/ABC+123</CarrierId1><CarrierId2>/ABC+123</CarrierId2>';

test.each([
  ['<TotalAmount>105', '<TotalAmount>106', 'TotalAmount does not add up'],
  ['<SalesAmount>105', '<SalesAmount>100', 'SalesAmount is not the sum of its lines'],
  ['<TaxAmount>0', '<TaxAmount>5', 'A consumer invoice shows no tax'],
  ['0000000000', '10458574', 'TaxAmount is not 5% of sales'],
  ['<TotalAmount>105', '<TotalAmount>105.5', 'TotalAmount is not valid'],
  ['<Quantity>1', '<Quantity>2', 'A line is not its quantity times its price'],
  ['<PrintMark>', `${CARRIER}<PrintMark>`, 'PrintMark Y excludes a carrier'],
  ['<PrintMark>Y', '<PrintMark>N', 'PrintMark N needs a carrier or a donation'],
  ['<Address>臺北市</Address>', '', 'Seller has no Address'],
  ['<RandomNumber>4821</RandomNumber>', '', 'Main has no RandomNumber'],
  ['0000000000', 'A1234567', 'Identifier is not valid'],
  ['20270107', '20260231', 'InvoiceDate is not a date'],
  ['<TaxType>1', '<TaxType>9', 'TaxType is not valid'],
  [/<TaxType>1(.*)<TaxType>1(.*)0\.05/, '<TaxType>2$1<TaxType>2$020', 'no CustomsClearanceMark'],
  ['拿鐵', ' ', 'Description is empty'],
  [':4.1', ':4.0', 'The namespace is not'],
  ['</Invoice>', '', 'Not XML'],
  [/.*/, '', 'The source file is empty'],
  [SELLER, '10458574', '找不到送方繞送代碼'],
])('refuses %s changed to "%s"', async (from, to, reason) => {
  const { turnkey, send } = await setUp();
  await send(issue().replace(from, to));
  expect(turnkey.log).toMatchObject([
    { verdict: 'refused', fault: { reason: expect.stringContaining(reason) } },
  ]);
});
