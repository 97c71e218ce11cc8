import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import { listenOnLoopback } from '../loopback';
import { Receiver } from './receiver';
import { createRoll, type Slip } from './roll';

/**
 * `off` refuses connections. `out-of-paper` and `cover-open` say so when asked, and hold what they
 * are sent. `nearly-out` has 2 cm of paper left. `stalled` takes a connection and then neither
 * reads nor answers. `mute` prints, but has no status to give, like a USB printer behind a print
 * server.
 */
type PrinterMode = 'on' | 'off' | 'out-of-paper' | 'nearly-out' | 'cover-open' | 'stalled' | 'mute';

const DOTS_LEFT: Partial<Record<PrinterMode, number>> = { 'out-of-paper': 0, 'nearly-out': 160 };
/** Automatic Status Back, with which a printer may greet a connection. It answers no request. */
const GREETING = Buffer.of(0x14, 0x00, 0x00, 0x0f);

export interface StandInPrinter {
  /** The setting that gives a server this printer, under the name `counter`. */
  env: Record<string, string>;
  /** The paper that has been cut off, oldest first. */
  slips: Slip[];
  readonly mode: PrinterMode;
  readonly connections: number;
  readonly realTimeCommands: number;
  /** How often its cash drawer has sprung open. */
  readonly drawerOpenings: number;
  setMode(mode: PrinterMode): Promise<void>;
  /** Leaves this much on the roll, until the mode is next set. */
  leavePaper(millimetres: number): void;
  /** Has a stalled printer read what it was sent, up to the end of each connection. */
  catchUp(): Promise<void>;
  close(): Promise<void>;
}

/** A network ESC/POS printer, loaded with the 57 mm invoice roll. */
export async function createPrinter(paperWidth: 58 | 80 = 58): Promise<StandInPrinter> {
  const roll = createRoll(paperWidth);
  const receiver = new Receiver(roll);
  const sockets = new Set<Socket>();
  let mode: PrinterMode = 'on';
  let connections = 0;

  const server = createServer({ pauseOnConnect: true }, (socket) => {
    connections += 1;
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket)).on('error', () => socket.destroy());
    if (mode !== 'stalled') serve(socket);
  });
  const port = await listenOnLoopback(server);

  function serve(socket: Socket): void {
    const say = (bytes: Buffer): unknown => mode !== 'mute' && socket.write(bytes);
    say(GREETING);
    socket
      .setNoDelay()
      .resume()
      .on('data', (bytes: Buffer) => say(receiver.receive(bytes)));
  }

  async function setMode(next: PrinterMode): Promise<void> {
    mode = next;
    roll.dotsLeft = DOTS_LEFT[mode] ?? Infinity;
    receiver.coverOpen = mode === 'cover-open';
    if (mode === 'off') receiver.clear();
    receiver.print();
    for (const socket of sockets) socket.destroy();
    if (mode === 'off' && server.listening) await once(server.close(), 'close');
    if (mode !== 'off' && !server.listening) await listenOnLoopback(server, port);
  }

  return {
    env: { PRINTERS: `counter=127.0.0.1:${port}/${paperWidth}` },
    slips: roll.slips,
    get mode() {
      return mode;
    },
    get connections() {
      return connections;
    },
    get realTimeCommands() {
      return receiver.realTimeCommands;
    },
    get drawerOpenings() {
      return receiver.drawerOpenings;
    },
    setMode,
    leavePaper: (millimetres) => void (roll.dotsLeft = millimetres * 8),
    async catchUp() {
      const held = [...sockets].filter((socket) => socket.isPaused());
      held.forEach(serve);
      await Promise.allSettled(held.map((socket) => once(socket, 'close')));
    },
    close: () => setMode('off'),
  };
}
