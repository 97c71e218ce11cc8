import { CLOCK_FAULTS } from './clock';
import { DATABASE_FAULTS, DATABASE_SILENCES } from './database';
import type { Fault } from './fault';
import { FOLDER_FAULTS, FOLDER_SILENCES } from './folder';
import { KILLS, RANDOM_KILL } from './kills';
import { LOAD_FAULTS } from './load';
import { RECEIVER_FAULTS, RECEIVER_SILENCES } from './receivers';
import { RESULT_FAULTS } from './results';
import { TURNKEY_DATABASE_FAULTS, TURNKEY_DATABASE_SILENCES } from './turnkey-database';

/** The least that a run does. The seed fixes the order of the faults, but not the processes' timing. */
export interface Plan {
  kills: number;
  invoices: number;
  seed: number;
  /** Whether things also hang or go silent. Each such fault waits out a timeout of 10 to 60 seconds. */
  silences: boolean;
  /** Leaves out the faults whose names do not match, but for the kills at random. */
  only?: RegExp;
}

type Lane = Record<string, Fault>;

/** The faults of a lane strike one at a time, in rounds. The lanes go on side by side. */
export function lanesOf({ silences, only = /./ }: Plan) {
  const isChosen = ([name]: [string, Fault]) => only.test(name) || name === RANDOM_KILL;
  const lane = (faults: Lane, slow: Lane = {}): Lane =>
    Object.fromEntries(Object.entries({ ...faults, ...(silences && slow) }).filter(isChosen));
  return {
    kills: lane(KILLS),
    premises: lane(
      { ...FOLDER_FAULTS, ...RESULT_FAULTS, ...LOAD_FAULTS, ...CLOCK_FAULTS },
      { ...FOLDER_SILENCES, ...DATABASE_SILENCES },
    ),
    database: lane(DATABASE_FAULTS),
    turnkeyDatabase: lane(TURNKEY_DATABASE_FAULTS, TURNKEY_DATABASE_SILENCES),
    receivers: lane(RECEIVER_FAULTS, RECEIVER_SILENCES),
  };
}
