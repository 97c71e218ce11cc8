/** Why Turnkey refused a file, or the platform rejected a message. */
export interface Fault {
  code: string;
  reason: string;
}

export class FaultError extends Error {
  constructor(readonly fault: Fault) {
    super(fault.reason);
  }
}

export function demand(condition: unknown, code: string, reason: string): asserts condition {
  if (!condition) throw new FaultError({ code, reason });
}

/** Turnkey's code for a field that breaks a rule. */
export const INVALID_FIELD = '7001';

export function rule(condition: unknown, reason: string): asserts condition {
  demand(condition, INVALID_FIELD, reason);
}

/** For a catch block. Any other error is the stand-in's own, and goes on up. */
export function faultOf(error: unknown): Fault {
  if (error instanceof FaultError) return error.fault;
  throw error;
}
