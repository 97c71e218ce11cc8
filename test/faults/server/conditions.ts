/** What the harness can make a server's disk do. */
export const DISK_TRAPS = [
  'full',
  'unwritable',
  'die writing',
  'die before offer',
  'die after offer',
  'die before withdrawal',
  'die after withdrawal',
] as const;

export type DiskTrap = (typeof DISK_TRAPS)[number];

/** A server gets these as it starts, and again at each change. */
export interface Conditions {
  clockOffset: number;
  traps: DiskTrap[];
}

/** The descriptor on which a server writes its news for the harness, as lines of JSON. */
export const NEWS = 3;

/** All processes share the machine's monotonic clock, so one offset gives them all one time. */
export const timeAt = (offset: number) =>
  new Date(offset + Number(process.hrtime.bigint() / 1_000_000n));
