import type { PageQuery } from './page';

export interface CustomerRequest {
  /** If given, the same as in the path. */
  taxId?: string;
  name?: string | null;
  emails?: string[] | null;
  address?: string | null;
  pricesIncludeTax?: boolean | null;
}

/** A business buyer, as its invoices last described it or as it was corrected since. */
export interface Customer {
  taxId: string;
  name: string | null;
  emails: string[];
  address: string | null;
  pricesIncludeTax: boolean;
}

export interface CustomerQuery extends PageQuery {
  /** A tax ID or its beginning, or part of a name. */
  q?: string;
}
