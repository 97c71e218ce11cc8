import type { KeyPress } from '../device/device';

// Slower than a Bluetooth scanner, and quicker than a hand can keep up.
const MAX_GAP_MS = 50;

// The shortest donation code. A hand can roll over fewer keys as quickly as a scanner.
const MIN_LENGTH = 3;

const ENDINGS = ['Enter', 'Tab'];

/** `echo` is the second ending of a scanner that sends both CR and LF. */
export type BurstStep = { kind: 'start' | 'echo' | 'other' } | { kind: 'end'; code: string };

/** Tells a keyboard-style scanner from typing: it sends a code all at once, then Enter or Tab. */
export function burstReader(): (press: Pick<KeyPress, 'key' | 'at'>) => BurstStep {
  let code = '';
  let lastAt = -Infinity;

  return ({ key, at }) => {
    const quick = at - lastAt <= MAX_GAP_MS;
    if (key.length === 1) {
      code = quick ? code + key : key;
      lastAt = at;
      return { kind: code.length === 1 ? 'start' : 'other' };
    }
    if (!quick || !ENDINGS.includes(key)) return { kind: 'other' };
    const step: BurstStep =
      code.length >= MIN_LENGTH ? { kind: 'end', code } : { kind: code ? 'other' : 'echo' };
    code = '';
    lastAt = at;
    return step;
  };
}
