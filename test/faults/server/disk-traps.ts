import fs from 'node:fs';
import { sep } from 'node:path';
import { callbackify, promisify } from 'node:util';
import { getEnvironmentData, setEnvironmentData } from 'node:worker_threads';
import { DISK_TRAPS, NEWS, type DiskTrap } from './conditions';

// Every thread loads this before the server's code. A disk cannot be filled without privileges, and
// permissions do not stop root, so ENOSPC and EACCES are made here. The deaths are real SIGKILLs.

const armed =
  (getEnvironmentData('traps') as Uint8Array) ??
  new Uint8Array(new SharedArrayBuffer(DISK_TRAPS.length));
setEnvironmentData('traps', armed);

export const arm = (traps: DiskTrap[]) =>
  armed.set(DISK_TRAPS.map((trap) => Number(traps.includes(trap))));

const { rename, renameSync, writeFile, writeFileSync } = fs;

/** Unlike `process.send`, this is out even if the next step is death. */
export const tell = (news: object) => fs.writeSync(NEWS, `${JSON.stringify(news)}\n`);

const isArmed = (trap: DiskTrap) => armed[DISK_TRAPS.indexOf(trap)] === 1;

function dieIf(trap: DiskTrap) {
  if (!isArmed(trap)) return;
  tell({ sprung: trap });
  process.kill(process.pid, 'SIGKILL');
}

const diskError = (code: string) => Object.assign(new Error(`${code}: injected`), { code });

function beforeWrite(file: fs.PathOrFileDescriptor, text: string) {
  if (isArmed('unwritable')) throw diskError('EACCES');
  if (!isArmed('full') && !isArmed('die writing')) return;
  writeFileSync(file, text.slice(0, text.length / 2));
  dieIf('die writing');
  throw diskError('ENOSPC');
}

function aroundRename(when: 'before' | 'after', target: string) {
  if (when === 'before' && isArmed('unwritable')) throw diskError('EACCES');
  dieIf(`die ${when} ${target.includes(`${sep}SRC${sep}`) ? 'offer' : 'withdrawal'}`);
}

const isMessage = (text: unknown) => typeof text === 'string' && text.startsWith('<?xml');

const writeMessage = callbackify(async (file: number, text: string) => {
  beforeWrite(file, text);
  await promisify(writeFile)(file, text);
});

Object.assign(fs, {
  writeFileSync(file, text, options) {
    if (isMessage(text)) beforeWrite(file, text);
    writeFileSync(file, text, options);
  },
  writeFile: (file, text, ...rest) =>
    (isMessage(text) ? writeMessage : writeFile)(file, text, ...rest),
  renameSync(from, to) {
    aroundRename('before', to);
    renameSync(from, to);
    aroundRename('after', to);
  },
  rename: callbackify(async (from: string, to: string) => {
    aroundRename('before', to);
    await promisify(rename)(from, to);
    aroundRename('after', to);
  }),
});
