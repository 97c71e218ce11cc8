export const ProofScreen = (): null => null;
