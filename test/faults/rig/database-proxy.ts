import { connect, createServer, type Socket } from 'node:net';
import { listenOnLoopback } from '../../../dev/loopback';
import { until } from '../waiting';

/** Just before a commit reaches PostgreSQL, before its reply reaches the server, or at the statement itself. */
export interface Moment {
  when: 'before' | 'after' | 'at';
  /** Tells the transaction by something that it sends. */
  sends: RegExp;
}

export interface Link {
  /** The index of the server that opened it. */
  server?: number;
  /** Nothing more passes either way. */
  held: boolean;
  cut(): void;
  /** Holds it, and lets neither end hear that the other has hung up. */
  silence(): void;
  /** Silences it and ends its session, as when PostgreSQL's machine dies. */
  vanish(): void;
  /** Whether the server has hung up. */
  isGivenUp(): boolean;
}

type Trap = Moment & { caught?: Link };

// PostgreSQL ends each answer with one of these.
const READY = { idle: 'Z\0\0\0\x05I', inTransaction: 'Z\0\0\0\x05T' };

/** A TCP proxy on loopback, between the servers and PostgreSQL. */
export async function openDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const links = new Set<Link>();
  const traps = new Set<Trap>();
  let isDown = false;

  function accept(near: Socket) {
    if (isDown) return void near.resetAndDestroy();
    const far = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    let silent = false;
    const link: Link = {
      held: false,
      cut: () => [near, far].forEach((end) => end.destroy()),
      silence: () => void (silent = link.held = true),
      vanish() {
        link.silence();
        far.destroy();
      },
      isGivenUp: () => near.closed,
    };
    /** The traps that the transaction under way has walked into. */
    const entered = new Set<Trap>();
    let inTransaction = false;

    function spring(when: Moment['when']) {
      const trap = [...entered].find((one) => one.when === when && traps.has(one) && !one.caught);
      if (trap) trap.caught = Object.assign(link, { held: true });
    }

    function onRequest(bytes: Buffer) {
      if (traps.size === 0) return;
      const text = bytes.toString('latin1');
      for (const trap of traps) if (trap.sends.test(text)) entered.add(trap);
      spring('at');
      // Outside a transaction, a statement is its own commit.
      if (!inTransaction || text.includes('COMMIT')) spring('before');
    }

    function onReply(bytes: Buffer) {
      const ending = bytes.subarray(-READY.idle.length).toString('latin1');
      if (ending === READY.inTransaction) inTransaction = true;
      if (ending !== READY.idle) return;
      inTransaction = false;
      if (!bytes.includes('ROLLBACK\0') && !bytes.includes('SERROR\0')) spring('after');
      entered.clear();
    }

    function relay(from: Socket, to: Socket, inspect: (bytes: Buffer) => void) {
      from.on('error', () => {}).on('close', () => silent || link.cut());
      from.on('data', (bytes) => {
        if (!link.held) inspect(bytes);
        if (!link.held) to.write(bytes);
      });
    }

    links.add(link);
    far.once('close', () => links.delete(link));
    near.once('data', (startup) => (link.server = Number(/server-(\d+)/.exec(`${startup}`)?.[1])));
    relay(near, far, onRequest);
    relay(far, near, onReply);
  }

  const listener = createServer({ noDelay: true }, accept);
  const ownPort = await listenOnLoopback(listener);

  return {
    links,
    urlFor(server: number) {
      const url = new URL(databaseUrl);
      url.host = `127.0.0.1:${ownPort}`;
      url.searchParams.set('application_name', `server-${server}`);
      return url.href;
    },
    /** Resets every connection, until the function that it gives is called. */
    goDown() {
      isDown = true;
      for (const link of links) link.cut();
      return () => void (isDown = false);
    },
    /** Holds the next connection that comes to this moment. The caller must end it. */
    async holdAt(moment: Moment) {
      const trap: Trap = { ...moment };
      traps.add(trap);
      await until(() => trap.caught);
      traps.delete(trap);
      return trap.caught;
    },
    [Symbol.asyncDispose]: () => listener[Symbol.asyncDispose](),
  };
}
