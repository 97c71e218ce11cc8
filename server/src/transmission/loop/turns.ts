import pg from 'pg';

/** Lets one server at a time do a piece of work. */
export interface Turns {
  /** False, with nothing done, if another server is at it. */
  take(name: string, work: () => Promise<void>): Promise<boolean>;
  close(): Promise<void>;
}

/**
 * A turn only saves effort. It ends unannounced when its connection is cut, so every step is also
 * safe beside another server's.
 */
export function openTurns(databaseUrl: string): Turns {
  const session = new pg.Pool({
    connectionString: databaseUrl,
    max: 1,
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: 10_000,
    query_timeout: 10_000,
    // A server that hangs loses its turn.
    options: '-c idle_session_timeout=60s',
  });
  // The pool replaces a connection that was cut while idle.
  session.on('error', () => {});

  return {
    async take(name, work) {
      const { rows } = await session.query(
        "select pg_try_advisory_lock(hashtext('turn'), hashtext($1)) as ours",
        [name],
      );
      if (!rows[0].ours) return false;
      try {
        await work();
      } finally {
        await session.query("select pg_advisory_unlock(hashtext('turn'), hashtext($1))", [name]);
      }
      return true;
    },
    close: () => session.end(),
  };
}
