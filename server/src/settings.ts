import { resolve } from 'node:path';
import { ZERO_TAX_REASONS, type ZeroTaxReason } from '@einvoice/core/api/invoice';
import { VOID_BEFORE_PICKUP, VOID_UNTIL, type SellerOptions } from '@einvoice/core/api/seller';
import { PLATFORMS, type Platform, type Seller } from '@einvoice/core/api/terms';
import { originOf, pathOf, readServerUrl } from '@einvoice/core/connection';
import { isOwnCarrierType } from '@einvoice/core/invoices/carrier';
import {
  isQrAesKey,
  isTaxRegistration,
  MAX_SELLER_ADDRESS_LENGTH,
  MAX_SELLER_NAME_LENGTH,
} from '@einvoice/core/seller';
import { isTaxId } from '@einvoice/core/tax-id';
import { fitsXml, xmlLength } from '@einvoice/core/text';
import Joi from 'joi';

export interface Printer {
  name: string;
  host: string;
  port: number;
  paperWidth: 58 | 80;
}

export interface MailSettings {
  smtpUrl: string;
  from: string;
  alertsTo: string | null;
}

export interface WebhookSettings {
  url: string;
  secret: string;
}

/** The platform's side of linking a member carrier to a mobile barcode. */
export interface LinkingSettings {
  /** Where a buyer who starts with us is sent. Null for the platform's usual address. */
  pageUrl: string | null;
  /** For buyers who start on the platform. */
  api: { url: string; key: string } | null;
}

/** What all sellers share. */
export interface ServerSettings {
  databaseUrl: string;
  platform: Platform;
  /** The first seller's, with which the database and Turnkey's folder are stamped. */
  stampTaxId: string;
  host: string;
  port: number;
  trustProxy: string;
  logLevel: string;
  stateDir: string;
  turnkey: { dir: string; pollMs: number; databaseUrl: string | null };
  /** With no slash at its end. */
  publicUrl: string | null;
  /** In hex. It encrypts the stored secrets that must be read back. */
  secretKey: string | null;
  /** Each as `URL.origin` writes it. */
  callbackOrigins: string[];
  codeCheck: { url: string; appId: string } | null;
  mail: MailSettings | null;
  webhook: WebhookSettings | null;
  /** Caddy's own variables, which Compose gives the server too. Only `doctor` looks at them. */
  caddy: { siteAddress?: string; buyerAddress?: string; shopNetworks?: string };
  /** If not, the first seller's owner may choose in the app. */
  isVoidBeforePickupSet: boolean;
}

/** All that holds for one seller. The environment gives those of the first. */
export interface Settings extends ServerSettings, SellerOptions {
  seller: Seller;
  qrAesKey: string;
  linking: LinkingSettings;
  printers: Printer[];
}

/** A fault of set-up, whose message tells the operator what to mend. */
export class SetupError extends Error {}

type Environment = Record<string, string | undefined>;

const text = Joi.string().trim().empty('');
const passing = (test: (value: string) => boolean): Joi.StringSchema =>
  text.custom((value: string, helpers) => (test(value) ? value : helpers.error('any.invalid')));
const address = (...scheme: string[]): Joi.StringSchema => passing(URL.canParse).uri({ scheme });
const xmlText = (limit: number): Joi.StringSchema =>
  passing((value) => fitsXml(value) && xmlLength(value) <= limit);
