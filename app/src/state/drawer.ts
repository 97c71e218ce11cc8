// The cash sale that has just been made. It is in memory only, so a reload opens no drawer.
let owedFor: string | undefined;

export function oweDrawer(invoiceId: string): void {
  owedFor = invoiceId;
}

/** True once for each cash sale. */
export function claimDrawer(invoiceId: string): boolean {
  const owed = owedFor === invoiceId;
  owedFor = undefined;
  return owed;
}
