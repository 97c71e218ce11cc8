import { Readable } from 'node:stream';
import { sum } from '@einvoice/core/money';
import type { FastifyReply } from 'fastify';
import Joi from 'joi';
import type { Context } from '../context';
import { titleOf, type Drawing } from './paper';
import { rendererOf } from './renderer';

export const paperWidth = Joi.number().valid(58, 80);

/** Draws a paper as the body of a reply, and names the file. */
export async function fileReply(
  context: Context,
  reply: FastifyReply,
  load: () => Promise<Drawing>,
): Promise<Readable> {
  let name = '';
  const parts = await rendererOf(context).renderParts(async () => {
    const drawing = await load();
    name = `${titleOf(drawing)}-${drawing.form}.${drawing.format}`;
    return drawing;
  });
  reply.header('content-disposition', `inline; filename="${name}"`);
  reply.header('content-length', sum(parts.map(({ length }) => length)));
  return Readable.from(parts);
}
