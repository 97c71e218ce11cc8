import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { onDemand } from '../components/on-demand';
import { useWords } from '../i18n';
import { useDevice } from '../state';
import { returnAfter, useLock } from '../state/lock';
import { Covered, Empty, useColors } from '../ui';
import { ScreenBoundary } from './ScreenBoundary';

const loadLockScreen = async () => (await import('../screens/lock/LockScreen')).LockScreen;
const LockScreen = onDemand(loadLockScreen);

/** Covers the app while it is locked or out of use. The app stays mounted, so no typing is lost. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const words = useWords();
  const { config, locked } = useLock();
  const away = useAway();
  const hasLock = config !== null;
  const covered = locked || (away && hasLock);
  // The server may be away by the time that the app locks.
  useEffect(() => {
    if (hasLock) void loadLockScreen();
  }, [hasLock]);
  return (
    <>
      <View aria-hidden={covered} collapsable={false} style={[styles.app, locked && styles.hidden]}>
        <Covered value={covered}>{children}</Covered>
      </View>
      {covered && (
        <SafeAreaView style={[StyleSheet.absoluteFill, { backgroundColor: colors.paper }]}>
          {locked ? (
            <ScreenBoundary>
              <LockScreen />
            </ScreenBoundary>
          ) : (
            <Empty icon={Lock} title={words.appName} />
          )}
        </SafeAreaView>
      )}
    </>
  );
}

/** Only time in the background counts towards the limit: a Face ID prompt makes the app inactive. */
function useAway(): boolean {
  const device = useDevice();
  const [away, setAway] = useState(false);

  useEffect(() => {
    let leftAt: number | null = null;
    return device.onPresence((presence) => {
      if (presence === 'background') leftAt ??= Date.now();
      if (presence === 'active' && leftAt !== null) {
        void returnAfter(Date.now() - leftAt);
        leftAt = null;
      }
      setAway(presence !== 'active');
    });
  }, [device]);

  return away;
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  // In a browser, Tab and Find reach whatever is displayed. On iOS, `none` destroys the native views.
  hidden: Platform.OS === 'web' ? { display: 'none' } : { opacity: 0, pointerEvents: 'none' },
});
