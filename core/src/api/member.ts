/** A member, as an invoice names one. */
export interface MemberLinkRequest {
  memberId?: string | null;
  buyerEmail?: string | null;
}

/** A page on which that member can link their carrier to a mobile barcode (歸戶). */
export interface MemberLink {
  url: string;
  expiresAt: string;
}
