import { invalidField, Refusal } from '@einvoice/core/refusal';
import type { SheetRow, SheetTask } from './spreadsheet-worker';
import { limitedThread } from './thread';

export type { SheetRow };

const read = limitedThread<SheetTask, SheetRow<string>[] | null>(
  'spreadsheet-worker',
  import.meta.url,
  {
    heapMegabytes: 96,
    seconds: 30,
  },
);

/**
 * The rows of a small CSV or XLSX file, below the first header that has the required columns. Each
 * field has the titles by which its column may go, the preferred one first.
 */
export async function readSheet<Field extends string>(
  file: Buffer,
  titles: Record<Field, string[]>,
  required: Field[],
): Promise<SheetRow<Field>[]> {
  const rows = await read({ file, titles, required }).catch((error: unknown) => {
    const [fault] = (error instanceof Refusal && error.extras.errors) || [];
    throw fault ? invalidField('file', 'invalid_format', fault.message) : error;
  });
  if (rows) return rows;
  const names = required.map((field) => titles[field][0]).join(' and ');
  throw invalidField('file', 'required', `Needs a header row with the columns ${names}.`);
}
