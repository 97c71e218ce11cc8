import type { Context, Job } from '../context';

export interface Loop {
  /** One whole pass, after any that is under way. */
  run(): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

export const createLoop: (context: Context, jobs: Job[]) => Loop = (context, jobs) => ({
  run: async () => {
    for (const job of jobs) await job(context);
  },
  start() {},
  stop: async () => {},
});
