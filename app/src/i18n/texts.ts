import { createContext, use } from 'react';

export type Language = 'en' | 'zh';

export type Texts<Wording> = Record<Language, Wording>;

/** The English sets the shape, so a text that is missing in Chinese is a type error. */
export const defineTexts = <Wording>(texts: {
  en: Wording;
  zh: NoInfer<Wording>;
}): Texts<Wording> => texts;

export const LANGUAGE_TAGS: Texts<string> = { en: 'en', zh: 'zh-Hant-TW' };

export const LanguageContext = createContext<Language>('en');

export const useLanguage = (): Language => use(LanguageContext);

export const useTexts = <Wording>(texts: Texts<Wording>): Wording => texts[useLanguage()];
