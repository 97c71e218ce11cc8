/**
 * What the columns hold whose SQL type says too little, by `table.column` or by a column's name in
 * any table. The types are those of server/src/db/column-types.ts.
 */
export const COLUMN_TYPES: Record<string, string> = {
  status: 'DocumentStatus',
  transmission: 'MessageState',
  void_transmission: 'MessageState',
  'allowances.items': 'AllowanceLine[]',
  'api_keys.role': 'Role',
  'attempts.outcome': 'Outcome',
  'attempts.type': 'MessageType',
  'blank_reports.ranges': 'NumberRange[]',
  'events.subject': 'EventSubject',
  'installation.platform': 'Platform',
  'invoice_tallies.type': 'InvoiceType',
  'invoices.carrier_type': 'CarrierType',
  'invoices.items': 'Line[]',
  'invoices.tax_type': "TaxType | 'mixed'",
  'invoices.type': 'InvoiceType',
  'invoices.warnings': 'InvoiceWarning[]',
  'invoices.zero_tax_reason': 'ZeroTaxReason',
  'messages.content': 'MessageContent',
  'messages.state': 'MessageState',
  'messages.type': 'MessageType',
  'prints.copy': "Print['copy']",
  'prints.state': "Print['state']",
  'sending_days.platform': 'DayCounts',
  'tracks.skips': 'NumberRange[]',
  'tracks.source': "Track['source']",
  'tracks.state': 'TrackState',
  'tracks.strays': 'NumberRange[]',
  'troubles.kind': 'TroubleKind',
};
