import type { Allowance } from '@einvoice/core/api/allowance';
import type { Seller } from '@einvoice/core/api/terms';
import type { InvoiceHeading } from '@einvoice/core/invoices/heading';
import { taiwanTime, type Instant } from '@einvoice/core/time';
import { GIVEN_BY_SELLER } from './allowance';
import { buyerId, migDate } from './elements';
import { messageXml } from './xml';

// MIG's English differs from ours: it calls a void (作廢) "Cancel", and an annulment (註銷) "Void".

interface Cancellation {
  reason: string;
  at: Instant;
}

const particulars = (
  verb: 'Cancel' | 'Void',
  seller: Seller,
  invoice: InvoiceHeading,
  { reason, at }: Cancellation,
): object => ({
  BuyerId: buyerId(invoice),
  SellerId: seller.taxId,
  [`${verb}Date`]: migDate(at),
  [`${verb}Time`]: taiwanTime(at),
  [`${verb}Reason`]: reason,
});

export const voidXml = (
  seller: Seller,
  invoice: InvoiceHeading,
  cancellation: Cancellation,
): string =>
  messageXml('F0501', 'CancelInvoice', {
    CancelInvoiceNumber: invoice.number,
    InvoiceDate: migDate(invoice.issuedAt),
    ...particulars('Cancel', seller, invoice, cancellation),
  });

export const annulXml = (
  seller: Seller,
  invoice: InvoiceHeading,
  cancellation: Cancellation,
): string =>
  messageXml('F0701', 'VoidInvoice', {
    VoidInvoiceNumber: invoice.number,
    InvoiceDate: migDate(invoice.issuedAt),
    ...particulars('Void', seller, invoice, cancellation),
  });

export const allowanceVoidXml = (
  seller: Seller,
  invoice: InvoiceHeading,
  allowance: Allowance,
  cancellation: Cancellation,
): string =>
  messageXml('G0501', 'CancelAllowance', {
    CancelAllowanceNumber: allowance.number,
    AllowanceType: GIVEN_BY_SELLER,
    AllowanceDate: migDate(allowance.issuedAt),
    ...particulars('Cancel', seller, invoice, cancellation),
  });
