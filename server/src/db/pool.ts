import pg from 'pg';

// In a failover, open connections go silent without being closed. A busy one is given up when its
// query has had no answer for a while, and an idle one is closed sooner than that. So by the time
// that a request has failed, the next one gets a new connection.
export const ANSWER_WITHIN_MS = 10_000;
const IDLE_MS = 5000;

export function openPool(url: string, options: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    query_timeout: ANSWER_WITHIN_MS,
    connectionTimeoutMillis: ANSWER_WITHIN_MS,
    idleTimeoutMillis: IDLE_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: ANSWER_WITHIN_MS,
    // The driver reads only ISO dates. This is our one session setting, and PgBouncer carries it
    // from one of its connections to the next. It would lose nearly any other.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool does await it.
    onConnect: (client) => client.query('set datestyle = iso'),
    ...options,
  });
  // A cut connection fails its queries and is replaced. Without listeners it would end the process.
  return pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
}
