export const TracksScreen = (): null => null;
