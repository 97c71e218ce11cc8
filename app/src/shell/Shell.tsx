import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useWords } from '../i18n';
import type { RouteName, Routes } from '../navigation/routes';
import { useHealthWatch, useRefreshOnNewKey } from '../queries/health';
import { SessionContext, useSessionStore } from '../state/session';
import { useColors, useLayout } from '../ui';
import { ToastHost } from '../ui/Toast';
import { KeyBanner } from './KeyBanner';
import { linking } from './linking';
import { Menu } from './Menu';
import { ModeBanner } from './ModeBanner';
import { Screens } from './Screens';
import { UpdateBanner } from './UpdateBanner';

/** The one stack of screens, inside the banners and the menu. */
export function Shell(): ReactNode {
  const colors = useColors();
  const { appName } = useWords();
  const phone = useLayout() === 'phone';
  const session = useSessionStore((state) => state.session);
  const container = useNavigationContainerRef<Routes>();
  const [route, setRoute] = useState<RouteName>('Invoices');
  const noteRoute = (): void => setRoute(container.getCurrentRoute()?.name as RouteName);

  return (
    <SessionContext value={session}>
      <NavigationContainer
        ref={container}
        linking={linking}
        theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } }}
        documentTitle={{
          formatter: (options) => (options?.title ? `${options.title} · ${appName}` : appName),
        }}
        onReady={noteRoute}
        onStateChange={noteRoute}
      >
        <SafeAreaView style={{ flex: 1, backgroundColor: colors.paper }}>
          <UpdateBanner />
          {session && <ModeBanner />}
          {session && <KeyBanner route={route} />}
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1, flexDirection: 'row' }}>
            {session && !phone && <Menu route={route} />}
            <View role="main" style={{ flex: 1 }}>
              <Screens session={session} />
              <ToastHost />
            </View>
          </KeyboardAvoidingView>
          {session && phone && <Menu route={route} />}
        </SafeAreaView>
        {session && <ServerWatch />}
      </NavigationContainer>
    </SessionContext>
  );
}

function ServerWatch(): null {
  useHealthWatch();
  useRefreshOnNewKey();
  return null;
}
