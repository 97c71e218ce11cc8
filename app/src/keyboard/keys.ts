import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import type { KeyPress } from '../device/device';
import { useDevice } from '../state';
import { Covered, isDialogOpen } from '../ui';

/** Returns true to swallow the key. */
type KeyListener = (press: KeyPress) => boolean;

/** Returns the function that stops listening. */
export type OnKey = (listener: KeyListener) => () => void;

// On a phone, keys reach only the focused field, which passes them on through here.
const relayListeners = new Set<KeyListener>();

export const relayKey = (key: string, at: number): boolean =>
  [...relayListeners].some((listener) => listener({ key, at, command: false }));

function onRelayedKey(listener: KeyListener): () => void {
  relayListeners.add(listener);
  return () => relayListeners.delete(listener);
}

export const useOnKey = (): OnKey => useDevice().onKey ?? onRelayedKey;

/** False while another screen, or the lock, is over this one. */
export function useInFront(): boolean {
  const covered = use(Covered);
  return useIsFocused() && !covered;
}

/** Hears hardware keys while the screen is in front, with no dialog over it. */
function useKeys(listener: KeyListener): void {
  const onKey = useOnKey();
  const inFront = useInFront();
  const hear = useEffectEvent((press: KeyPress) => !isDialogOpen() && listener(press));
  useEffect(() => (inFront ? onKey((press) => hear(press)) : undefined), [inFront, onKey]);
}

/** `combination` is a key's name, such as `F2`, or `Command+Enter` for Control or Command. */
export function useShortcut(combination: string, action: () => void): void {
  useKeys(({ key, command }) => {
    const hit = combination === (command ? `Command+${key}` : key);
    if (hit) action();
    return hit;
  });
}
