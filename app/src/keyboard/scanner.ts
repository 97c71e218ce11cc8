import { useRef, useState } from 'react';
import { burstReader } from './burst';
import { useKeys } from './keys';

interface ScanHandlers<Snapshot> {
  /** Notes what is on the screen before a code's first character lands in the focused field. */
  snapshot: () => Snapshot;
  /** Returns whether the code was taken. If not, its keys count as typing. */
  onCode: (code: string, before: Snapshot) => boolean;
}

/** Hears a keyboard-style barcode scanner, wherever the focus is. */
export function useKeyboardScanner<Snapshot>({ snapshot, onCode }: ScanHandlers<Snapshot>): void {
  const [read] = useState(burstReader);
  const burst = useRef<{ before: Snapshot; taken: boolean }>(null);

  useKeys((press) => {
    if (press.command) return false;
    const step = read(press);
    if (step.kind === 'start') burst.current = { before: snapshot(), taken: false };
    if (!burst.current || step.kind === 'other') return false;
    if (step.kind === 'end') burst.current.taken = onCode(step.code, burst.current.before);
    return burst.current.taken;
  });
}
