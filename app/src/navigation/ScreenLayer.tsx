import { useIsFocused } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { Covered } from '../ui';
import { ScreenBoundary } from './ScreenBoundary';

/** Holds each screen of the stack, and tells its dialogs when something covers it. */
export function ScreenLayer({ children }: { children: ReactNode }): ReactNode {
  const underLock = use(Covered);
  const focused = useIsFocused();
  return (
    <Covered value={underLock || !focused}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </Covered>
  );
}
