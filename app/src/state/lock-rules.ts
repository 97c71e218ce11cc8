export const PASSCODE_LENGTH = 6;
export const FREE_ATTEMPTS = 5;
const FIRST_WAIT_MS = 60_000;

export const waitAfter = (failedAttempts: number): number =>
  failedAttempts < FREE_ATTEMPTS ? 0 : FIRST_WAIT_MS * 2 ** (failedAttempts - FREE_ATTEMPTS);

/** A negative absence means that the clock was set back, which must not get round the limit. */
export const awayTooLong = (awayMs: number, limitSec: number): boolean =>
  awayMs < 0 || awayMs >= limitSec * 1000;
