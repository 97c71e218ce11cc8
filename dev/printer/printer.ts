import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import { listenOnLoopback } from '../loopback';
import { interpret } from './escpos';
import { createRoll, type Slip } from './roll';

/**
 * `off` refuses connections. `out-of-paper` says so when asked, and prints nothing.
 * `stalled` takes a connection and then neither reads nor answers. `mute` prints, but has no
 * status to give, like a USB printer behind a print server.
 */
type PrinterMode = 'on' | 'off' | 'out-of-paper' | 'stalled' | 'mute';

export interface StandInPrinter {
  /** The setting that gives a server this printer, under the name `counter`. */
  env: Record<string, string>;
  /** The paper that has been cut off, oldest first. */
  slips: Slip[];
  readonly mode: PrinterMode;
  readonly connections: number;
  setMode(mode: PrinterMode): Promise<void>;
  close(): Promise<void>;
}

/** A network ESC/POS printer, loaded with the 57 mm invoice roll. */
export async function createPrinter(paperWidth: 58 | 80 = 58): Promise<StandInPrinter> {
  const roll = createRoll(paperWidth);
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
    let unread: Buffer = Buffer.alloc(0);
    socket.resume().on('data', (bytes: Buffer) => {
      unread = interpret(Buffer.concat([unread, bytes]), {
        roll: mode === 'out-of-paper' ? null : roll,
        answer: (status) => mode !== 'mute' && socket.write(Buffer.of(status)),
      });
    });
  }

  async function setMode(next: PrinterMode): Promise<void> {
    mode = next;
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
    setMode,
    close: () => setMode('off'),
  };
}
