import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { finished } from 'node:stream/promises';
import type { PrinterFault, ProblemExtras } from '@einvoice/core/api/problem';
import { invalidField, Refusal } from '@einvoice/core/refusal';
import type { Printer } from '../settings';
import { askStatus, clearBuffers, type PrinterStatus } from './printer-status';

const SILENCE_MS = 3000;

const TROUBLES: Record<PrinterFault, string> = {
  out_of_paper: 'is out of paper',
  cover_open: 'has its cover open',
  offline: 'has stopped: look for jammed paper',
  busy: 'is still busy with earlier jobs',
};

export interface PrinterLink {
  /** `ready` if the printer is known to have taken the whole job. */
  send(job: Buffer, morePatienceMs?: number): Promise<PrinterStatus>;
  /** Whether it takes another job. The link to a printer that gives no status ends with its first. */
  isOpen(): boolean;
  close(): void;
}

export function printerNamed(printers: Printer[], name: string): Printer {
  const printer = printers.find((candidate) => candidate.name === name);
  if (printer) return printer;
  const message = "Must be a name from the server's PRINTERS setting that this shop may use.";
  throw invalidField('printer', 'invalid_choice', message);
}

export function unreachable({ name }: Printer, printerFault?: PrinterFault): Refusal {
  const why = printerFault
    ? TROUBLES[printerFault]
    : 'does not answer: check its power and its cable';
  return new Refusal('printer_unreachable', `Printer "${name}" ${why}. Nothing was printed.`, {
    printerFault,
  });
}

export function unconfirmed(
  { name }: Printer,
  { printId, printerFault }: Pick<ProblemExtras, 'printId' | 'printerFault'> = {},
): Refusal {
  const why = printerFault ? TROUBLES[printerFault] : 'did not confirm the job';
  const advice = printId
    ? 'If no whole slip came out, cancel this print.'
    : 'Look at it before you try again.';
  return new Refusal('print_outcome_unknown', `Printer "${name}" ${why}. ${advice}`, {
    printId,
    printerFault,
  });
}

export const faultOf = (status: PrinterStatus): PrinterFault | undefined =>
  status === 'ready' || status === 'silent' ? undefined : status;

/**
 * An offline printer holds what it could not print. It would print that once it is mended, beside
 * the copy that the cashier then asks for.
 */
async function checkOn(socket: Socket, waitMs?: number): Promise<PrinterStatus> {
  const status = await askStatus(socket, waitMs);
  if (faultOf(status)) await clearBuffers(socket);
  return status;
}

async function sendAndAsk(socket: Socket, job: Buffer): Promise<PrinterStatus> {
  const error = await new Promise((written) => socket.write(job, written));
  return error ? 'silent' : checkOn(socket, socket.timeout);
}

/** A printer that gives no status shows that it has read all by closing its end. */
export const sendAndHangUp = (socket: Socket, job: Buffer): Promise<PrinterStatus> =>
  finished(socket.end(job)).then(
    () => 'ready',
    () => 'silent',
  );

export async function connectTo(printer: Printer): Promise<Socket> {
  const socket = connect({ host: printer.host, port: printer.port, timeout: SILENCE_MS });
  socket.on('timeout', () => socket.destroy(new Error('The printer is silent')));
  // Each step learns of a fault by itself; this keeps one between steps from being thrown.
  socket.on('error', () => {}).resume();

  await once(socket, 'connect').catch(() => {
    throw unreachable(printer);
  });
  return socket;
}

/** Connects, or refuses while it is still certain that nothing was printed. */
export async function openPrinter(printer: Printer): Promise<PrinterLink> {
  const socket = await connectTo(printer);
  const status = await checkOn(socket);
  if (faultOf(status) || !socket.writable) {
    socket.destroy();
    throw unreachable(printer, faultOf(status));
  }

  // The time that drawing takes is not the printer's silence.
  socket.setTimeout(0);
  const send = status === 'ready' ? sendAndAsk : sendAndHangUp;
  return {
    send: (job, morePatienceMs = 0) =>
      send(socket.setTimeout(SILENCE_MS + morePatienceMs), job).finally(() => socket.setTimeout(0)),
    isOpen: () => socket.writable,
    close: () => void socket.setTimeout(SILENCE_MS).end(),
  };
}
