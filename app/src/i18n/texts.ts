import { useDevice } from '../state/device';
import { usePreferences, type Language } from '../state/preferences';

export type Texts<Wording> = Record<Language, Wording>;

/** The English sets the shape, so a text that is missing in Chinese is a type error. */
export const defineTexts = <Wording>(texts: {
  en: Wording;
  zh: NoInfer<Wording>;
}): Texts<Wording> => texts;

export const LANGUAGE_TAGS: Texts<string> = { en: 'en', zh: 'zh-Hant-TW' };

export function useLanguage(): Language {
  const device = useDevice();
  const chosen = usePreferences(({ language }) => language);
  return chosen ?? (device.language.startsWith('zh') ? 'zh' : 'en');
}

export const useTexts = <Wording>(texts: Texts<Wording>): Wording => texts[useLanguage()];
