export const RefundScreen = (): null => null;
