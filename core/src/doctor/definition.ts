export type Wording = [text: string, remedy?: string];

/** Words a finding in both languages, from the parameters of these names. */
export type Worded<Name extends string = never> = (params: Record<Name, string>) => {
  en: Wording;
  zh: Wording;
};

export const worded = <Name extends string = never>(words: Worded<Name>): Worded<Name> => words;

export const platformInChinese = (platform: string): string =>
  platform === 'test' ? '測試環境' : '正式環境';
