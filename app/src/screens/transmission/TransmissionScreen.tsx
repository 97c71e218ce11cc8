export const TransmissionScreen = (): null => null;
