import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 500;

/** A dialog that follows another opens under the finger, where a double tap would confirm it unread. */
export function useJustOpened(): boolean {
  const [justOpened, setJustOpened] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setJustOpened(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return justOpened;
}
