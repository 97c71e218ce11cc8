import type { IncomingMessage } from 'node:http';
import type { WinnerImport } from '@einvoice/core/api/winner';
import { invalidField } from '@einvoice/core/refusal';
import type { ListedPrize } from '@einvoice/core/winners/claim';
import type { Context } from '../context';
import { withUpload } from '../http/upload';
import { readSource } from '../turnkey/inbox/inbox';
import { Unreadable } from '../turnkey/inbox/unreadable';
import type { Source } from '../turnkey/inbox/xml';
import { importPrizes } from './import';

/** 100,000 rows take about 80 when they are indented. */
const MAX_LIST_MEGABYTES = 200;

async function readList(source: Source): Promise<ListedPrize[]> {
  try {
    for await (const inbound of readSource(source)) {
      if (inbound.kind === 'winners') return inbound.prizes;
    }
    throw new Unreadable('It holds no list of winners (E0504).');
  } catch (error) {
    if (error instanceof Unreadable) throw invalidField('file', 'invalid_format', error.message);
    throw error;
  }
}

async function importList(context: Context, source: Source, by: string): Promise<WinnerImport> {
  const result = await importPrizes(context, await readList(source), by);
  if (result.periods.length > 0) return result;
  const message = `It lists no winner of the seller ${context.seller.taxId}.`;
  throw invalidField('file', 'other_seller', message);
}

/** Reads the request's body as a file from Turnkey would be read. */
export const uploadList = (
  context: Context,
  request: IncomingMessage,
  by: string,
): Promise<WinnerImport> =>
  withUpload(context, request, MAX_LIST_MEGABYTES, (source) => importList(context, source, by));
