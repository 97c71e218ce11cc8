import type { Alert } from '@einvoice/core/api/alert';
import type { Allowance, AllowanceQuery, AllowanceRequest } from '@einvoice/core/api/allowance';
import type { Health } from '@einvoice/core/api/health';
import type {
  Invoice,
  InvoiceQuery,
  InvoiceRequest,
  InvoiceSummary,
  SoldItem,
  Takings,
} from '@einvoice/core/api/invoice';
import type { ApiKey, KeyRequest, NewKey } from '@einvoice/core/api/key';
import type {
  Message,
  MessageQuery,
  ReconciledDay,
  ResendReport,
  ResendRequest,
  Settlement,
  TransmissionSummary,
} from '@einvoice/core/api/message';
import type { Page, PageQuery } from '@einvoice/core/api/page';
import type { PeriodFile, PeriodReport } from '@einvoice/core/api/period';
import type { AllowanceFile, InvoiceFile, Print, PrintRequest } from '@einvoice/core/api/print';
import type { Track, TrackImport, TrackRequest, TrackRetirement } from '@einvoice/core/api/track';
import type { NamedFile } from '../device/device';

/**
 * All that the screens ask of a server. A call rejects with core's `Refusal`, a `NoAnswer` or, in
 * the demo, `NeedsServer`. `key` is an idempotency key.
 */
export interface Backend {
  health(): Promise<Health>;
  alerts(): Promise<Page<Alert>>;

  invoices(query: InvoiceQuery): Promise<Page<InvoiceSummary>>;
  invoice(id: string): Promise<Invoice>;
  issue(request: InvoiceRequest, key: string): Promise<Invoice>;
  voidInvoice(id: string, reason: string, key: string): Promise<Invoice>;
  annulInvoice(id: string, reason: string, key: string): Promise<Invoice>;
  /** Today's, when no date is given. */
  takings(date?: string): Promise<Takings>;
  soldItems(q: string): Promise<Page<SoldItem>>;

  invoiceFile(id: string, file: InvoiceFile, printId?: string): Promise<NamedFile>;
  prints(invoiceId: string): Promise<Page<Print>>;
  printInvoice(id: string, request: PrintRequest, key: string): Promise<Print>;
  cancelPrint(invoiceId: string, printId: string, confirm?: boolean): Promise<Print>;

  allowances(query: AllowanceQuery): Promise<Page<Allowance>>;
  allowance(id: string): Promise<Allowance>;
  giveAllowance(invoiceId: string, request: AllowanceRequest, key: string): Promise<Allowance>;
  voidAllowance(id: string, reason: string, key: string): Promise<Allowance>;
  allowanceFile(id: string, file: AllowanceFile): Promise<NamedFile>;
  printAllowance(id: string, printer: string, key: string): Promise<Print>;

  tracks(query: PageQuery & { period?: string }): Promise<Page<Track>>;
  addTrack(request: TrackRequest): Promise<Track>;
  /** The tracks that it adds wait for `startTrack`. */
  importTracks(file: NamedFile): Promise<TrackImport>;
  startTrack(id: string, firstNo?: number, lastNo?: number): Promise<Track>;
  stopTrack(id: string, retirement: TrackRetirement): Promise<Track>;
  deleteTrack(id: string, retirement: TrackRetirement): Promise<void>;

  transmissionSummary(): Promise<TransmissionSummary>;
  messages(query: MessageQuery): Promise<Page<Message>>;
  messageXml(id: string): Promise<NamedFile>;
  resend(id: string, request?: ResendRequest): Promise<Message>;
  resendAll(): Promise<ResendReport>;
  settle(id: string, settlement: Settlement): Promise<Message>;
  reconciledDays(query: PageQuery): Promise<Page<ReconciledDay>>;

  period(period: string): Promise<PeriodReport>;
  closePeriod(period: string): Promise<PeriodReport>;
  periodFile(period: string, file: PeriodFile): Promise<NamedFile>;

  keys(query?: PageQuery): Promise<Page<ApiKey>>;
  createKey(request: KeyRequest): Promise<NewKey>;
  rotateKey(id: string): Promise<NewKey>;
  revokeKey(id: string): Promise<void>;
}
