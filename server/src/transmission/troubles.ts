import type { ServerContext } from '../context';
import type { Job } from '../scheduler/job';
import { SetupError } from '../settings';
import type { Trouble } from '../store/troubles';
import { isFileError } from '../turnkey/fs-errors';
import { TablesError } from '../turnkey/tables';

function troubleOf(error: Error): Omit<Trouble, 'step'> {
  if (error instanceof TablesError) {
    return { kind: 'turnkey_database_unreachable', detail: error.message };
  }
  if (error instanceof SetupError || isFileError(error)) {
    return { kind: 'turnkey_folder_unusable', detail: error.message };
  }
  throw error;
}

/** Keeps what is wrong with Turnkey's folder or database for the alerts, until the job works again. */
export const notingTrouble =
  ({ store, log }: ServerContext, step: string, job: Job): Job =>
  async (pass) => {
    const trouble = await job(pass).then(() => null, troubleOf);
    const noted = await store.troubles.find({ step });
    if (trouble) {
      if (!noted) log.error({ step, ...trouble }, 'Cannot work with Turnkey');
      await store.troubles.save({ step, ...trouble });
    } else if (noted) {
      // Another job that met the same trouble may be busy with a backlog for a long time yet.
      await store.troubles.clear(noted.detail);
    }
  };

/**
 * A job's trouble is cleared only when the job ends, and after an outage it has a long backlog. So
 * while it is in trouble, this first runs it for just one transaction, to see whether it works again.
 */
export const probe =
  (server: ServerContext, step: string, job: Job): Job =>
  async (pass) => {
    if (!(await server.store.troubles.find({ step }))) return;
    await notingTrouble(server, step, job)({ ...pass, signal: AbortSignal.abort() });
  };
