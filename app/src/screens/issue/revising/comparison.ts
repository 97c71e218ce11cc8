import type { Line, Sale } from '@einvoice/core/api/invoice';

export interface Comparison {
  /** Each has only the lines that the other lacks. */
  before: Sale;
  after: Sale;
}

const nameOf = ({ description, quantity, unit, unitPrice, amount, taxType }: Line): string =>
  JSON.stringify([description, quantity, unit, unitPrice, amount, taxType]);

/** A line that has only moved is no change, but a second one like it is. */
function without(lines: Line[], others: Line[]): Line[] {
  const counts = new Map<string, number>();
  const count = (line: Line, step: number): number => {
    const total = (counts.get(nameOf(line)) ?? 0) + step;
    counts.set(nameOf(line), total);
    return total;
  };
  for (const line of others) count(line, 1);
  return lines.filter((line) => count(line, -1) < 0);
}

const against = (sale: Sale, other: Sale): Sale => ({
  ...sale,
  items: without(sale.items, other.items),
  // The server makes a member's carrier, so a form's sale never has it.
  ...(sale.carrierType === 'member' && { carrierCode: null, carrierTypeCode: null }),
});

/** Null if the two say the same. */
export function compare(current: Sale, changed: Sale): Comparison | null {
  const before = against(current, changed);
  const after = against(changed, current);
  const fields = Object.keys(after) as (keyof Sale)[];
  const differs = (field: keyof Sale): boolean =>
    JSON.stringify(before[field]) !== JSON.stringify(after[field]);
  return fields.some(differs) ? { before, after } : null;
}
