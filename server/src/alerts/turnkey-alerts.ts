import { periodOf } from '@einvoice/core/period';
import { DAY, later } from '@einvoice/core/time';
import type { Trouble } from '../transmission/loop/troubles';
import { unreadableFiles } from '../transmission/verdicts/result-files';
import { isNamedAsResult } from '../turnkey/inbound';
import { counted, newAlert, type AlertCheck } from './alert';

export const troubleAlerts: AlertCheck = async ({ db, settings }) => {
  const troubles: Trouble[] = await db('troubles').distinctOn('kind').orderBy(['kind', 'step']);
  return troubles.map(({ kind, detail }) =>
    kind === 'turnkey_folder_unusable'
      ? newAlert({
          kind,
          severity: 'critical',
          subject: settings.turnkey.dir,
          message: `Turnkey's folder cannot be used: ${detail}`,
          action:
            'Check that it is mounted, has room and is open to the server. Sales go on, and the server catches up by itself.',
        })
      : newAlert({
          kind,
          severity: 'warning',
          subject: 'TURNKEY_DATABASE_URL',
          message: `Turnkey's database cannot be read: ${detail}`,
          action:
            "Check that it is running, and that TURNKEY_DATABASE_URL's user may read its three log tables.",
        }),
  );
};

export const unreadableResults: AlertCheck = async (context) => {
  const files = (await unreadableFiles(context)).filter(
    ({ stuck, path }) => stuck && isNamedAsResult(path),
  );
  return files.slice(0, 1).map(({ path, problem }) =>
    newAlert({
      kind: 'result_unreadable',
      severity: 'warning',
      count: files.length,
      subject: path,
      message: `${counted(files.length, 'file')} from Turnkey cannot be used. ${path}: ${problem}`,
      action:
        "Mend the cause and put a fresh copy in its place, or move the file out of Turnkey's folder.",
    }),
  );
};

// A number that this server could still draw stays a danger. Of any other, a week's notice will do.
// A waiting track's numbers are left out: its own alert already asks which were used elsewhere.
const UNKNOWN_NUMBERS = /* sql */ `
  select stray.period, min(number) as number, count(*)
  from stray_numbers stray
  cross join lateral (select right(number, 8)::integer as serial) parsed
  left join tracks on tracks.period = stray.period and prefix = left(number, 2)
    and serial between start_no and end_no
  where stray.period >= least(:period, (select min(period) from stray_numbers where seen_at > :since))
    and (seen_at > :since or (state = 'active' and serial >= next_no and stray.period >= :period))
    and (tracks.id is null or (serial >= first_no and state <> 'waiting' and allocated))
    and not exists (select from lost_numbers lost
      where track_id = tracks.id and serial between lost.start_no and lost.end_no)
    and not exists (select from invoices where period = stray.period and number = stray.number)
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
  return periods.map(({ period, number, count }) =>
    newAlert({
      kind: 'unknown_number',
      severity: 'critical',
      count,
      period,
      subject: number,
      message: `The platform answered for ${counted(count, 'number')} that this server never issued, beginning with ${number}.`,
      action:
        "Find the system that sent it. Then give the track's first free number, so that no number is used twice or reported as blank.",
    }),
  );
};
