import type { PageQuery } from './page';

export interface CustomerRequest {
  /** If given, the same as in the path. */
  taxId?: string;
  name?: string | null;
  emails?: string[] | null;
  address?: string | null;
  pricesIncludeTax?: boolean | null;
  /** Ignored. It is allowed so that a customer can be sent back as it came. */
  correctedAt?: string | null;
}

/** A business buyer, as its invoices last described it or as it was corrected since. */
export interface Customer {
  taxId: string;
  name: string | null;
  emails: string[];
  address: string | null;
  pricesIncludeTax: boolean;
  /** When somebody last saved it by hand. Invoices from before then may have outdated details. */
  correctedAt: string | null;
}

export type CustomerDetails = Omit<Customer, 'correctedAt'>;

export interface CustomerQuery extends PageQuery {
  /** A tax ID or its beginning, or part of a name. */
  q?: string;
}
