import { describe, expect, test } from 'vitest';
import { connect, openApp } from '../support/browser';
import {
  button,
  choose,
  field,
  focusOn,
  goTo,
  invoicesOf,
  scan,
  see,
  sell,
  submit,
  text,
  type,
} from '../support/counter';
import { confirm } from '../support/office';
import { sale } from '../support/shop';

const ISSUING = '**/v1/invoices';
const IN_DOUBT = 'The last sale may have been issued';
const WAS_ISSUED = 'The last sale was issued: AB10000000, NT$105';
const NO_BUYER = { carrierType: 'none', carrierCode: null, buyerEmail: null };

/** The idempotency key of each submit, from every tab. */
function watchKeys(page) {
  const keys: string[] = [];
  page.context().on('request', (request) => {
    if (request.method() === 'POST') keys.push(request.headers()['idempotency-key']);
  });
  return keys;
}

/** Submits a sale that the server carries out and never answers. */
async function sellUnanswered({ page, door, shop }) {
  door.loseNextReply('silence');
  await sell(page, '105');
  await expect.poll(() => invoicesOf(shop)).toHaveLength(1);
}

/** The same, and the network stays down until the app has given up. */
async function sellIntoDoubt(app) {
  await sellUnanswered(app);
  app.door.offline = true;
  await app.page.clock.fastForward(15_000);
  await see(app.page, IN_DOUBT);
}

async function enterBuyer(page) {
  await field(page, 'Buyer e-mail').fill('amy@example.com');
  await choose(page, 'Mobile barcode');
  await field(page, 'Carrier code').fill('/ABC+123');
}

async function openTill(options = {}) {
  const app = await openApp({ ...options, path: null });
  await app.page.clock.install();
  await app.page.goto('/issue');
  return { ...app, keys: watchKeys(app.page) };
}

describe.each(['phone', 'desktop'] as const)('on a %s', (size) => {
  test('check 8: a timeout is retried with the same key, and one invoice exists', async () => {
    const app = await openTill({ size });
    await sellUnanswered(app);
    await app.page.clock.fastForward(15_000);

    await see(app.page, 'AB10000000');
    expect(app.keys).toEqual([app.keys[0], app.keys[0]]);
    expect(await invoicesOf(app.shop)).toHaveLength(1);
  });
});

test('a double tap issues once, and the next identical order is a sale of its own', async () => {
  const { page, shop } = await openApp({ path: '/issue' });
  await field(page, 'Unit price').fill('105');
  await button(page, 'Submit').click({ trial: true });
  await button(page, 'Submit').evaluate((submit) => [submit.click(), submit.click()]);
  await button(page, 'Next sale').click();
  expect(await invoicesOf(shop)).toHaveLength(1);

  await sell(page, '105');
  await see(page, 'AB10000001');
});

test('an edit after a timeout makes no second invoice', async () => {
  const app = await openTill();
  const { page, door, shop } = app;
  await sellIntoDoubt(app);
  expect(await text(page, /failed/i).count()).toBe(0);

  await field(page, 'Unit price').fill('150');
  door.offline = false;
  await see(page, WAS_ISSUED);
  expect(await button(page, 'Submit').isDisabled()).toBe(true);
  await page.keyboard.press('Control+Enter');
  await button(page, 'Open that invoice').click();
  await button(page, 'Next sale').click();
  expect(await field(page, 'Unit price').inputValue()).toBe('150');
  expect(await invoicesOf(shop)).toHaveLength(1);
});

test('after the app is killed, it says what became of the last sale before the next', async () => {
  const app = await openApp({ path: '/issue' });
  await sellUnanswered(app);
  const page = await app.page.context().newPage();
  await app.page.close();
  await page.goto('/issue');

  await see(page, WAS_ISSUED);
  await button(page, 'This is a new sale').click();
  await sell(page, '105');
  await see(page, 'AB10000001');
});

test('a reply that comes after the cashier has left is shown on their return', async () => {
  const app = await openTill();
  const { page } = app;
  await sellUnanswered(app);
  await goTo(page, 'Invoices');
  await Promise.all([page.waitForResponse(ISSUING), page.clock.fastForward(15_000)]);

  await goTo(page, 'Issue');
  await button(page, 'Open that invoice').click();
  await button(page, 'Next sale').click();
  expect(await field(page, 'Unit price').inputValue()).toBe('');
});

test("after a lost reply, the next sale has nothing of the last customer's", async () => {
  const app = await openTill();
  const { page, door, shop } = app;
  await enterBuyer(page);
  await sellIntoDoubt(app);
  await field(page, 'Unit price').fill('60');
  door.offline = false;
  await button(page, 'This is a new sale').click();
  expect(await submit(page, shop)).toMatchObject({ ...NO_BUYER, totalAmount: 60 });
});

test('after a lost reply, the lines that were issued leave the form', async () => {
  const app = await openTill();
  const { page, door, shop } = app;
  await sellIntoDoubt(app);
  await field(page, 'Quantity').fill('3');
  await button(page, 'Add line').click();
  await field(page, 'Unit price', 1).fill('60');
  door.offline = false;
  await button(page, 'This is a new sale').click();
  await focusOn(page, 'Unit price');
  expect((await submit(page, shop)).items).toMatchObject([{ amount: 210 }, { amount: 60 }]);
});

test("after a lost reply and Clear, the same order is the next customer's", async () => {
  const app = await openTill();
  const { page, door, shop } = app;
  await sellIntoDoubt(app);
  await button(page, 'Clear').click();
  await confirm(page, 'Clear');
  await field(page, 'Unit price').fill('105');
  door.offline = false;
  await button(page, 'This is a new sale').click();
  expect(await submit(page, shop)).toMatchObject({ number: 'AB10000001', totalAmount: 105 });
});

