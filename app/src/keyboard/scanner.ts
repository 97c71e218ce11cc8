import { useEffect, useEffectEvent } from 'react';
import type { KeyPress } from '../device/device';
import { isDialogOpen } from '../ui';
import { burstReader } from './burst';
import { useInFront, useOnKey, type OnKey } from './keys';

interface ScanHandlers<Snapshot> {
  /** Notes what is on the screen before a code's first character lands in the focused field. */
  snapshot: () => Snapshot;
  /** Returns whether the code was taken. If not, its keys count as typing. */
  onCode: (code: string, before: Snapshot) => boolean;
}

interface Receiver {
  start(): void;
  end(code: string): boolean;
}

/** How long a screen may take to open, and still get what was scanned meanwhile. */
const HANDOVER_MS = 3_000;

// All screens share one reader. With one each, a scan of 8999 just after F2 could be read as 999.
const read = burstReader();
let receiver: Receiver | undefined;
let handover = { since: -Infinity, codes: [] as string[] };
let taken = false;
let openScreens = 0;
let stopListening: () => void;

function hear(press: KeyPress): boolean {
  if (press.command || isDialogOpen()) return false;
  const step = read(press);
  if (step.kind === 'start') {
    taken = false;
    receiver?.start();
  } else if (step.kind === 'end') {
    if (receiver) taken = receiver.end(step.code);
    else handover.codes.push(step.code);
  }
  return step.kind !== 'other' && taken;
}

function listen(onKey: OnKey): () => void {
  if (openScreens === 0) stopListening = onKey(hear);
  openScreens += 1;
  return () => {
    openScreens -= 1;
    if (openScreens === 0) stopListening();
  };
}

function receive(next: Receiver): () => void {
  const missed = Date.now() - handover.since < HANDOVER_MS ? handover.codes.splice(0) : [];
  receiver = next;
  for (const code of missed) {
    next.start();
    next.end(code);
  }
  // The rest of a code may be on its way.
  next.start();
  return () => {
    if (receiver !== next) return;
    receiver = undefined;
    handover = { since: Date.now(), codes: [] };
  };
}

/** Hears a keyboard-style barcode scanner, wherever the focus is. */
export function useKeyboardScanner<Snapshot>(handlers: ScanHandlers<Snapshot>): void {
  const onKey = useOnKey();
  const inFront = useInFront();
  const snapshot = useEffectEvent(handlers.snapshot);
  const onCode = useEffectEvent(handlers.onCode);

  useEffect(() => listen(onKey), [onKey]);
  useEffect(() => {
    if (!inFront) return;
    let before: Snapshot;
    return receive({
      start: () => void (before = snapshot()),
      end: (code) => onCode(code, before),
    });
  }, [inFront]);
}
