import type { BurstStep } from './burst';

/** What was scanned and typed while a screen was opening. */
export interface TypeAhead {
  codes: string[];
  /** Null after a key that moves on, since the text would then belong to several fields. */
  text: string | null;
}

export const NOTHING_AHEAD: TypeAhead = { codes: [], text: '' };

const MOVES_ON = /^(Enter|Tab|F4|F8)$/;

export function withKey({ codes, text }: TypeAhead, key: string, step: BurstStep): TypeAhead {
  if (step.kind === 'end') {
    return { codes: [...codes, step.code], text: text && text.slice(0, -step.code.length) };
  }
  if (text === null || step.kind === 'echo') return { codes, text };
  if (key.length === 1) return { codes, text: text + key };
  if (key === 'Backspace') return { codes, text: text.slice(0, -1) };
  return { codes, text: MOVES_ON.test(key) ? null : text };
}
