import { once } from 'node:events';
import { request } from 'node:https';
import { expect, onTestFinished, test } from 'vitest';
import { addNumbers } from '../../../dev/numbers';
import { createShop } from '../../../dev/shop';
import { hasCaddy, startCaddy } from '../../../test/support/caddy';
import { sale } from '../../../test/support/shop';

const IN_THE_SHOP = '127.0.0.1';
const ELSEWHERE = '127.0.0.2';

test.skipIf(!hasCaddy)(
  "with BUYER_ADDRESS, Caddy shows outsiders the buyers' pages and nothing else",
  async () => {
    const shop = await createShop({
      clock: () => new Date(),
      env: { PUBLIC_URL: 'https://localhost' },
    });
    onTestFinished(() => shop.close());
    await addNumbers(shop);
    const page = new URL((await shop.ask('POST', '/v1/invoices', sale())).buyerUrl).pathname;
    const { url, ca } = await startCaddy(new URL(await shop.listen()).port, {
      variables: { BUYER_ADDRESS: 'localhost', SHOP_NETWORKS: `${IN_THE_SHOP}/32` },
    });

    async function get(localAddress: string, host: string, path: string) {
      const [reply] = await once(
        request(url, { ca, localAddress, path, headers: { host } }).end(),
        'response',
      );
      // Only the server sets this header.
      return reply.resume().headers['x-content-type-options'] ? reply.statusCode : 'stopped';
    }

    expect(await get(ELSEWHERE, 'localhost', page)).toBe(200);
    expect(await get(IN_THE_SHOP, '127.0.0.1', '/v1/health')).toBe(401);
    const paths = [
      '/',
      '/v1/health',
      '/docs',
      '/healthz',
      '/buyer/../v1/health',
      '/v1/../buyer/x',
      '/buyer/..%2fv1/health',
    ];
    for (const path of paths) {
      expect(await get(ELSEWHERE, 'localhost', path), path).toBe('stopped');
      expect(await get(ELSEWHERE, '127.0.0.1', path), path).toBe('stopped');
      expect(await get(IN_THE_SHOP, 'localhost', path), path).toBe('stopped');
    }
  },
);
