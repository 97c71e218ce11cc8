import { useSyncExternalStore, type ReactNode } from 'react';
import { useErrorText, useTexts } from '../../i18n';
import { useAction } from '../../queries/action';
import { checkPasscode, useLock } from '../../state/lock';
import { FREE_ATTEMPTS } from '../../state/lock-rules';
import { Keypad } from './Keypad';
import { lockTexts } from './texts';

function onTick(listener: () => void): () => void {
  const timer = setInterval(listener, 250);
  return () => clearInterval(timer);
}

const useSecondsUntil = (time: number): number =>
  useSyncExternalStore(onTick, () => Math.max(0, Math.ceil((time - Date.now()) / 1000)));

interface PasscodeCheckProps {
  corner?: ReactNode;
  onPass: () => Promise<void> | void;
}

/** Asks for the current passcode. Failures count alike on the Lock Screen and in Settings. */
export function PasscodeCheck({ corner, onPass }: PasscodeCheckProps): ReactNode {
  const t = useTexts(lockTexts);
  const errorText = useErrorText();
  const { config } = useLock();
  const wait = useSecondsUntil(config?.lockedUntil ?? 0);
  const check = useAction(async (passcode: string) => {
    if (await checkPasscode(passcode)) await onPass();
  });

  function error(): string | undefined {
    if (check.error) return errorText(check.error);
    if (wait > 0) return t.wait(wait);
    if (config?.failedAttempts) return t.wrong(Math.max(1, FREE_ATTEMPTS - config.failedAttempts));
  }

  return (
    <Keypad
      prompt={t.enter}
      error={error()}
      disabled={wait > 0}
      corner={corner}
      onComplete={check.run}
    />
  );
}
