import type { MessageType } from '@einvoice/core/api/message';
import type { Seller } from '@einvoice/core/api/terms';
import type { Allocation } from '@einvoice/core/tracks/track';

export type Party = Pick<Seller, 'taxId' | 'name'>;

/** What a client asks an invoice for. */
export interface Purchase {
  /** No two purchases have the same total, so it tells whose sale the platform holds. */
  total: number;
  seller: Party;
  via: 'till' | 'draft' | 'import' | 'ECPay';
  buyerEmail?: string;
}

export const orderIdOf = ({ via, total }: Purchase) => (via === 'till' ? null : `${via}-${total}`);

/** An invoice that a server acknowledged. */
export interface Sale extends Purchase {
  id: string;
  number: string;
  issuedAt: number;
  randomCode: string;
  /** The messages that its acknowledged corrections call for, in order. */
  corrections?: MessageType[];
  allowanceNumber?: string;
  /** It was voided before any server knew that Turnkey had it. */
  withdrawn?: boolean;
}

export const statusOf = ({ corrections }: Sale) =>
  corrections?.at(-1) === 'F0501' ? 'voided' : 'issued';

/** The numbers that one seller holds, without those that it has handed on. */
export interface Holding extends Allocation {
  seller: Party;
}

/** All that the clients were told. */
export interface Journal {
  tracks: Holding[];
  sales: Sale[];
}
