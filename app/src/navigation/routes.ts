import type { DraftQuery } from '@einvoice/core/api/draft';
import type { OrderState } from '@einvoice/core/api/import';
import type { InvoiceQuery } from '@einvoice/core/api/invoice';
import type { MessageQuery } from '@einvoice/core/api/message';
import type { PageQuery } from '@einvoice/core/api/page';
import type { WinnerQuery } from '@einvoice/core/api/winner';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type Routes = {
  Welcome: undefined;
  Connection: undefined;
  /** `selected` is the invoice shown beside the list, where there is room. */
  Invoices: (Omit<InvoiceQuery, keyof PageQuery> & { selected?: string }) | undefined;
  Invoice: { id: string; issued?: boolean };
  /** `from` is the invoice that fills the form in. */
  Issue: { from?: string } | undefined;
  /** `detail` opens it on the transaction detail. */
  Proof: { id: string; detail?: boolean };
  Refund: { id: string };
  Correct: { id: string };
  /** Those that are held, when `state` is left out. */
  Drafts: (Pick<DraftQuery, 'state' | 'failed'> & { selected?: string }) | undefined;
  Draft: { id: string };
  EditDraft: { id: string };
  Allowances: { period?: string; selected?: string; offers?: boolean } | undefined;
  Allowance: { id: string };
  OutsideRefund: undefined;
  /** Today, and all tills, when left out. */
  DayClose: { date?: string; till?: string } | undefined;
  Imports: undefined;
  /** `orders` narrows its list. */
  Import: { id: string; orders?: OrderState };
  ImportColumns: { id: string };
  ImportAmounts: { id: string };
  Products: undefined;
  Product: { id: string };
  /** These fill the form in. */
  AddProduct: { barcode?: string; group?: string } | undefined;
  ArrangeProducts: undefined;
  ImportProducts: undefined;
  SoldProducts: undefined;
  Customers: undefined;
  Customer: { taxId: string };
  AddCustomer: undefined;
  Transmission: undefined;
  Messages: Omit<MessageQuery, keyof PageQuery> | undefined;
  Reconciliation: undefined;
  Alerts: undefined;
  Winners: Omit<WinnerQuery, keyof PageQuery> | undefined;
  Tracks: undefined;
  AddTrack: undefined;
  Period: { period?: string } | undefined;
  Sellers: undefined;
  Seller: { taxId: string; added?: boolean };
  AddSeller: undefined;
  EditSeller: { taxId: string };
  Settings: undefined;
  Keys: undefined;
  Setup: undefined;
  Checkup: undefined;
  More: undefined;
};

export type RouteName = keyof Routes;

export interface Place {
  name: RouteName;
  params?: object;
}

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>;

export const useAppNavigation = (): NativeStackNavigationProp<Routes> =>
  useNavigation<NativeStackNavigationProp<Routes>>();
