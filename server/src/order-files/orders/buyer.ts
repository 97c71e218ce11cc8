import type { CarrierType, InvoiceRequest } from '@einvoice/core/api/invoice';
import { fault } from '@einvoice/core/imports/row-errors';
import { CARRIERS } from '@einvoice/core/invoices/carrier';
import type { Field } from '../layouts/layout';
import type { OrderCells } from './order-cells';
import type { Terms } from './terms';
import { asksAboutInvoice, carrierNamed, FOR_BUSINESS, FOR_CONSUMER, NO, YES } from './words';

type Delivery = Pick<
  InvoiceRequest,
  'carrierType' | 'carrierCode' | 'donationCode' | 'memberId' | 'printProof'
>;

const CARRIER_NAMES = [CARRIERS.mobile, CARRIERS.citizen, CARRIERS.member].map(
  ({ name }) => name.zh,
);

function readFlag(order: OrderCells, field: Field): boolean | undefined {
  const cell = order.ofOrder(field);
  if (cell && !YES.test(cell.value) && !NO.test(cell.value))
    order.refuse(cell, ['1', '0', 'Y', 'N']);
  return cell && YES.test(cell.value);
}

/** The carrier that the file names. A column for codes may name one too, as in `手機條碼 /ABC1234`. */
function readCarrier(order: OrderCells, { layout }: Terms): { named?: CarrierType; code?: string } {
  const cell = order.ofOrder('carrierType');
  const stated = cell && (layout.carrierTypes?.[cell.value] ?? carrierNamed(cell.value));
  if (cell && !stated)
    order.refuse(cell, layout.carrierTypes ? Object.keys(layout.carrierTypes) : CARRIER_NAMES);

  const text = order.ofOrder('carrierCode')?.value;
  const beside = text && /^\p{sc=Han}/u.test(text) ? carrierNamed(text) : undefined;
  const wish = order.ofOrder('wish');
  return {
    named: stated ?? beside ?? (wish && carrierNamed(wish.value)),
    code: beside ? text?.replace(/[\p{sc=Han}\s:()]/gu, '') : text,
  };
}

function readMemberId(
  order: OrderCells,
  { layout: { memberPrefix = '' } }: Terms,
): string | undefined {
  const id = order.ofOrder('memberId')?.value;
  // Shops number all guests 0, and a masked account may be anybody's.
  return id && id !== '0' && !id.includes('*') ? memberPrefix + id : undefined;
}

function readDelivery(
  order: OrderCells,
  terms: Terms,
  { type, buyerEmail }: Omit<InvoiceRequest, 'items'>,
): Delivery {
  const { named, code } = readCarrier(order, terms);
  const donationCode = order.ofOrder('donationCode')?.value;
  const [isDonated, isPrinted] = [readFlag(order, 'isDonated'), readFlag(order, 'isPrinted')];
  const donates = isDonated ?? (named === 'donation' || donationCode !== undefined);
  // The code of a provider's member carrier means nothing outside that provider.
  const isShown = named === 'mobile' || named === 'citizen';
  const hasCarrier = isShown || (Boolean(code) && named !== 'member');

  if (donates && !(hasCarrier && donationCode)) return { carrierType: 'donation', donationCode };
  if (hasCarrier) {
    return {
      carrierType: isShown ? named : null,
      carrierCode: code,
      donationCode,
      printProof: type === 'B2B' && isPrinted,
    };
  }
  if (
    terms.rules.memberCarrier &&
    type === 'B2C' &&
    !isPrinted &&
    !donationCode &&
    (named !== 'none' || isPrinted === false)
  ) {
    const memberId = readMemberId(order, terms);
    if (memberId || buyerEmail) return { carrierType: 'member', memberId };
  }
  return { carrierType: 'none', donationCode };
}

/** Shopee has no column for a tax ID, a carrier or a donation, so buyers write them in a note. A person must read it. */
function checkNote(order: OrderCells): void {
  const [note] = order.everywhere('buyerNote');
  const isAnswered = (['buyerTaxId', 'carrierCode', 'donationCode'] as const).some(
    (field) => order.everywhere(field).length > 0,
  );
  if (note && !isAnswered && asksAboutInvoice(note.value))
    order.add(note, fault('asked_in_note', note.text));
}

/** Who gets the invoice, and how. */
export function readBuyer(order: OrderCells, terms: Terms): Omit<InvoiceRequest, 'items'> {
  const read = (field: Field): string | undefined => order.ofOrder(field)?.value;
  checkNote(order);
  const buyerTaxId = read('buyerTaxId');
  const stated = read('type') ?? read('wish') ?? '';
  const isBusiness = FOR_BUSINESS.test(stated) || (buyerTaxId && !FOR_CONSUMER.test(stated));
  const buyer = {
    type: isBusiness ? 'B2B' : 'B2C',
    buyerTaxId,
    buyerName: read('buyerName') ?? (isBusiness ? null : read('customerName')),
    buyerEmail: read('buyerEmail'),
    buyerAddress: read('buyerAddress'),
  } as const;
  return Object.assign(readDelivery(order, terms, buyer), buyer);
}
