import { useLayoutEffect, useRef, type RefObject } from 'react';

/** For work that may outlast its screen or dialog: whether that is still there. */
export function useIsMounted(): RefObject<boolean> {
  const isMounted = useRef(false);
  useLayoutEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);
  return isMounted;
}
