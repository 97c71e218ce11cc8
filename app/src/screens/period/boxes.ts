/** The boxes of form 401, in its own order. Box 25 stands under them all. */
export const SECTIONS = [
  { name: 'sales', boxes: [5, 6, 7, 15] },
  { name: 'allowances', boxes: [17, 18, 19] },
  { name: 'totals', boxes: [21, 22, 23] },
] as const;

export const BOX_NAMES = {
  5: 'taxable',
  6: 'tax',
  7: 'zeroDirect',
  15: 'zeroCustoms',
  17: 'taxable',
  18: 'tax',
  19: 'zero',
  21: 'taxable',
  22: 'tax',
  23: 'zero',
  25: 'total',
} as const;

export type Box = keyof typeof BOX_NAMES;

/** The figures that have no box. */
export const UNBOXED = ['exemptSales', 'exemptAllowances', 'invoicesUsed'] as const;
