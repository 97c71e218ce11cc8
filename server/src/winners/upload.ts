import type { IncomingMessage } from 'node:http';
import type { WinnerImport } from '@einvoice/core/api/winner';
import { total } from '@einvoice/core/money';
import { invalidField } from '@einvoice/core/refusal';
import type { ListedPrize } from '@einvoice/core/winners/claim';
import type { Context } from '../context';
import type { Caller } from '../http/access';
import { withUpload } from '../http/upload';
import { visibleSellers } from '../keys/seller-choice';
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

/** A seller's own key stores, and is told of, that seller's rows alone. */
async function importList(context: Context, source: Source, caller: Caller): Promise<WinnerImport> {
  const prizes = await readList(source);
  const sellers = await visibleSellers(context, caller);
  const results = await Array.fromAsync(sellers, (seller) =>
    importPrizes(seller, prizes, caller.name),
  );
  const periods = [...new Set(results.flatMap((result) => result.periods))].sort();
  if (periods.length === 0) {
    const whom = sellers.length > 1 ? 'any seller here' : `the seller ${context.seller.taxId}`;
    throw invalidField('file', 'other_seller', `It lists no winner of ${whom}.`);
  }
  return {
    periods,
    added: total(results, 'added'),
    changed: total(results, 'changed'),
    repeated: total(results, 'repeated'),
  };
}

/** Reads the request's body as a file from Turnkey would be read. */
export const uploadList = (
  context: Context,
  request: IncomingMessage,
  caller: Caller,
): Promise<WinnerImport> =>
  withUpload(context, request, MAX_LIST_MEGABYTES, (source) => importList(context, source, caller));
