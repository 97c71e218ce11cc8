import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { ROOT } from '../../../dev/processes';
import { bundleServer, type Bundle } from '../server/bundle';
import { NEWS, type Conditions, type DiskTrap } from '../server/conditions';
import { Tally } from '../tally';

interface Member {
  child: ChildProcess;
  /** Null unless it is listening. */
  url: string | null;
  ended?: Promise<void>;
}

/** A server process for each of these environments. One that dies is started again. */
export async function startFleet(
  envs: Record<string, string>[],
  conditions: Conditions,
  built?: Bundle,
) {
  const dir = await mkdtemp(join(tmpdir(), 'einvoice-bundle-'));
  const bundle = built ?? (await bundleServer(dir));
  const members: Member[] = [];
  const seen = {
    kills: 0,
    peakMegabytes: 0,
    sprung: new Tally(),
    errors: new Tally(),
    crashes: [] as string[],
  };
  let closing = false;

  function hear(member: Member, { url, megabytes, sprung }) {
    if (url && !member.child.killed) member.url = url;
    if (megabytes > seen.peakMegabytes) seen.peakMegabytes = megabytes;
    if (sprung) seen.sprung.add(sprung);
  }

  function readLog(line: string) {
    // A kill may cut the last line short.
    const { msg, err } = /"msg":"[^"]*"}$/.test(line) ? JSON.parse(line) : {};
    // Knex puts the statement before the cause.
    if (err) seen.errors.add(`${msg}: ${err.message.split(' - ').at(-1)}`);
  }

  async function watch(member: Member, index: number) {
    const { child } = member;
    createInterface(child.stdout).on('line', readLog);
    createInterface(child.stdio[NEWS] as Readable).on('line', (line) =>
      hear(member, JSON.parse(line)),
    );
    const [stderr] = await Promise.all([text(child.stderr), once(child, 'close')]);
    if (closing) return;
    if (child.signalCode === 'SIGKILL') seen.kills += 1;
    else if (member.url) seen.crashes.push(stderr);
    // A server whose database is cut off as it starts is right to give up.
    else seen.errors.add(`Cannot start: ${/^\w*error.*/im.exec(stderr)?.[0].split(' - ').at(-1)}`);
    start(index);
  }

  function start(index: number) {
    const child = fork(bundle.entry, [JSON.stringify(conditions)], {
      env: { ...envs[index], ...bundle.env, PATH: dirname(process.execPath) },
      execPath: join(ROOT, 'server/start.sh'),
      execArgv: bundle.execArgv,
      stdio: ['ignore', 'pipe', 'pipe', 'pipe', 'ipc'],
    });
    members[index] = { child, url: null };
    members[index].ended = watch(members[index], index);
  }

  async function kill(index: number) {
    const { child, ended } = members[index];
    child.kill('SIGKILL');
    await ended;
    return child.signalCode === 'SIGKILL';
  }

  function impose(changes: Partial<Conditions>) {
    Object.assign(conditions, changes);
    // One that has just died misses the message, and gets the conditions as it starts.
    for (const { child } of members) child.send(conditions, () => {});
  }

  const all = [...envs.keys()];
  all.forEach(start);
  return {
    all,
    seen,
    kill,
    listening: () => all.filter((index) => members[index].url),
    urlOf: (index: number) => members[index].url,
    impose,
    /** Sets a trap in every server, and gives the function that takes it away. */
    arm(trap: DiskTrap) {
      impose({ traps: [...conditions.traps, trap] });
      return () => impose({ traps: conditions.traps.filter((other) => other !== trap) });
    },
    async [Symbol.asyncDispose]() {
      closing = true;
      await Promise.all(all.map(kill));
      await rm(dir, { recursive: true });
    },
  };
}

export type Fleet = Awaited<ReturnType<typeof startFleet>>;
