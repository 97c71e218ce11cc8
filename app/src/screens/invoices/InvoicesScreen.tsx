export const InvoicesScreen = (): null => null;
