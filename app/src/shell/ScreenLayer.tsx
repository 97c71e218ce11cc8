import { useIsFocused } from '@react-navigation/native';
import { use, useCallback, type ReactNode } from 'react';
import { useAppNavigation } from '../navigation/routes';
import { useSessionStore } from '../state/session';
import { Covered, OnLeaving } from '../ui';
import { ScreenBoundary } from './ScreenBoundary';

/** Holds each screen of the stack, and tells its dialogs when it is covered or left. */
export function ScreenLayer({ children }: { children: ReactNode }): ReactNode {
  const underLock = use(Covered);
  const focused = useIsFocused();
  const navigation = useAppNavigation();
  const onLeaving = useCallback(
    (listener: () => void) =>
      navigation.addListener('blur', () => {
        // A refused key only interrupts the user, who comes back from Connection Setup.
        if (useSessionStore.getState().contact !== 'key_refused') listener();
      }),
    [navigation],
  );
  return (
    <Covered value={underLock || !focused}>
      <OnLeaving value={onLeaving}>
        <ScreenBoundary>{children}</ScreenBoundary>
      </OnLeaving>
    </Covered>
  );
}
