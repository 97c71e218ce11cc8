import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Device } from './device/device';
import { LANGUAGE_TAGS, LanguageContext } from './i18n/texts';
import { LockGate } from './shell/LockGate';
import { Shell } from './shell/Shell';
import { catchUp, restore } from './state/connection';
import { DeviceContext, useDevice } from './state/device';
import { usePreferredLanguage } from './state/preferences';
import { queryClientOf } from './state/query-client';
import { scopeOf, useSessionStore } from './state/session';
import { followAddress } from './state/switching';
import { Failed, TapShield } from './ui';

export function App({ device }: { device: Device }): ReactNode {
  const scope = useSessionStore(({ session }) => scopeOf(session));
  return (
    <DeviceContext value={device}>
      <QueryClientProvider client={queryClientOf(scope)}>
        <SafeAreaProvider>
          <Launch>
            <LockGate>
              {/* No screen outlives a change of seller. */}
              <Shell key={scope} />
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
  const language = usePreferredLanguage();
  const [ready, setReady] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const launch = useCallback(
    () => void restore(device).then(() => setReady(true), setError),
    [device],
  );

  useEffect(launch, [launch]);
  useEffect(() => device.declareLanguage(LANGUAGE_TAGS[language]), [device, language]);
  useEffect(
    () => device.onPresence((presence) => focusManager.setFocused(presence !== 'background')),
    [device],
  );
  useEffect(() => device.addresses?.onMove(() => followAddress(device)), [device]);
  useEffect(() => device.onSecretsChange(() => void catchUp(device)), [device]);
  // A tab that the browser had suspended may have missed that news.
  useEffect(
    () => device.onPresence((presence) => presence === 'active' && void catchUp(device)),
    [device],
  );

  const failure = error ? <Failed error={error} onRetry={launch} /> : null;
  return <LanguageContext value={language}>{ready ? children : failure}</LanguageContext>;
}
