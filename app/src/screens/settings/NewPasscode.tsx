import { useState, type ReactNode } from 'react';
import { Keypad } from '../../components/lock/Keypad';
import { lockTexts } from '../../components/lock/texts';
import { useErrorText, useTexts } from '../../i18n';
import { useAction } from '../../queries/action';
import { setPasscode } from '../../state/lock';

/** Asks for a passcode twice, and saves it. */
export function NewPasscode({ onSaved }: { onSaved: () => void }): ReactNode {
  const t = useTexts(lockTexts);
  const errorText = useErrorText();
  const [first, setFirst] = useState<string | null>(null);
  const [mismatch, setMismatch] = useState(false);
  const save = useAction(setPasscode, onSaved);
  const saveError = save.error ? errorText(save.error) : undefined;

  function take(passcode: string): void {
    if (passcode === first) return save.run(passcode);
    setMismatch(first !== null);
    setFirst(first === null ? passcode : null);
  }

  return (
    <Keypad
      prompt={first === null ? t.choose : t.repeat}
      error={mismatch ? t.mismatch : saveError}
      onComplete={take}
    />
  );
}
