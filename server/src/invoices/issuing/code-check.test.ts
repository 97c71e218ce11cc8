import { expect, it, onTestFinished, vi } from 'vitest';
import { startCodeCheck } from '../../../../dev/code-check';
import { openShop, sale } from '../../../../test/support/shop';

const MOBILE = { carrierType: 'mobile', carrierCode: '/AB+C.-1' };

async function openCheckedShop(env = {}) {
  const authority = await startCodeCheck();
  onTestFinished(authority.close);
  return { authority, shop: await openShop({ env: { ...authority.env, ...env } }) };
}

it('asks about a barcode with its symbols intact, and not again on a repeat', async () => {
  const { authority, shop } = await openCheckedShop();
  const order = () => shop.call('POST', '/v1/invoices', sale(MOBILE), { 'idempotency-key': '1' });
  expect((await order()).json().warnings).toEqual([]);
  expect((await order()).statusCode).toBe(200);
  expect(authority.asked).toEqual(['/AB+C.-1']);
});

it('refuses a code that does not exist, and uses no number', async () => {
  const { shop } = await openCheckedShop();
  for (const [carrierType, field, code] of [
    ['mobile', 'carrierCode', '/NOTREAL'],
    ['donation', 'donationCode', '0000000'],
  ]) {
    const reply = await shop.call('POST', '/v1/invoices', sale({ carrierType, [field]: code }));
    expect(reply.json()).toMatchObject({
      status: 422,
      errors: [{ field, code: 'code_not_found' }],
    });
  }
  expect((await shop.issue()).number).toBe('AB10000000');
});

it.each([
  ['failing', {}, 'code 500'],
  ['silent', {}, 'CODE_CHECK_URL does not answer'],
  ['blocking', {}, 'CODE_CHECK_URL gave HTTP 403'],
  ['answering', { CODE_CHECK_APP_ID: 'WRONG' }, 'does not know CODE_CHECK_APP_ID'],
])('issues with a warning, and logs why, if the check is %s to %o', async (mood, env, reason) => {
  const { authority, shop } = await openCheckedShop({ LOG_LEVEL: 'silent', ...env });
  const warn = vi.spyOn(shop.context.log, 'warn');
  authority.mood = mood;
  expect((await shop.issue(MOBILE)).warnings).toEqual(['carrier_unverified']);
  expect(warn.mock.calls.map(([{ err }]) => err.message)).toEqual([
    expect.stringContaining(reason),
  ]);
});
