import { Refusal } from '@einvoice/core/refusal';
import type { Row, Sheet } from './sheet';

const TOP_ROWS = 100;

/** The rows in which a header is looked for. */
export async function topRows(sheet: Sheet): Promise<Row[]> {
  const rows: Row[] = [];
  try {
    for await (const row of sheet.rows()) if (rows.push(row) === TOP_ROWS) break;
  } catch (error) {
    // Text may fail only for being cut at the wrong delimiter. If not, it fails again when it is read.
    if (sheet.name !== null || !(error instanceof Refusal)) throw error;
  }
  return rows;
}
