import Big from 'big.js';
import type { AllowanceRequest } from '../api/allowance';
import { TAX_TYPES, type TaxType } from '../api/terms';
import type { WholeLine } from '../invoices/stated-lines';
import { spread, total } from '../money';
import { invalidField, Refusal } from '../refusal';
import type { Balance } from './refundable';
import { openUnits, unitsPaidBack, type RefundableLine } from './returns';

// Other systems let an allowance's lines say anything, while MIG ties each to a line of the invoice.
// A line goes to the invoice's lines of the same name. Whatever is left over is shared among the
// lines of its tax type, so the total and the tax are the same whichever lines bear it.

/** What has been put on one line of the invoice. */
interface Share {
  line: RefundableLine;
  amount: number;
  /** How many units were named with exactly that amount. Null once a part has come without. */
  units: Big | null;
}

const roomIn = ({ line, amount }: Share): number => line.remaining - amount;

const nameOf = ({ description }: { description: string }): string => description.trim();

function add(share: Share, amount: number, units?: string): void {
  if (amount === 0) return;
  share.amount += amount;
  share.units = (units && share.units?.plus(units)) || null;
}

/** Gives what the lines of that name have no room for. */
function putOnNamesakes(namesakes: Share[], amount: number, units: string): number {
  const whole =
    namesakes.find((share) => roomIn(share) === amount) ??
    namesakes.find((share) => roomIn(share) > amount);
  let left = amount;
  for (const share of whole ? [whole] : namesakes) {
    const part = Math.min(left, roomIn(share));
    add(share, part, whole && units);
    left -= part;
  }
  return left;
}

function shareOut(lines: RefundableLine[], asked: WholeLine[]): Share[] {
  const [wanted, remaining] = [total(asked, 'amount'), total(lines, 'remaining')];
  if (wanted < 0) throw invalidField('items', 'negative_subtotal', 'Discounts exceed the refunds.');
  if (wanted > remaining) {
    throw new Refusal(
      'allowance_exceeds_remaining',
      `Only NT$${remaining} of that tax type remains.`,
    );
  }
  const shares = lines.map((line): Share => ({ line, amount: 0, units: new Big(0) }));
  const byName = new Map(lines.map((line): [string, Share[]] => [nameOf(line), []]));
  for (const share of shares) byName.get(nameOf(share.line))?.push(share);

  // A discount that is taken back lessens the other lines.
  const refunds = asked.filter(({ amount }) => amount > 0);
  const amounts = spread(
    wanted,
    refunds.map(({ amount }) => amount),
  );
  let left = 0;
  for (const [at, refund] of refunds.entries()) {
    left += putOnNamesakes(byName.get(nameOf(refund)) ?? [], amounts[at] ?? 0, refund.quantity);
  }
  const parts = spread(left, shares.map(roomIn));
  for (const [at, share] of shares.entries()) add(share, parts[at] ?? 0);
  return shares;
}

function toItem({ line, amount, units }: Share): AllowanceRequest['items'][number] {
  const quantity = units?.lte(openUnits(line)) ? units.toFixed() : unitsPaidBack(line, amount);
  return { seq: line.seq, amount, quantity };
}

/** A line's own tax type counts only on a mixed invoice, where its name can stand in for it. */
function withTaxTypes({ lines }: Balance, asked: WholeLine[]): WholeLine[] {
  const [soleType, otherType] = new Set(lines.map(({ taxType }) => taxType));
  const typesByName = new Map<string, TaxType>(lines.map((line) => [nameOf(line), line.taxType]));
  return asked.map((line, index) => {
    const taxType = otherType ? (line.taxType ?? typesByName.get(nameOf(line))) : soleType;
    if (taxType) return { ...line, taxType };
    throw invalidField(`items.${index}.taxType`, 'required', 'Is required on a mixed invoice.');
  });
}

/** Turns lines of free text into a refund of the invoice's own lines. */
export function matchRefund(balance: Balance, asked: WholeLine[]): AllowanceRequest {
  const typed = withTaxTypes(balance, asked);
  const shares = TAX_TYPES.flatMap((type) =>
    shareOut(
      balance.lines.filter(({ taxType }) => taxType === type),
      typed.filter(({ taxType }) => taxType === type),
    ),
  );
  const items = shares.filter(({ amount }) => amount > 0).map(toItem);
  return { items: items.sort((a, b) => a.seq - b.seq) };
}
