export const KeysScreen = (): null => null;
