import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { KeyPress } from '../../device/device';
import { burstReader } from '../../keyboard/burst';
import { useDevice } from '../../state';
import { UnseenInput } from '../../ui';

interface HardwareKeysProps {
  onPress: (key: string) => void;
  /** The keys just pressed were a barcode scanner's. */
  onScan: () => void;
}

/** Hears digits and Backspace from a hardware keyboard. */
export function HardwareKeys({ onPress, onScan }: HardwareKeysProps): ReactNode {
  const { onKey } = useDevice();
  const [read] = useState(burstReader);

  function take(press: Pick<KeyPress, 'key' | 'at'>): boolean {
    const scanned = read(press).kind === 'end';
    const ours = /^(\d|Backspace)$/.test(press.key);
    if (scanned) onScan();
    if (ours) onPress(press.key);
    return scanned || ours;
  }
  const hear = useEffectEvent(take);
  useEffect(() => onKey?.((press) => !press.command && hear(press)), [onKey]);

  if (onKey) return null;
  return (
    <UnseenInput
      autoFocus
      onKeyPress={({ nativeEvent: { key }, timeStamp }) => take({ key, at: timeStamp })}
      onSubmitEditing={({ timeStamp }) => take({ key: 'Enter', at: timeStamp })}
    />
  );
}