const postgresUrl = text.pattern(/^postgres(ql)?:\/\//);
const neededWith = (other: string, schema: Joi.Schema): Joi.Schema =>
  schema.when(other, { is: Joi.exist(), then: Joi.required().label(other) });

const proxy = Joi.string().ip().allow('loopback', 'linklocal', 'uniquelocal');
const isProxyList = (list: string): boolean =>
  list.split(',').every((entry) => !proxy.validate(entry.trim()).error && !entry.endsWith('/0'));

const isWebhookSecret = (secret: string): boolean =>
  !Joi.string()
    .base64()
    .min(32)
    .validate(secret.replace(/^whsec_/, '')).error;

function readPublicUrl(value: string): string {
  const url = readServerUrl(value);
  if (!url || pathOf(url)) throw new Error('Not a public address');
  return originOf(url);
}

function readOrigin(entry: string): string {
  const { origin, href } = new URL(entry);
  if (!/^https?:[^*]+$/.test(origin) || href !== `${origin}/`) throw new Error('Not an origin');
  return origin;
}

const PRINTER = /^([^=]+)=(?:tcp:\/\/)?([\w.-]+)(?::(\d{1,5}))?(?:\/(58|80))?$/;

function readPrinter(entry: string): Printer {
  const [, name, host, port = 9100, paper] = PRINTER.exec(entry.trim()) ?? [];
  if (!name || !host || Number(port) > 65535) throw new Error('Not a printer');
  return { name: name.trim(), host, port: Number(port), paperWidth: paper === '80' ? 80 : 58 };
}

/** The environment once it has passed the rules below. */
interface Variables {
  DATABASE_URL: string;
  SELLER_TAX_ID: string;
  SELLER_NAME: string;
  SELLER_ADDRESS: string;
  SELLER_TAX_REGISTRATION?: string;
  SELLER_HEAD_TAX_ID?: string;
  QR_AES_KEY: string;
  ZERO_TAX_REASON?: ZeroTaxReason;
  SECRET_KEY?: string;
  EINVOICE_PLATFORM: Platform;
  HOST: string;
  PORT: number;
  TRUST_PROXY: string;
  LOG_LEVEL: string;
  STATE_DIR: string;
  TURNKEY_DIR: string;
  TURNKEY_POLL_MS: number;
  TURNKEY_DATABASE_URL?: string;
  PUBLIC_URL?: string;
  MEMBER_CARRIER_TYPE?: string;
  LINKING_PAGE_URL?: string;
  LINKING_API_URL?: string;
  LINKING_API_KEY: string;
  CARRIER_COMBINATIONS: boolean;
  VOID_BEFORE_PICKUP: Settings['voidBeforePickup'];
  VOID_UNTIL: Settings['voidUntil'];
  CODE_CHECK_URL?: string;
  CODE_CHECK_APP_ID: string;
  SMTP_URL?: string;
  MAIL_FROM: string;
  ALERT_EMAIL?: string;
  WEBHOOK_URL?: string;
  WEBHOOK_SECRET: string;
  CALLBACK_ORIGINS?: string[];
  PRINTERS?: Printer[];
}

/** Each variable's rule, and what it must be. Values are never echoed: some are secrets. */
export const VARIABLES: Record<keyof Variables, [Joi.Schema, string]> = {
  DATABASE_URL: [postgresUrl.required(), 'an address like postgres://user:password@host/einvoice'],
  SELLER_TAX_ID: [passing(isTaxId).required(), 'your 8-digit tax ID, with a valid checksum'],
  SELLER_NAME: [
    xmlText(MAX_SELLER_NAME_LENGTH).required(),
    'your name as in the tax register, up to 60 characters',
  ],
  SELLER_ADDRESS: [
    xmlText(MAX_SELLER_ADDRESS_LENGTH).required(),
    'your registered address, up to 100 characters',
  ],
  SELLER_TAX_REGISTRATION: [passing(isTaxRegistration), 'your 9-digit tax registration number'],
  SELLER_HEAD_TAX_ID: [passing(isTaxId), "your head office's 8-digit tax ID"],
  QR_AES_KEY: [passing(isQrAesKey).required(), "the 32 hex digits from the authority's genKey"],
  ZERO_TAX_REASON: [text.valid(...ZERO_TAX_REASONS), 'a reason from 71 to 79'],
  SECRET_KEY: [text.hex().length(64), '64 hex digits, as from: openssl rand -hex 32'],
  EINVOICE_PLATFORM: [text.valid(...PLATFORMS).default('production'), 'production or test'],
  HOST: [text.hostname().default('127.0.0.1'), 'the host name or address to listen on'],
  PORT: [Joi.number().port().empty('').default(3000), 'a port number'],
  TRUST_PROXY: [
    passing(isProxyList).default('loopback'),
    "your proxy's addresses or ranges, loopback or uniquelocal, separated by commas",
  ],
  LOG_LEVEL: [
    text.valid('debug', 'info', 'warn', 'error', 'silent').default('info'),
    'debug, info, warn, error or silent',
  ],
  STATE_DIR: [text.default('state'), 'a folder'],
  TURNKEY_DIR: [text.required(), "Turnkey's work folder, which holds UpCast and Unpack"],
  TURNKEY_POLL_MS: [
    Joi.number().integer().min(10).max(3_600_000).empty('').default(2000),
    'milliseconds, from 10 to 3600000',
  ],
  TURNKEY_DATABASE_URL: [postgresUrl, 'an address like postgres://reader:password@host/turnkey'],
  PUBLIC_URL: [
    neededWith('MEMBER_CARRIER_TYPE', text.custom(readPublicUrl)),
    'the https address at which buyers reach the server, with no path, like https://invoice.example.com',
  ],
  MEMBER_CARRIER_TYPE: [
    neededWith('LINKING_API_URL', passing(isOwnCarrierType).uppercase()),
    'the six-character carrier type that the platform gave you, like EJ0185',
  ],
  LINKING_PAGE_URL: [
    address('http', 'https'),
    "the address of the platform's page for linking a carrier",
  ],
  LINKING_API_URL: [
    address('http', 'https'),
    "the address of the platform's API for linking a carrier",
  ],
  LINKING_API_KEY: [neededWith('LINKING_API_URL', text), 'the API key for LINKING_API_URL'],
  CARRIER_COMBINATIONS: [Joi.boolean().empty('').default(false), 'true or false'],
  VOID_BEFORE_PICKUP: [text.valid(...VOID_BEFORE_PICKUP).default('withdraw'), 'withdraw or report'],
  VOID_UNTIL: [text.valid(...VOID_UNTIL).default('period_end'), 'period_end or filing'],
  CODE_CHECK_URL: [address('http', 'https'), "the address of the authority's code check"],
  CODE_CHECK_APP_ID: [neededWith('CODE_CHECK_URL', text), 'the app ID for CODE_CHECK_URL'],
  SMTP_URL: [
    neededWith('MEMBER_CARRIER_TYPE', neededWith('ALERT_EMAIL', address('smtp', 'smtps'))),
    'an address like smtps://user:password@mail.example.com',
  ],
  MAIL_FROM: [neededWith('SMTP_URL', text.pattern(/@/)), 'the address that mail is sent from'],
  ALERT_EMAIL: [
    text.email({ tlds: false, multiple: true, minDomainSegments: 1 }),
    'e-mail addresses, separated by commas',
  ],
  WEBHOOK_URL: [
    address('http', 'https').pattern(/^\w+:\/\/[^/]*@/, { invert: true }),
    'an http or https address, with no user or password in it',
  ],
  WEBHOOK_SECRET: [
    neededWith('WEBHOOK_URL', passing(isWebhookSecret)),
    'whsec_ and at least 24 bytes in Base64, as from: openssl rand -base64 32',
  ],
  CALLBACK_ORIGINS: [
    text.custom((value: string) => value.split(',').map(readOrigin)),
    'origins with no path, like https://shop.example.com, separated by commas',
  ],
  PRINTERS: [
    text.custom((value: string) => value.split(',').map(readPrinter)),
    'a list like counter=192.168.1.50:9100,kitchen=192.168.1.51:9100/80',
  ],
};

function listErrors({ details }: Joi.ValidationError): string {
  const errors = details.map(({ path: [name = ''], type, context }) => {
    const neededBy = context?.label === name ? '' : `, and ${context?.label} needs it`;
    const verdict = type === 'any.required' ? `is missing${neededBy}` : 'is wrong';
    return `- ${name} ${verdict}. It must be ${VARIABLES[name as keyof Variables][1]}.`;
  });
  return ['Fix these settings:', ...new Set(errors)].join('\n');
}

function readVariables(environment: Environment, rules: Partial<typeof VARIABLES>): Variables {
  const schema = Joi.object<Variables>(
    Object.fromEntries(Object.entries(rules).map(([name, [rule]]) => [name, rule])),
  );
  const result = schema.validate({ ...environment }, { abortEarly: false, stripUnknown: true });
  if (result.error) throw new SetupError(listErrors(result.error));
  return result.value;
}

/** For commands that need nothing else, and so work before the rest is set up. */
export const readDatabaseUrl = (environment: Environment): string =>
  readVariables(environment, { DATABASE_URL: VARIABLES.DATABASE_URL }).DATABASE_URL;

export const readSecretKey = (environment: Environment): string | null =>
  readVariables(environment, { SECRET_KEY: VARIABLES.SECRET_KEY }).SECRET_KEY ?? null;

export function readSettings(environment: Environment): Settings {
  const env = readVariables(environment, VARIABLES);
  return {
    databaseUrl: env.DATABASE_URL,
    seller: { taxId: env.SELLER_TAX_ID, name: env.SELLER_NAME, address: env.SELLER_ADDRESS },
    taxRegistration: env.SELLER_TAX_REGISTRATION ?? null,
    headTaxId: env.SELLER_HEAD_TAX_ID ?? null,
    qrAesKey: env.QR_AES_KEY,
    zeroTaxReason: env.ZERO_TAX_REASON ?? null,
    secretKey: env.SECRET_KEY ?? null,
    platform: env.EINVOICE_PLATFORM,
    stampTaxId: env.SELLER_TAX_ID,
    host: env.HOST,
    port: env.PORT,
    trustProxy: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
    stateDir: resolve(env.STATE_DIR),
    turnkey: {
      dir: resolve(env.TURNKEY_DIR),
      pollMs: env.TURNKEY_POLL_MS,
      databaseUrl: env.TURNKEY_DATABASE_URL ?? null,
    },
    publicUrl: env.PUBLIC_URL ?? null,
    memberCarrierType: env.MEMBER_CARRIER_TYPE ?? null,
    linking: {
      pageUrl: env.LINKING_PAGE_URL ?? null,
      api: env.LINKING_API_URL ? { url: env.LINKING_API_URL, key: env.LINKING_API_KEY } : null,
    },
    carrierCombinations: env.CARRIER_COMBINATIONS,
    voidBeforePickup: env.VOID_BEFORE_PICKUP,
    isVoidBeforePickupSet: Boolean(environment.VOID_BEFORE_PICKUP?.trim()),
    voidUntil: env.VOID_UNTIL,
    codeCheck: env.CODE_CHECK_URL
      ? { url: env.CODE_CHECK_URL, appId: env.CODE_CHECK_APP_ID }
      : null,
    mail: env.SMTP_URL
      ? { smtpUrl: env.SMTP_URL, from: env.MAIL_FROM, alertsTo: env.ALERT_EMAIL ?? null }
      : null,
    webhook: env.WEBHOOK_URL ? { url: env.WEBHOOK_URL, secret: env.WEBHOOK_SECRET } : null,
    callbackOrigins: env.CALLBACK_ORIGINS ?? [],
    printers: env.PRINTERS ?? [],
    caddy: {
      siteAddress: environment.SITE_ADDRESS,
      buyerAddress: environment.BUYER_ADDRESS,
      shopNetworks: environment.SHOP_NETWORKS,
    },
  };
}
