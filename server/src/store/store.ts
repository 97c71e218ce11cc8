import type { Knex } from 'knex';
import type { Database } from '../db/database';
import { takeLock, unlessRunningElsewhere, type LockName } from '../db/locks';
import { inSnapshot, transact, untilCut, type TransactionOptions } from '../db/transaction';
import { AllowanceTallies } from './allowance-tallies';
import { Allowances } from './allowances';
import { AllApiKeys, ApiKeys, KeysForAll } from './api-keys';
import { AttemptFiles } from './attempt-files';
import { AllAttempts, Attempts } from './attempts';
import { Batches } from './batches';
import { BlankChanges } from './blank-changes';
import { BlankReports } from './blank-reports';
import { BusySellers } from './busy-sellers';
import { ClosedPeriods } from './closed-periods';
import { Customers } from './customers';
import { AllDrafts, Drafts } from './drafts';
import { Draws } from './draws';
import { EcpayAllowances } from './ecpay/allowances';
import { AllEcpayCallbacks, EcpayCallbacks } from './ecpay/callbacks';
import { EcpayDelays } from './ecpay/delays';
import { EcpayInvoices } from './ecpay/invoices';
import { AllEvents, Events } from './events';
import { Filings } from './filings';
import { ForeignNumbers } from './foreign-numbers';
import { IdempotencyRecords } from './idempotency-records';
import { RememberedChoices } from './imports/choices';
import { LostOrders } from './imports/lost-orders';
import { AllImports, Imports } from './imports/imports';
import { ImportOrders } from './imports/orders';
import { IncompletePeriods } from './incomplete-periods';
import { InstallationTable } from './installation';
import { AllInvoiceTallies, InvoiceTallies } from './invoice-tallies';
import { InvoiceExports } from './invoices/exports';
import { AllInvoices, Invoices } from './invoices/invoices';
import { Replacements } from './invoices/replacements';
import { InvoiceSearch } from './invoices/search';
import { InvoiceVersions } from './invoices/versions';
import { JointSales } from './joint-sales';
import { KeptResults } from './kept-results';
import { AllLinkingTokens, LinkingTokens } from './linking-tokens';
import { LostNumbers } from './lost-numbers';
import { MailDelays } from './mail-delays';
import { MailRefusals } from './mail-refusals';
import { MailedAlerts } from './mailed-alerts';
import { AllMessages, MessagesInTransit } from './messages/in-transit';
import { Messages } from './messages/messages';
import { AllOffers, Offers } from './offers';
import { Orders } from './orders';
import { OutsideInvoices } from './outside-invoices';
import { Prints } from './prints';
import { Products } from './products';
import { ReportResults } from './report-results';
import { ResultFiles } from './result-files';
import { Sales } from './sales';
import { Sellers } from './sellers';
import { SendingDays } from './sending-days';
import { Setups } from './setups';
import { DayTakings } from './takings';
import { AllTracks, Tracks } from './tracks';
import { Troubles } from './troubles';
import { UploadTallies } from './upload-tallies';
import { Winners } from './winners';

const sharedTables = (db: Knex) => ({
  installation: new InstallationTable(db),
  keysForAll: new KeysForAll(db),
  reportResults: new ReportResults(db),
  resultFiles: new ResultFiles(db),
  sellers: new Sellers(db),
  troubles: new Troubles(db),
  /** The only queries that look across sellers. Each class says why it must. */
  allSellers: {
    apiKeys: new AllApiKeys(db),
    attempts: new AllAttempts(db),
    busy: new BusySellers(db),
    drafts: new AllDrafts(db),
    ecpayCallbacks: new AllEcpayCallbacks(db),
    events: new AllEvents(db),
    imports: new AllImports(db),
    invoices: new AllInvoices(db),
    invoiceTallies: new AllInvoiceTallies(db),
    linkingTokens: new AllLinkingTokens(db),
    messages: new AllMessages(db),
    offers: new AllOffers(db),
    sales: new JointSales(db),
    tracks: new AllTracks(db),
  },
});

