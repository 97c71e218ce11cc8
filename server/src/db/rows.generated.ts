// Made from the migrations by `npx tsx dev/row-types/main.ts`. Do not edit.
import type {
  DocumentStatus,
  MessageState,
  AllowanceLine,
  Payment,
  OutsideInvoiceHead,
  Role,
  MessageType,
  Outcome,
  NumberRange,
  RowCopy,
  DraftState,
  Setback,
  SaleHead,
  SaleExtras,
  InvoiceWarning,
  Line,
  WholeLine,
  EventSubject,
  Mailing,
  FilingFigures,
  ImportChoices,
  OrderState,
  SkipReason,
  RowError,
  Sale,
  ImportState,
  OrderFile,
  Platform,
  InvoiceType,
  CarrierType,
  TaxType,
  ZeroTaxReason,
  KeptResult,
  MessageContent,
  OfferState,
  OutsideSale,
  Print,
  StoredOptions,
  VoidBeforePickup,
  DayCounts,
  SkippableStep,
  Track,
  TrackState,
  Allotment,
  TroubleKind,
  Claim,
  PostalAddress,
} from './column-types';

export interface Schema {
  allowanceTallies: { row: AllowanceTalliesRow; insert: AllowanceTalliesInsert };
  allowances: { row: AllowancesRow; insert: AllowancesInsert };
  apiKeys: { row: ApiKeysRow; insert: ApiKeysInsert };
  attemptFiles: { row: AttemptFilesRow; insert: AttemptFilesInsert };
  attempts: { row: AttemptsRow; insert: AttemptsInsert };
  batches: { row: BatchesRow; insert: BatchesInsert };
  blankChanges: { row: BlankChangesRow; insert: BlankChangesInsert };
  blankReports: { row: BlankReportsRow; insert: BlankReportsInsert };
  closedPeriods: { row: ClosedPeriodsRow; insert: ClosedPeriodsInsert };
  customers: { row: CustomersRow; insert: CustomersInsert };
  drafts: { row: DraftsRow; insert: DraftsInsert };
  draws: { row: DrawsRow; insert: DrawsInsert };
  ecpayAllowances: { row: EcpayAllowancesRow; insert: EcpayAllowancesInsert };
  ecpayCallbacks: { row: EcpayCallbacksRow; insert: EcpayCallbacksInsert };
  ecpayDelays: { row: EcpayDelaysRow; insert: EcpayDelaysInsert };
  events: { row: EventsRow; insert: EventsInsert };
  filings: { row: FilingsRow; insert: FilingsInsert };
  importChoices: { row: ImportChoicesRow; insert: ImportChoicesInsert };
  importOrders: { row: ImportOrdersRow; insert: ImportOrdersInsert };
  imports: { row: ImportsRow; insert: ImportsInsert };
  incompletePeriods: { row: IncompletePeriodsRow; insert: IncompletePeriodsInsert };
  installation: { row: InstallationRow; insert: InstallationInsert };
  invoiceTallies: { row: InvoiceTalliesRow; insert: InvoiceTalliesInsert };
  invoiceVersions: { row: InvoiceVersionsRow; insert: InvoiceVersionsInsert };
  invoices: { row: InvoicesRow; insert: InvoicesInsert };
  keptResults: { row: KeptResultsRow; insert: KeptResultsInsert };
  linkingTokens: { row: LinkingTokensRow; insert: LinkingTokensInsert };
  lostNumbers: { row: LostNumbersRow; insert: LostNumbersInsert };
  lostOrders: { row: LostOrdersRow; insert: LostOrdersInsert };
  mailDelays: { row: MailDelaysRow; insert: MailDelaysInsert };
  mailRefusals: { row: MailRefusalsRow; insert: MailRefusalsInsert };
  mailedAlerts: { row: MailedAlertsRow; insert: MailedAlertsInsert };
  messages: { row: MessagesRow; insert: MessagesInsert };
  offers: { row: OffersRow; insert: OffersInsert };
  outsideInvoices: { row: OutsideInvoicesRow; insert: OutsideInvoicesInsert };
  prints: { row: PrintsRow; insert: PrintsInsert };
  products: { row: ProductsRow; insert: ProductsInsert };
  reportResults: { row: ReportResultsRow; insert: ReportResultsInsert };
  resultFiles: { row: ResultFilesRow; insert: ResultFilesInsert };
  sellers: { row: SellersRow; insert: SellersInsert };
  sendingDays: { row: SendingDaysRow; insert: SendingDaysInsert };
  setups: { row: SetupsRow; insert: SetupsInsert };
  strayNumbers: { row: StrayNumbersRow; insert: StrayNumbersInsert };
  submissions: { row: SubmissionsRow; insert: SubmissionsInsert };
  tracks: { row: TracksRow; insert: TracksInsert };
  troubles: { row: TroublesRow; insert: TroublesInsert };
  uploadTallies: { row: UploadTalliesRow; insert: UploadTalliesInsert };
  winnerListRows: { row: WinnerListRowsRow; insert: WinnerListRowsInsert };
  winnerLists: { row: WinnerListsRow; insert: WinnerListsInsert };
  winnerTallies: { row: WinnerTalliesRow; insert: WinnerTalliesInsert };
  winners: { row: WinnersRow; insert: WinnersInsert };
}

