/** Every problem's stable code, with its HTTP status. */
export const PROBLEM_STATUS = {
  malformed_request: 400,
  idempotency_key_required: 400,
  seller_required: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  idempotency_key_reused: 409,
  no_numbers_available: 409,
  clock_behind: 409,
  database_behind: 409,
  void_not_allowed: 409,
  annul_not_allowed: 409,
  allowance_not_allowed: 409,
  allowance_exceeds_remaining: 409,
  offer_closed: 409,
  draft_closed: 409,
  maybe_issued: 409,
  order_taken: 409,
  already_replaced: 409,
  import_not_ready: 409,
  proof_not_owed: 409,
  nothing_to_print: 409,
  track_overlap: 409,
  track_in_use: 409,
  track_waiting: 409,
  track_shared: 409,
  assign_not_allowed: 409,
  period_closed: 409,
  period_not_closable: 409,
  period_not_over: 409,
  resend_not_allowed: 409,
  settle_not_allowed: 409,
  print_not_allowed: 409,
  seller_exists: 409,
  seller_has_records: 409,
  seller_is_first: 409,
  seller_retired: 409,
  key_name_taken: 409,
  last_admin_key: 409,
  setting_missing: 409,
  too_large: 413,
  unsupported_media_type: 415,
  invalid_input: 422,
  rate_limited: 429,
  server_error: 500,
  printer_unreachable: 502,
  unavailable: 503,
  print_outcome_unknown: 504,
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUS;

export type FieldCode =
  | 'required'
  | 'unknown_field'
  | 'wrong_type'
  | 'invalid_choice'
  | 'invalid_format'
  | 'invalid_character'
  | 'invalid_checksum'
  | 'too_long'
  | 'too_many'
  | 'too_small'
  | 'too_large'
  | 'not_allowed'
  | 'duplicate'
  | 'amount_mismatch'
  | 'total_too_small'
  | 'total_too_large'
  | 'negative_subtotal'
  | 'zero_with_exempt'
  | 'code_not_found'
  | 'period_ended'
  | 'past_deadline'
  | 'before_last_sale'
  | 'in_future'
  | 'digits_lost'
  | 'other_seller'
  | 'outside_range';

export interface FieldError {
  /** A path such as `items.0.unitPrice`; in an imported file, `rows.3.startNo` (counted from 1). */
  field: string;
  code: FieldCode;
  message: string;
}

/** Why a document cannot be voided, annulled or refunded, or a print cancelled. */
export type Obstacle =
  | 'voided'
  | 'period_over'
  | 'admin_only'
  | 'period_filed'
  | 'has_allowance'
  | 'has_offer'
  | 'own_invoice'
  | 'own_number'
  | 'entered_differently'
  | 'not_uploaded'
  | 'original_printed'
  | 'original_mailed'
  | 'replaced'
  | 'filing_over'
  | 'not_own_print'
  | 'posted';

/** Why a printer that answers cannot print. */
export type PrinterFault = 'out_of_paper' | 'cover_open' | 'offline' | 'busy';

export interface ProblemExtras {
  errors?: FieldError[];
  obstacle?: Obstacle;
  /** With `idempotency_key_reused`: the invoice that the key was first used for. For a batch, or with `own_invoice` or `already_replaced`: the one in the way. */
  invoiceId?: string;
  invoiceNumber?: string;
  /** With `idempotency_key_reused`: the draft that the key was first used for. */
  draftId?: string;
  /** With `track_overlap`: the other track, as `AB10000000–AB10000499`. */
  otherTrack?: string;
  /** With `print_outcome_unknown`: the print to cancel if nothing came out. */
  printId?: string;
  /** With `printer_unreachable` and `print_outcome_unknown`, when the cause is known. */
  printerFault?: PrinterFault;
}

/** A refusal that the server met while it worked by itself. */
export interface Setback extends ProblemExtras {
  code: ProblemCode;
  detail: string;
}

/** RFC 9457. */
export interface Problem extends Setback {
  type: string;
  title: string;
  status: number;
}
