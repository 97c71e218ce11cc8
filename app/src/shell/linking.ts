import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { PARENTS } from '../navigation/destinations';
import type { RouteName, Routes } from '../navigation/routes';
import { sellerIn, withoutSeller, withSeller } from '../navigation/seller-link';
import { hasSeveralSellers, useSessionStore } from '../state/session';

const isTrue = (text: string): boolean => text === 'true';

const screens = {
  Welcome: 'welcome',
  Connection: 'connect',
  Invoices: {
    path: '',
    parse: { awaitingPrint: isTrue, mailRefused: isTrue, minAmount: Number, maxAmount: Number },
  },
  Invoice: { path: 'invoices/:id', parse: { issued: isTrue } },
  Issue: 'issue',
  Proof: { path: 'invoices/:id/proof', parse: { detail: isTrue } },
  Refund: 'invoices/:id/refund',
  Correct: 'invoices/:id/correct',
  Drafts: { path: 'drafts', parse: { failed: isTrue } },
  Draft: 'drafts/:id',
  EditDraft: 'drafts/:id/edit',
  Allowances: { path: 'allowances', parse: { offers: isTrue } },
  Allowance: 'allowances/:id',
  OutsideRefund: 'allowances/outside',
  DayClose: 'day-close',
  Imports: 'imports',
  Import: 'imports/:id',
  ImportColumns: 'imports/:id/columns',
  ImportAmounts: 'imports/:id/amounts',
  Products: 'products',
  Product: 'products/:id',
  AddProduct: 'products/new',
  ArrangeProducts: 'products/order',
  ImportProducts: 'products/import',
  SoldProducts: 'products/sold',
  Customers: 'customers',
  Customer: 'customers/:taxId',
  AddCustomer: 'customers/new',
  Transmission: 'transmission',
  Messages: { path: 'transmission/messages', parse: { oldestFirst: isTrue } },
  Reconciliation: 'transmission/days',
  Alerts: 'alerts',
  Winners: 'winners/:period?',
  Tracks: 'tracks',
  AddTrack: 'tracks/new',
  Period: 'periods/:period?',
  Sellers: 'sellers',
  Seller: { path: 'sellers/:taxId', parse: { added: isTrue } },
  AddSeller: 'sellers/new',
  EditSeller: 'sellers/:taxId/edit',
  Settings: 'settings',
  Keys: 'settings/keys',
  Setup: 'settings/setup',
  Checkup: 'settings/setup/checkup',
  More: 'more',
} satisfies Record<RouteName, unknown>;

interface LinkedRoute {
  name: string;
  params?: { id?: string };
}

export function withParents(route: LinkedRoute): LinkedRoute[] {
  const name = PARENTS[route.name as RouteName];
  if (!name) return route.name === 'Invoices' ? [route] : [{ name: 'Invoices' }, route];
  const params = ['Invoice', 'Draft', 'Import'].includes(name)
    ? { id: route.params?.id }
    : undefined;
  return [...withParents({ name, params }), route];
}

export const linking: LinkingOptions<Routes> = {
  prefixes: [],
  config: { screens },
  // A link opens its screen on top of those that lead to it, so that Back has somewhere to go.
  getStateFromPath(path, config) {
    const { session } = useSessionStore.getState();
    const route = getStateFromPath(withoutSeller(path), config)?.routes[0];
    if (!session) {
      return { routes: [{ name: 'Welcome' }, ...(route?.name === 'Connection' ? [route] : [])] };
    }
    // A link to a seller that is not known here must not open as another seller's screen.
    const { allSellers, sellerTaxId } = session.health;
    if (allSellers && (sellerIn(path) ?? sellerTaxId) !== sellerTaxId) {
      return { routes: withParents({ name: 'Sellers' }) };
    }
    const { name, params }: LinkedRoute =
      route && route.name !== 'Welcome' ? route : { name: 'Invoices' };
    return { routes: withParents({ name, params }) };
  },
  getPathFromState(state, config) {
    const path = getPathFromState(state, config);
    const shown = useSessionStore.getState();
    const taxId = hasSeveralSellers(shown) && shown.session?.health.sellerTaxId;
    return taxId ? withSeller(path, taxId) : path;
  },
};
