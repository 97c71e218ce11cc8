import type { Context } from '../context';
import type { Printer } from '../settings';
import { connectTo, printerNamed, sendAndHangUp, unconfirmed, unreachable } from './printer';
import { printerQueueOf } from './printer-queue';
import { askStatus } from './printer-status';

/**
 * DLE DC4 1: 200 ms on pin 2 of the drawer's socket. A printer obeys it as it arrives, even without
 * paper. The commoner ESC p waits in the buffer, and would open the drawer when a new roll goes in.
 */
const PULSE = Buffer.of(0x10, 0x14, 1, 0, 2);
const CONFIRM_MS = 1500;

/** Only a printer that is seen to be reading gets the pulse, since another might read it much later. */
async function sendPulse(printer: Printer): Promise<void> {
  let socket = await connectTo(printer);
  const givesStatus = (await askStatus(socket)) !== 'silent';
  if (!givesStatus) {
    const isReading = socket.writable && (await sendAndHangUp(socket, Buffer.of())) === 'ready';
    if (!isReading) throw unreachable(printer);
    socket = await connectTo(printer);
  }

  socket.write(PULSE);
  if ((await askStatus(socket, CONFIRM_MS)) !== 'silent') return void socket.end();
  // After an ordinary close, TCP would go on trying to deliver the pulse for minutes.
  socket.resetAndDestroy();
  if (givesStatus) throw unconfirmed(printer);
}

/** Opens the cash drawer that is plugged into a printer. */
export function openDrawer(context: Context, printerName: string): Promise<void> {
  const printer = printerNamed(context.settings.printers, printerName);
  return printerQueueOf(context)(printer, () => sendPulse(printer));
}
