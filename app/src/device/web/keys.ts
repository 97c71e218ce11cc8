import type { KeyPress } from '../device';

const CODE_SIGNS: Record<string, string> = {
  Slash: '/',
  Period: '.',
  Minus: '-',
  Equal: '+',
  Enter: 'Enter',
  NumpadEnter: 'Enter',
  Tab: 'Tab',
};
const REFOCUS_MS = 50;

// Held down, Enter would go to Submit, press it, and press Next sale. These keys act once.
const ACTION_KEY = /^(Enter|F[248])$/;

/**
 * A Chinese input method takes a scanner's keys for its own and hides their characters.
 * Their place on the keyboard still tells those that a carrier or a proof can hold.
 */
const keyAt = (place: string): string | undefined =>
  /^(?:Key|Digit|Numpad)(\w)$/.exec(place)?.[1] ?? CODE_SIGNS[place];

/** Swallowing a key does not stop an input method. Losing the focus for a moment does. */
function dropComposition(field: HTMLElement): void {
  field.blur();
  setTimeout(() => field.focus(), REFOCUS_MS);
}

export function onKey(listener: (press: KeyPress) => boolean): () => void {
  function handle(event: KeyboardEvent): void {
    // The first and last keys of a composition lie outside it. Only their key code marks them.
    const composing = event.isComposing || event.keyCode === 229;
    const key = composing ? keyAt(event.code) : event.key;
    const command = !composing && (event.ctrlKey || event.metaKey);
    // Autofill sends events with no key.
    if (!key) return;
    const held = event.repeat && ACTION_KEY.test(key);
    if (!held && !listener({ key, command, at: event.timeStamp })) return;
    event.preventDefault();
    event.stopImmediatePropagation();
    if (composing) dropComposition(event.target as HTMLElement);
  }
  window.addEventListener('keydown', handle, { capture: true });
  return () => window.removeEventListener('keydown', handle, { capture: true });
}
