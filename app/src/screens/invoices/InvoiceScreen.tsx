export const InvoiceScreen = (): null => null;
