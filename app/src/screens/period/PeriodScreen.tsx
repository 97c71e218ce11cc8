export const PeriodScreen = (): null => null;
