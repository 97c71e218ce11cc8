import { fork } from 'node:child_process';
import { extname } from 'node:path';
import type { Drawing } from './paper';

export interface Task {
  id: number;
  drawing: Drawing;
}

/** A task's parts come first, and then one of the other two. */
export type Answer = { id: number } & ({ part: Buffer } | { fits: boolean } | { error: unknown });

/** A file in parts, or null for a strip that is too long. */
type Drawn = Buffer[] | null;

export interface DrawingProcess {
  isRunning(): boolean;
  /** Drawings that are under way together alternate, page by page. */
  draw(drawing: Drawing): Promise<Drawn>;
  /** Its resident memory, as of its last answer. */
  megabytes(): number;
  stop(): void;
}

const WORKER = new URL(`proof-worker${extname(import.meta.url)}`, import.meta.url);
const SMALL_HEAP = ['--max-semi-space-size=2', '--heap-growing-percent=25'];
// Have glibc hand large blocks back as they are freed, and the canvas leave the machine's fonts alone.
const FRUGAL = {
  MALLOC_ARENA_MAX: '1',
  MALLOC_MMAP_THRESHOLD_: '1048576',
  MALLOC_TRIM_THRESHOLD_: '2097152',
  DISABLE_SYSTEM_FONTS_LOAD: '1',
};

/**
 * A process rather than a thread, because only a process gives all its memory back when it ends.
 * It sends a file part by part. Tinypool sends a result whole, and its copies of a long document
 * take five times the file's size.
 */
export function startDrawingProcess(onEnd: () => void): DrawingProcess {
  const child = fork(WORKER, {
    execArgv: [...process.execArgv, ...SMALL_HEAP],
    env: { ...process.env, ...FRUGAL },
    serialization: 'advanced',
  });
  const waiting = new Map<number, PromiseWithResolvers<Drawn> & { parts: Buffer[] }>();
  let lastId = 0;
  let megabytes = 0;

  function failAll(error: unknown): void {
    for (const { reject } of waiting.values()) reject(error);
    child.kill('SIGKILL');
    onEnd();
  }
  child.on('error', failAll);
  child.on('exit', (code, signal) => failAll(new Error(`Drawing ended with ${signal ?? code}`)));
  child.on('message', (answer: Answer & { megabytes: number }) => {
    ({ megabytes } = answer);
    const task = waiting.get(answer.id);
    if ('part' in answer) return void task?.parts.push(answer.part);
    waiting.delete(answer.id);
    if ('error' in answer) task?.reject(answer.error);
    else task?.resolve(answer.fits ? task.parts : null);
  });

  return {
    isRunning: () => child.connected && !child.killed,
    megabytes: () => megabytes,
    draw(drawing) {
      // This throws if the process could not be started, and then no task is left waiting.
      child.send({ id: ++lastId, drawing } satisfies Task);
      const task = Promise.withResolvers<Drawn>();
      waiting.set(lastId, { ...task, parts: [] });
      return task.promise;
    },
    stop: () => void child.kill('SIGKILL'),
  };
}
