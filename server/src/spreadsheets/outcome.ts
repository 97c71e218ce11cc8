import type { FieldError } from '@einvoice/core/api/problem';
import { Refusal } from '@einvoice/core/refusal';

/** A thread returns a refusal's errors, since one that is thrown would arrive without them. */
export type Outcome<Result> = { result: Result } | { errors: FieldError[] };

export async function outcomeOf<Result>(work: Promise<Result>): Promise<Outcome<Result>> {
  try {
    return { result: await work };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { errors: error.extras.errors ?? [] };
  }
}

/** A Buffer reaches another thread as plain bytes. */
export const asBuffer = ({ buffer, byteOffset, length }: Uint8Array): Buffer =>
  Buffer.from(buffer, byteOffset, length);
