import { hash, X509Certificate } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from 'vitest';
import { ROOT } from '../../dev/processes';
import { freePort, launch } from './launch';
import { findProgram } from './programs';
import { scratchFolder } from './scratch';

export const hasCaddy = findProgram('caddy') !== undefined;

export interface CaddyOptions {
  /** How long Caddy waits for a server that is away, such as `1s`, in place of our Caddyfile's. */
  patience?: string;
  /** More of the Caddyfile's variables. */
  variables?: Record<string, string>;
}

/** Our Caddyfile, as for a shop with no domain name, but kept to loopback and to Caddy's own authority. */
export async function startCaddy(serverPort: string, { patience, variables }: CaddyOptions = {}) {
  const home = scratchFolder();
  const port = await freePort();
  const confined = `{
    default_bind 127.0.0.1
    https_port ${port}
    http_port ${await freePort()}
    local_certs`;
  let config = await readFile(join(ROOT, 'Caddyfile'), 'utf8');
  expect(config).toMatch(/^{\n\tadmin off\n\tskip_install_trust\n/);
  if (patience) config = config.replace(/(?<=lb_try_duration )\w+/, patience);
  await writeFile(join(home, 'Caddyfile'), config.replace('{', confined));

  const addresses = { SITE_ADDRESS: '127.0.0.1', SERVER_ADDRESS: `127.0.0.1:${serverPort}` };
  const caddy = launch('caddy', ['run'], {
    cwd: home,
    env: { PATH: process.env.PATH, HOME: home, ...addresses, ...variables },
  });
  const certificates = () => caddy.output.match(/certificate obtained successfully/g) ?? [];
  await expect.poll(certificates).toHaveLength(variables?.BUYER_ADDRESS ? 2 : 1);

  const authority = join(home, '.local/share/caddy/pki/authorities/local');
  const { publicKey } = new X509Certificate(await readFile(join(authority, 'intermediate.crt')));
  const signer = hash('sha256', publicKey.export({ type: 'spki', format: 'der' }), 'base64');
  return Object.assign(caddy, {
    url: `https://127.0.0.1:${port}`,
    ca: await readFile(join(authority, 'root.crt')),
    /** Makes Chromium trust this Caddy. */
    chromiumFlag: `--ignore-certificate-errors-spki-list=${signer}`,
  });
}
