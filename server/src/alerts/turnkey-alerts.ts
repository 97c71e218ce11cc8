import { periodOf } from '@einvoice/core/period';
import { DAY, later } from '@einvoice/core/time';
import type { Trouble } from '../transmission/loop/troubles';
import { unreadableFiles } from '../transmission/verdicts/result-files';
import { isNamedAsResult } from '../turnkey/inbox/inbox';
import type { AlertCheck } from './check';

export const troubleAlerts: AlertCheck = async ({ db, settings }) => {
  const troubles: Trouble[] = await db('troubles').distinctOn('kind').orderBy(['kind', 'step']);
  return troubles.map(({ kind, detail }) => ({
    kind,
    subject: kind === 'turnkey_folder_unusable' ? settings.turnkey.dir : 'TURNKEY_DATABASE_URL',
    cause: detail,
  }));
};

export const unreadableResults: AlertCheck = async (context) => {
  const files = (await unreadableFiles(context)).filter(
    ({ stuck, path }) => stuck && isNamedAsResult(path),
  );
  return files.slice(0, 1).map(({ path, problem }) => ({
    kind: 'result_unreadable',
    count: files.length,
    subject: path,
    cause: `${path}: ${problem}`,
  }));
};

// A foreign number ahead of ours stays a danger, since its system may use others before a result
// tells us. Of any other, a week's notice will do. A waiting track's numbers are left out: its own
// alert already asks which were used elsewhere.
const UNKNOWN_NUMBERS = /* sql */ `
  select period, min(number) as number, count(*) from undeclared_strays
  where period >= least(:period, (select min(period) from stray_numbers where seen_at > :since))
    and (seen_at > :since or (state = 'active' and serial >= next_no and period >= :period))
    and (track_id is null or (state <> 'waiting' and allocated))
  group by 1 order by 1
`;

interface UnknownNumbers {
  period: string;
  /** The lowest of them. */
  number: string;
  count: number;
}

export const unknownNumbers: AlertCheck = async ({ db, clock }) => {
  const periods: UnknownNumbers[] = await db.raw(UNKNOWN_NUMBERS, {
    period: periodOf(clock()),
    since: later(clock(), -7 * DAY),
  });
  return periods.map(({ period, number, count }) => ({
    kind: 'unknown_number',
    count,
    period,
    subject: number,
  }));
};
