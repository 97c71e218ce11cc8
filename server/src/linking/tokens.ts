import { hash, randomBytes } from 'node:crypto';
import { DAY, later, MINUTE } from '@einvoice/core/time';
import { forSellerWithId, type Context, type ServerContext } from '../context';
import type { LinkingToken } from '../store/linking-tokens';
import type { Tables } from '../store/store';

export const TOKEN_MINUTES = 30;

/** In hex digits. */
export const SECRET_LENGTH = 48;

/** For the limits on mail, which count expired tokens too. */
export const KEPT_MS = DAY;

export type Grant = Pick<LinkingToken, 'carrierIds'> &
  Partial<Pick<LinkingToken, 'mailedTo' | 'platformToken'>>;

export interface OpenToken {
  context: Context;
  token: LinkingToken;
}

/** What the platform is given to ask about. It finds the token, and opens none of its pages. */
export const referenceTo = (secret: string): string => hash('sha256', secret).slice(0, 32);

/** It also clears old tokens away, so that a shop without linking needs no job for that. */
export async function createToken(
  { linkingTokens }: Tables,
  grant: Grant,
  now: Date,
): Promise<{ secret: string; expiresAt: string }> {
  const secret = randomBytes(SECRET_LENGTH / 2).toString('hex');
  const expiresAt = later(now, TOKEN_MINUTES * MINUTE).toISOString();
  await linkingTokens.deleteMadeBefore(later(now, -KEPT_MS));
  await linkingTokens.add({
    ...grant,
    hash: hash('sha256', referenceTo(secret)),
    createdAt: now.toISOString(),
    expiresAt,
  });
  return { secret, expiresAt };
}

export async function findByReference(
  server: ServerContext,
  reference: string,
): Promise<OpenToken | null> {
  const { linkingTokens } = server.store.allSellers;
  const token = await linkingTokens.unexpired(hash('sha256', reference), server.clock());
  return token ? { context: await forSellerWithId(server, token.sellerId), token } : null;
}

export const findBySecret = (server: ServerContext, secret: string): Promise<OpenToken | null> =>
  findByReference(server, referenceTo(secret));

/**
 * Anybody can sign in on the platform and type another's address here. So the page that takes the
 * address shows this, and the mailed link asks for it: a tap on a mail alone hands nothing to a stranger.
 */
export const confirmationCode = (platformToken: string): string =>
  String(1000 + (hash('sha256', platformToken, 'buffer').readUInt32BE() % 9000));

const LETTERS = 'BCDFGHJKLMNPRSTX';

/** Pairs a mail with the page that shows its code. In letters, so that nobody takes it for the code. */
export function requestName(platformToken: string): string {
  const bytes = hash('sha256', platformToken, 'buffer').subarray(-4);
  return `申請代號 ${Array.from(bytes, (byte) => LETTERS[byte % LETTERS.length]).join('')}`;
}
