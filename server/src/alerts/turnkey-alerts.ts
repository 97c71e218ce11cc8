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
            'Check that it is mounted, has room and is open to the server. Sales go on, and the server catches up by itself. If a share that hung is back and this stays, restart the server.',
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

// A number ahead of ours stays a danger, since its system may use others before a result tells us.
// Of any other, a week's notice will do. A waiting track's numbers are left out: its own alert
// already asks which were used elsewhere.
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
  return periods.map(({ period, number, count }) =>
    newAlert({
      kind: 'unknown_number',
      severity: 'critical',
      count,
      period,
      subject: number,
      message: `The platform answered for ${counted(count, 'number')} that this server never issued, beginning with ${number}.`,
      action:
        "The server passes over such numbers. Find the system that sent them and stop it. If it has used more, give the track's first free number.",
    }),
  );
};
