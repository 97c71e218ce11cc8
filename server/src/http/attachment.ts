import { Readable } from 'node:stream';
import { MINUTE } from '@einvoice/core/time';
import type { FastifyReply } from 'fastify';

/** A route's options. A HEAD request would read the whole file, only to throw it away. */
export const GET_ONLY = { exposeHeadRoute: false };

/** A file to download, which is sent as it is made. */
export function asAttachment(
  reply: FastifyReply,
  name: string,
  content: AsyncIterable<unknown>,
): Readable {
  // A client that has stopped reading must give its place up.
  reply.raw.setTimeout(2 * MINUTE, () => reply.raw.destroy());
  reply.header('content-disposition', `attachment; filename="${name}"`);
  return content instanceof Readable ? content : Readable.from(content);
}
