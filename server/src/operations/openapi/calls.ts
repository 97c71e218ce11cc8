import type types from './types.generated.json';

/** A type in core/src/api. */
export type TypeName = keyof typeof types;

/** What the reference says of a route, beyond what the route declares. */
export interface Call {
  /** The name that generated clients give it. */
  id: string;
  /** The type whose comments explain the fields of its body or query. */
  takes?: TypeName;
  /** In brackets, a page of them. A call that gives nothing answers 204. */
  gives?: TypeName | [TypeName];
  creates?: true;
  idempotencyKey?: 'required' | 'honoured';
  /** The media type of a body that is a file. */
  upload?: string;
  example?: object;
}

const createsOnce = { creates: true, idempotencyKey: 'required' } as const;
const print = { takes: 'PrintRequest', gives: 'Print', example: {}, ...createsOnce } as const;

/** Every route but those that give a file. */
// prettier-ignore
export const CALLS: Record<string, Call> = {
  'GET /v1/health': { id: 'getHealth', gives: 'Health' },

  'POST /v1/invoices': {
    id: 'issueInvoice', takes: 'InvoiceRequest', gives: 'Invoice', ...createsOnce,
    example: { type: 'B2C', items: [{ description: '拿鐵', quantity: 1, unitPrice: 105 }] },
  },
  'GET /v1/invoices': { id: 'listInvoices', takes: 'InvoiceQuery', gives: ['InvoiceSummary'] },
  'GET /v1/invoices/:id': { id: 'getInvoice', gives: 'Invoice' },
  'POST /v1/invoices/:id/void': { id: 'voidInvoice', gives: 'Invoice', idempotencyKey: 'honoured' },
  'POST /v1/invoices/:id/annul': { id: 'annulInvoice', gives: 'Invoice', idempotencyKey: 'required' },
  'GET /v1/invoices/:id/prints': { id: 'listPrints', gives: ['Print'] },
  'POST /v1/invoices/:id/prints': { id: 'printInvoice', ...print },
  'POST /v1/invoices/:id/prints/:printId/cancel': {
    id: 'cancelPrint', takes: 'PrintCancellation', gives: 'Print', example: {},
  },
  'GET /v1/takings': { id: 'getTakings', gives: 'Takings' },
  'GET /v1/items': { id: 'listSoldItems', gives: ['SoldItem'] },

  'POST /v1/invoices/:id/allowances': {
    id: 'giveAllowance', takes: 'AllowanceRequest', gives: 'Allowance', ...createsOnce,
    example: { items: [{ seq: 1, amount: 50 }] },
  },
  'GET /v1/allowances': { id: 'listAllowances', gives: ['Allowance'] },
  'GET /v1/allowances/:id': { id: 'getAllowance', gives: 'Allowance' },
  'POST /v1/allowances/:id/void': { id: 'voidAllowance', gives: 'Allowance', idempotencyKey: 'honoured' },
  'POST /v1/allowances/:id/prints': { id: 'printAllowance', ...print },

  'GET /v1/tracks': { id: 'listTracks', gives: ['Track'] },
  'POST /v1/tracks': { id: 'addTrack', takes: 'TrackRequest', gives: 'Track', creates: true },
  'POST /v1/tracks/import': { id: 'importTracks', takes: 'TrackImportOptions', upload: 'text/csv', gives: 'TrackImport' },
  'POST /v1/tracks/:id/start': { id: 'startTrack', takes: 'TrackRequest', gives: 'Track' },
  'POST /v1/tracks/:id/stop': { id: 'stopTrack', takes: 'TrackRetirement', gives: 'Track' },
  'DELETE /v1/tracks/:id': { id: 'deleteTrack', takes: 'TrackRetirement' },

  'GET /v1/transmission/summary': { id: 'getTransmissionSummary', gives: 'TransmissionSummary' },
  'GET /v1/transmission/days': { id: 'listSendingDays', gives: ['ReconciledDay'] },
  'GET /v1/transmission/messages': { id: 'listMessages', takes: 'MessageQuery', gives: ['Message'] },
  'POST /v1/transmission/messages/:id/resend': { id: 'resendMessage', takes: 'ResendRequest', gives: 'Message' },
  'POST /v1/transmission/messages/:id/settle': { id: 'settleMessage', gives: 'Message' },
  'POST /v1/transmission/resend': { id: 'resendAll', gives: 'ResendReport' },

  'GET /v1/periods/:period': { id: 'getPeriod', gives: 'PeriodReport' },
  'POST /v1/periods/:period/close': { id: 'closePeriod', gives: 'PeriodReport' },
  'GET /v1/alerts': { id: 'listAlerts', gives: ['Alert'] },

  'GET /v1/keys': { id: 'listKeys', gives: ['ApiKey'] },
  'POST /v1/keys': { id: 'createKey', gives: 'NewKey', creates: true },
  'POST /v1/keys/:id/rotate': { id: 'rotateKey', gives: 'NewKey' },
  'DELETE /v1/keys/:id': { id: 'revokeKey' },
};
