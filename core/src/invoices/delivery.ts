import type { Features } from '../api/health';
import type { CarrierType, InvoiceRequest, Sale } from '../api/invoice';
import type { FieldErrors } from '../field-errors';
import { characterCount, halfWidth, tidyCode } from '../text';
import { splitEmails } from './buyer';
import {
  carrierOf,
  CARRIERS,
  CODES,
  isCarrierTypeCode,
  OVERSEAS_TYPE_CODE,
  type CodeKind,
} from './carrier';

export type DeliveryRules = Pick<Features, 'carrierCombinations' | 'memberCarrier'>;

// prettier-ignore
const CODE_FIELDS = ['carrierCode', 'carrierHiddenCode', 'carrierTypeCode', 'memberId', 'donationCode'] as const;

type CodeField = (typeof CODE_FIELDS)[number];
type Codes = Pick<Sale, CodeField>;
type Delivery = Codes & Pick<Sale, 'carrierType' | 'printProof'>;

const REQUIRED: Record<CarrierType, CodeField[]> = {
  none: [],
  mobile: ['carrierCode'],
  citizen: ['carrierCode'],
  donation: ['donationCode'],
  member: [],
  card: ['carrierCode', 'carrierHiddenCode', 'carrierTypeCode'],
};

const MAX_CARRIER_ID_LENGTH = 400;
const MAX_MEMBER_ID_LENGTH = 100;
const NEEDS_COMBINATIONS = "The server's setting CARRIER_COMBINATIONS=true allows it.";

/** The rules for changing a sale. One that has a combination, as ECPay's interface allows, may keep it. */
export function rulesForRevising(
  sale: Pick<Sale, 'type' | 'carrierType' | 'donationCode'>,
  rules: DeliveryRules,
): DeliveryRules {
  const isCombined = carrierOf(sale) && (sale.type === 'B2B' || sale.donationCode);
  return isCombined ? { ...rules, carrierCombinations: true } : rules;
}

/** Letter case counts, since a shop's own system may tell two members apart by it. */
export const readMemberId = (
  memberId: InvoiceRequest['memberId'],
  errors: FieldErrors,
): string | null =>
  errors.optionalText('memberId', halfWidth(memberId ?? ''), MAX_MEMBER_ID_LENGTH, characterCount);

/** Where the invoice goes: to a carrier, to a charity, or on paper. */
export function readDelivery(
  request: InvoiceRequest,
  rules: DeliveryRules,
  errors: FieldErrors,
): Delivery {
  const carrierType = request.carrierType ?? impliedType(request);
  // An invoice without paper needs a carrier or a donation code (統一發票使用辦法 §7-1), and Turnkey
  // refuses one that has none of the three.
  const printProof = carrierType === 'none' || (request.printProof ?? false);
  const delivery = { carrierType, printProof, ...readCodes(request, carrierType, errors) };

  checkCodes(delivery, request, rules, errors);
  if (carrierType === 'member') checkMember(delivery, request, rules, errors);
  if (carrierType !== 'none') checkBuyer(delivery, request, rules, errors);
  return delivery;
}

function impliedType({
  carrierCode,
  carrierTypeCode,
  memberId,
  donationCode,
}: InvoiceRequest): CarrierType {
  if (carrierTypeCode?.trim()) return 'card';
  if (carrierCode?.trim()) return tidyCode(carrierCode).startsWith('/') ? 'mobile' : 'citizen';
  if (memberId?.trim()) return 'member';
  return donationCode?.trim() ? 'donation' : 'none';
}

function readCodes(request: InvoiceRequest, carrierType: CarrierType, errors: FieldErrors): Codes {
  const tidied = (field: CodeField): string | null => tidyCode(request[field] ?? '') || null;
  // A card's IDs may be Base64, so they only lose the spaces around them, which the platform refuses.
  const asGiven = (field: CodeField): string | null =>
    errors.optionalText(field, request[field]?.trim(), MAX_CARRIER_ID_LENGTH);
  return {
    carrierCode: (carrierType === 'card' ? asGiven : tidied)('carrierCode'),
    carrierHiddenCode: asGiven('carrierHiddenCode'),
    carrierTypeCode: tidied('carrierTypeCode'),
    memberId: readMemberId(request.memberId, errors),
    donationCode: tidied('donationCode'),
  };
}

