import { Refusal } from '@einvoice/core/refusal';
import { useEffect, useState } from 'react';
import { failureText } from './failures';
import { useLanguage, type Language } from './texts';

// For the code that loads at the start. The many words for refusals can wait for the first one,
// since a server that refuses can also send them. The words for a server that is away cannot.

let loaded: typeof failureText | undefined;

const textAtHand = (error: unknown, language: Language): string | undefined =>
  error instanceof Refusal ? loaded?.(error, language) : failureText(error, language);

export async function loadErrorText(error: unknown, language: Language): Promise<string> {
  if (error instanceof Refusal) loaded ??= (await import('./errors').catch(() => null))?.errorText;
  return (loaded ?? failureText)(error, language);
}

/** Undefined while the words are on their way. */
export function useLoadedErrorText(error: unknown): string | undefined {
  const language = useLanguage();
  const [arrived, setArrived] = useState<string>();
  const atHand = textAtHand(error, language);
  useEffect(() => {
    if (atHand === undefined) void loadErrorText(error, language).then(setArrived);
  }, [atHand, error, language]);
  return atHand ?? arrived;
}
