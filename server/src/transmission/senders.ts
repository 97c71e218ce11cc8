import type { Context } from '../context';

/**
 * The tax IDs under which Turnkey may send a seller's messages: its own, its head office's, or that of
 * the first seller, whose Turnkey it is. Which of them a real Turnkey uses for a branch is not known.
 */
export const sendersOf = ({ seller, settings }: Context): string[] => [
  ...new Set([seller.taxId, settings.headTaxId ?? seller.taxId, settings.stampTaxId]),
];