export type AllowancesId = string;

export interface AllowancesInsert {
  id: AllowancesId;
  number: string;
  invoiceId: string;
  invoiceNumber: string;
  period: string;
  issuedAt: string;
  issuedBy: string;
  taxableAmount: number;
  zeroRatedAmount: number;
  exemptAmount: number;
  salesAmount: number;
  taxAmount: number;
  totalAmount: number;
  status: DocumentStatus;
  voidReason?: string | null;
  voidedAt?: string | null;
  transmission: MessageState;
  voidTransmission?: MessageState | null;
  items: AllowanceLine[];
  sellerId: number;
  sellerName: string;
  sellerAddress: string;
  payment?: Payment | null;
  reason?: string | null;
  consent?: string | null;
  voidConsent?: string | null;
  outsideInvoice?: OutsideInvoiceHead | null;
  versionId?: string | null;
}

export interface AllowancesRow {
  id: AllowancesId;
  position: number;
  number: string;
  invoiceId: string;
  invoiceNumber: string;
  period: string;
  issuedAt: string;
  issuedBy: string;
  taxableAmount: number;
  zeroRatedAmount: number;
  exemptAmount: number;
  salesAmount: number;
  taxAmount: number;
  totalAmount: number;
  status: DocumentStatus;
  voidReason: string | null;
  voidedAt: string | null;
  transmission: MessageState;
  voidTransmission: MessageState | null;
  items: AllowanceLine[];
  itemsBytes: number;
  sellerId: number;
  sellerName: string;
  sellerAddress: string;
  payment: Payment | null;
  reason: string | null;
  consent: string | null;
  voidConsent: string | null;
  outsideInvoice: OutsideInvoiceHead | null;
  versionId: string | null;
}

export interface AllowanceTalliesInsert {
  period: AllowanceTalliesPeriod;
  sellerId: AllowanceTalliesSellerId;
  count: number;
  taxableAmount: number;
  zeroRatedAmount: number;
  exemptAmount: number;
  taxAmount: number;
  totalAmount: number;
}

export type AllowanceTalliesPeriod = string;

export interface AllowanceTalliesRow {
  period: AllowanceTalliesPeriod;
  sellerId: AllowanceTalliesSellerId;
  count: number;
  taxableAmount: number;
  zeroRatedAmount: number;
  exemptAmount: number;
  taxAmount: number;
  totalAmount: number;
}

export type AllowanceTalliesSellerId = number;

export type ApiKeysId = string;

export interface ApiKeysInsert {
  id?: ApiKeysId;
  name: string;
  role: Role;
  secretHash: string;
  nextSecretHash?: string | null;
  createdAt: string;
  lastUsedAt?: string | null;
  revokedAt?: string | null;
  sellerId: SellersId;
  merchantId?: string | null;
  ecpaySecrets?: string | null;
  allSellers?: boolean;
}

export interface ApiKeysRow {
  id: ApiKeysId;
  position: number;
  name: string;
  role: Role;
  secretHash: string;
  nextSecretHash: string | null;
  createdAt: string;
  lastUsedAt: string | null;
  revokedAt: string | null;
  sellerId: SellersId;
  merchantId: string | null;
  ecpaySecrets: string | null;
  allSellers: boolean;
}

export type AttemptFilesId = string;

export interface AttemptFilesInsert {
  id: AttemptFilesId;
  xml: string;
  sellerId: number;
}

export interface AttemptFilesRow {
  id: AttemptFilesId;
  xml: string;
  sellerId: number;
}

export type AttemptsId = string;

export interface AttemptsInsert {
  id: AttemptsId;
  messageId: MessagesId;
  type: MessageType;
  reference: string;
  stagedAt: string;
  sentOn?: string | null;
  batchId?: string | null;
  batchSentAt?: string | null;
  outcome?: Outcome | null;
  code?: string | null;
  reason?: string | null;
  takenAt?: string | null;
  judgedByFile?: boolean;
  sellerId: number;
}

export interface AttemptsRow {
  id: AttemptsId;
  position: number;
  messageId: MessagesId;
  type: MessageType;
  reference: string;
  stagedAt: string;
  sentOn: string | null;
  batchId: string | null;
  batchSentAt: string | null;
  outcome: Outcome | null;
  code: string | null;
  reason: string | null;
  takenAt: string | null;
  judgedByFile: boolean;
  sellerId: number;
}

export type BatchesId = string;

export interface BatchesInsert {
  id: BatchesId;
  sellerId: BatchesSellerId;
  position?: number;
  code?: string | null;
  reason?: string | null;
  sentOn?: string | null;
  sent?: number | null;
  accepted?: number | null;
  failed?: number | null;
}

export interface BatchesRow {
  id: BatchesId;
  sellerId: BatchesSellerId;
  position: number;
  code: string | null;
  reason: string | null;
  sentOn: string | null;
  sent: number | null;
  accepted: number | null;
  failed: number | null;
}

