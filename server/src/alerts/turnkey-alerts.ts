import type { AlertFacts } from '@einvoice/core/alerts/describe';
import { periodOf } from '@einvoice/core/period';
import { DAY, later } from '@einvoice/core/time';
import type { ResultFile } from '../store/result-files';
import { isWinnerList, unreadableFiles } from '../transmission/verdicts/unreadable-files';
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

const aboutFiles = (kind: AlertFacts['kind'], files: ResultFile[]): AlertFacts[] =>
  files.slice(0, 1).map(({ path, problem }) => ({
    kind,
    count: files.length,
    subject: path,
    cause: `${path}: ${problem}`,
  }));

export const unreadableResults: AlertCheck = async (context) => {
  const files = (await unreadableFiles(context)).filter(
    ({ stuck, damagedKind, path }) => stuck && (damagedKind !== null || isNamedAsResult(path)),
  );
  // An upload with news makes up for a list of winners, though the damaged file stays where it is.
  const lists: ResultFile[] = [];
  for (const file of files.filter(isWinnerList)) {
    if (!(await context.store.draws.anyCheckedAfter(file.readAt))) lists.push(file);
  }
  return [
    ...aboutFiles('winner_list_unreadable', lists),
    ...aboutFiles(
      'result_unreadable',
      files.filter((file) => !isWinnerList(file)),
    ),
  ];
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
