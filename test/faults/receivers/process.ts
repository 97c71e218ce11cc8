import { Inbox, type Mood, type Taken } from './inbox';
import { startMailReceiver } from './mail-receiver';
import { startWebhookReceiver } from './webhook-receiver';

// The receivers have a process of their own, so that they and the clients do not hold each other up.

const inboxes = { webhooks: new Inbox(), mail: new Inbox() };
export type Channel = keyof typeof inboxes;

let salesAnnounced = 0;
const env = {
  ...(await startWebhookReceiver(inboxes.webhooks, () => (salesAnnounced += 1))),
  ...(await startMailReceiver(inboxes.mail)),
};

/** What the harness may ask. */
const calls = {
  counts: () => ({
    webhooks: inboxes.webhooks.counts,
    mail: inboxes.mail.counts,
    salesAnnounced,
    megabytes: Math.round(process.memoryUsage.rss() / 2 ** 20),
  }),
  setMood: (channel: Channel, mood: Mood) => void (inboxes[channel].mood = mood),
  taken(channel: Channel): Taken {
    const { copies, clashes } = inboxes[channel];
    return { copies, clashes };
  },
};
export type Calls = typeof calls;

process.on('message', ([name, ...args]) => process.send({ answer: calls[name](...args) }));
process.on('disconnect', () => process.exit());
process.send(env);
