import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { PARENTS } from '../navigation/destinations';
import type { RouteName, Routes } from '../navigation/routes';
import { useSessionStore } from '../state/session';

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
  Settings: 'settings',
  Keys: 'settings/keys',
  More: 'more',
} satisfies Record<RouteName, unknown>;

interface LinkedRoute {
  name: string;
  params?: { id?: string };
}

function withParents(route: LinkedRoute): LinkedRoute[] {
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
    const route = getStateFromPath(path, config)?.routes[0];
    if (!useSessionStore.getState().session) {
      return { routes: [{ name: 'Welcome' }, ...(route?.name === 'Connection' ? [route] : [])] };
    }
    return {
      routes: withParents(route && route.name !== 'Welcome' ? route : { name: 'Invoices' }),
    };
  },
};
