import { describe, expect, it } from 'vitest';
import { manualPage } from '../../test/support/manual';
import { openShop } from '../../test/support/shop';
import { createServer } from './server';
import { readSettings, VARIABLES } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/einvoice',
  SELLER_TAX_ID: '04595257',
  SELLER_NAME: '範例咖啡',
  SELLER_ADDRESS: '臺北市',
  QR_AES_KEY: '00112233445566778899AABBCCDDEEFF',
  TURNKEY_DIR: '/turnkey',
};

describe('settings', () => {
  it('default to production on loopback, and take an empty value as left out', () => {
    expect(readSettings({ ...REQUIRED, PORT: '', SMTP_URL: '' })).toMatchObject({
      platform: 'production',
      host: '127.0.0.1',
      port: 3000,
      mail: null,
    });
  });

  it('name printers', () => {
    const { printers } = readSettings({
      ...REQUIRED,
      PRINTERS: '櫃台=till.local, bar=10.0.0.9:9101/80',
    });
    expect(printers).toEqual([
      { name: '櫃台', host: 'till.local', port: 9100, paperWidth: 58 },
      { name: 'bar', host: '10.0.0.9', port: 9101, paperWidth: 80 },
    ]);
  });

  it.each([
    { TRUST_PROXY: 'caddy' },
    { PUBLIC_URL: 'http://invoice.example.com' },
    { PUBLIC_URL: 'https://example.com/invoices' },
    { MEMBER_CARRIER_TYPE: '3J0002' },
    { SECRET_KEY: 'a password' },
    { CALLBACK_ORIGINS: 'https://shop.example.com,https://example.com/shop' },
    { CALLBACK_ORIGINS: 'https://*.example.com' },
    { WEBHOOK_SECRET: `whsec_${'A'.repeat(33)}` },
    { WEBHOOK_URL: 'https://user:password@pos.example.com/' },
  ])('refuse %o, which would fail only later', (bad) => {
    expect(() => readSettings({ ...REQUIRED, ...bad })).toThrow(`${Object.keys(bad)} is wrong`);
  });

  it('say what a member carrier needs', () => {
    expect(() => readSettings({ ...REQUIRED, MEMBER_CARRIER_TYPE: 'EG0999' })).toThrow(
      /PUBLIC_URL is missing, and MEMBER_CARRIER_TYPE needs it.*SMTP_URL is missing, and MEMBER/s,
    );
  });

  it.each(['settings.md', 'settings.zh-TW.md'])('are each in %s, once', (page) => {
    const manual = manualPage(`operators/${page}`);
    const listed = manual.match(/(?<=^\| `)\w+/gm)?.filter((name) => name in VARIABLES);
    expect(listed?.sort()).toEqual(Object.keys(VARIABLES).sort());
  });

  it('are refused with one list of what to fix, which repeats no value', () => {
    const bad = { SELLER_NAME: '', QR_AES_KEY: 'my-secret', SMTP_URL: 'smtp://mail.example.com' };
    const read = () => readSettings({ ...REQUIRED, ...bad });
    expect(read).toThrow(/SELLER_NAME is missing.*QR_AES_KEY is wrong.*MAIL_FROM is missing/s);
    expect(read).not.toThrow('my-secret');
  });
});

it('does not start on a database or folder that is stamped otherwise', async () => {
  const testing = await openShop({ env: { EINVOICE_PLATFORM: 'test' } });
  const live = await openShop();
  const start = (env) =>
    createServer({ settings: readSettings({ ...live.env, ...env }), clock: live.context.clock });

  await expect(start({ DATABASE_URL: testing.env.DATABASE_URL })).rejects.toThrow(
    'The database is stamped for the test platform',
  );
  await expect(start({ TURNKEY_DIR: testing.env.TURNKEY_DIR })).rejects.toThrow(
    "Turnkey's folder is stamped for the test platform",
  );
  await expect(start({ SELLER_TAX_ID: '04595257' })).rejects.toThrow('belongs to seller 12345675');
});
