import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { WinnerImport } from '@einvoice/core/api/winner';
import { invalidField, Refusal } from '@einvoice/core/refusal';
import type { ListedPrize } from '@einvoice/core/winners/claim';
import pLimit from 'p-limit';
import { onePerServer, type Context } from '../context';
import { busy } from '../http/problems';
import { readSource } from '../turnkey/inbox/inbox';
import { Unreadable } from '../turnkey/inbox/unreadable';
import type { Source } from '../turnkey/inbox/xml';
import { importPrizes } from './import';

/** 100,000 rows take about 80 when they are indented. */
const MAX_LIST_MEGABYTES = 200;
const MAX_IN_HAND = 4;

/** Uploads wait on disk, and only one at a time has its rows in memory. */
const queuesOf = onePerServer(() => ({ inHand: pLimit(MAX_IN_HAND), reading: pLimit(1) }));

function checkSize(bytes: number): void {
  if (bytes <= MAX_LIST_MEGABYTES * 2 ** 20) return;
  throw new Refusal('too_large', `The file is larger than ${MAX_LIST_MEGABYTES} MB.`);
}

async function receive(request: IncomingMessage, file: FileHandle): Promise<void> {
  let bytes = 0;
  for await (const chunk of request.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    checkSize((bytes += chunk.length));
    await file.appendFile(chunk);
  }
}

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
export async function uploadList(
  context: Context,
  request: IncomingMessage,
  by: string,
): Promise<WinnerImport> {
  const { inHand, reading } = queuesOf(context);
  checkSize(Number(request.headers['content-length'] ?? 0));
  if (inHand.activeCount >= MAX_IN_HAND) throw busy();
  return inHand(async () => {
    const path = join(tmpdir(), `einvoice-winners-${randomUUID()}`);
    const file = await open(path, 'ax+', 0o600);
    try {
      // A file without a name goes when it is closed, even by a crash.
      await unlink(path);
      await receive(request, file).catch((error: Error) => {
        throw request.errored ? new Refusal('malformed_request', 'The upload broke off.') : error;
      });
      const source: Source = () => file.createReadStream({ start: 0, autoClose: false });
      return await reading(() => importList(context, source, by));
    } finally {
      await file.close();
    }
  });
}
