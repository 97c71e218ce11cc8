import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { Settings } from '../../settings';

export interface Finding {
  /** A warning needs a look, but stops nothing now. */
  verdict: 'ok' | 'warning' | 'fault';
  text: string;
  remedy?: string;
}

/** Less than a context, since opening one migrates and stamps. */
export type Setup = Pick<ServerContext, 'clock' | 'store'> & {
  settings: Settings;
  database: Database;
  /** For Caddy's variables, which are no settings of the server. */
  env: NodeJS.ProcessEnv;
};

/** Looks, and changes nothing. */
export type Check = (setup: Setup) => AsyncIterable<Finding>;

export const ok = (text: string): Finding => ({ verdict: 'ok', text });

export const warning = (text: string, remedy: string): Finding => ({
  verdict: 'warning',
  text,
  remedy,
});

export const fault = (text: string, remedy?: string): Finding => ({
  verdict: 'fault',
  text,
  remedy,
});

/** Why the attempt failed, or null if it did not. */
export const failureOf = (attempt: PromiseLike<unknown>): PromiseLike<string | null> =>
  attempt.then(
    () => null,
    (error: NodeJS.ErrnoException) => error.message || String(error.code),
  );
