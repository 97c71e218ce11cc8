import type { Role } from './key';
import type { TypeName } from './types';

export const API_PREFIX = '/v1';

/** The sections of the API reference, in order. */
export const SECTIONS = [
  'Invoices',
  'Drafts',
  'Imports',
  'Allowances',
  'Products',
  'Customers',
  'Takings',
  'Proofs',
  'Buyers',
  'Winners',
  'Tracks',
  'Transmission',
  'Periods',
  'Sellers',
  'Server',
] as const;

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Below `API_PREFIX`. Stored idempotency fingerprints hold it, with its parameters' names. */
  path: string;
  /** The least role that may call it. */
  role: Role;
  /** Unless it is about one seller: whether it is about all that the key may see, or needs a key for all. */
  sellers?: 'visible' | 'all';
  section: (typeof SECTIONS)[number];
  query?: TypeName;
  body?: TypeName;
  /** In place of `body`: the media type of a file that is sent as the body. */
  upload?: string;
  reply?: TypeName;
  /** In place of `reply`: the items of a list. */
  pageOf?: TypeName;
  /** In place of `reply`: the content type of a file. */
  file?: string;
  /** 200 when left out, and for a repeat that makes nothing new. */
  status?: 201 | 202 | 204;
  idempotencyKey?: 'required' | 'optional';
  /** It needs no idempotency key, since a repeat always gets what the first request made. */
  repeatable?: true;
}

/**
 * The whole API, by operation id. The server's routes, the OpenAPI document and the app's client
 * are derived from it. Generated clients name their methods after the ids, so the ids stay.
 */
