import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Role } from '@einvoice/core/api/key';
import type { Result, RunOptions } from 'axe-core';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { inject, onTestFinished } from 'vitest';
import { FrontDoor } from '../../dev/front-door';
import { startCaddy, type CaddyOptions } from './caddy';
import { launchChromium, launchLightChromium } from './chromium';
import { plant } from './device-contents';
import { openPrintShop } from './print-shop';
import type { TestShop, TestShopOptions } from './shop';

const AXE = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

const SIZES = {
  phone: { viewport: { width: 375, height: 667 }, hasTouch: true, isMobile: true },
  tablet: { viewport: { width: 820, height: 1180 }, hasTouch: true, isMobile: true },
  desktop: { viewport: { width: 1280, height: 800 } },
};

/** Also takes Playwright's own options, such as `locale`, `colorScheme` and `permissions`. */
export interface PageOptions extends BrowserContextOptions {
  size?: keyof typeof SIZES;
  /** More flags for Chromium, as for a fake camera. */
  args?: string[];
}

export interface AppOptions extends TestShopOptions, PageOptions {
  /** With null, the app is not loaded until the test's own `page.goto`. */
  path?: string | null;
  /** Connects with a key of this role, named after it, in place of the owner's. */
  role?: Role;
  /** Without it, the app is freshly installed. */
  connected?: boolean;
}

/** A test shop with a printer, serving the production web build behind a front door. */
export async function openSite(options: TestShopOptions = {}) {
  // Tests move the scheduler with `transmit`, so its own passes can be few.
  const env = { TURNKEY_POLL_MS: '2000', ...options.env };
  const shop = await openPrintShop({ ...options, env, webDir: inject('webDir') });
  const door = new FrontDoor(await shop.listen());
  onTestFinished(() => door.close());
  return { shop, door, printer: shop.printer, url: await door.open() };
}

let sharedBrowser: Promise<Browser> | undefined;

/**
 * Tests share a Chromium, which ends with their worker. One with flags starts its own, and not the
 * headless shell, in which the camera tests fail.
 */
async function openBrowser(args?: string[]) {
  if (!args) return (sharedBrowser ??= launchLightChromium());
  const browser = await launchChromium(args);
  onTestFinished(() => browser.close());
  return browser;
}

/**
 * A page on a device of its own. Its `goto` takes paths below `baseURL`. The service worker, which
 * downloads the whole app, runs only with `serviceWorkers: 'allow'`.
 */
export async function openPage(baseURL: string, options: PageOptions = {}) {
  const { size = 'phone', args, ...rest } = options;
  const browser = await openBrowser(args);
  const context = await browser.newContext({
    baseURL,
    locale: 'en-US',
    serviceWorkers: 'block',
    ...SIZES[size],
    ...rest,
  });
  onTestFinished(() => context.close());
  return context.newPage();
}

/** Goes through Connection Setup, in either language. */
export async function connect(page: Page, key: string) {
  await page.goto('/connect');
  await page.getByLabel(/^API (key|金鑰)$/).fill(key);
  await page.keyboard.press('Enter');
  await page.getByText(/^(Connected to|已連接) /).waitFor();
}

/** Stores what Connection Setup would, which spares the test one load of the app. */
async function storeConnection(page: Page, serverUrl: string, shop: TestShop, role?: Role) {
  const apiKey = role ? await shop.addKey(role, role) : shop.key;
  const health = await shop.ask('GET', '/v1/health', undefined, {
    authorization: `Bearer ${apiKey}`,
  });
  const connection = { id: randomUUID(), serverUrl, apiKey, health };
  await page.goto('/icon.svg');
  await page.evaluate(plant, { secrets: { connection } });
}

async function visit(url: string, shop: TestShop, options: AppOptions) {
  const {
    path = '/',
    connected = true,
    role,
    env,
    now,
    track,
    turnkeyDatabase,
    ...device
  } = options;
  const page = await openPage(url, device);
  if (connected) await storeConnection(page, url, shop, role);
  if (path) await page.goto(path);
  return page;
}

/** The app in Chromium, on a shop of its own. All of it closes when the test ends. */
export async function openApp(options: AppOptions = {}) {
  const site = await openSite(options);
  return { ...site, page: await visit(site.url, site.shop, options) };
}

/** The same over https, as it is deployed. The door is then between Caddy and the server. */
export async function openAppBehindCaddy({ patience, ...options }: AppOptions & CaddyOptions = {}) {
  const site = await openSite(options);
  const { port } = new URL(site.url);
  const { url, chromiumFlag } = await startCaddy(port, { patience });
  const args = [chromiumFlag, ...(options.args ?? [])];
  return {
    ...site,
    url,
    page: await visit(url, site.shop, { ...options, args }),
    /** Caddy finds the port closed, as it does when the server is dead. */
    stopServer: () => site.door.close(),
    startServer: () => site.door.open(Number(port)),
  };
}

/** What axe finds against WCAG 2.2 AA, one line an element. */
export async function accessibilityFaults(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.evaluate(await readFile(AXE, 'utf8'));
  const options: RunOptions = {
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    // Every rule still runs, but the elements that pass are not described.
    resultTypes: ['violations'],
  };
  const violations = await page.evaluate<Result[]>(
    `axe.run(${JSON.stringify(options)}).then(({ violations }) => violations)`,
  );
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
