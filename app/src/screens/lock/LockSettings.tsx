export const LockSettings = (): null => null;