export type BatchesSellerId = number;

export interface BlankChangesInsert {
  period: string;
  sellerId: number;
}

export interface BlankChangesRow {
  period: string;
  sellerId: number;
}

export interface BlankReportsInsert {
  messageId: MessagesId;
  period: string;
  prefix: string;
  ranges: NumberRange[];
  count: number;
  sellerId: number;
}

export type BlankReportsMessageId = MessagesId;

export interface BlankReportsRow {
  messageId: MessagesId;
  period: string;
  prefix: string;
  ranges: NumberRange[];
  count: number;
  sellerId: number;
}

export interface ClosedPeriodsInsert {
  period: ClosedPeriodsPeriod;
  sellerId: ClosedPeriodsSellerId;
  closedAt: string;
}

export type ClosedPeriodsPeriod = string;

export interface ClosedPeriodsRow {
  period: ClosedPeriodsPeriod;
  sellerId: ClosedPeriodsSellerId;
  closedAt: string;
}

export type ClosedPeriodsSellerId = number;

export interface CustomersInsert {
  sellerId: CustomersSellerId;
  taxId: CustomersTaxId;
  name?: string | null;
  emails?: string | null;
  address?: string | null;
  pricesIncludeTax: boolean;
  correctedAt?: string | null;
  invoiceId?: string | null;
  previous?: RowCopy | null;
}

export interface CustomersRow {
  sellerId: CustomersSellerId;
  taxId: CustomersTaxId;
  position: number;
  name: string | null;
  emails: string | null;
  address: string | null;
  pricesIncludeTax: boolean;
  correctedAt: string | null;
  invoiceId: string | null;
  previous: RowCopy | null;
}

export type CustomersSellerId = number;

export type CustomersTaxId = string;

export type DraftsId = string;

export interface DraftsInsert {
  id: DraftsId;
  sellerId: SellersId;
  state: DraftState;
  revision?: number;
  createdAt: string;
  createdBy: string;
  issueAt?: string | null;
  failure?: Setback | null;
  closedAt?: string | null;
  invoiceId?: string | null;
  invoiceNumber?: string | null;
  orderId?: string | null;
  description: string;
  sale: SaleHead;
  extras?: SaleExtras | null;
  warnings: InvoiceWarning[];
  items: Line[];
}

export interface DraftsRow {
  id: DraftsId;
  sellerId: SellersId;
  position: number;
  state: DraftState;
  revision: number;
  createdAt: string;
  createdBy: string;
  issueAt: string | null;
  failure: Setback | null;
  closedAt: string | null;
  invoiceId: string | null;
  invoiceNumber: string | null;
  orderId: string | null;
  description: string;
  sale: SaleHead;
  extras: SaleExtras | null;
  warnings: InvoiceWarning[];
  items: Line[];
  itemsBytes: number;
}

export interface DrawsInsert {
  sellerId: DrawsSellerId;
  period: DrawsPeriod;
  listedAt: string;
  membersListedAt?: string | null;
  checkedAt?: string | null;
}

export type DrawsPeriod = string;

export interface DrawsRow {
  sellerId: DrawsSellerId;
  period: DrawsPeriod;
  listedAt: string;
  membersListedAt: string | null;
  checkedAt: string | null;
}

export type DrawsSellerId = number;

export type EcpayAllowancesId = string;

export interface EcpayAllowancesInsert {
  id: EcpayAllowancesId;
  sellerId: number;
  number: string;
  fingerprint: string;
  requestId?: string | null;
  answered?: boolean;
  mailTo?: string | null;
  items: WholeLine[];
}

export interface EcpayAllowancesRow {
  id: EcpayAllowancesId;
  sellerId: number;
  number: string;
  fingerprint: string;
  requestId: string | null;
  answered: boolean;
  mailTo: string | null;
  items: WholeLine[];
}

export type EcpayCallbacksId = string;

export interface EcpayCallbacksInsert {
  id: EcpayCallbacksId;
  sellerId: number;
  merchantId: string;
  url: string;
  failureTold?: boolean;
}

export interface EcpayCallbacksRow {
  id: EcpayCallbacksId;
  sellerId: number;
  merchantId: string;
  url: string;
  failureTold: boolean;
}

export interface EcpayDelaysInsert {
  sellerId: EcpayDelaysSellerId;
  tsr: EcpayDelaysTsr;
  draftId: DraftsId;
  days: number;
}

export interface EcpayDelaysRow {
  sellerId: EcpayDelaysSellerId;
  tsr: EcpayDelaysTsr;
  draftId: DraftsId;
  days: number;
}

export type EcpayDelaysSellerId = number;

export type EcpayDelaysTsr = string;

export interface EventsInsert {
  invoiceId: EventsInvoiceId;
  allowanceId?: string | null;
  at: string;
  subject: EventSubject;
  from?: string | null;
  to: string;
  note?: string | null;
  by?: string | null;
  sellerId: number;
  awaitsNotices?: boolean;
  consent?: string | null;
  mailing?: Mailing | null;
}

