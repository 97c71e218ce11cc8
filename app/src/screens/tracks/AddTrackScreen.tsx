export const AddTrackScreen = (): null => null;
