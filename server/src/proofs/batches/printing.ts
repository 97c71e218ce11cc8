import { setTimeout } from 'node:timers/promises';
import { onePerServer, type Context } from '../../context';
import { printerNamed } from '../printer';
import { recordBatch } from './as-pdf';
import { replay, type BatchCommand, type BatchOutcome } from './batch';
import { sendBatch } from './on-printer';

const PROGRESS_MS = 1000;

const underWayOf = onePerServer(() => new Map<string, Promise<BatchOutcome>>());

/** A printer takes longer than a caller waits, so a repeat hears how far the first request has come. */
async function follow(
  context: Context,
  command: BatchCommand,
  first: Promise<BatchOutcome>,
): Promise<BatchOutcome> {
  const ended = await Promise.race([first, setTimeout(PROGRESS_MS, null)]);
  if (ended) return { batch: ended.batch, replayed: true };
  const soFar = await replay(context.store, command.idempotency);
  if (!soFar) return follow(context, command, first);
  return { batch: { ...soFar.batch, state: 'printing' }, replayed: true };
}

/** Records a batch, and if it names a printer, sends it there, at most once. */
export function printBatch(context: Context, command: BatchCommand): Promise<BatchOutcome> {
  if (command.printer === null) return recordBatch(context, command);
  const printer = printerNamed(context.settings.printers, command.printer);
  const underWay = underWayOf(context);
  const request = JSON.stringify([context.seller.id, command.idempotency]);
  const first = underWay.get(request);
  if (first) return follow(context, command, first);

  const outcome = sendBatch(context, printer, command).finally(() => underWay.delete(request));
  underWay.set(request, outcome);
  return outcome;
}
