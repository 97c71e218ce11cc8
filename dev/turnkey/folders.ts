import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { MESSAGE_TYPES, type MessageType } from '@einvoice/core/api/message';
import { isReport } from './reports';
import { dayOf, hourOf } from './time';

// These calls are synchronous: for small files that is several times quicker than the thread pool.

const groupOf = (type: MessageType): string => (isReport(type) ? 'B2PMESSAGE' : 'B2SSTORAGE');

/** The server may withdraw a file at any moment. */
function unlessGone<Result>(step: () => Result): Result | undefined {
  try {
    return step();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    return undefined;
  }
}

export interface ResultFile {
  /** Below `Unpack/BAK`. */
  path: string;
  text: string;
}

/** Turnkey's work directory. */
export class Folders {
  constructor(private readonly dir: string) {
    const stages = MESSAGE_TYPES.flatMap((type) => [
      this.upCast(type),
      join(dir, 'Pack', groupOf(type)),
      join(dir, 'SendFile', groupOf(type)),
    ]).concat(join(dir, 'ReceiveFile'), join(dir, 'Unpack'));
    const folders = [
      ...stages.flatMap((stage) => ['SRC', 'BAK', 'ERR'].map((name) => join(stage, name))),
      ...['DownCast', 'RecvTarget', 'log'].map((name) => join(dir, name)),
    ];
    for (const folder of folders) fs.mkdirSync(folder, { recursive: true });
  }

  exist(): boolean {
    return fs.existsSync(join(this.dir, 'UpCast'));
  }

  source(type: MessageType, file = ''): string {
    return this.upCast(type, 'SRC', file);
  }

  /** Whatever lies in SRC, by modification time and then by name. */
  offered(type: MessageType): string[] {
    const files = unlessGone(() => fs.readdirSync(this.source(type))) ?? [];
    const modified = (file: string): number =>
      fs.statSync(this.source(type, file), { throwIfNoEntry: false })?.mtimeMs ?? 0;
    return files
      .sort()
      .map((file) => ({ file, at: modified(file) }))
      .sort((one, other) => one.at - other.at)
      .map(({ file }) => file);
  }

  read(type: MessageType, file: string): Buffer | undefined {
    return unlessGone(() => fs.readFileSync(this.source(type, file)));
  }

  /** Moves files out of SRC, passing over any that have gone since they were read. */
  putAway(type: MessageType, files: string[], place: 'BAK' | 'ERR', stamp: string): void {
    const folder = this.upCast(type, place, dayOf(stamp), hourOf(stamp));
    fs.mkdirSync(folder, { recursive: true });
    for (const file of files) {
      unlessGone(() => fs.renameSync(this.source(type, file), join(folder, file)));
    }
  }

  unpack({ path, text }: ResultFile): void {
    const target = join(this.dir, 'Unpack', 'BAK', path);
    fs.mkdirSync(dirname(target), { recursive: true });
    fs.writeFileSync(target, text);
  }

  /** Deletes the collected files of a day, `yyyyMMdd`, and of all days before it. */
  async deleteBackups(lastDay: string): Promise<void> {
    for (const type of MESSAGE_TYPES) {
      const days = unlessGone(() => fs.readdirSync(this.upCast(type, 'BAK'))) ?? [];
      for (const day of days.filter((day) => day <= lastDay)) {
        await fs.promises.rm(this.upCast(type, 'BAK', day), { recursive: true });
      }
    }
  }

  private upCast(type: MessageType, ...below: string[]): string {
    return join(this.dir, 'UpCast', groupOf(type), type, ...below);
  }
}