export type EventsInvoiceId = string;

export type EventsPosition = number;

export interface EventsRow {
  invoiceId: EventsInvoiceId;
  position: EventsPosition;
  allowanceId: string | null;
  at: string;
  subject: EventSubject;
  from: string | null;
  to: string;
  note: string | null;
  by: string | null;
  sellerId: number;
  awaitsNotices: boolean;
  consent: string | null;
  mailing: Mailing | null;
}

export interface FilingsInsert {
  sellerId: FilingsSellerId;
  period: FilingsPeriod;
  filedAt?: string | null;
  changes?: number;
  figuresBefore?: FilingFigures | null;
}

export type FilingsPeriod = string;

export interface FilingsRow {
  sellerId: FilingsSellerId;
  period: FilingsPeriod;
  filedAt: string | null;
  changes: number;
  figuresBefore: FilingFigures | null;
}

export type FilingsSellerId = number;

export interface ImportChoicesInsert {
  sellerId: SellersId;
  kind: ImportChoicesKind;
  choices: ImportChoices;
}

export type ImportChoicesKind = string;

export interface ImportChoicesRow {
  sellerId: SellersId;
  kind: ImportChoicesKind;
  choices: ImportChoices;
}

export type ImportChoicesSellerId = SellersId;

export type ImportOrdersImportId = ImportsId;

export interface ImportOrdersInsert {
  importId: ImportsId;
  position: ImportOrdersPosition;
  sellerId: number;
  orderId?: string | null;
  state: OrderState;
  skipReason?: SkipReason | null;
  errors: RowError[];
  sale?: Sale | null;
  invoiceId?: string | null;
  invoiceNumber?: string | null;
  voidedNumber?: string | null;
}

export type ImportOrdersPosition = number;

export interface ImportOrdersRow {
  importId: ImportsId;
  position: ImportOrdersPosition;
  sellerId: number;
  orderId: string | null;
  state: OrderState;
  skipReason: SkipReason | null;
  errors: RowError[];
  sale: Sale | null;
  invoiceId: string | null;
  invoiceNumber: string | null;
  voidedNumber: string | null;
}

export type ImportsId = string;

export interface ImportsInsert {
  id: ImportsId;
  sellerId: SellersId;
  name?: string | null;
  state: ImportState;
  reading?: number;
  createdAt: string;
  createdBy: string;
  confirmedBy?: string | null;
  stopped?: boolean;
  expiresAt?: string | null;
  bytes?: Buffer | null;
  choices?: ImportChoices;
  file?: OrderFile | null;
  errors?: RowError[];
  failure?: Setback | null;
  ready?: number;
  skipped?: number;
  differing?: number;
  faulty?: number;
  issued?: number;
  voidedBefore?: number;
  totalAmount?: number;
}

export interface ImportsRow {
  id: ImportsId;
  sellerId: SellersId;
  position: number;
  name: string | null;
  state: ImportState;
  reading: number;
  createdAt: string;
  createdBy: string;
  confirmedBy: string | null;
  stopped: boolean;
  expiresAt: string | null;
  bytes: Buffer | null;
  choices: ImportChoices;
  file: OrderFile | null;
  errors: RowError[];
  failure: Setback | null;
  ready: number;
  skipped: number;
  differing: number;
  faulty: number;
  issued: number;
  voidedBefore: number;
  totalAmount: number;
}

export interface IncompletePeriodsInsert {
  sellerId: SellersId;
  period: IncompletePeriodsPeriod;
}

export type IncompletePeriodsPeriod = string;

export interface IncompletePeriodsRow {
  sellerId: SellersId;
  period: IncompletePeriodsPeriod;
}

export type IncompletePeriodsSellerId = SellersId;

export interface InstallationInsert {
  id: string;
  platform: Platform;
  sellerTaxId: string;
  trustedTime?: string | null;
  linkKey?: Buffer;
  carrierKey?: Buffer;
  alertMailReached?: string | null;
}

export interface InstallationRow {
  id: string;
  platform: Platform;
  sellerTaxId: string;
  trustedTime: string | null;
  linkKey: Buffer;
  carrierKey: Buffer;
  alertMailReached: string | null;
}

export type InvoicesId = string;

export interface InvoicesInsert {
  id: InvoicesId;
  period: string;
  number: string;
  issuedAt: string;
  issuedBy: string;
  idempotencyKey: string;
  randomCode: string;
  type: InvoiceType;
  buyerTaxId?: string | null;
  buyerName?: string | null;
  buyerEmail?: string | null;
  carrierType: CarrierType;
  carrierCode?: string | null;
  donationCode?: string | null;
  printProof: boolean;
  taxType: TaxType | 'mixed';
  pricesIncludeTax: boolean;
  customsClearance?: boolean | null;
  zeroTaxReason?: ZeroTaxReason | null;
  orderId?: string | null;
  remark?: string | null;
  taxableAmount: number;
  zeroRatedAmount: number;
  exemptAmount: number;
  salesAmount: number;
  taxAmount: number;
  totalAmount: number;
  status: DocumentStatus;
  printed: boolean;
  voidReason?: string | null;
  voidedAt?: string | null;
  transmission: MessageState;
  voidTransmission?: MessageState | null;
  rejectCode?: string | null;
  rejectReason?: string | null;
  warnings: InvoiceWarning[];
  items: Line[];
  sellerId: number;
  payment?: Payment | null;
  sellerName: string;
  sellerAddress: string;
  buyerAddress?: string | null;
  replaces?: string | null;
  memberId?: string | null;
  carrierTypeCode?: string | null;
  carrierHiddenCode?: string | null;
  voidConsent?: string | null;
  linkVersion?: number;
  deliveredByMail?: boolean;
  version?: number;
  extras?: SaleExtras | null;
}

