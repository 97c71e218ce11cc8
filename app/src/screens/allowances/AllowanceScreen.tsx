export const AllowanceScreen = (): null => null;
