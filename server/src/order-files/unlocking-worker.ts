import { invalidField } from '@einvoice/core/refusal';
import { decrypt } from 'officecrypto-tool';
import { asBuffer, outcomeOf, type Outcome } from '../spreadsheets/outcome';

export interface UnlockingTask {
  bytes: Uint8Array;
  password: string;
}

async function unlock({ bytes, password }: UnlockingTask): Promise<Buffer> {
  if (!password) throw invalidField('password', 'required', 'Is required to open this file.');
  try {
    return await decrypt(asBuffer(bytes), { password });
  } catch (error) {
    // The library's errors have no codes.
    if (!String(error).includes('password is incorrect')) throw error;
    throw invalidField('password', 'invalid_format', 'Does not open this file.');
  }
}

export default (task: UnlockingTask): Promise<Outcome<Buffer>> => outcomeOf(unlock(task));