export interface InvoicesRow {
  id: InvoicesId;
  position: number;
  period: string;
  number: string;
  issuedAt: string;
  issuedBy: string;
  idempotencyKey: string;
  randomCode: string;
  type: InvoiceType;
  buyerTaxId: string | null;
  buyerName: string | null;
  buyerEmail: string | null;
  carrierType: CarrierType;
  carrierCode: string | null;
  donationCode: string | null;
  printProof: boolean;
  taxType: TaxType | 'mixed';
  pricesIncludeTax: boolean;
  customsClearance: boolean | null;
  zeroTaxReason: ZeroTaxReason | null;
  orderId: string | null;
  remark: string | null;
  taxableAmount: number;
  zeroRatedAmount: number;
  exemptAmount: number;
  salesAmount: number;
  taxAmount: number;
  totalAmount: number;
  status: DocumentStatus;
  printed: boolean;
  voidReason: string | null;
  voidedAt: string | null;
  transmission: MessageState;
  voidTransmission: MessageState | null;
  rejectCode: string | null;
  rejectReason: string | null;
  warnings: InvoiceWarning[];
  items: Line[];
  sellerId: number;
  payment: Payment | null;
  sellerName: string;
  sellerAddress: string;
  buyerAddress: string | null;
  replaces: string | null;
  memberId: string | null;
  carrierTypeCode: string | null;
  carrierHiddenCode: string | null;
  voidConsent: string | null;
  linkVersion: number;
  deliveredByMail: boolean;
  version: number;
  extras: SaleExtras | null;
}

export interface InvoiceTalliesInsert {
  period: string;
  day: string;
  issuedBy: string;
  trackId?: string | null;
  type: InvoiceType;
  customsClearance?: boolean | null;
  status: DocumentStatus;
  transmission: MessageState;
  voidTransmission?: MessageState | null;
  count: number;
  taxableAmount: number;
  zeroRatedAmount: number;
  exemptAmount: number;
  taxAmount: number;
  totalAmount: number;
  firstPosition: number;
  lastPosition: number;
  merged?: boolean;
  sellerId: number;
  payment?: Payment | null;
}

export interface InvoiceTalliesRow {
  period: string;
  day: string;
  issuedBy: string;
  trackId: string | null;
  type: InvoiceType;
  customsClearance: boolean | null;
  status: DocumentStatus;
  transmission: MessageState;
  voidTransmission: MessageState | null;
  count: number;
  taxableAmount: number;
  zeroRatedAmount: number;
  exemptAmount: number;
  taxAmount: number;
  totalAmount: number;
  firstPosition: number;
  lastPosition: number;
  merged: boolean;
  sellerId: number;
  payment: Payment | null;
}

export type InvoiceVersionsId = string;

export interface InvoiceVersionsInsert {
  id: InvoiceVersionsId;
  sellerId: number;
  invoiceId: InvoicesId;
  version: number;
  randomCode: string;
  replacedAt: string;
  replacedBy: string;
  reason: string;
  sale: SaleHead;
  items: Line[];
}

export interface InvoiceVersionsRow {
  id: InvoiceVersionsId;
  sellerId: number;
  position: number;
  invoiceId: InvoicesId;
  version: number;
  randomCode: string;
  replacedAt: string;
  replacedBy: string;
  reason: string;
  sale: SaleHead;
  items: Line[];
  itemsBytes: number;
}

export type KeptResultsCaller = string;

export interface KeptResultsInsert {
  sellerId: SellersId;
  caller: KeptResultsCaller;
  key: KeptResultsKey;
  fingerprint: string;
  result: KeptResult;
}

export type KeptResultsKey = string;

export interface KeptResultsRow {
  sellerId: SellersId;
  caller: KeptResultsCaller;
  key: KeptResultsKey;
  fingerprint: string;
  result: KeptResult;
}

export type KeptResultsSellerId = SellersId;

export type LinkingTokensHash = string;

export interface LinkingTokensInsert {
  hash: LinkingTokensHash;
  sellerId: number;
  createdAt: string;
  expiresAt: string;
  carrierIds: string[];
  spentOn?: string | null;
  mailedTo?: string | null;
  platformToken?: string | null;
}

