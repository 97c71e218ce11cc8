import type { Context } from '../context';
import type { Printer } from '../settings';
import {
  connectTo,
  faultOf,
  printerNamed,
  sendAndHangUp,
  unconfirmed,
  unreachable,
} from './printer';
import { printerQueueOf } from './printer-queue';
import { askStatus } from './printer-status';

// Both give 200 ms on pin 2 of the drawer's socket. Every printer knows ESC p, but one that is out of
// paper would hold it until the next roll goes in. DLE DC4 is obeyed as it arrives, where it is known.
const PULSE = Buffer.of(0x1b, 0x70, 0, 100, 250);
const REAL_TIME_PULSE = Buffer.of(0x10, 0x14, 1, 0, 2);
const CONFIRM_MS = 1500;

/** Only a printer that is seen to be reading gets the pulse, since another might read it much later. */
async function sendPulse(printer: Printer): Promise<void> {
  let socket = await connectTo(printer);
  const status = await askStatus(socket);
  const givesStatus = status !== 'silent';
  if (!givesStatus) {
    const isReading = socket.writable && (await sendAndHangUp(socket, Buffer.of())) === 'ready';
    if (!isReading) throw unreachable(printer);
    socket = await connectTo(printer);
  }

  socket.write(faultOf(status) ? REAL_TIME_PULSE : PULSE);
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