// prettier-ignore
export const ENDPOINTS = {
  issueInvoice: {
    method: 'POST', path: '/invoices', role: 'cashier', section: 'Invoices',
    body: 'IssueRequest', reply: 'Invoice', status: 201, idempotencyKey: 'required',
  },
  listInvoices: {
    method: 'GET', path: '/invoices', role: 'readonly', section: 'Invoices',
    query: 'InvoiceQuery', pageOf: 'InvoiceSummary',
  },
  getInvoice: {
    method: 'GET', path: '/invoices/:id', role: 'readonly', section: 'Invoices',
    reply: 'Invoice',
  },
  listSoldItems: {
    method: 'GET', path: '/items', role: 'readonly', section: 'Invoices',
    query: 'SoldItemQuery', pageOf: 'SoldItem',
  },
  voidInvoice: {
    method: 'POST', path: '/invoices/:id/void', role: 'cashier', section: 'Invoices',
    body: 'VoidRequest', reply: 'Invoice', idempotencyKey: 'optional',
  },
  annulInvoice: {
    method: 'POST', path: '/invoices/:id/annul', role: 'admin', section: 'Invoices',
    body: 'AnnulRequest', reply: 'Invoice', idempotencyKey: 'required',
  },
  listInvoiceVersions: {
    method: 'GET', path: '/invoices/:id/versions', role: 'readonly', section: 'Invoices',
    query: 'PageQuery', pageOf: 'InvoiceVersion',
  },

  createDraft: {
    method: 'POST', path: '/drafts', role: 'cashier', section: 'Drafts',
    body: 'DraftRequest', reply: 'Draft', status: 201, idempotencyKey: 'optional',
  },
  listDrafts: {
    method: 'GET', path: '/drafts', role: 'readonly', section: 'Drafts',
    query: 'DraftQuery', pageOf: 'DraftSummary',
  },
  getDraft: {
    method: 'GET', path: '/drafts/:id', role: 'readonly', section: 'Drafts',
    reply: 'Draft',
  },
  changeDraft: {
    method: 'PUT', path: '/drafts/:id', role: 'cashier', section: 'Drafts',
    body: 'DraftRequest', reply: 'Draft',
  },
  scheduleDraft: {
    method: 'POST', path: '/drafts/:id/schedule', role: 'cashier', section: 'Drafts',
    body: 'DraftSchedule', reply: 'Draft',
  },
  issueDraft: {
    method: 'POST', path: '/drafts/:id/issue', role: 'cashier', section: 'Drafts',
    reply: 'Invoice', status: 201, repeatable: true,
  },
  dropDraft: {
    method: 'DELETE', path: '/drafts/:id', role: 'cashier', section: 'Drafts',
    status: 204,
  },

  createImport: {
    method: 'POST', path: '/imports', role: 'cashier', section: 'Imports',
    query: 'ImportOptions', upload: 'application/octet-stream', reply: 'Import', status: 201,
  },
  listImports: {
    method: 'GET', path: '/imports', role: 'readonly', section: 'Imports',
    query: 'PageQuery', pageOf: 'ImportSummary',
  },
  getImportTemplate: {
    method: 'GET', path: '/imports/template.csv', role: 'readonly', section: 'Imports',
    file: 'text/csv; charset=utf-8',
  },
  getImport: {
    method: 'GET', path: '/imports/:id', role: 'readonly', section: 'Imports',
    reply: 'Import',
  },
  listImportOrders: {
    method: 'GET', path: '/imports/:id/orders', role: 'readonly', section: 'Imports',
    query: 'ImportOrderQuery', pageOf: 'ImportOrder',
  },
  answerImport: {
    method: 'POST', path: '/imports/:id/input', role: 'cashier', section: 'Imports',
    body: 'ImportInput', reply: 'Import', status: 202,
  },
  issueImport: {
    method: 'POST', path: '/imports/:id/issue', role: 'cashier', section: 'Imports',
    query: 'ImportConfirmation', reply: 'Import', status: 202,
  },
  stopImport: {
    method: 'POST', path: '/imports/:id/stop', role: 'cashier', section: 'Imports',
    reply: 'Import', status: 202,
  },
  discardImport: {
    method: 'DELETE', path: '/imports/:id', role: 'cashier', section: 'Imports',
    status: 204,
  },
  getImportResult: {
    method: 'GET', path: '/imports/:id/result.csv', role: 'readonly', section: 'Imports',
    file: 'text/csv; charset=utf-8',
  },

  giveAllowance: {
    method: 'POST', path: '/invoices/:id/allowances', role: 'cashier', section: 'Allowances',
    body: 'AllowanceRequest', reply: 'Allowance', status: 201, idempotencyKey: 'required',
  },
  listAllowances: {
    method: 'GET', path: '/allowances', role: 'readonly', section: 'Allowances',
    query: 'AllowanceQuery', pageOf: 'Allowance',
  },
  getAllowance: {
    method: 'GET', path: '/allowances/:id', role: 'readonly', section: 'Allowances',
    reply: 'Allowance',
  },
  voidAllowance: {
    method: 'POST', path: '/allowances/:id/void', role: 'cashier', section: 'Allowances',
    body: 'VoidRequest', reply: 'Allowance', idempotencyKey: 'optional',
  },
  giveOutsideAllowance: {
    method: 'POST', path: '/outside-invoices/allowances', role: 'admin', section: 'Allowances',
    body: 'OutsideAllowanceRequest', reply: 'Allowance', status: 201, idempotencyKey: 'required',
  },
  listOutsideInvoices: {
    method: 'GET', path: '/outside-invoices', role: 'readonly', section: 'Allowances',
    query: 'OutsideInvoiceQuery', pageOf: 'OutsideInvoiceSummary',
  },
  getOutsideInvoice: {
    method: 'GET', path: '/outside-invoices/:id', role: 'readonly', section: 'Allowances',
    reply: 'OutsideInvoice',
  },
  offerAllowance: {
    method: 'POST', path: '/invoices/:id/offers', role: 'cashier', section: 'Allowances',
    body: 'OfferRequest', reply: 'Offer', status: 201, idempotencyKey: 'required',
  },
  listOffers: {
    method: 'GET', path: '/offers', role: 'readonly', section: 'Allowances',
    query: 'OfferQuery', pageOf: 'Offer',
  },
  withdrawOffer: {
    method: 'POST', path: '/offers/:id/withdraw', role: 'cashier', section: 'Allowances',
    reply: 'Offer',
  },

  listProducts: {
    method: 'GET', path: '/products', role: 'readonly', section: 'Products',
    pageOf: 'Product',
  },
  getMenuVersion: {
    method: 'GET', path: '/products/version', role: 'readonly', section: 'Products',
    reply: 'MenuVersion',
  },
  addProduct: {
    method: 'POST', path: '/products', role: 'admin', section: 'Products',
    body: 'ProductRequest', reply: 'Product', status: 201, idempotencyKey: 'optional',
  },
  changeProduct: {
    method: 'PUT', path: '/products/:id', role: 'admin', section: 'Products',
    body: 'ProductRequest', reply: 'Product',
  },
  deleteProduct: {
    method: 'DELETE', path: '/products/:id', role: 'admin', section: 'Products',
    status: 204,
  },
  orderProducts: {
    method: 'POST', path: '/products/order', role: 'admin', section: 'Products',
    body: 'MenuOrder', status: 204,
  },
  importProducts: {
    method: 'POST', path: '/products/import', role: 'admin', section: 'Products',
    query: 'ProductImportOptions', upload: 'application/octet-stream', reply: 'ProductImport',
  },
  getProductsCsv: {
    method: 'GET', path: '/products.csv', role: 'readonly', section: 'Products',
    file: 'text/csv; charset=utf-8',
  },

  listCustomers: {
    method: 'GET', path: '/customers', role: 'readonly', section: 'Customers',
    query: 'CustomerQuery', pageOf: 'Customer',
  },
  saveCustomer: {
    method: 'PUT', path: '/customers/:taxId', role: 'cashier', section: 'Customers',
    body: 'CustomerRequest', reply: 'Customer',
  },
  deleteCustomer: {
    method: 'DELETE', path: '/customers/:taxId', role: 'cashier', section: 'Customers',
    status: 204,
  },

  getTakings: {
    method: 'GET', path: '/takings', role: 'readonly', section: 'Takings',
    query: 'TakingsQuery', reply: 'Takings',
  },
  getTakingsSlipPdf: {
    method: 'GET', path: '/takings/slip.pdf', role: 'readonly', section: 'Takings',
    query: 'TakingsSlipQuery', file: 'application/pdf',
  },
  getTakingsSlipPng: {
    method: 'GET', path: '/takings/slip.png', role: 'readonly', section: 'Takings',
    query: 'TakingsSlipQuery', file: 'image/png',
  },
  getTakingsSlipEscpos: {
    method: 'GET', path: '/takings/slip.escpos', role: 'readonly', section: 'Takings',
    query: 'TakingsSlipQuery', file: 'application/octet-stream',
  },
  printTakings: {
    method: 'POST', path: '/takings/prints', role: 'cashier', section: 'Takings',
    body: 'TakingsPrintRequest', status: 204,
  },
  openDrawer: {
    method: 'POST', path: '/drawer', role: 'cashier', section: 'Takings',
    body: 'DrawerRequest', status: 204,
  },
  listTills: {
    method: 'GET', path: '/tills', role: 'readonly', section: 'Takings',
    query: 'TillQuery', pageOf: 'Till',
  },

  getInvoicesProofPdf: {
    method: 'GET', path: '/invoices/:id/proof.pdf', role: 'readonly', section: 'Proofs',
    query: 'PaperQuery', file: 'application/pdf',
  },
  getInvoicesProofPng: {
    method: 'GET', path: '/invoices/:id/proof.png', role: 'readonly', section: 'Proofs',
    query: 'PaperQuery', file: 'image/png',
  },
  getInvoicesProofEscpos: {
    method: 'GET', path: '/invoices/:id/proof.escpos', role: 'readonly', section: 'Proofs',
    query: 'PaperQuery', file: 'application/octet-stream',
  },
  getInvoicesDetailPdf: {
    method: 'GET', path: '/invoices/:id/detail.pdf', role: 'readonly', section: 'Proofs',
    query: 'PaperQuery', file: 'application/pdf',
  },
  getInvoicesDetailPng: {
    method: 'GET', path: '/invoices/:id/detail.png', role: 'readonly', section: 'Proofs',
    query: 'PaperQuery', file: 'image/png',
  },
  getInvoicesDetailEscpos: {
    method: 'GET', path: '/invoices/:id/detail.escpos', role: 'readonly', section: 'Proofs',
    query: 'PaperQuery', file: 'application/octet-stream',
  },
  getInvoicesA4Pdf: {
    method: 'GET', path: '/invoices/:id/a4.pdf', role: 'readonly', section: 'Proofs',
    query: 'PaperQuery', file: 'application/pdf',
  },
  printInvoice: {
    method: 'POST', path: '/invoices/:id/prints', role: 'cashier', section: 'Proofs',
    body: 'PrintRequest', reply: 'Print', status: 201, idempotencyKey: 'required',
  },
  listPrints: {
    method: 'GET', path: '/invoices/:id/prints', role: 'readonly', section: 'Proofs',
    query: 'PageQuery', pageOf: 'Print',
  },
  getAllowancesSlipPdf: {
    method: 'GET', path: '/allowances/:id/slip.pdf', role: 'readonly', section: 'Proofs',
    query: 'PaperQuery', file: 'application/pdf',
  },
  getAllowancesSlipPng: {
    method: 'GET', path: '/allowances/:id/slip.png', role: 'readonly', section: 'Proofs',
    query: 'PaperQuery', file: 'image/png',
  },
  getAllowancesSlipEscpos: {
    method: 'GET', path: '/allowances/:id/slip.escpos', role: 'readonly', section: 'Proofs',
    query: 'PaperQuery', file: 'application/octet-stream',
  },
  getAllowancesA4Pdf: {
    method: 'GET', path: '/allowances/:id/a4.pdf', role: 'readonly', section: 'Proofs',
    query: 'PaperQuery', file: 'application/pdf',
  },
  printAllowance: {
    method: 'POST', path: '/allowances/:id/prints', role: 'cashier', section: 'Proofs',
    body: 'PrintRequest', reply: 'Print', status: 201, idempotencyKey: 'required',
  },
  cancelPrint: {
    method: 'POST', path: '/invoices/:id/prints/:printId/cancel', role: 'cashier', section: 'Proofs',
    body: 'PrintCancellation', reply: 'Print',
  },
  countWaitingPrints: {
    method: 'GET', path: '/print-batches/waiting', role: 'readonly', section: 'Proofs',
    reply: 'WaitingPrints',
  },
  printBatch: {
    method: 'POST', path: '/print-batches', role: 'cashier', section: 'Proofs',
    body: 'PrintBatchRequest', reply: 'PrintBatch', status: 201, idempotencyKey: 'required',
  },
  getPrintBatchPdf: {
    method: 'GET', path: '/print-batches/:id/proofs.pdf', role: 'cashier', section: 'Proofs',
    file: 'application/pdf',
  },
  cancelPrintBatch: {
    method: 'POST', path: '/print-batches/:id/cancel', role: 'cashier', section: 'Proofs',
    body: 'PrintBatchCancellation', reply: 'PrintBatch',
  },

  mailInvoice: {
    method: 'POST', path: '/invoices/:id/mail', role: 'cashier', section: 'Buyers',
    body: 'MailRequest', status: 202, idempotencyKey: 'optional',
  },
  dismissMailRefusal: {
    method: 'DELETE', path: '/invoices/:id/mail/refusal', role: 'cashier', section: 'Buyers',
    status: 204,
  },
  createMemberLink: {
    method: 'POST', path: '/member-links', role: 'cashier', section: 'Buyers',
    body: 'MemberLinkRequest', reply: 'MemberLink', status: 201,
  },

  listWinners: {
    method: 'GET', path: '/winners', role: 'readonly', section: 'Winners',
    query: 'WinnerQuery', pageOf: 'Winner',
  },
  importWinners: {
    method: 'POST', path: '/winners/import', role: 'admin', sellers: 'visible', section: 'Winners',
    upload: 'application/octet-stream', reply: 'WinnerImport',
  },
  getDraw: {
    method: 'GET', path: '/periods/:period/draw', role: 'readonly', section: 'Winners',
    reply: 'Draw',
  },
  confirmNoWinners: {
    method: 'POST', path: '/periods/:period/draw/no-winners', role: 'admin', section: 'Winners',
    reply: 'Draw',
  },
  markWinnerNotified: {
    method: 'POST', path: '/invoices/:id/winner/notified', role: 'cashier', section: 'Winners',
    reply: 'Winner',
  },
  saveWinnerAddress: {
    method: 'PUT', path: '/invoices/:id/winner/address', role: 'cashier', section: 'Winners',
    body: 'PostalAddress', reply: 'Winner',
  },
  markProofPosted: {
    method: 'POST', path: '/invoices/:id/winner/posted', role: 'cashier', section: 'Winners',
    reply: 'Winner',
  },
  unmarkProofPosted: {
    method: 'DELETE', path: '/invoices/:id/winner/posted', role: 'cashier', section: 'Winners',
    reply: 'Winner',
  },

  listTracks: {
    method: 'GET', path: '/tracks', role: 'readonly', section: 'Tracks',
    query: 'TrackQuery', pageOf: 'Track',
  },
  addTrack: {
    method: 'POST', path: '/tracks', role: 'admin', section: 'Tracks',
    body: 'TrackRequest', reply: 'Track', status: 201,
  },
  startTrack: {
    method: 'POST', path: '/tracks/:id/start', role: 'admin', section: 'Tracks',
    body: 'TrackStart', reply: 'Track',
  },
  stopTrack: {
    method: 'POST', path: '/tracks/:id/stop', role: 'admin', section: 'Tracks',
    body: 'TrackRetirement', reply: 'Track',
  },
  deleteTrack: {
    method: 'DELETE', path: '/tracks/:id', role: 'admin', section: 'Tracks',
    query: 'TrackRetirement', status: 204,
  },
  importTracks: {
    method: 'POST', path: '/tracks/import', role: 'admin', sellers: 'visible', section: 'Tracks',
    query: 'TrackImportOptions', upload: 'text/csv', reply: 'TrackImport',
  },
  listBranches: {
    method: 'GET', path: '/tracks/branches', role: 'admin', section: 'Tracks',
    pageOf: 'Branch',
  },
  assignBooklets: {
    method: 'POST', path: '/tracks/:id/assign', role: 'admin', section: 'Tracks',
    body: 'TrackAssignment', reply: 'Track', status: 201, idempotencyKey: 'optional',
  },
  takeBackBooklets: {
    method: 'POST', path: '/tracks/:id/take-back', role: 'admin', section: 'Tracks',
    body: 'BookletCount', reply: 'Track', idempotencyKey: 'optional',
  },

  getTransmissionSummary: {
    method: 'GET', path: '/transmission/summary', role: 'readonly', section: 'Transmission',
    reply: 'TransmissionSummary',
  },
  listSendingDays: {
    method: 'GET', path: '/transmission/days', role: 'readonly', section: 'Transmission',
    query: 'PageQuery', pageOf: 'ReconciledDay',
  },
  listMessages: {
    method: 'GET', path: '/transmission/messages', role: 'readonly', section: 'Transmission',
    query: 'MessageQuery', pageOf: 'Message',
  },
  getTransmissionMessagesXml: {
    method: 'GET', path: '/transmission/messages/:id/xml', role: 'readonly', section: 'Transmission',
    file: 'application/xml; charset=utf-8',
  },
  resendMessage: {
    method: 'POST', path: '/transmission/messages/:id/resend', role: 'admin', section: 'Transmission',
    body: 'ResendRequest', reply: 'Message',
  },
  settleMessage: {
    method: 'POST', path: '/transmission/messages/:id/settle', role: 'admin', section: 'Transmission',
    body: 'Settlement', reply: 'Message',
  },
  resendAll: {
    method: 'POST', path: '/transmission/resend', role: 'admin', section: 'Transmission',
    reply: 'ResendReport',
  },

  getPeriod: {
    method: 'GET', path: '/periods/:period', role: 'readonly', section: 'Periods',
    reply: 'PeriodReport',
  },
  closePeriod: {
    method: 'POST', path: '/periods/:period/close', role: 'admin', section: 'Periods',
    reply: 'PeriodReport',
  },
  markFiled: {
    method: 'POST', path: '/periods/:period/filed', role: 'admin', section: 'Periods',
    reply: 'PeriodReport',
  },
  unmarkFiled: {
    method: 'DELETE', path: '/periods/:period/filed', role: 'admin', section: 'Periods',
    reply: 'PeriodReport',
  },
  acknowledgeChanges: {
    method: 'POST', path: '/periods/:period/acknowledge', role: 'admin', section: 'Periods',
    body: 'Acknowledgement', reply: 'PeriodReport',
  },
  getPeriodsMediaTxt: {
    method: 'GET', path: '/periods/:period/media.txt', role: 'readonly', section: 'Periods',
    file: 'text/plain',
  },
  getPeriodsInvoicesCsv: {
    method: 'GET', path: '/periods/:period/invoices.csv', role: 'readonly', section: 'Periods',
    file: 'text/csv; charset=utf-8',
  },
  getPeriodsAllowancesCsv: {
    method: 'GET', path: '/periods/:period/allowances.csv', role: 'readonly', section: 'Periods',
    file: 'text/csv; charset=utf-8',
  },
  getPeriodsLinesCsv: {
    method: 'GET', path: '/periods/:period/lines.csv', role: 'readonly', section: 'Periods',
    file: 'text/csv; charset=utf-8',
  },
  getExportsInvoicesCsv: {
    method: 'GET', path: '/exports/invoices.csv', role: 'readonly', section: 'Periods',
    query: 'ExportRange', file: 'text/csv; charset=utf-8',
  },
  getExportsLinesCsv: {
    method: 'GET', path: '/exports/lines.csv', role: 'readonly', section: 'Periods',
    query: 'ExportRange', file: 'text/csv; charset=utf-8',
  },
  getExportsAllowancesCsv: {
    method: 'GET', path: '/exports/allowances.csv', role: 'readonly', section: 'Periods',
    query: 'ExportRange', file: 'text/csv; charset=utf-8',
  },

  listSellers: {
    method: 'GET', path: '/sellers', role: 'readonly', sellers: 'visible', section: 'Sellers',
    pageOf: 'SellerProfile',
  },
  getSellersOverview: {
    method: 'GET', path: '/sellers/overview', role: 'readonly', sellers: 'visible', section: 'Sellers',
    pageOf: 'SellerOverview',
  },
  getSellersFiles: {
    method: 'GET', path: '/sellers/periods/:period/files.zip', role: 'readonly', sellers: 'visible',
    section: 'Sellers', file: 'application/zip',
  },
  addSeller: {
    method: 'POST', path: '/sellers', role: 'admin', sellers: 'all', section: 'Sellers',
    body: 'SellerRequest', reply: 'SellerProfile', status: 201,
  },
  changeSeller: {
    method: 'PUT', path: '/sellers/:taxId', role: 'admin', sellers: 'all', section: 'Sellers',
    body: 'SellerChanges', reply: 'SellerProfile',
  },
  deleteSeller: {
    method: 'DELETE', path: '/sellers/:taxId', role: 'admin', sellers: 'all', section: 'Sellers',
    status: 204,
  },
  retireSeller: {
    method: 'POST', path: '/sellers/:taxId/retired', role: 'admin', sellers: 'all', section: 'Sellers',
    reply: 'SellerProfile',
  },
  reinstateSeller: {
    method: 'DELETE', path: '/sellers/:taxId/retired', role: 'admin', sellers: 'all', section: 'Sellers',
    reply: 'SellerProfile',
  },

  getHealth: {
    method: 'GET', path: '/health', role: 'readonly', section: 'Server',
    reply: 'Health',
  },
  listAlerts: {
    method: 'GET', path: '/alerts', role: 'readonly', section: 'Server',
    pageOf: 'Alert',
  },
  getSetup: {
    method: 'GET', path: '/setup', role: 'admin', section: 'Server',
    reply: 'Setup',
  },
  changeSetup: {
    method: 'PUT', path: '/setup', role: 'admin', section: 'Server',
    body: 'SetupChanges', status: 204,
  },
  sendTestMail: {
    method: 'POST', path: '/setup/test-mail', role: 'admin', section: 'Server',
    reply: 'TestMail',
  },
  getCheckup: {
    method: 'GET', path: '/checkup', role: 'admin', section: 'Server',
    reply: 'Checkup',
  },
  listKeys: {
    method: 'GET', path: '/keys', role: 'admin', section: 'Server',
    query: 'PageQuery', pageOf: 'ApiKey',
  },
  createKey: {
    method: 'POST', path: '/keys', role: 'admin', section: 'Server',
    body: 'KeyRequest', reply: 'NewKey', status: 201,
  },
  rotateKey: {
    method: 'POST', path: '/keys/:id/rotate', role: 'admin', section: 'Server',
    reply: 'NewKey',
  },
  revokeKey: {
    method: 'DELETE', path: '/keys/:id', role: 'admin', section: 'Server',
    status: 204,
  },
} as const satisfies Record<string, Endpoint>;

export type OperationId = keyof typeof ENDPOINTS;

export const OPERATION_IDS = Object.keys(ENDPOINTS) as OperationId[];
