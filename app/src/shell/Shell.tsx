import {
  CommonActions,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { onDemand } from '../components/on-demand';
import { useWords } from '../i18n';
import type { RouteName, Routes } from '../navigation/routes';
import { useHealthWatch, useRefreshOnNewKey } from '../queries/health';
import { useSellersWatch } from '../queries/seller-list';
import { SessionContext, useSeller, useSessionStore, useSeveralSellers } from '../state/session';
import { useColors, useLayout } from '../ui';
import { ToastHost } from '../ui/Toast';
import { KeyBanner } from './KeyBanner';
import { linking, withParents } from './linking';
import { Menu } from './Menu';
import { ModeBanner } from './ModeBanner';
import { ScreenBoundary } from './ScreenBoundary';
import { Screens } from './Screens';
import { UpdateBanner } from './UpdateBanner';

const SellerSwitch = onDemand(async () => (await import('./SellerSwitch')).SellerSwitch, null);

/** The one stack of screens, inside the banners and the menu. */
export function Shell(): ReactNode {
  const colors = useColors();
  const { appName } = useWords();
  const layout = useLayout();
  const phone = layout === 'phone';
  const session = useSessionStore((state) => state.session);
  const opening = useSessionStore((state) => state.opening);
  const several = useSeveralSellers();
  const seller = useSeller(several && session ? session.health.sellerTaxId : null);
  const container = useNavigationContainerRef<Routes>();
  const [route, setRoute] = useState<RouteName>('Invoices');
  const noteRoute = (): void => setRoute(container.getCurrentRoute()?.name as RouteName);
  // The address is written only when the stack changes, and must name the seller from now on.
  useEffect(() => {
    if (several && container.isReady()) container.dispatch(CommonActions.setParams({}));
  }, [container, several]);
  const sellerSwitch = several && (
    <ScreenBoundary>
      <SellerSwitch route={route} />
    </ScreenBoundary>
  );

  return (
    <SessionContext value={session}>
      <NavigationContainer
        ref={container}
        linking={linking}
        initialState={opening ? { routes: withParents(opening) } : undefined}
        theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } }}
        documentTitle={{
          formatter: (options) =>
            [options?.title, seller?.name, appName].filter(Boolean).join(' · '),
        }}
        onReady={noteRoute}
        onStateChange={noteRoute}
      >
        <SafeAreaView style={{ flex: 1, backgroundColor: colors.paper }}>
          <UpdateBanner />
          {session && <ModeBanner />}
          {session && <KeyBanner route={route} />}
          {layout !== 'desktop' && sellerSwitch}
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1, flexDirection: 'row' }}>
            {session && !phone && <Menu route={route} heading={sellerSwitch} />}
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
  useSellersWatch();
  return null;
}
