import { on } from 'node:events';
import type { Socket } from 'node:net';
import type { PrinterFault } from '@einvoice/core/api/problem';

// ESC/POS's real-time commands, which a printer obeys as they arrive, even while it is offline.

const ASK_STATUS = Buffer.of(0x10, 0x04, 1);
const ASK_OFFLINE_CAUSE = Buffer.of(0x10, 0x04, 2);
const CLEAR_BUFFERS = Buffer.of(0x10, 0x14, 8, 1, 3, 20, 1, 6, 2, 8);

const OFFLINE = 0x08;
const COVER_OPEN = 0x04;
const PAPER_END = 0x20;
const ANSWER_MS = 700;

export type PrinterStatus = 'ready' | 'silent' | PrinterFault;

/** Its bits are 0xx1xx10, unlike flow control and the reports that a printer sends unasked. */
const isStatusByte = (byte: number): boolean => (byte & 0b1001_0011) === 0b0001_0010;

/** Null if no answer comes. */
async function ask(
  socket: Socket,
  command: Buffer,
  isAnswer: (byte: number) => boolean,
  waitMs = ANSWER_MS,
): Promise<number | null> {
  socket.write(command);
  const until = { signal: AbortSignal.timeout(waitMs), close: ['close'] };
  try {
    for await (const [bytes] of on(socket, 'data', until)) {
      const answer = (bytes as Buffer).findLast(isAnswer);
      if (answer !== undefined) return answer;
    }
  } catch {
    // The time is up, or the connection broke.
  }
  return null;
}

export async function askStatus(socket: Socket, waitMs?: number): Promise<PrinterStatus> {
  const status = await ask(socket, ASK_STATUS, isStatusByte, waitMs);
  if (status === null) return 'silent';
  if (!(status & OFFLINE)) return 'ready';
  const cause = (await ask(socket, ASK_OFFLINE_CAUSE, isStatusByte)) ?? 0;
  if (cause & PAPER_END) return 'out_of_paper';
  return cause & COVER_OPEN ? 'cover_open' : 'offline';
}

/** Drops whatever the printer has yet to print. Its answer ends with a zero. */
export async function clearBuffers(socket: Socket): Promise<void> {
  await ask(socket, CLEAR_BUFFERS, (byte) => byte === 0);
}