export interface LinkingTokensRow {
  hash: LinkingTokensHash;
  sellerId: number;
  createdAt: string;
  expiresAt: string;
  carrierIds: string[];
  spentOn: string | null;
  mailedTo: string | null;
  platformToken: string | null;
}

export interface LostNumbersInsert {
  trackId: TracksId;
  startNo: LostNumbersStartNo;
  endNo: number;
  sellerId: number;
  blank?: boolean;
}

export interface LostNumbersRow {
  trackId: TracksId;
  startNo: LostNumbersStartNo;
  endNo: number;
  sellerId: number;
  blank: boolean;
}

export type LostNumbersStartNo = number;

export type LostNumbersTrackId = TracksId;

export interface LostOrdersInsert {
  sellerId: SellersId;
  orderId: LostOrdersOrderId;
  invoiceNumber: LostOrdersInvoiceNumber;
  stands: boolean;
}

export type LostOrdersInvoiceNumber = string;

export type LostOrdersOrderId = string;

export interface LostOrdersRow {
  sellerId: SellersId;
  orderId: LostOrdersOrderId;
  invoiceNumber: LostOrdersInvoiceNumber;
  stands: boolean;
}

export type LostOrdersSellerId = SellersId;

export interface MailDelaysInsert {
  sellerId: MailDelaysSellerId;
  since: string;
  triedAt: string;
  cause: string;
}

export interface MailDelaysRow {
  sellerId: MailDelaysSellerId;
  since: string;
  triedAt: string;
  cause: string;
}

export type MailDelaysSellerId = number;

export type MailedAlertsId = string;

export interface MailedAlertsInsert {
  id: MailedAlertsId;
  sellerId: MailedAlertsSellerId;
}

export interface MailedAlertsRow {
  id: MailedAlertsId;
  sellerId: MailedAlertsSellerId;
}

export type MailedAlertsSellerId = number;

export type MailRefusalsAddress = string;

export interface MailRefusalsInsert {
  invoiceId: InvoicesId;
  address: MailRefusalsAddress;
  sellerId: number;
  refusedAt: string;
}

export type MailRefusalsInvoiceId = InvoicesId;

export interface MailRefusalsRow {
  invoiceId: InvoicesId;
  address: MailRefusalsAddress;
  sellerId: number;
  refusedAt: string;
}

export type MessagesId = string;

export interface MessagesInsert {
  id: MessagesId;
  type: MessageType;
  state?: MessageState;
  reference: string;
  invoiceId?: string | null;
  allowanceId?: string | null;
  content?: MessageContent | null;
  createdAt: string;
  updatedAt: string;
  dueAt: string;
  waiting?: boolean;
  withdrawing?: boolean;
  attemptId?: string | null;
  stagingOrder?: number | null;
  rejectCode?: string | null;
  rejectReason?: string | null;
  settledBy?: string | null;
  note?: string | null;
  sellerId: number;
  versionId?: string | null;
}

export interface MessagesRow {
  id: MessagesId;
  position: number;
  type: MessageType;
  state: MessageState;
  reference: string;
  invoiceId: string | null;
  allowanceId: string | null;
  content: MessageContent | null;
  createdAt: string;
  updatedAt: string;
  dueAt: string;
  waiting: boolean;
  withdrawing: boolean;
  attemptId: string | null;
  stagingOrder: number | null;
  rejectCode: string | null;
  rejectReason: string | null;
  settledBy: string | null;
  note: string | null;
  sellerId: number;
  versionId: string | null;
}

export type OffersId = string;

export interface OffersInsert {
  id: OffersId;
  sellerId: number;
  invoiceId: InvoicesId;
  invoiceNumber: string;
  state: OfferState;
  reason?: string | null;
  offeredAt: string;
  offeredBy: string;
  expiresAt: string;
  closedAt?: string | null;
  taxableAmount: number;
  zeroRatedAmount: number;
  exemptAmount: number;
  salesAmount: number;
  taxAmount: number;
  totalAmount: number;
  items: AllowanceLine[];
  versionId?: string | null;
  allowanceNumber?: string | null;
}

export interface OffersRow {
  id: OffersId;
  sellerId: number;
  position: number;
  invoiceId: InvoicesId;
  invoiceNumber: string;
  state: OfferState;
  reason: string | null;
  offeredAt: string;
  offeredBy: string;
  expiresAt: string;
  closedAt: string | null;
  taxableAmount: number;
  zeroRatedAmount: number;
  exemptAmount: number;
  salesAmount: number;
  taxAmount: number;
  totalAmount: number;
  items: AllowanceLine[];
  itemsBytes: number;
  versionId: string | null;
  allowanceNumber: string | null;
}

export type OutsideInvoicesId = string;

export interface OutsideInvoicesInsert {
  id: OutsideInvoicesId;
  sellerId: number;
  number: string;
  date: string;
  sale: OutsideSale;
}

export interface OutsideInvoicesRow {
  id: OutsideInvoicesId;
  sellerId: number;
  position: number;
  number: string;
  date: string;
  sale: OutsideSale;
}

export type PrintsId = string;

