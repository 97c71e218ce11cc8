import { closesAt } from '@einvoice/core/deadline';
import { sum } from '@einvoice/core/money';
import { mailsOwedFor, promisedEvents } from './check/notices';
import type { Journal } from './journal';
import type { Chain } from './rig/chain';
import { drain } from './waiting';

async function* closePeriods({ client, clock, setTime, store }: Chain, { tracks }: Journal) {
  setTime(
    closesAt(
      tracks
        .map(({ period }) => period)
        .sort()
        .at(-1),
    ),
  );
  // As if the servers had run all those weeks, or they would doubt the date.
  await store.installation.trustTime(clock());
  for (const [name, [{ period, seller }]] of Map.groupBy(
    tracks,
    ({ period, seller }) => `${period} of ${seller.taxId}`,
  )) {
    const isDone = async () => (await client.get(`periods/${period}`, seller)).accountedFor;
    const left = await drain(async () =>
      (await isDone()) ? 0 : 1 + (await client.countInFlight()),
    );
    if (left > 0) yield `The servers never accounted for ${name}`;
  }
}

/** It says nothing of those that never come, since the check names each. */
async function awaitNotices({ receivers, longRunning }: Chain, { sales }: Journal) {
  const [{ count: webhooks }] = await promisedEvents(longRunning).count();
  const mails = sum(sales.map((sale) => mailsOwedFor(sale).length));
  await drain(async () => {
    const came = await receivers.ask('counts');
    return Math.max(0, webhooks - came.webhooks.notices) + Math.max(0, mails - came.mail.notices);
  });
}

/** Lets the servers finish, and close every period, with nobody's help. Says what they left. */
export async function* windUp(chain: Chain, journal: Journal) {
  const { client, sellers } = chain;
  // Before the clock moves, or the night's summary would make up for a lost verdict.
  const left = await drain(client.countInFlight);
  if (left > 0) yield `The servers never settled ${left} messages`;
  yield* closePeriods(chain, journal);
  await awaitNotices(chain, journal);
  for (const seller of sellers) {
    for await (const { id } of client.each('drafts', seller, 'state=held')) {
      yield `Draft ${id} is held, and no client was told of it`;
    }
  }
}
