import { createNavigatorFactory } from '@react-navigation/native';
import type {
  createNativeStackNavigator,
  NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { onDemand } from '../components/on-demand';
import { isDestination } from '../navigation/destinations';
import type { RouteName, Routes, ScreenProps } from '../navigation/routes';
import { InvoicesScreen } from '../screens/invoices/InvoicesScreen';
import { useDevice, useIsDemo } from '../state';
import type { Session } from '../state/session';
import { useLayout } from '../ui';
import { ScreenLayer } from './ScreenLayer';

function DeviceNavigator(props: NativeStackNavigatorProps): ReactNode {
  const { Navigator } = useDevice();
  return <Navigator {...props} />;
}

const Stack = createNavigatorFactory(DeviceNavigator)() as ReturnType<
  typeof createNativeStackNavigator<Routes>
>;

// Only the invoice list, which the app opens on, is loaded at the start.
function screen<Name extends RouteName>(
  name: Name,
  load: () => Promise<NoInfer<Record<`${Name}Screen`, ComponentType<ScreenProps<Name>>>>>,
): ReactNode {
  const component = onDemand<ScreenProps<Name>>(async () => (await load())[`${name}Screen`]);
  return <Stack.Screen name={name} component={component} />;
}

const ConnectionScreen = onDemand(
  async () => (await import('../screens/connection/ConnectionScreen')).ConnectionScreen,
);

const revising = () => import('../screens/issue/revising');
const drafts = () => import('../screens/drafts');
const imports = () => import('../screens/imports');
const products = () => import('../screens/products');
const sellers = () => import('../screens/sellers');
const customers = () => import('../screens/customers');
const setup = () => import('../screens/setup');

const welcome = screen('Welcome', () => import('../screens/welcome/WelcomeScreen'));

const shopScreens = (
  <>
    <Stack.Screen name="Invoices" component={InvoicesScreen} />
    {screen('Issue', () => import('../screens/issue/IssueScreen'))}
    {screen('Invoice', () => import('../screens/invoices/InvoiceScreen'))}
    {screen('Proof', () => import('../screens/proof/ProofScreen'))}
    {screen('Refund', () => import('../screens/allowances/RefundScreen'))}
    {screen('OutsideRefund', () => import('../screens/allowances/outside/OutsideRefundScreen'))}
    {screen('Correct', revising)}
    {screen('Drafts', drafts)}
    {screen('Draft', drafts)}
    {screen('EditDraft', revising)}
    {screen('Allowances', () => import('../screens/allowances/AllowancesScreen'))}
    {screen('Allowance', () => import('../screens/allowances/AllowanceScreen'))}
    {screen('DayClose', () => import('../screens/day-close/DayCloseScreen'))}
    {screen('Imports', imports)}
    {screen('Import', imports)}
    {screen('ImportColumns', imports)}
    {screen('ImportAmounts', imports)}
    {screen('Products', products)}
    {screen('Product', products)}
    {screen('AddProduct', products)}
    {screen('ArrangeProducts', products)}
    {screen('ImportProducts', products)}
    {screen('SoldProducts', products)}
    {screen('Customers', customers)}
    {screen('Customer', customers)}
    {screen('AddCustomer', customers)}
    {screen('Transmission', () => import('../screens/transmission/TransmissionScreen'))}
    {screen('Messages', () => import('../screens/transmission/MessagesScreen'))}
    {screen('Reconciliation', () => import('../screens/transmission/ReconciliationScreen'))}
    {screen('Alerts', () => import('../screens/alerts/AlertsScreen'))}
    {screen('Winners', () => import('../screens/winners/WinnersScreen'))}
    {screen('Tracks', () => import('../screens/tracks/TracksScreen'))}
    {screen('AddTrack', () => import('../screens/tracks/AddTrackScreen'))}
    {screen('Period', () => import('../screens/period/PeriodScreen'))}
    {screen('Sellers', sellers)}
    {screen('Seller', sellers)}
    {screen('AddSeller', sellers)}
    {screen('EditSeller', sellers)}
    {screen('Settings', () => import('../screens/settings/SettingsScreen'))}
    {screen('Keys', () => import('../screens/keys/KeysScreen'))}
    {screen('Setup', setup)}
    {screen('Checkup', setup)}
    {screen('More', () => import('../screens/more/MoreScreen'))}
  </>
);

export function Screens({ session }: { session: Session | null }): ReactNode {
  const layout = useLayout();
  const demo = useIsDemo();
  return (
    <Stack.Navigator
      screenLayout={({ children }) => <ScreenLayer>{children}</ScreenLayer>}
      screenOptions={({ route }) => ({
        headerShown: false,
        ...(isDestination(route.name, layout) && { animation: 'none', gestureEnabled: false }),
      })}
    >
      <Stack.Group navigationKey={session?.id ?? 'none'}>
        {session ? shopScreens : welcome}
        {!demo && <Stack.Screen name="Connection" component={ConnectionScreen} />}
      </Stack.Group>
    </Stack.Navigator>
  );
}
