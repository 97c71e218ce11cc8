import { globSync } from 'node:fs';
import { expect, inject, test } from 'vitest';
import { pdfText } from '../support/paper';
import { currentTrack } from '../support/processes';
import { openMailSink, openWebhookReceiver } from '../support/receivers';
import { line } from '../support/shop';
import { openSite } from './site';

const image = inject('image');

test('the image holds no source, stand-in, tool or unused font', () => {
  const found = (...patterns: string[]) => globSync(patterns, { cwd: image.dir });

  expect(found('{dev,test,.env}', '{core,server,app}/src')).toEqual([]);
  expect(
    found('node_modules/{react,react-native,vite,tsx,esbuild,typescript,smtp-server}'),
  ).toEqual([]);
  expect(found('node_modules/@expo-google-fonts/**/*.ttf')).toHaveLength(8);
});

test('goes from an empty database to an uploaded invoice, with its mail and its webhook', async () => {
  const [sink, receiver] = [await openMailSink(), await openWebhookReceiver()];
  const { call, exec, turnkey, server, sellAndUpload } = await openSite({
    ...sink.env,
    ...receiver.env,
  });
  turnkey.start(200);
  expect(await exec(...image.healthCheck)).toMatchObject({ exitCode: 0 });
  expect(String((await call('GET', '/')).bytes)).toContain('<div id="root">');
  expect((await call('GET', '/docs')).status).toBe(200);

  await call('POST', '/v1/tracks', currentTrack());
  expect(await exec('cli', 'doctor')).toEqual({
    exitCode: 0,
    output: expect.not.stringContaining('FAULT'),
  });

  // One word for each font.
  const items = [line(100, { description: '拿鐵 鸡 焼 김치' })];
  const buyer = { type: 'B2B', buyerTaxId: '04595252', buyerEmail: 'buyer@example.com' };
  const number = await sellAndUpload({ ...buyer, items });

  expect(turnkey.ledger.find(number)).toMatchObject({ state: 'issued', totalAmount: 105 });
  await expect.poll(() => receiver.calls.map(({ type }) => type)).toContain('F0401.uploaded');
  await expect.poll(() => sink.mails).toMatchObject([{ subject: expect.stringContaining(number) }]);
  expect(String(await pdfText(sink.mails[0].attachments[0].content))).toMatch(
    /拿鐵.*鸡.*焼.*김치/s,
  );

  server.child.kill('SIGTERM');
  expect(await server.exitCode).toBe(0);
  expect(await exec(...image.healthCheck)).toMatchObject({ exitCode: 1 });
});

test('behind Caddy, wrong keys are limited whatever address they claim, and the right one gets in', async () => {
  const { call } = await openSite();
  const guess = (tries: number) =>
    call('GET', '/v1/health', undefined, {
      authorization: 'Bearer wrong',
      'x-forwarded-for': `192.0.2.${tries}`,
    });

  for (let tries = 1; tries <= 30; tries++) expect((await guess(tries)).status).toBe(401);
  expect((await guess(31)).status).toBe(429);
  expect((await call('GET', '/v1/health')).status).toBe(200);
});

test('Caddy logs no key or search when the server is away', async () => {
  const { call, server, caddy, key } = await openSite();
  server.child.kill('SIGTERM');
  await server.exitCode;

  expect((await call('GET', '/v1/invoices?q=04595252')).status).toBe(502);
  await expect.poll(() => caddy.output).toContain('connection refused');
  expect(caddy.output).not.toMatch(RegExp(`04595252|${key}`));
});