export interface PrintsInsert {
  id: PrintsId;
  invoiceId: string;
  allowanceId?: AllowancesId | null;
  copy: Print['copy'];
  detail: boolean;
  printer?: string | null;
  state: Print['state'];
  createdAt: string;
  printedBy?: string | null;
  sellerId: number;
  forPrize?: boolean;
  batchId?: string | null;
}

export interface PrintsRow {
  id: PrintsId;
  position: number;
  invoiceId: string;
  allowanceId: AllowancesId | null;
  copy: Print['copy'];
  detail: boolean;
  printer: string | null;
  state: Print['state'];
  createdAt: string;
  printedBy: string | null;
  sellerId: number;
  forPrize: boolean;
  batchId: string | null;
}

export type ProductsId = string;

export interface ProductsInsert {
  id: ProductsId;
  sellerId: SellersId;
  name: string;
  price: number;
  taxType: TaxType;
  unit?: string | null;
  barcode?: string | null;
  group?: string | null;
  order: number;
}

export interface ProductsRow {
  id: ProductsId;
  sellerId: SellersId;
  name: string;
  price: number;
  taxType: TaxType;
  unit: string | null;
  barcode: string | null;
  group: string | null;
  order: number;
}

export type ReportResultsAddressee = string;

export type ReportResultsBatchId = string;

export interface ReportResultsInsert {
  batchId: ReportResultsBatchId;
  addressee: ReportResultsAddressee;
  type: MessageType;
  position?: number;
  heardAt: string;
  sentAt?: string | null;
  size: number;
  outcome: Outcome;
  code?: string | null;
  reason?: string | null;
}

export interface ReportResultsRow {
  batchId: ReportResultsBatchId;
  addressee: ReportResultsAddressee;
  type: MessageType;
  position: number;
  heardAt: string;
  sentAt: string | null;
  size: number;
  outcome: Outcome;
  code: string | null;
  reason: string | null;
}

export interface ResultFilesInsert {
  path: ResultFilesPath;
  version: string;
  readAt: string;
  problem?: string | null;
  stuck?: boolean;
  unreadKind?: string | null;
  damagedKind?: string | null;
}

export type ResultFilesPath = string;

export interface ResultFilesRow {
  path: ResultFilesPath;
  version: string;
  readAt: string;
  problem: string | null;
  stuck: boolean;
  unreadKind: string | null;
  damagedKind: string | null;
}

export type SellersId = number;

export interface SellersInsert {
  taxId: string;
  name: string;
  address: string;
  options?: StoredOptions | null;
  secrets?: string | null;
  retiredAt?: string | null;
  withdrawalAnswer?: VoidBeforePickup | null;
}

export interface SellersRow {
  id: SellersId;
  taxId: string;
  name: string;
  address: string;
  options: StoredOptions | null;
  secrets: string | null;
  retiredAt: string | null;
  withdrawalAnswer: VoidBeforePickup | null;
}

export type SendingDaysDate = string;

export interface SendingDaysInsert {
  date: SendingDaysDate;
  sellerId: SendingDaysSellerId;
  sent?: number;
  accepted?: number;
  failed?: number;
  platform?: DayCounts | null;
}

export interface SendingDaysRow {
  date: SendingDaysDate;
  sellerId: SendingDaysSellerId;
  position: number;
  sent: number;
  accepted: number;
  failed: number;
  platform: DayCounts | null;
}

export type SendingDaysSellerId = number;

export interface SetupsInsert {
  sellerId: SellersId;
  dismissed?: boolean;
  skipped?: SkippableStep[];
  certificateExpiresOn?: string | null;
}

export interface SetupsRow {
  sellerId: SellersId;
  dismissed: boolean;
  skipped: SkippableStep[];
  certificateExpiresOn: string | null;
}

export type SetupsSellerId = SellersId;

export interface StrayNumbersInsert {
  period: StrayNumbersPeriod;
  number: StrayNumbersNumber;
  sellerId: StrayNumbersSellerId;
  seenAt: string;
  accepted: boolean;
}

export type StrayNumbersNumber = string;

export type StrayNumbersPeriod = string;

export interface StrayNumbersRow {
  period: StrayNumbersPeriod;
  number: StrayNumbersNumber;
  sellerId: StrayNumbersSellerId;
  seenAt: string;
  accepted: boolean;
}

export type StrayNumbersSellerId = number;

export type SubmissionsCaller = string;

export interface SubmissionsInsert {
  caller: SubmissionsCaller;
  key: SubmissionsKey;
  sellerId: SubmissionsSellerId;
  fingerprint: string;
  invoiceId: string;
  resultId: string;
}

export type SubmissionsKey = string;

export interface SubmissionsRow {
  caller: SubmissionsCaller;
  key: SubmissionsKey;
  sellerId: SubmissionsSellerId;
  fingerprint: string;
  invoiceId: string;
  resultId: string;
}

export type SubmissionsSellerId = number;

export type TracksId = string;

