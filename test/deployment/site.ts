import { once } from 'node:events';
import { request } from 'node:https';
import { dirname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { expect, inject } from 'vitest';
import { listening } from '../../dev/processes';
import { startCaddy } from '../support/caddy';
import { finished, freePort, launch } from '../support/launch';
import { jsonHeaders, openPremises } from '../support/processes';
import { sale } from '../support/shop';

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
  const caddy = await startCaddy(PORT);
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
