export const AlertsScreen = (): null => null;
