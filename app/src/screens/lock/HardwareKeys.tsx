import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useDevice } from '../../state';
import { UnseenInput } from '../../ui';

/** Hears digits and Backspace from a hardware keyboard. */
export function HardwareKeys({ onPress }: { onPress: (key: string) => void }): ReactNode {
  const { onKey } = useDevice();

  function take(key: string): boolean {
    const ours = /^(\d|Backspace)$/.test(key);
    if (ours) onPress(key);
    return ours;
  }
  const hear = useEffectEvent(take);
  useEffect(() => onKey?.(({ key, command }) => !command && hear(key)), [onKey]);

  if (onKey) return null;
  return <UnseenInput autoFocus onKeyPress={({ nativeEvent }) => take(nativeEvent.key)} />;
}