function checkCodes(
  delivery: Delivery,
  { type }: InvoiceRequest,
  rules: DeliveryRules,
  errors: FieldErrors,
): void {
  const { carrierType } = delivery;
  for (const field of CODE_FIELDS) {
    const code = delivery[field];
    const required = REQUIRED[carrierType].includes(field);
    const alsoDonated = field === 'donationCode' && type === 'B2C' && carrierOf(delivery) !== null;
    if (!code) {
      if (required)
        errors.add(field, 'required', `Is required with carrier type "${carrierType}".`);
    } else if (alsoDonated && !rules.carrierCombinations) {
      errors.add(field, 'not_allowed', `Does not go with a carrier. ${NEEDS_COMBINATIONS}`);
    } else if (required || alsoDonated) {
      checkCode(field, code, carrierType, errors);
    } else if (field !== 'memberId' || carrierType !== 'member') {
      errors.add(field, 'not_allowed', `Does not go with carrier type "${carrierType}".`);
    }
  }
}

function checkCode(
  field: CodeField,
  code: string,
  carrierType: CarrierType,
  errors: FieldErrors,
): void {
  function checkShape(kind: CodeKind): void {
    const { pattern, shape } = CODES[kind];
    if (!pattern.test(code)) errors.add(field, 'invalid_format', `Must be ${shape}.`);
  }
  if (field === 'donationCode') checkShape('donation');
  else if (field === 'carrierTypeCode') checkCardType(code, errors);
  else if (carrierType === 'mobile' || carrierType === 'citizen') checkShape(carrierType);
}

function checkCardType(code: string, errors: FieldErrors): void {
  const field = 'carrierTypeCode';
  const [other] = Object.entries(CARRIERS).find(([, { typeCode }]) => typeCode === code) ?? [];
  if (!isCarrierTypeCode(code)) {
    errors.add(field, 'invalid_format', 'Must be 2 letters or digits and 4 digits, as in 1K0001.');
  } else if (other) {
    errors.add(field, 'not_allowed', `Is not a card's. Use carrier type "${other}".`);
  } else if (code === OVERSEAS_TYPE_CODE) {
    errors.add(field, 'not_allowed', 'Is only for sellers overseas. Use carrier type "member".');
  }
}

function checkMember(
  { memberId }: Delivery,
  { buyerEmail }: InvoiceRequest,
  rules: DeliveryRules,
  errors: FieldErrors,
): void {
  if (!rules.memberCarrier) {
    errors.add('carrierType', 'not_allowed', "Needs the server's setting MEMBER_CARRIER_TYPE.");
  } else if (!memberId && splitEmails(buyerEmail).length === 0) {
    errors.add('buyerEmail', 'required', 'A member carrier needs this or memberId.');
  }
}

function checkBuyer(
  delivery: Delivery,
  { type }: InvoiceRequest,
  rules: DeliveryRules,
  errors: FieldErrors,
): void {
  const carrier = carrierOf(delivery);
  if (type === 'B2B') {
    if (!carrier || carrier.forBusiness === 'no') {
      return errors.add(
        'carrierType',
        'not_allowed',
        'A business invoice cannot use this carrier type.',
      );
    }
    if (!rules.carrierCombinations) {
      const name = carrier.name.en.toLowerCase();
      errors.add(
        'carrierType',
        'not_allowed',
        `A business invoice cannot use a ${name}. ${NEEDS_COMBINATIONS}`,
      );
    }
    if (carrier.forBusiness === 'yes') return;
  }
  if (delivery.printProof) {
    errors.add('printProof', 'not_allowed', 'A carried or donated invoice is not printed.');
  }
}
