import type { InvoiceSummary } from '../api/invoice';
import type { Claim, Winner } from '../api/winner';
import { taiwanDate } from '../time';

/** What the platform's list says of one invoice. */
export interface ListedPrize extends Pick<
  Winner,
  'period' | 'number' | 'prizeAmount' | 'claimFrom' | 'claimUntil'
> {
  /** Shared by the rows of one message. `total` counts the rows of that part, or of the whole list. */
  part: { list: string; total: number };
  sellerTaxId: string;
  date: string;
  randomCode: string | null;
  /** `member`: a member carrier that was not linked before the draw. `carrier`: any other. */
  heldOn: 'member' | 'carrier' | 'paper';
  paid: boolean;
  donated: boolean;
}

// prettier-ignore
export type DrawnInvoice = Pick<
  InvoiceSummary,
  'id' | 'number' | 'issuedAt' | 'randomCode' | 'status' | 'type' | 'buyerEmail'
  | 'carrierType' | 'carrierTypeCode' | 'donationCode' | 'printProof'
>;

// prettier-ignore
export type Prize = Required<Pick<
  Winner,
  'period' | 'number' | 'invoiceId' | 'prizeAmount' | 'claim' | 'claimFrom' | 'claimUntil' | 'owedElsewhere'
>>;

/** Another system may have issued the same number, and then it is that one's invoice that has won. */
const isAbout = ({ date, randomCode }: ListedPrize, invoice: DrawnInvoice): boolean =>
  date === taiwanDate(invoice.issuedAt) && (!randomCode || randomCode === invoice.randomCode);

/**
 * The seller repays a prize that a second original collects (給獎辦法 §15-1), so a proof is owed only
 * where both our invoice and the list leave the winner no other way.
 */
function claimOf(listed: ListedPrize, invoice: DrawnInvoice, memberType: string | null): Claim {
  if (invoice.status === 'voided') return 'voided';
  if (listed.donated || invoice.donationCode) return 'donated';
  if (listed.paid) return 'paid';
  if (listed.heldOn === 'paper' || invoice.printProof) return 'paper';
  // A shop that keeps its members' earlier IDs passes them as a card's, under its own type.
  const isOwnCarrier =
    invoice.carrierType === 'member' || (memberType && invoice.carrierTypeCode === memberType);
  return listed.heldOn === 'member' && isOwnCarrier && invoice.type === 'B2C' ? 'proof' : 'carrier';
}

/** `invoice` is ours of that period and number, and `memberType` the seller's own carrier type. */
export function prizeOf(
  listed: ListedPrize,
  invoice: DrawnInvoice | undefined,
  memberType: string | null,
): Prize {
  const isOurs = invoice !== undefined && isAbout(listed, invoice);
  return {
    period: listed.period,
    number: listed.number,
    invoiceId: isOurs ? invoice.id : null,
    prizeAmount: listed.prizeAmount,
    claim: isOurs ? claimOf(listed, invoice, memberType) : 'unknown',
    claimFrom: listed.claimFrom,
    claimUntil: listed.claimUntil,
    owedElsewhere: !isOurs && listed.heldOn === 'member' && !listed.paid && !listed.donated,
  };
}

const SAFEST_FIRST: Claim[] = ['voided', 'donated', 'paid', 'paper', 'carrier', 'proof'];

/** What two lists say of one number. An invoice wins only its largest prize. */
export function mergePrizes(earlier: Prize, next: Prize): Prize {
  if (earlier.invoiceId !== next.invoiceId) return earlier.invoiceId ? earlier : next;
  return {
    ...earlier,
    prizeAmount: Math.max(earlier.prizeAmount, next.prizeAmount),
    claim: SAFEST_FIRST.find((claim) => [earlier.claim, next.claim].includes(claim)) ?? 'unknown',
    claimUntil: next.claimUntil > earlier.claimUntil ? next.claimUntil : earlier.claimUntil,
    owedElsewhere: earlier.owedElsewhere && next.owedElsewhere,
  };
}