const sellerTables = (db: Knex, sellerId: number) => ({
  ...sharedTables(db),
  allowances: new Allowances(db, sellerId),
  allowanceTallies: new AllowanceTallies(db, sellerId),
  apiKeys: new ApiKeys(db, sellerId),
  attemptFiles: new AttemptFiles(db, sellerId),
  attempts: new Attempts(db, sellerId),
  batches: new Batches(db, sellerId),
  blankChanges: new BlankChanges(db, sellerId),
  blankReports: new BlankReports(db, sellerId),
  closedPeriods: new ClosedPeriods(db, sellerId),
  customers: new Customers(db, sellerId),
  drafts: new Drafts(db, sellerId),
  draws: new Draws(db, sellerId),
  ecpayAllowances: new EcpayAllowances(db, sellerId),
  ecpayCallbacks: new EcpayCallbacks(db, sellerId),
  ecpayDelays: new EcpayDelays(db, sellerId),
  ecpayInvoices: new EcpayInvoices(db, sellerId),
  events: new Events(db, sellerId),
  filings: new Filings(db, sellerId),
  foreignNumbers: new ForeignNumbers(db, sellerId),
  idempotencyRecords: new IdempotencyRecords(db, sellerId),
  importChoices: new RememberedChoices(db, sellerId),
  importOrders: new ImportOrders(db, sellerId),
  imports: new Imports(db, sellerId),
  incompletePeriods: new IncompletePeriods(db, sellerId),
  inTransit: new MessagesInTransit(db, sellerId),
  invoiceExports: new InvoiceExports(db, sellerId),
  invoices: new Invoices(db, sellerId),
  invoiceSearch: new InvoiceSearch(db, sellerId),
  invoiceTallies: new InvoiceTallies(db, sellerId),
  invoiceVersions: new InvoiceVersions(db, sellerId),
  keptResults: new KeptResults(db, sellerId),
  linkingTokens: new LinkingTokens(db, sellerId),
  lostNumbers: new LostNumbers(db, sellerId),
  lostOrders: new LostOrders(db, sellerId),
  mailDelays: new MailDelays(db, sellerId),
  mailedAlerts: new MailedAlerts(db, sellerId),
  mailRefusals: new MailRefusals(db, sellerId),
  messages: new Messages(db, sellerId),
  offers: new Offers(db, sellerId),
  orders: new Orders(db, sellerId),
  outsideInvoices: new OutsideInvoices(db, sellerId),
  prints: new Prints(db, sellerId),
  products: new Products(db, sellerId),
  replacements: new Replacements(db, sellerId),
  sales: new Sales(db, sellerId),
  sendingDays: new SendingDays(db, sellerId),
  setups: new Setups(db, sellerId),
  takings: new DayTakings(db, sellerId),
  tracks: new Tracks(db, sellerId),
  uploadTallies: new UploadTallies(db, sellerId),
  winners: new Winners(db, sellerId),
});

export type SharedTables = ReturnType<typeof sharedTables>;

/** One seller's rows of every table. */
export type Tables = ReturnType<typeof sellerTables>;

export interface InTransaction {
  lock(name: LockName): Promise<void>;
  /** Only for a library that joins the transaction. */
  connection: unknown;
  /** The same transaction, for work that must hold for several sellers or for none. */
  ofSeller(sellerId: number): Transaction;
}

export type Transaction = Tables & InTransaction;

interface Access<Its> {
  transaction<Result>(
    work: (trx: Its & InTransaction) => Promise<Result>,
    options?: TransactionOptions,
  ): Promise<Result>;
  /** All that `read` asks is answered as of one moment. */
  snapshot<Result>(read: (tables: Its) => Promise<Result>): Promise<Result>;
  /** A snapshot that may stream rows, and take as long as it needs. */
  longSnapshot<Result>(read: (tables: Its) => Promise<Result>): Promise<Result>;
  /** False, with nothing done, if another server is doing the work of that name. */
  unlessRunningElsewhere(name: string, work: () => Promise<void>): Promise<boolean>;
  ping(): Promise<void>;
  ofSeller(sellerId: number): Store;
}

export type SharedStore = SharedTables & Access<SharedTables>;
export type Store = Tables & Access<Tables>;

const inTransaction = (trx: Knex.Transaction, ownerId?: number): InTransaction => ({
  lock: (name) => takeLock(trx, name, ownerId),
  connection: trx,
  ofSeller: (sellerId) => ({ ...sellerTables(trx, sellerId), ...inTransaction(trx, sellerId) }),
});

function storeOver<Its>(
  database: Database,
  tablesOn: (db: Knex) => Its,
  ownerId?: number,
): Its & Access<Its> {
  const { db, longRunning } = database;
  return {
    ...tablesOn(db),
    transaction: (work, options) =>
      transact(db, (trx) => work({ ...tablesOn(trx), ...inTransaction(trx, ownerId) }), options),
    snapshot: (read) => inSnapshot(db, (trx) => read(tablesOn(trx))),
    longSnapshot: (read) =>
      inSnapshot(longRunning, (trx) => Promise.race([read(tablesOn(trx)), untilCut(trx)])),
    unlessRunningElsewhere: (name, work) => unlessRunningElsewhere(db, name, work),
    ping: async () => void (await db.raw('select')),
    ofSeller: (sellerId) => storeOver(database, (on) => sellerTables(on, sellerId), sellerId),
  };
}

export const openStore = (database: Database): SharedStore => storeOver(database, sharedTables);
