import { useEffect, useEffectEvent } from 'react';
import type { KeyPress } from '../device/device';
import { useAppNavigation } from '../navigation/routes';
import { useLock } from '../state/lock';
import { isDialogOpen } from '../ui';
import { burstReader } from './burst';
import { useInFront, useOnKey, type OnKey } from './keys';
import { NOTHING_AHEAD, withKey, type TypeAhead } from './type-ahead';

interface ScanHandlers<Snapshot> {
  /** Notes what is on the screen before a code's first character lands in the focused field. */
  snapshot: () => Snapshot;
  /** Returns whether the code was taken. If not, its keys count as typing. */
  onCode: (code: string, before: Snapshot) => boolean;
  /** Takes what was typed while the issue form was opening. */
  onTypedAhead?: (text: string) => void;
}

/** The screen in front. */
interface Receiver {
  isForm: boolean;
  start: () => void;
  end: (code: string) => boolean;
  typedAhead: (text: string) => void;
}

// All screens share one reader. With one each, a scan of 8999 just after F2 could be read as 999.
const read = burstReader();
let receiver: Receiver | undefined;
let ahead: TypeAhead | undefined;
let taken = false;
let listeningScreens = 0;
let stopListening: () => void;

function hear(press: KeyPress, isFormOnTop: () => boolean): boolean {
  if (press.command) return false;
  const step = read(press);
  // What is typed under the lock is its passcode.
  if (ahead && isFormOnTop() && !useLock.getState().locked) ahead = withKey(ahead, press.key, step);
  if (step.kind === 'start') {
    taken = false;
    receiver?.start();
  } else if (step.kind === 'end' && receiver) {
    // A dialog takes no code, and the code's Enter must not confirm it.
    taken = isDialogOpen() || receiver.end(step.code);
  }
  return step.kind !== 'other' && taken;
}

function listen(onKey: OnKey, isFormOnTop: () => boolean): () => void {
  if (listeningScreens === 0) {
    // After a switch of seller, the form that opens gets all that is scanned from now on, and no more.
    ahead = NOTHING_AHEAD;
    stopListening = onKey((press) => hear(press, isFormOnTop));
  }
  listeningScreens += 1;
  return () => {
    listeningScreens -= 1;
    if (listeningScreens === 0) stopListening();
  };
}

function receive(next: Receiver): () => void {
  const { codes, text } = (next.isForm && ahead) || NOTHING_AHEAD;
  ahead = undefined;
  receiver = next;
  for (const code of codes) {
    next.start();
    next.end(code);
  }
  // The text may be the start of a code.
  next.start();
  if (text) next.typedAhead(text);
  return () => {
    if (receiver !== next) return;
    receiver = undefined;
    if (!next.isForm) ahead = NOTHING_AHEAD;
  };
}

/** Hears a keyboard-style barcode scanner, wherever the focus is. */
export function useKeyboardScanner<Snapshot>(handlers: ScanHandlers<Snapshot>): void {
  const onKey = useOnKey();
  const navigation = useAppNavigation();
  const inFront = useInFront();
  const isFormOnTop = useEffectEvent(() => navigation.getState().routes.at(-1)?.name === 'Issue');
  const snapshot = useEffectEvent(handlers.snapshot);
  const onCode = useEffectEvent(handlers.onCode);
  const onTypedAhead = useEffectEvent((text: string) => handlers.onTypedAhead?.(text));

  useEffect(() => listen(onKey, () => isFormOnTop()), [onKey]);
  useEffect(() => {
    if (!inFront) return;
    let before: Snapshot;
    return receive({
      isForm: isFormOnTop(),
      start: () => void (before = snapshot()),
      end: (code) => onCode(code, before),
      typedAhead: (text) => onTypedAhead(text),
    });
  }, [inFront]);
}
