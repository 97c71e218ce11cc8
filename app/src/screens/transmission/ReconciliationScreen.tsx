export const ReconciliationScreen = (): null => null;
