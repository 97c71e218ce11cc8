import type { Alert } from './alert';
import type { Allowance, AllowanceQuery, AllowanceRequest } from './allowance';
import type { Customer, CustomerQuery, CustomerRequest } from './customer';
import type { ExportRange } from './export';
import type { Health } from './health';
import type {
  Invoice,
  InvoiceQuery,
  InvoiceRequest,
  InvoiceSummary,
  SoldItem,
  SoldItemQuery,
} from './invoice';
import type { ApiKey, KeyRequest, NewKey } from './key';
import type {
  Message,
  MessageQuery,
  ReconciledDay,
  ResendReport,
  ResendRequest,
  Settlement,
  TransmissionSummary,
} from './message';
import type { PageQuery } from './page';
import type { Acknowledgement, PeriodReport } from './period';
import type { DrawerRequest, PaperQuery, Print, PrintCancellation, PrintRequest } from './print';
import type { Problem } from './problem';
import type {
  MenuOrder,
  MenuVersion,
  Product,
  ProductImport,
  ProductImportOptions,
  ProductRequest,
} from './product';
import type {
  Takings,
  TakingsPrintRequest,
  TakingsQuery,
  TakingsSlipQuery,
  Till,
  TillQuery,
} from './takings';
import type { CorrectionRequest } from './terms';
import type {
  Track,
  TrackImport,
  TrackImportOptions,
  TrackQuery,
  TrackRequest,
  TrackRetirement,
  TrackStart,
} from './track';
import type { WebhookPayload } from './webhook';

/**
 * All that the API takes and gives, by name. An endpoint names its types, so that the compiler can
 * look them up here, and the OpenAPI document in the schemas that are generated from here.
 */
export interface ApiTypes {
  Acknowledgement: Acknowledgement;
  Alert: Alert;
  Allowance: Allowance;
  AllowanceQuery: AllowanceQuery;
  AllowanceRequest: AllowanceRequest;
  ApiKey: ApiKey;
  CorrectionRequest: CorrectionRequest;
  Customer: Customer;
  CustomerQuery: CustomerQuery;
  CustomerRequest: CustomerRequest;
  DrawerRequest: DrawerRequest;
  ExportRange: ExportRange;
  Health: Health;
  Invoice: Invoice;
  InvoiceQuery: InvoiceQuery;
  InvoiceRequest: InvoiceRequest;
  InvoiceSummary: InvoiceSummary;
  KeyRequest: KeyRequest;
  MenuOrder: MenuOrder;
  MenuVersion: MenuVersion;
  Message: Message;
  MessageQuery: MessageQuery;
  NewKey: NewKey;
  PageQuery: PageQuery;
  PaperQuery: PaperQuery;
  PeriodReport: PeriodReport;
  Print: Print;
  PrintCancellation: PrintCancellation;
  PrintRequest: PrintRequest;
  Problem: Problem;
  Product: Product;
  ProductImport: ProductImport;
  ProductImportOptions: ProductImportOptions;
  ProductRequest: ProductRequest;
  ReconciledDay: ReconciledDay;
  ResendReport: ResendReport;
  ResendRequest: ResendRequest;
  Settlement: Settlement;
  SoldItem: SoldItem;
  SoldItemQuery: SoldItemQuery;
  Takings: Takings;
  TakingsPrintRequest: TakingsPrintRequest;
  TakingsQuery: TakingsQuery;
  TakingsSlipQuery: TakingsSlipQuery;
  Till: Till;
  TillQuery: TillQuery;
  Track: Track;
  TrackImport: TrackImport;
  TrackImportOptions: TrackImportOptions;
  TrackQuery: TrackQuery;
  TrackRequest: TrackRequest;
  TrackRetirement: TrackRetirement;
  TrackStart: TrackStart;
  TransmissionSummary: TransmissionSummary;
  WebhookPayload: WebhookPayload;
}

export type TypeName = keyof ApiTypes;
