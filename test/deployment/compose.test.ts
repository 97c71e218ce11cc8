import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readSettings } from '@einvoice/server/settings';
import { expect, test } from 'vitest';
import { ROOT } from '../../dev/processes';
import { finished, launch } from '../support/launch';
import { scratchFolder } from '../support/scratch';

const ANSWERS = {
  SELLER_TAX_ID: '12345675',
  SELLER_NAME: '範例咖啡有限公司',
  SELLER_ADDRESS: "'臺北市中正區範例路 1 號 #2'",
  QR_AES_KEY: '00112233445566778899AABBCCDDEEFF',
  TURNKEY_DIR: '/srv/turnkey',
  TURNKEY_USER: '1001:1001',
  SITE_ADDRESS: '192.168.1.10',
  DATABASE_PASSWORD: 'p@ss/word',
};

/** Fills in .env.example as its reader would, and has Compose read the result. */
async function configure(answers: Record<string, string>) {
  const example = await readFile(join(ROOT, '.env.example'), 'utf8');
  const filled = example.replace(
    /^(\w+)=(.*)$/gm,
    (_, name, given) => `${name}=${answers[name] ?? given}`,
  );
  const folder = scratchFolder();
  await copyFile(join(ROOT, 'compose.yaml'), join(folder, 'compose.yaml'));
  await writeFile(join(folder, '.env'), filled);
  const options = { cwd: folder, env: { PATH: process.env.PATH, HOME: folder } };
  return finished(launch('docker-compose', ['config', '--format=json'], options));
}

const projectOf = async (answers = {}) =>
  JSON.parse((await configure({ ...ANSWERS, ...answers })).output);

test('the filled-in example gives the server settings that it accepts', async () => {
  const { server } = (await projectOf()).services;
  const settings = readSettings(server.environment);

  expect(settings).toMatchObject({
    platform: 'test',
    seller: { address: '臺北市中正區範例路 1 號 #2' },
  });
  expect(server.user).toBe('1001:1001');
  expect(server.volumes).toMatchObject([
    { type: 'bind', source: '/srv/turnkey', target: settings.turnkey.dir },
    { type: 'volume', source: 'state', target: settings.stateDir },
    { type: 'volume', target: '/tmp' },
  ]);
  expect(server.volumes[0].bind.create_host_path).toBeFalsy();
  expect(server.volumes[0].bind.propagation).toBe('rslave');
});

test('only Caddy is published', async () => {
  const { services } = await projectOf();
  expect(Object.keys(services).filter((name) => services[name].ports)).toEqual(['caddy']);
});

test.each(['test', 'production'])('the %s platform has a database of its own', async (platform) => {
  const { volumes } = await projectOf({ EINVOICE_PLATFORM: platform });
  expect(volumes.database.name).toBe(`einvoice_database_${platform}`);
});

test.each(['DATABASE_PASSWORD', 'TURNKEY_DIR', 'TURNKEY_USER', 'SITE_ADDRESS'])(
  '%s has no default',
  async (name) => {
    const { exitCode, output } = await configure({ ...ANSWERS, [name]: '' });
    expect(exitCode).not.toBe(0);
    expect(output).toContain(`Set ${name} in .env`);
  },
);
