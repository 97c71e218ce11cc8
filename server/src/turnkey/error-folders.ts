import { createWatcher, type Watcher } from './watcher';

/** The ERR folders of the three sending stages, without their far larger neighbours. */
export const watchErrors = (dir: string): Watcher =>
  createWatcher(
    dir,
    (path) => /^(UpCast|Pack|SendFile)(\/|$)/i.test(path) && !/\/(SRC|BAK)$/i.test(path),
  );

export const isInErrorFolder = (path: string): boolean => /\/ERR(OR)?\//i.test(path);
