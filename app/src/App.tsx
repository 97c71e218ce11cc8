import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Device } from './device/device';
import { LANGUAGE_TAGS, useTexts } from './i18n/texts';
import { Navigation } from './navigation/Navigation';
import { LockGate } from './screens/lock/LockGate';
import { catchUp, restore } from './state/connection';
import { DeviceContext, useDevice } from './state/device';
import { queryClient } from './state/query-client';
import { Failed, TapShield } from './ui';

export function App({ device }: { device: Device }): ReactNode {
  return (
    <DeviceContext value={device}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <Launch>
            <LockGate>
              <Navigation />
            </LockGate>
          </Launch>
          <TapShield />
        </SafeAreaProvider>
      </QueryClientProvider>
    </DeviceContext>
  );
}

/** Ties the app to its device, and shows nothing until what the device holds has been read. */
function Launch({ children }: { children: ReactNode }): ReactNode {
  const device = useDevice();
  const languageTag = useTexts(LANGUAGE_TAGS);
  const [ready, setReady] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const launch = useCallback(
    () => void restore(device).then(() => setReady(true), setError),
    [device],
  );

  useEffect(launch, [launch]);
  useEffect(() => device.declareLanguage(languageTag), [device, languageTag]);
  useEffect(
    () => device.onPresence((presence) => focusManager.setFocused(presence !== 'background')),
    [device],
  );
  useEffect(() => device.onSecretsChange(() => void catchUp(device)), [device]);
  // A tab that the browser had suspended may have missed that news.
  useEffect(
    () => device.onPresence((presence) => presence === 'active' && void catchUp(device)),
    [device],
  );

  if (ready) return children;
  return error ? <Failed error={error} onRetry={launch} /> : null;
}
