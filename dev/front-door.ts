import { createServer, request } from 'node:http';
import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { listenOnLoopback } from './loopback';

/**
 * `silence`: the reply never comes. `cut`: the connection breaks.
 * `crash`: it breaks before a byte of the reply, and the door stays offline.
 */
export type Loss = 'silence' | 'cut' | 'crash';

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1)(:\d+)?$/;

/**
 * Stands in for the network between app and server. It passes requests on unchanged, and can lose
 * a reply or go offline without either side being told.
 */
export class FrontDoor {
  readonly http = createServer((incoming, outgoing) => this.receive(incoming, outgoing));
  /** While set, no request reaches the server. */
  offline = false;
  /** The loss that has yet to strike. */
  nextLoss: Loss | null = null;
  private readonly mounts: { paths: RegExp; listener: RequestListener }[] = [];

  constructor(public serverUrl = '') {}

  /** Listens on loopback only, and gives the address. */
  async open(port = 0): Promise<string> {
    return `http://localhost:${await listenOnLoopback(this.http, port)}`;
  }

  /** Has some paths answered here instead of by the server. */
  mount(paths: RegExp, listener: RequestListener): void {
    this.mounts.push({ paths, listener });
  }

  /** The server carries out the next POST, and the caller never learns the outcome. */
  loseNextReply(loss: Loss): void {
    this.nextLoss = loss;
  }

  mend(): void {
    this.offline = false;
    this.nextLoss = null;
  }

  close(): void {
    this.http.close().closeAllConnections();
  }

  private receive(incoming: IncomingMessage, outgoing: ServerResponse): void {
    // Another site could point its own name at this machine.
    if (!LOOPBACK_HOST.test(incoming.headers.host ?? '')) {
      outgoing.writeHead(403).end('Use the localhost address.');
      return;
    }
    const mount = this.mounts.find(({ paths }) => paths.test(incoming.url ?? ''));
    if (mount) mount.listener(incoming, outgoing);
    else if (this.offline || !this.serverUrl) outgoing.destroy();
    else this.forward(incoming, outgoing);
  }

  private forward(incoming: IncomingMessage, outgoing: ServerResponse): void {
    const { method, url: path, headers } = incoming;
    const loss = method === 'POST' ? this.nextLoss : null;
    if (loss) this.nextLoss = null;
    if (loss === 'crash') this.offline = true;

    const onward = request(this.serverUrl, { method, path, headers, agent: false });
    onward.on('response', (reply) => passBack(reply, outgoing, loss));
    onward.on('error', () => outgoing.destroy());
    incoming.on('error', () => onward.destroy()).pipe(onward);
  }
}

function passBack(reply: IncomingMessage, outgoing: ServerResponse, loss: Loss | null): void {
  reply.on('error', () => outgoing.destroy());
  if (loss === 'crash') outgoing.destroy();
  if (loss === 'silence' || outgoing.destroyed) {
    reply.resume();
    return;
  }
  outgoing.on('close', () => reply.destroy()).writeHead(reply.statusCode ?? 502, reply.headers);
  // The cut comes after the headers. Any earlier, a browser would repeat the request unseen.
  if (loss === 'cut') outgoing.write(' ', () => outgoing.destroy());
  else reply.pipe(outgoing);
}