export interface TracksInsert {
  id?: TracksId;
  period: string;
  prefix: string;
  startNo: number;
  endNo: number;
  firstNo: number;
  nextNo: number;
  strays?: NumberRange[];
  source: Track['source'];
  state: TrackState;
  allocated?: boolean;
  deleted?: boolean;
  lastSaleAt?: string | null;
  createdAt: string;
  lastNo: number;
  skips?: NumberRange[];
  sellerId: SellersId;
  allotment?: Allotment | null;
  headTaxId?: string | null;
  shareSealed?: boolean;
}

export interface TracksRow {
  id: TracksId;
  position: number;
  period: string;
  prefix: string;
  startNo: number;
  endNo: number;
  firstNo: number;
  nextNo: number;
  strays: NumberRange[];
  source: Track['source'];
  state: TrackState;
  allocated: boolean;
  deleted: boolean;
  lastSaleAt: string | null;
  createdAt: string;
  lastNo: number;
  skips: NumberRange[];
  sellerId: SellersId;
  allotment: Allotment | null;
  headTaxId: string | null;
  shareSealed: boolean;
}

export interface TroublesInsert {
  step: TroublesStep;
  kind: TroubleKind;
  detail: string;
}

export interface TroublesRow {
  step: TroublesStep;
  kind: TroubleKind;
  detail: string;
}

export type TroublesStep = string;

export type UploadTalliesDay = string;

export interface UploadTalliesInsert {
  day: UploadTalliesDay;
  sellerId: UploadTalliesSellerId;
  count: number;
}

export interface UploadTalliesRow {
  day: UploadTalliesDay;
  sellerId: UploadTalliesSellerId;
  count: number;
}

export type UploadTalliesSellerId = number;

export interface WinnerListRowsInsert {
  sellerId: WinnerListRowsSellerId;
  period: WinnerListRowsPeriod;
  list: WinnerListRowsList;
  key: WinnerListRowsKey;
}

export type WinnerListRowsKey = string;

export type WinnerListRowsList = string;

export type WinnerListRowsPeriod = string;

export interface WinnerListRowsRow {
  sellerId: WinnerListRowsSellerId;
  period: WinnerListRowsPeriod;
  list: WinnerListRowsList;
  key: WinnerListRowsKey;
}

export type WinnerListRowsSellerId = number;

export interface WinnerListsInsert {
  sellerId: WinnerListsSellerId;
  period: WinnerListsPeriod;
  list: WinnerListsList;
  hasMembers: boolean;
  expected: number;
  accountedFor: number;
}

export type WinnerListsList = string;

export type WinnerListsPeriod = string;

export interface WinnerListsRow {
  sellerId: WinnerListsSellerId;
  period: WinnerListsPeriod;
  list: WinnerListsList;
  hasMembers: boolean;
  expected: number;
  accountedFor: number;
}

export type WinnerListsSellerId = number;

export interface WinnersInsert {
  sellerId: WinnersSellerId;
  period: WinnersPeriod;
  number: WinnersNumber;
  invoiceId?: InvoicesId | null;
  prizeAmount: number;
  claim: Claim;
  claimFrom: string;
  claimUntil: string;
  owedElsewhere?: boolean;
  unreachedFrom?: string | null;
  notifiedAt?: string | null;
  mailedTerms?: string | null;
  printedAt?: string | null;
  postTo?: PostalAddress | null;
  addressedAt?: string | null;
  slipIsOutdated?: boolean;
  postedAt?: string | null;
}

export type WinnersNumber = string;

export type WinnersPeriod = string;

export interface WinnersRow {
  sellerId: WinnersSellerId;
  period: WinnersPeriod;
  number: WinnersNumber;
  position: number;
  invoiceId: InvoicesId | null;
  prizeAmount: number;
  claim: Claim;
  claimFrom: string;
  claimUntil: string;
  owedElsewhere: boolean;
  unreachedFrom: string | null;
  notifiedAt: string | null;
  mailedTerms: string | null;
  printedAt: string | null;
  postTo: PostalAddress | null;
  addressedAt: string | null;
  slipIsOutdated: boolean;
  postedAt: string | null;
  toNotify: boolean;
  toPrint: boolean;
  toPost: boolean;
}

export type WinnersSellerId = number;

export type WinnerTalliesClaimUntil = string;

export interface WinnerTalliesInsert {
  sellerId: WinnerTalliesSellerId;
  period: WinnerTalliesPeriod;
  claimUntil: WinnerTalliesClaimUntil;
  winners: number;
  prizeAmount: number;
  unknown: number;
  owedElsewhere: number;
  toNotify: number;
  toPrint: number;
  toPost: number;
  firstPosition: number;
  lastPosition: number;
}

export type WinnerTalliesPeriod = string;

export interface WinnerTalliesRow {
  sellerId: WinnerTalliesSellerId;
  period: WinnerTalliesPeriod;
  claimUntil: WinnerTalliesClaimUntil;
  winners: number;
  prizeAmount: number;
  unknown: number;
  owedElsewhere: number;
  toNotify: number;
  toPrint: number;
  toPost: number;
  firstPosition: number;
  lastPosition: number;
}

export type WinnerTalliesSellerId = number;
