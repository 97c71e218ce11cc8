import type { Alert } from './alert';
import type { Allowance, AllowanceQuery, AllowanceRequest } from './allowance';
import type { Customer, CustomerQuery, CustomerRequest } from './customer';
import type { Draft, DraftQuery, DraftRequest, DraftSchedule, DraftSummary } from './draft';
import type { ExportRange } from './export';
import type { Health } from './health';
import type {
  Import,
  ImportConfirmation,
  ImportInput,
  ImportOptions,
  ImportOrder,
  ImportOrderQuery,
  ImportSummary,
} from './import';
import type {
  AnnulRequest,
  Invoice,
  InvoiceQuery,
  IssueRequest,
  InvoiceSummary,
  InvoiceVersion,
  MailRequest,
  SoldItem,
  SoldItemQuery,
} from './invoice';
import type { ApiKey, KeyRequest, NewKey } from './key';
import type { MemberLink, MemberLinkRequest } from './member';
import type {
  Message,
  MessageQuery,
  ReconciledDay,
  ResendReport,
  ResendRequest,
  Settlement,
  TransmissionSummary,
} from './message';
import type { Offer, OfferQuery, OfferRequest } from './offer';
import type {
  OutsideAllowanceRequest,
  OutsideInvoice,
  OutsideInvoiceQuery,
  OutsideInvoiceSummary,
} from './outside-invoice';
import type { PageQuery } from './page';
import type { Acknowledgement, PeriodReport } from './period';
import type {
  DrawerRequest,
  PaperQuery,
  Print,
  PrintBatch,
  PrintBatchCancellation,
  PrintBatchRequest,
  PrintCancellation,
  PrintRequest,
  WaitingPrints,
} from './print';
import type { Problem } from './problem';
import type {
  MenuOrder,
  MenuVersion,
  Product,
  ProductImport,
  ProductImportOptions,
  ProductRequest,
} from './product';
import type { SellerChanges, SellerOverview, SellerProfile, SellerRequest } from './seller';
import type { Checkup, Setup, SetupChanges, TestMail } from './setup';
import type {
  Takings,
  TakingsPrintRequest,
  TakingsQuery,
  TakingsSlipQuery,
  Till,
  TillQuery,
} from './takings';
import type { VoidRequest } from './terms';
import type {
  BookletCount,
  Branch,
  Track,
  TrackAssignment,
  TrackImport,
  TrackImportOptions,
  TrackQuery,
  TrackRequest,
  TrackRetirement,
  TrackStart,
} from './track';
import type { WebhookPayload } from './webhook';
import type { Draw, PostalAddress, Winner, WinnerImport, WinnerQuery } from './winner';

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
  AnnulRequest: AnnulRequest;
  Checkup: Checkup;
  Customer: Customer;
  CustomerQuery: CustomerQuery;
  CustomerRequest: CustomerRequest;
  Draft: Draft;
  DraftQuery: DraftQuery;
  DraftRequest: DraftRequest;
  DraftSchedule: DraftSchedule;
  DraftSummary: DraftSummary;
  Draw: Draw;
  DrawerRequest: DrawerRequest;
  ExportRange: ExportRange;
  Health: Health;
  Import: Import;
  ImportConfirmation: ImportConfirmation;
  ImportInput: ImportInput;
  ImportOptions: ImportOptions;
  ImportOrder: ImportOrder;
  ImportOrderQuery: ImportOrderQuery;
  ImportSummary: ImportSummary;
  Invoice: Invoice;
  InvoiceQuery: InvoiceQuery;
  IssueRequest: IssueRequest;
  InvoiceSummary: InvoiceSummary;
  InvoiceVersion: InvoiceVersion;
  KeyRequest: KeyRequest;
  MailRequest: MailRequest;
  MemberLink: MemberLink;
  MemberLinkRequest: MemberLinkRequest;
  MenuOrder: MenuOrder;
  MenuVersion: MenuVersion;
  Message: Message;
  MessageQuery: MessageQuery;
  NewKey: NewKey;
  Offer: Offer;
  OfferQuery: OfferQuery;
  OfferRequest: OfferRequest;
  OutsideAllowanceRequest: OutsideAllowanceRequest;
  OutsideInvoice: OutsideInvoice;
  OutsideInvoiceQuery: OutsideInvoiceQuery;
  OutsideInvoiceSummary: OutsideInvoiceSummary;
  PageQuery: PageQuery;
  PaperQuery: PaperQuery;
  PeriodReport: PeriodReport;
  PostalAddress: PostalAddress;
  Print: Print;
  PrintBatch: PrintBatch;
  PrintBatchCancellation: PrintBatchCancellation;
  PrintBatchRequest: PrintBatchRequest;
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
  SellerChanges: SellerChanges;
  SellerOverview: SellerOverview;
  SellerProfile: SellerProfile;
  SellerRequest: SellerRequest;
  Settlement: Settlement;
  Setup: Setup;
  SetupChanges: SetupChanges;
  SoldItem: SoldItem;
  SoldItemQuery: SoldItemQuery;
  Takings: Takings;
  TakingsPrintRequest: TakingsPrintRequest;
  TakingsQuery: TakingsQuery;
  TakingsSlipQuery: TakingsSlipQuery;
  TestMail: TestMail;
  Till: Till;
  TillQuery: TillQuery;
  BookletCount: BookletCount;
  Branch: Branch;
  Track: Track;
  TrackAssignment: TrackAssignment;
  TrackImport: TrackImport;
  TrackImportOptions: TrackImportOptions;
  TrackQuery: TrackQuery;
  TrackRequest: TrackRequest;
  TrackRetirement: TrackRetirement;
  TrackStart: TrackStart;
  TransmissionSummary: TransmissionSummary;
  VoidRequest: VoidRequest;
  WebhookPayload: WebhookPayload;
  WaitingPrints: WaitingPrints;
  Winner: Winner;
  WinnerImport: WinnerImport;
  WinnerQuery: WinnerQuery;
}

export type TypeName = keyof ApiTypes;