test('a reissue that was issued during a reload does not wait to be issued again', async () => {
  const { page, door, shop } = await openApp({ path: null });
  const { id } = await shop.issue({ carrierCode: '/ABC+123' });
  await shop.post(`/v1/invoices/${id}/void`, { reason: '金額打錯' });
  await page.goto(`/issue?from=${id}`);
  door.loseNextReply('silence');
  await button(page, 'Submit').click();
  await expect.poll(() => invoicesOf(shop)).toHaveLength(2);

  await page.reload();
  await button(page, 'This is a new sale').click();
  await field(page, 'Unit price').fill('60');
  expect(await submit(page, shop)).toMatchObject({ ...NO_BUYER, totalAmount: 60 });
});

test('after leaving during a slow submit, the next sale starts blank', async () => {
  const app = await openTill();
  const { page, shop } = app;
  await enterBuyer(page);
  await sellUnanswered(app);
  await goTo(page, 'Alerts');
  await goTo(page, 'Issue');
  await button(page, 'This is a new sale').click();
  expect(await field(page, 'Unit price').inputValue()).toBe('');

  // The late reply leaves the next sale alone.
  await field(page, 'Unit price').fill('105');
  await Promise.all([page.waitForResponse(ISSUING), page.clock.fastForward(15_000)]);
  expect(await submit(page, shop)).toMatchObject({ ...NO_BUYER, number: 'AB10000001' });
});

test('the form takes no entries while its sale is being sent', async () => {
  const { page, shop } = await openApp({
    size: 'desktop',
    path: '/issue',
  });
  const arrival = Promise.withResolvers<undefined>();
  await page.route(ISSUING, (route) => arrival.promise.then(() => route.continue()));
  await sell(page, '105');
  await field(page, 'Unit price').click({ force: true });
  await type(page, '60');
  await page.keyboard.press('F4');
  await button(page, 'Add discount').click({ force: true });
  await scan(page, '/ABC+123');
  await see(page, /^That code is not on the invoice/);
  expect(await page.getByLabel('Unit price').inputValue()).toBe('105');

  arrival.resolve(undefined);
  await button(page, 'Next sale').click();
  await sell(page, '60');
  await see(page, 'AB10000001');
  expect(await invoicesOf(shop)).toMatchObject([NO_BUYER, NO_BUYER]);
});

test('two tabs keep their own keys, also across a reload', async () => {
  const app = await openApp({ path: '/issue' });
  await sellUnanswered(app);
  const other = await app.page.context().newPage();
  await other.goto('/issue');
  await sell(other, '105');
  await see(other, 'AB10000001');

  await app.page.goto('/issue');
  await see(app.page, WAS_ISSUED);
});

test('after a 5xx the key is kept, even if the request reaches the server much later', async () => {
  const { page, shop, keys } = await openTill();
  await page.route(ISSUING, (route) => route.fulfill({ status: 500 }), { times: 1 });
  await sell(page, '105');
  await see(page, 'Server error, try again');
  expect(await field(page, 'Unit price').inputValue()).toBe('105');

  await page.reload();
  await see(page, /^The last sale was not issued/);
  await page.route(ISSUING, async (route) => {
    await shop.call('POST', '/v1/invoices', sale(), { 'idempotency-key': keys[0] });
    await route.continue();
  });
  await sell(page, '110');
  await see(page, WAS_ISSUED);
  expect(await invoicesOf(shop)).toHaveLength(1);
});

test('offline, Submit is disabled until the server is back', async () => {
  const { page, door } = await openTill();
  await field(page, 'Unit price').fill('105');
  door.offline = true;
  await page.clock.fastForward(15_000);
  await see(page, 'Server unreachable');
  expect(await button(page, 'Submit').isDisabled()).toBe(true);

  door.offline = false;
  await button(page, 'Submit').click();
  await see(page, 'AB10000000');
});

test('a 401 opens Connection Setup and loses nothing that was typed', async () => {
  const { page, shop } = await openApp({ connected: false });
  const oldKey = await shop.addKey('till', 'cashier');
  await connect(page, oldKey);
  await page.goto('/issue');
  await field(page, 'Unit price').fill('105');
  await button(page, 'Submit').click({ trial: true });
  const { id } = (await shop.get('/v1/keys')).items.find(({ name }) => name === 'till');
  const { key } = await shop.post(`/v1/keys/${id}/rotate`);
  const tryOldKey = () =>
    shop.call('GET', '/v1/health', undefined, { authorization: `Bearer ${oldKey}` });
  await expect.poll(async () => (await tryOldKey()).statusCode).toBe(401);
  await page.keyboard.press('Control+Enter');

  await page.getByLabel('API key').fill(key);
  await button(page, 'Test').click();
  await button(page, 'Submit').click();
  await see(page, 'AB10000000');
  expect(await invoicesOf(shop)).toMatchObject([{ totalAmount: 105, issuedBy: 'till' }]);
});

test('an unanswered sale is still looked up after the server has moved', async () => {
  const app = await openApp({ path: '/issue' });
  const { page, shop, door, url } = app;
  await sellUnanswered(app);
  door.mount(/^\/moved\//, (request, reply) =>
    reply.writeHead(307, { location: request.url.replace('/moved', '') }).end(),
  );

  await page.goto('/connect');
  await page.getByLabel('Server URL').fill(`${url}/moved`);
  await page.getByLabel('API key').fill(shop.key);
  await button(page, 'Test').click();
  await see(page, /^Connected to/);

  await goTo(page, 'Issue');
  await see(page, WAS_ISSUED);
});
