export const MAX_ORDER_FILE_MEGABYTES = 20;
export const MAX_ORDER_ROWS = 100_000;

/** A workbook of 100,000 rows and 50 columns unpacks to between 170 and 250 MB. */
export const MAX_UNPACKED_MEGABYTES = 400;

/** How long an import is kept while nobody confirms it, and how long once it is done. */
export const KEPT_DAYS = { unconfirmed: 7, done: 90 };
