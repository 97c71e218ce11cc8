import { isTaxId } from './tax-id';

test.each(['04595257', '04595252', '10458575', '10458574', '10458570', '12345670', '10000004'])(
  '%s is a tax ID',
  (taxId) => expect(isTaxId(taxId)).toBe(true),
);

test.each(['12345678', '10458571', '90000011', '00000000', '1234567500000', '1234567', ''])(
  '"%s" is not',
  (taxId) => expect(isTaxId(taxId)).toBe(false),
);
