import type { Context, ServerContext } from '../../context';
import { isUnreachable } from '../../db/errors';
import type { Inbound } from '../../turnkey/inbox/readers';
import { divideResult } from './division';
import { createRecorder, type Recorder } from './recorder';
import { takeReportResult } from './reports/taking';

interface JointRecorder {
  take(inbound: Exclude<Inbound, { kind: 'unknown' }>): Promise<void>;
  finish(): Promise<void>;
}

/** Records one file for all sellers. If that fails for one, the others go on, and `finish` throws. */
export function createJointRecorder(
  server: ServerContext,
  sellers: Context[],
  predatesUs: boolean,
): JointRecorder {
  const recorders = new Map(sellers.map((seller) => [seller, createRecorder(seller, predatesUs)]));
  const failures: Error[] = [];

  async function each(
    work: (recorder: Recorder, seller: Context) => Promise<unknown>,
  ): Promise<void> {
    for (const [seller, recorder] of recorders) {
      await work(recorder, seller).catch((error: Error) => {
        if (isUnreachable(error)) throw error;
        failures.push(error);
        recorders.delete(seller);
      });
    }
  }

  return {
    async take(inbound) {
      if (inbound.kind !== 'result') return each((recorder) => recorder.take(inbound));
      if (await takeReportResult(server, sellers, inbound)) return;
      const portions = await divideResult(server, sellers, inbound);
      await each(async (recorder, seller) => {
        const portion = portions.get(seller);
        if (portion) await recorder.take(portion);
      });
    },
    async finish() {
      await each((recorder) => recorder.finish());
      if (failures[0]) throw failures[0];
    },
  };
}
