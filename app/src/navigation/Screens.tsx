import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, type ComponentType, type ReactNode } from 'react';
import { ConnectionScreen } from '../screens/connection/ConnectionScreen';
import { InvoicesScreen } from '../screens/invoices/InvoicesScreen';
import { IssueScreen } from '../screens/issue/IssueScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { useIsDemo } from '../state';
import type { Session } from '../state/session';
import { useLayout } from '../ui';
import { isDestination } from './destinations';
import type { RouteName, Routes, ScreenProps } from './routes';
import { ScreenBoundary } from './ScreenBoundary';

const Stack = createNativeStackNavigator<Routes>();

/** A screen whose code is loaded when it is first opened. */
function onDemand<Name extends RouteName>(
  name: Name,
  load: () => Promise<NoInfer<Record<`${Name}Screen`, ComponentType<ScreenProps<Name>>>>>,
): ReactNode {
  const component = lazy<ComponentType<ScreenProps<Name>>>(async () => ({
    default: (await load())[`${name}Screen`],
  }));
  return <Stack.Screen name={name} component={component} />;
}

const shopScreens = (
  <>
    <Stack.Screen name="Invoices" component={InvoicesScreen} />
    <Stack.Screen name="Issue" component={IssueScreen} />
    {onDemand('Invoice', () => import('../screens/invoices/InvoiceScreen'))}
    {onDemand('Proof', () => import('../screens/proof/ProofScreen'))}
    {onDemand('Refund', () => import('../screens/allowances/RefundScreen'))}
    {onDemand('Allowances', () => import('../screens/allowances/AllowancesScreen'))}
    {onDemand('Allowance', () => import('../screens/allowances/AllowanceScreen'))}
    {onDemand('Transmission', () => import('../screens/transmission/TransmissionScreen'))}
    {onDemand('Messages', () => import('../screens/transmission/MessagesScreen'))}
    {onDemand('Reconciliation', () => import('../screens/transmission/ReconciliationScreen'))}
    {onDemand('Alerts', () => import('../screens/alerts/AlertsScreen'))}
    {onDemand('Tracks', () => import('../screens/tracks/TracksScreen'))}
    {onDemand('AddTrack', () => import('../screens/tracks/AddTrackScreen'))}
    {onDemand('Period', () => import('../screens/period/PeriodScreen'))}
    {onDemand('Settings', () => import('../screens/settings/SettingsScreen'))}
    {onDemand('Keys', () => import('../screens/keys/KeysScreen'))}
    {onDemand('More', () => import('../screens/more/MoreScreen'))}
  </>
);

export function Screens({ session }: { session: Session | null }): ReactNode {
  const layout = useLayout();
  const demo = useIsDemo();
  return (
    <Stack.Navigator
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      screenOptions={({ route }) => ({
        headerShown: false,
        ...(isDestination(route.name, layout) && { animation: 'none', gestureEnabled: false }),
      })}
    >
      {session ? shopScreens : <Stack.Screen name="Welcome" component={WelcomeScreen} />}
      {!demo && (
        <Stack.Screen
          name="Connection"
          component={ConnectionScreen}
          navigationKey={session ? 'change' : 'first'}
        />
      )}
    </Stack.Navigator>
  );
}
