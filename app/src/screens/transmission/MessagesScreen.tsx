export const MessagesScreen = (): null => null;
