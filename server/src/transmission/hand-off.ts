import { MESSAGE_TYPES } from '@einvoice/core/api/message';
import type { Context } from '../context';
import { findMarksAhead } from '../tracks/restore-guard';
import { checkFolder, unusableSources } from '../turnkey/folders';
import type { Pass } from './pass';
import { handOffBatch, recoverStaged } from './staging';

export async function handOff(context: Context, { signal }: Pass): Promise<void> {
  const { db, clock, settings, installation } = context;
  await checkFolder(settings, installation);
  // A restored database does not know what was sent after its backup. That has an alert of its own.
  if ((await findMarksAhead(context)).length > 0) return;

  const unusable = await unusableSources(settings.turnkey.dir);
  const types = MESSAGE_TYPES.filter((type) => !unusable.has(type));
  await recoverStaged(context, types);
  for (let more = true; more && !signal.aborted;)
    more = await handOffBatch(context, types, clock());

  for (const [type, error] of unusable) {
    if (type === 'F0401' || (await db('messages').where({ state: 'pending', type }).first('id')))
      throw error;
  }
}
