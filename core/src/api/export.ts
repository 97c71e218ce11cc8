import type { FileBelow } from './operation';

/** At most 366 days, which may lie in several periods. */
export interface ExportRange {
  /** First day, `YYYY-MM-DD` in Taiwan. */
  from: string;
  /** Last day, inclusive. */
  to: string;
}

export type ExportFile = FileBelow<'/exports'>;
