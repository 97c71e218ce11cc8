import type { MessageType } from '@einvoice/core/api/message';
import type { Allocation } from '@einvoice/core/tracks/track';

/** An invoice that a server acknowledged. */
export interface Sale {
  id: string;
  number: string;
  issuedAt: number;
  randomCode: string;
  /** No two requests ask for the same total, so it tells whose sale the platform holds. */
  total: number;
  /** The messages that its acknowledged corrections call for, in order. */
  corrections?: MessageType[];
  allowanceNumber?: string;
  /** It was voided before any server knew that Turnkey had it. */
  withdrawn?: boolean;
}

/** All that the clients were told. */
export interface Journal {
  tracks: Allocation[];
  sales: Sale[];
}
