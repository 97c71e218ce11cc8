import { expect, test } from 'vitest';
import { finished, freePort, launch } from './support/launch';
import { examplesIn, manualPage } from './support/manual';
import { openOnlineShop } from './support/online';
import { newWebhookSecret } from './support/receivers';
import { openShop, sale } from './support/shop';

const run = (program: string, env: Record<string, string>) =>
  launch(process.execPath, ['--input-type=module', '--eval', program], { env });

/** What the comments beside its console.log calls promise. */
const promisedBy = (program: string) => program.match(/(?<=console\.log.* \/\/ ).*\n/g)?.join('');

test("the guide's examples print what they say", async () => {
  const examples = examplesIn('integrators/integration.md', 'js');
  const [till, receiver] = [examples.slice(0, -1).join('\n'), examples.at(-1)];
  const PORT = String(await freePort());
  const env = { WEBHOOK_URL: `http://127.0.0.1:${PORT}`, WEBHOOK_SECRET: newWebhookSecret() };
  const receiving = run(receiver, { ...env, PORT });
  const shop = await openShop({ env, now: new Date().toISOString() });

  const selling = run(till, { SERVER_URL: await shop.listen(), API_KEY: shop.key });
  expect(await finished(selling)).toEqual({ exitCode: 0, output: promisedBy(till) });
  await expect.poll(() => receiving.output).toContain(promisedBy(receiver));
});

test("each kind of sale in the guide's table is issued", async () => {
  const shop = await openOnlineShop();
  const additions = manualPage('integrators/integration.md').match(/(?<=\| `){.*}(?=` +\|)/g);

  expect(additions).toHaveLength(10);
  for (const addition of additions) {
    const reply = await shop.call('POST', '/v1/invoices', sale(JSON.parse(addition)));
    expect(reply.statusCode, addition).toBe(201);
  }
});
