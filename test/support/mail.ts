import { expect } from 'vitest';
import { goOnline } from './online';
import { openShop } from './shop';

/** A listening shop with a mail server. `online` gives it buyers' pages and a member carrier too. */
export async function openMailShop({ online = false, env = {} } = {}) {
  const { sink, env: onlineEnv } = await goOnline();
  const shop = await openShop({
    env: { ...(online ? onlineEnv : sink.env), LOG_LEVEL: 'silent', ...env },
  });
  await shop.listen();
  const jobs = (...states: string[]) => shop.db('pgboss.job').whereIn('state', states);

  return {
    shop,
    sink,
    async mails(count: number) {
      await expect.poll(() => sink.mails.length).toBe(count);
      return sink.mails;
    },
    /** Until every notice has been tried, so that what has not come by then is not on its way. */
    async quiet() {
      const busy = async () => [
        ...(await shop.db('events').where({ awaitsNotices: true })),
        ...(await jobs('created', 'active').orWhereRaw("state = 'retry' and start_after <= now()")),
      ];
      await expect.poll(busy).toEqual([]);
    },
    /** The queue goes by the database's clock, which a test cannot move. */
    retryNow: (changes = {}) => jobs('retry').update({ startAfter: new Date(0), ...changes }),
    history: async (id: string, about = 'mail') =>
      (await shop.invoice(id)).events
        .filter(({ subject }) => subject === about)
        .map(({ to, note, by }) => [to, note, by].filter(Boolean).join(' ')),
    alerts: async () =>
      (await shop.get('/v1/alerts')).items.filter(({ kind }) => kind.startsWith('mail_')),
  };
}
