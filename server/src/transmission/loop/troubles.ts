import type { AlertKind } from '@einvoice/core/api/alert';
import type { Context } from '../../context';
import { SetupError } from '../../settings';
import { isFileError } from '../../turnkey/fs-errors';
import { TablesError } from '../../turnkey/tables';
import type { Step } from './pass';

export interface Trouble {
  kind: Extract<AlertKind, 'turnkey_folder_unusable' | 'turnkey_database_unreachable'>;
  detail: string;
}

function troubleOf(error: Error): Trouble {
  if (error instanceof TablesError) {
    return { kind: 'turnkey_database_unreachable', detail: error.message };
  }
  if (error instanceof SetupError || isFileError(error)) {
    return { kind: 'turnkey_folder_unusable', detail: error.message };
  }
  throw error;
}

/** Keeps what is wrong with Turnkey's folder or database for the alerts, until the step works again. */
export const notingTrouble =
  ({ db, log }: Context, name: string, step: Step): Step =>
  async (pass) => {
    const trouble = await step(pass).then(() => null, troubleOf);
    const noted = await db('troubles').where({ step: name }).first();
    if (trouble) {
      if (!noted) log.error({ step: name, ...trouble }, 'Cannot work with Turnkey');
      await db('troubles')
        .insert({ step: name, ...trouble })
        .onConflict('step')
        .merge();
    } else if (noted) {
      // Another step that met the same fault may be busy with a backlog for a long time yet.
      await db('troubles').where({ detail: noted.detail }).delete();
    }
  };

/** While the step is in trouble, runs just its first batch, so that its alert need not outlast a backlog. */
export const trial =
  (context: Context, name: string, step: Step): Step =>
  async (pass) => {
    if (!(await context.db('troubles').where({ step: name }).first())) return;
    await notingTrouble(context, name, step)({ ...pass, signal: AbortSignal.abort() });
  };
