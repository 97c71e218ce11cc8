import type { AlertFacts } from '@einvoice/core/alerts/describe';
import type { Context } from '../context';
import type { ResultFile } from '../store/result-files';
import { sendersOf } from '../transmission/senders';
import { isWinnerList, unreadableFiles } from '../transmission/verdicts/unreadable-files';
import { isNamedAsResult } from '../turnkey/inbox/inbox';
import type { AlertCheck } from './check';

// All sellers share Turnkey's folder and database, so these alerts are no one seller's.

const troubleAlerts: AlertCheck = async ({ store, settings }) => {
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

/** With their causes and file names, which may tell of any seller. */
export async function turnkeyAlerts(
  context: Context,
  isWanted: (file: ResultFile) => boolean = () => true,
): Promise<AlertFacts[]> {
  const files = (await unreadableFiles(context))
    .filter(
      ({ stuck, damagedKind, path }) => stuck && (damagedKind !== null || isNamedAsResult(path)),
    )
    .filter(isWanted);
  // An upload with news makes up for a list of winners, though the damaged file stays where it is.
  const lists: ResultFile[] = [];
  for (const file of files.filter(isWinnerList)) {
    if (!(await context.store.draws.anyCheckedAfter(file.readAt))) lists.push(file);
  }
  return [
    ...(await troubleAlerts(context)),
    ...aboutFiles('winner_list_unreadable', lists),
    ...aboutFiles(
      'result_unreadable',
      files.filter((file) => !isWinnerList(file)),
    ),
  ];
}

/** Those that may concern this seller. Where there are others, only a key for all is told the details. */
export async function turnkeyAlertsFor(
  context: Context,
  allSellers: boolean,
): Promise<AlertFacts[]> {
  const taxIds = (await context.store.sellers.all()).map(({ taxId }) => taxId);
  const strangers = taxIds.filter((taxId) => !sendersOf(context).includes(taxId));
  const alerts = await turnkeyAlerts(context, ({ path }) =>
    path.split(/\W/).every((part) => !strangers.includes(part)),
  );
  if (allSellers || taxIds.length === 1) return alerts;
  return alerts.map(({ kind, count }) => ({ kind, count }));
}
