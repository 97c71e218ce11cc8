import { extname } from 'node:path';
import { Piscina } from 'piscina';

type PoolOptions = ConstructorParameters<typeof Piscina>[0];

/** Threads that run the module `name`, which lies beside the caller in source and bundle alike. */
export const createPool = <Task, Result>(
  callerUrl: string,
  name: `${string}-worker`,
  options: PoolOptions,
): Piscina<Task, Result> =>
  new Piscina({ ...options, filename: new URL(name + extname(callerUrl), callerUrl).href });
