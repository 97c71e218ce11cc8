import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { finished } from 'node:stream/promises';
import { Refusal } from '@einvoice/core/refusal';
import type { Printer } from '../settings';

const SILENCE_MS = 3000;
const STATUS_MS = 700;
const ASK_STATUS = Buffer.of(0x10, 0x04, 0x01);
const OFFLINE_BIT = 0x08;

interface PrinterLink {
  /** Whether the printer is known to have taken the whole job. */
  send(job: Buffer): Promise<boolean>;
  close(): void;
}

export const unreachable = ({ name }: Printer, why: string): Refusal =>
  new Refusal('printer_unreachable', `Printer "${name}" ${why}. Nothing was printed.`);

async function askStatus(socket: Socket, waitMs: number): Promise<'ready' | 'offline' | 'silent'> {
  socket.write(ASK_STATUS);
  try {
    const [reply] = await once(socket, 'data', { signal: AbortSignal.timeout(waitMs) });
    return reply.at(-1) & OFFLINE_BIT ? 'offline' : 'ready';
  } catch {
    return 'silent';
  }
}

async function sendAndAsk(socket: Socket, job: Buffer): Promise<boolean> {
  const error = await new Promise((written) => socket.write(job, written));
  return !error && (await askStatus(socket, SILENCE_MS)) === 'ready';
}

/** A printer that gives no status shows that it has read all by closing its end. */
const sendAndHangUp = (socket: Socket, job: Buffer): Promise<boolean> =>
  finished(socket.end(job)).then(
    () => true,
    () => false,
  );

/** Connects, or refuses while it is still certain that nothing was printed. */
export async function openPrinter(printer: Printer): Promise<PrinterLink> {
  const socket = connect({ host: printer.host, port: printer.port, timeout: SILENCE_MS });
  socket.on('timeout', () => socket.destroy(new Error('The printer is silent')));
  // Each step below learns of a fault by itself; this keeps one between steps from being thrown.
  socket.on('error', () => {}).resume();

  await once(socket, 'connect').catch(() => {
    throw unreachable(printer, 'does not answer: check its power and its cable');
  });
  const status = await askStatus(socket, STATUS_MS);
  if (status === 'offline' || !socket.writable) {
    socket.destroy();
    throw unreachable(printer, 'is not ready: check its paper and its cover');
  }

  // The time that drawing takes is not the printer's silence.
  socket.setTimeout(0);
  const send = status === 'ready' ? sendAndAsk : sendAndHangUp;
  return {
    send: (job) => send(socket.setTimeout(SILENCE_MS), job),
    close: () => void socket.setTimeout(SILENCE_MS).end(),
  };
}
