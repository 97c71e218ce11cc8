export const AllowancesScreen = (): null => null;
