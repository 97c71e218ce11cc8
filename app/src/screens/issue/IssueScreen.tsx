export const IssueScreen = (): null => null;
