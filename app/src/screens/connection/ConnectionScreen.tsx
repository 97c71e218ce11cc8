export const ConnectionScreen = (): null => null;
