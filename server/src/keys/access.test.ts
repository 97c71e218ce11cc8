import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { ROLES } from '@einvoice/core/api/key';
import { expect, it } from 'vitest';
import { openShop } from '../../../test/support/shop';

const WHO_MAY = {
  'anybody readonly cashier admin': `
    GET /healthz
    GET /openapi.json`,
  'readonly cashier admin': `
    GET /metrics
    GET /v1/health
    GET /v1/sellers
    GET /v1/sellers/overview
    GET /v1/sellers/periods/:period/files.zip
    GET /v1/alerts
    GET /v1/takings
    GET /v1/takings/slip.pdf
    GET /v1/takings/slip.png
    GET /v1/takings/slip.escpos
    GET /v1/tills
    GET /v1/products
    GET /v1/products.csv
    GET /v1/products/version
    GET /v1/customers
    GET /v1/items
    GET /v1/invoices
    GET /v1/invoices/:id
    GET /v1/invoices/:id/versions
    GET /v1/invoices/:id/prints
    GET /v1/invoices/:id/proof.pdf
    GET /v1/invoices/:id/proof.png
    GET /v1/invoices/:id/proof.escpos
    GET /v1/invoices/:id/detail.pdf
    GET /v1/invoices/:id/detail.png
    GET /v1/invoices/:id/detail.escpos
    GET /v1/invoices/:id/a4.pdf
    GET /v1/drafts
    GET /v1/drafts/:id
    GET /v1/imports
    GET /v1/imports/template.csv
    GET /v1/imports/:id
    GET /v1/imports/:id/orders
    GET /v1/imports/:id/result.csv
    GET /v1/allowances
    GET /v1/allowances/:id
    GET /v1/outside-invoices
    GET /v1/outside-invoices/:id
    GET /v1/allowances/:id/slip.pdf
    GET /v1/allowances/:id/slip.png
    GET /v1/allowances/:id/slip.escpos
    GET /v1/allowances/:id/a4.pdf
    GET /v1/offers
    GET /v1/print-batches/waiting
    GET /v1/winners
    GET /v1/periods/:period/draw
    GET /v1/tracks
    GET /v1/transmission/summary
    GET /v1/transmission/days
    GET /v1/transmission/messages
    GET /v1/transmission/messages/:id/xml
    GET /v1/periods/:period
    GET /v1/periods/:period/media.txt
    GET /v1/periods/:period/invoices.csv
    GET /v1/periods/:period/allowances.csv
    GET /v1/periods/:period/lines.csv
    GET /v1/exports/invoices.csv
    GET /v1/exports/lines.csv
    GET /v1/exports/allowances.csv`,
  'cashier admin': `
    POST /v1/invoices
    POST /v1/invoices/:id/void
    POST /v1/invoices/:id/prints
    POST /v1/invoices/:id/prints/:printId/cancel
    POST /v1/invoices/:id/allowances
    POST /v1/invoices/:id/offers
    POST /v1/offers/:id/withdraw
    POST /v1/invoices/:id/mail
    DELETE /v1/invoices/:id/mail/refusal
    POST /v1/invoices/:id/winner/notified
    PUT /v1/invoices/:id/winner/address
    POST /v1/invoices/:id/winner/posted
    DELETE /v1/invoices/:id/winner/posted
    POST /v1/drafts
    PUT /v1/drafts/:id
    POST /v1/drafts/:id/schedule
    POST /v1/drafts/:id/issue
    DELETE /v1/drafts/:id
    POST /v1/imports
    POST /v1/imports/:id/input
    POST /v1/imports/:id/issue
    POST /v1/imports/:id/stop
    DELETE /v1/imports/:id
    POST /v1/member-links
    POST /v1/print-batches
    GET /v1/print-batches/:id/proofs.pdf
    POST /v1/print-batches/:id/cancel
    POST /v1/takings/prints
    POST /v1/drawer
    PUT /v1/customers/:taxId
    DELETE /v1/customers/:taxId
    POST /v1/allowances/:id/void
    POST /v1/allowances/:id/prints`,
  admin: `
    POST /v1/invoices/:id/annul
    POST /v1/outside-invoices/allowances
    POST /v1/tracks
    POST /v1/tracks/import
    POST /v1/tracks/:id/start
    POST /v1/tracks/:id/stop
    GET /v1/tracks/branches
    POST /v1/tracks/:id/assign
    POST /v1/tracks/:id/take-back
    DELETE /v1/tracks/:id
    POST /v1/transmission/resend
    POST /v1/transmission/messages/:id/resend
    POST /v1/transmission/messages/:id/settle
    POST /v1/periods/:period/close
    POST /v1/periods/:period/filed
    DELETE /v1/periods/:period/filed
    POST /v1/periods/:period/acknowledge
    POST /v1/periods/:period/draw/no-winners
    POST /v1/winners/import
    POST /v1/products
    POST /v1/products/import
    POST /v1/products/order
    PUT /v1/products/:id
    DELETE /v1/products/:id
    GET /v1/setup
    PUT /v1/setup
    POST /v1/setup/test-mail
    GET /v1/checkup
    GET /v1/keys
    POST /v1/keys
    POST /v1/keys/:id/rotate
    DELETE /v1/keys/:id`,
};

const ONLY_FOR_ALL_SELLERS = {
  admin: `
    POST /v1/sellers
    PUT /v1/sellers/:taxId
    DELETE /v1/sellers/:taxId
    POST /v1/sellers/:taxId/retired
    DELETE /v1/sellers/:taxId/retired`,
};

const byRoute = (table: Record<string, string>) =>
  Object.fromEntries(
    Object.entries(table).flatMap(([who, routes]) =>
      routes
        .trim()
        .split(/\n\s*/)
        .map((route) => [route, who]),
    ),
  );

const routes: string[] = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    // The reference page's files, the buyers' pages, ECPay's calls, and the answer to unknown addresses.
    if (!/^\/(docs|buyer\/|B2CInvoice\/|v1\/\*)/.test(url)) routes.push(`${method} ${url}`);
  }),
);

it.for([{ allSellers: false }, { allSellers: true }])(
  'admits to each route exactly the roles that the table names, with %o',
  async (reach) => {
    const further = reach.allSellers ? ONLY_FOR_ALL_SELLERS : { '': ONLY_FOR_ALL_SELLERS.admin };
    const expected = { ...byRoute(WHO_MAY), ...byRoute(further) };
    const shop = await openShop();
    const callers = { anybody: {} };
    for (const role of ROLES) {
      callers[role] = { authorization: `Bearer ${await shop.addKey(role, role, reach)}` };
    }

    async function admittedTo(route: string) {
      const [method, pattern] = route.split(' ');
      const url = pattern.replace(':period', '202702').replace(/:\w+/g, randomUUID());
      const admitted = [];
      for (const [who, headers] of Object.entries(callers)) {
        const { statusCode } = await shop.app.inject({ method, url, headers });
        expect(statusCode, route).toBeLessThan(500);
        if (statusCode !== (who === 'anybody' ? 401 : 403)) admitted.push(who);
      }
      return admitted.join(' ');
    }

    expect(routes).toEqual(expect.arrayContaining(Object.keys(expected)));
    for (const route of routes) {
      expect(await admittedTo(route), route).toBe(expected[route.replace('HEAD', 'GET')]);
    }
    expect(await admittedTo('GET /v1/unknown')).toBe('readonly cashier admin');
  },
);
