import type { Health, OptionalPart } from '@einvoice/core/api/health';
import type { Layout } from '../ui/theme';
import type { RouteName } from './routes';

/** The menu's sections: the whole business, the day's work, what needs watching, the occasional, and the rest. */
const SECTIONS = [
  ['Sellers'],
  ['Invoices', 'Issue', 'Drafts', 'Imports', 'Allowances', 'DayClose'],
  ['Transmission', 'Alerts', 'Winners'],
  ['Products', 'Customers', 'Tracks', 'Period'],
  ['Settings', 'More'],
] as const;

export type Destination = (typeof SECTIONS)[number][number];

const BOTTOM_BAR: Destination[] = ['Invoices', 'Issue', 'Transmission', 'Alerts', 'More'];

const IN_MENU: Record<Layout, string[]> = {
  phone: BOTTOM_BAR,
  tablet: [...BOTTOM_BAR, 'DayClose', 'Products', 'Customers'],
  desktop: SECTIONS.flat(),
};

/** These wait under More until the shop uses them. */
const OPTIONAL: Partial<Record<string, OptionalPart>> = {
  Drafts: 'drafts',
  Imports: 'imports',
  Products: 'products',
  Customers: 'customers',
};

/** Whether the menu has room for it at this width. */
export const isDestination = (route: string, layout: Layout): route is Destination =>
  IN_MENU[layout].includes(route);

export function isInMenu(to: Destination, layout: Layout, { inUse = [] }: Health): boolean {
  const part = OPTIONAL[to];
  return isDestination(to, layout) && (!part || inUse.includes(part));
}

/** Only a shop with a member carrier has winners to look after. */
export const isOffered = (
  to: Destination,
  { features }: Health,
  severalSellers: boolean,
): boolean => (to !== 'Winners' || features.memberCarrier) && (to !== 'Sellers' || severalSellers);

export const sectionsWith = (wanted: (to: Destination) => boolean): Destination[][] =>
  SECTIONS.map((section) => section.filter(wanted)).filter((section) => section.length > 0);

/** The screen that each inner screen is opened from. */
export const PARENTS: Partial<Record<RouteName, RouteName>> = {
  Invoice: 'Invoices',
  Proof: 'Invoice',
  Refund: 'Invoice',
  Correct: 'Invoice',
  Draft: 'Drafts',
  EditDraft: 'Draft',
  Allowance: 'Allowances',
  OutsideRefund: 'Allowances',
  Import: 'Imports',
  ImportColumns: 'Import',
  ImportAmounts: 'Import',
  Product: 'Products',
  AddProduct: 'Products',
  ArrangeProducts: 'Products',
  ImportProducts: 'Products',
  SoldProducts: 'Products',
  Customer: 'Customers',
  AddCustomer: 'Customers',
  Messages: 'Transmission',
  Reconciliation: 'Transmission',
  AddTrack: 'Tracks',
  Seller: 'Sellers',
  AddSeller: 'Sellers',
  EditSeller: 'Sellers',
  Keys: 'Settings',
  Setup: 'Settings',
  Checkup: 'Setup',
  Connection: 'Settings',
};

/** The navigation item to mark while a screen is shown. */
export function destinationOf(route: RouteName, layout: Layout): Destination {
  if (isDestination(route, layout)) return route;
  const parent = PARENTS[route];
  return parent ? destinationOf(parent, layout) : 'More';
}
