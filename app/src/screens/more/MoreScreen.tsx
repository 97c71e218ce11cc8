export const MoreScreen = (): null => null;
