import { periodOf } from '@einvoice/core/period';
import { DAY, later } from '@einvoice/core/time';
import { unreadableFiles } from '../transmission/verdicts/result-files';
import { isNamedAsResult } from '../turnkey/inbox/inbox';
import type { AlertCheck } from './check';

export const troubleAlerts: AlertCheck = async ({ store, settings }) => {
  const troubles = await store.troubles.oneOfEachKind();
  return troubles.map(({ kind, detail }) => ({
    kind,
    subject: kind === 'turnkey_folder_unusable' ? settings.turnkey.dir : 'TURNKEY_DATABASE_URL',
    cause: detail,
  }));
};

export const unreadableResults: AlertCheck = async (context) => {
  const files = (await unreadableFiles(context)).filter(
    ({ stuck, damagedKind, path }) => stuck && (damagedKind !== null || isNamedAsResult(path)),
  );
  return files.slice(0, 1).map(({ path, problem }) => ({
    kind: 'result_unreadable',
    count: files.length,
    subject: path,
    cause: `${path}: ${problem}`,
  }));
};

export const unknownNumbers: AlertCheck = async ({ store, clock }) => {
  const periods = await store.foreignNumbers.undeclared(
    periodOf(clock()),
    later(clock(), -7 * DAY),
  );
  return periods.map(({ period, number, count }) => ({
    kind: 'unknown_number',
    count,
    period,
    subject: number,
  }));
};
