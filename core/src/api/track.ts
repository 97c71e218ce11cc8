export interface NumberRange {
  startNo: number;
  /** Inclusive. */
  endNo: number;
}

export interface TrackRequest extends NumberRange {
  period: string;
  prefix: string;
  /** The first free number, where another system has used the ones before it. */
  firstNo?: number | null;
}

/** `waiting`: for its first free number. `sealed`: its period is closed. */
export type TrackState = 'waiting' | 'active' | 'stopped' | 'sealed';

export type TrackWarning = 'numbers_low' | 'unused_near_period_end' | 'not_whole_booklets';

export interface TrackLevel {
  /** Numbers that are ours to use, which leaves out those used elsewhere. */
  total: number;
  used: number;
  remaining: number;
  warnings: TrackWarning[];
}

export interface Track extends NumberRange, TrackLevel {
  id: string;
  period: string;
  prefix: string;
  firstNo: number;
  nextNo: number;
  source: 'typed' | 'csv' | 'e0501';
  state: TrackState;
  createdAt: string;
}

export interface TrackImport {
  added: Track[];
  unchanged: Track[];
  /** Rows of periods that have ended. */
  warnings: { code: 'period_ended'; row: number; period: string; prefix: string }[];
}

/** Asked when a typed track is stopped or deleted. */
export interface TrackRetirement {
  /** Whether the platform really allocated the range, so that its rest must be reported blank. */
  allocated?: boolean;
}
