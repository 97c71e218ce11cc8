export const WelcomeScreen = (): null => null;
