import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { request } from 'node:https';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { expect, inject } from 'vitest';
import { listening, ROOT } from '../../dev/processes';
import { finished, freePort, launch } from '../support/launch';
import { jsonHeaders, openPremises } from '../support/processes';
import { sale } from '../support/shop';

/** Our Caddyfile, as for a shop with no domain name, but kept to loopback and to Caddy's own authority. */
async function startCaddy(home: string, serverPort: string) {
  const port = await freePort();
  const confined = `{
    default_bind 127.0.0.1
    https_port ${port}
    http_port ${await freePort()}
    local_certs`;
  const ours = await readFile(join(ROOT, 'Caddyfile'), 'utf8');
  expect(ours).toMatch(/^{\n\tadmin off\n\tskip_install_trust\n/);
  await writeFile(join(home, 'Caddyfile'), ours.replace('{', confined));

  const addresses = { SITE_ADDRESS: '127.0.0.1', SERVER_ADDRESS: `127.0.0.1:${serverPort}` };
  const caddy = launch('caddy', ['run'], {
    cwd: home,
    env: { PATH: process.env.PATH, HOME: home, ...addresses },
  });
  await expect.poll(() => caddy.output).toContain('certificate obtained successfully');
  const ca = await readFile(join(home, '.local/share/caddy/pki/authorities/local/root.crt'));
  return Object.assign(caddy, { url: `https://127.0.0.1:${port}`, ca });
}

/** The Dockerfile's build behind Caddy, on an empty database, with a first key. */
export async function openSite(settings = {}) {
  const image = inject('image');
  const { turnkey, env: premises } = await openPremises({ env: settings });
  const PORT = String(await freePort());
  const env = { ...image.env, ...premises, HOST: '127.0.0.1', PORT, LOG_LEVEL: 'info' };

  const inImage = ([command, ...args]: string[]) => launch(command, args, { cwd: image.dir, env });
  const exec = (...command: string[]) => finished(inImage(command));
  const startServer = () => listening(inImage(image.command));

  const server = await startServer();
  const home = dirname(premises.STATE_DIR);
  const caddy = await startCaddy(home, PORT);
  const [key] = /einv_\w+/.exec(
    (await exec('cli', 'keys', 'create', 'owner', '--role', 'admin')).output,
  );

  async function call(method: string, path: string, body?: object, headers = {}) {
    const options = { method, ca: caddy.ca, headers: { ...jsonHeaders(key), ...headers } };
    const [reply] = await once(
      request(caddy.url + path, options).end(JSON.stringify(body)),
      'response',
    );
    const bytes = await buffer(reply);
    const json = reply.headers['content-type']?.includes('json') && JSON.parse(String(bytes));
    return { status: reply.statusCode, headers: reply.headers, bytes, json };
  }

  async function sellAndUpload(rest = {}): Promise<string> {
    const { status, json } = await call('POST', '/v1/invoices', sale(rest));
    expect(status, `${json.detail}\n${server.output}`).toBe(201);
    const read = async () => (await call('GET', `/v1/invoices/${json.id}`)).json;
    await expect.poll(read).toMatchObject({ transmission: 'uploaded' });
    return json.number;
  }
  return { env, home, turnkey, server, caddy, key, exec, startServer, call, sellAndUpload };
}
