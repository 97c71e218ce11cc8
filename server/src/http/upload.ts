import type { FileHandle } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import type { Readable } from 'node:stream';
import { checkFileSize } from '@einvoice/core/file-size';
import { Refusal } from '@einvoice/core/refusal';
import pLimit from 'p-limit';
import { onePerServer, type ServerContext } from '../context';
import { busy } from './problems';
import { openTemporaryFile } from './temporary-file';

const MAX_IN_HAND = 4;

/** Uploads wait on disk, and only one at a time is read into memory. */
const queuesOf = onePerServer(() => ({ inHand: pLimit(MAX_IN_HAND), reading: pLimit(1) }));

async function receive(
  request: IncomingMessage,
  file: FileHandle,
  maxMegabytes: number,
): Promise<void> {
  let bytes = 0;
  for await (const chunk of request.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    checkFileSize((bytes += chunk.length), maxMegabytes);
    await file.appendFile(chunk);
  }
}

/** For a route whose body is `streamed`: keeps the body in a temporary file while `read` runs. */
export async function withUpload<Result>(
  context: ServerContext,
  request: IncomingMessage,
  maxMegabytes: number,
  read: (open: () => Readable) => Promise<Result>,
): Promise<Result> {
  const { inHand, reading } = queuesOf(context);
  checkFileSize(Number(request.headers['content-length'] ?? 0), maxMegabytes);
  if (inHand.activeCount >= MAX_IN_HAND) throw busy();
  return inHand(async () => {
    await using file = await openTemporaryFile();
    await receive(request, file, maxMegabytes).catch((error: Error) => {
      throw request.errored ? new Refusal('malformed_request', 'The upload broke off.') : error;
    });
    return await reading(read, () => file.createReadStream({ start: 0, autoClose: false }));
  });
}
