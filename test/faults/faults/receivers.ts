import { setTimeout as sleep } from 'node:timers/promises';
import type { Mood } from '../receivers/inbox';
import type { Channel } from '../receivers/process';
import { until } from '../waiting';
import type { Fault } from './fault';

const LASTS_MS = 500;

/** It counts if it strikes a notice. Whatever met a silence is left for its sender to give up on. */
const inMood =
  (channel: Channel, mood: Mood): Fault =>
  async ({ receivers }) => {
    const turnedAway = async () => (await receivers.ask('counts'))[channel].turnedAway;
    const before = await turnedAway();
    await receivers.ask('setMood', channel, mood);
    const struck = await until(async () => (await turnedAway()) > before, 50);
    await sleep(LASTS_MS);
    await receivers.ask('setMood', channel, 'accepting');
    return struck;
  };

export const RECEIVER_FAULTS: Record<string, Fault> = {
  'webhook receiver: busy': inMood('webhooks', 'busy'),
  'webhook receiver: down': inMood('webhooks', 'down'),
  'webhook receiver: hangs up before its reply': inMood('webhooks', 'hanging up'),
  'mail server: busy': inMood('mail', 'busy'),
  'mail server: down': inMood('mail', 'down'),
  'mail server: hangs up before its reply': inMood('mail', 'hanging up'),
};

export const RECEIVER_SILENCES: Record<string, Fault> = {
  'webhook receiver: silent': inMood('webhooks', 'silent'),
  'mail server: silent': inMood('mail', 'silent'),
};
