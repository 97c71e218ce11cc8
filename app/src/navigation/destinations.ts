import type { Layout } from '../ui/theme';
import type { RouteName } from './routes';

const DAILY = ['Invoices', 'Issue', 'Transmission', 'Alerts'] as const;

/** On a phone, these are reached through More. */
export const OCCASIONAL = ['Allowances', 'Tracks', 'Period', 'Settings'] as const;

export type Destination = (typeof DAILY | typeof OCCASIONAL)[number] | 'More';

export const destinationsFor = (layout: Layout): Destination[] =>
  layout === 'phone' ? [...DAILY, 'More'] : [...DAILY, ...OCCASIONAL];

export const isDestination = (route: string, layout: Layout): route is Destination =>
  destinationsFor(layout).some((destination) => destination === route);

/** The screen that each inner screen is opened from. */
export const PARENTS: Partial<Record<RouteName, RouteName>> = {
  Invoice: 'Invoices',
  Proof: 'Invoice',
  Refund: 'Invoice',
  Allowance: 'Allowances',
  Messages: 'Transmission',
  Reconciliation: 'Transmission',
  AddTrack: 'Tracks',
  Keys: 'Settings',
  Connection: 'Settings',
};

/** The navigation item to mark while a screen is shown. */
export function destinationOf(route: RouteName, layout: Layout): Destination {
  if (isDestination(route, layout)) return route;
  const parent = PARENTS[route];
  return parent ? destinationOf(parent, layout) : 'More';
}
