import type { PageQuery } from './page';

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
  /** This server's last number, where the ones after it belong to another system. */
  lastNo?: number | null;
}

/** The part of a track that is this server's. The rest is never drawn, nor reported as blank. */
export interface TrackPart {
  firstNo: number;
  /** One below `firstNo` when the whole track is another system's. */
  lastNo: number;
}

export interface TrackStart {
  /** The first free number, where another system has used the ones before it. */
  firstNo?: number;
  /** This server's last number, where the ones after it belong to another system. */
  lastNo?: number;
}

/** `waiting`: for its first free number. `sealed`: its period is closed. */
export type TrackState = 'waiting' | 'active' | 'stopped' | 'sealed';

export type TrackWarning =
  'numbers_low' | 'unused_near_period_end' | 'not_whole_booklets' | 'unusually_large';

export interface TrackLevel {
  /** Numbers that are ours to use, which leaves out those used elsewhere. */
  total: number;
  used: number;
  remaining: number;
  warnings: TrackWarning[];
}

export interface Track extends NumberRange, TrackPart, TrackLevel {
  id: string;
  period: string;
  prefix: string;
  nextNo: number;
  /** Moves of the first free number that can still be undone, oldest first. */
  skips: NumberRange[];
  /**
   * `recovered`: a booklet that a restore brought back, of a track that must be imported again.
   * `assigned`: booklets that a head office handed to this branch.
   */
  source: 'typed' | 'csv' | 'e0501' | 'recovered' | 'assigned';
  /** With `assigned`: the head office's tax ID. */
  assignedBy?: string;
  state: TrackState;
  createdAt: string;
}

export interface TrackQuery extends PageQuery {
  period?: string;
}

export interface TrackImportOptions {
  /** The new tracks wait until `start` says which part of each is this server's. */
  wait?: boolean;
}

export interface ImportedTrack extends Track {
  /** Whose it is. Only where the key is for several sellers. */
  seller?: { taxId: string; name: string };
}

export interface TrackImport {
  added: ImportedTrack[];
  unchanged: ImportedTrack[];
  /** Rows of periods that have ended. */
  warnings: { code: 'period_ended'; row: number; period: string; prefix: string }[];
}

/** Asked when a typed track is stopped or deleted. */
export interface TrackRetirement {
  /** Whether the platform really allocated the range, so that its rest must be reported blank. */
  allocated?: boolean;
}

export interface BookletCount {
  /** Whole booklets of 50 numbers, taken from the track's unused end. */
  booklets: number;
}

export interface TrackAssignment extends BookletCount {
  /** The branch that gets them. */
  sellerTaxId: string;
}

/** A branch, as its head office sees it. */
export interface Branch {
  taxId: string;
  name: string;
  /** False once it is retired, or names another head office. */
  assignable: boolean;
  /** What it holds of the head office's numbers, in the periods that the head office has not closed. */
  tracks: Track[];
}
