import assert from 'node:assert';
import { tidyCode } from '@einvoice/core/text';
import { later, MINUTE } from '@einvoice/core/time';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { contentPolicy } from '../../buyer/frame';
import type { ServerContext } from '../../context';
import { text } from '../../http/shapes';
import type { MemberCarrier } from '../../store/invoices/invoices';
import { carriersOwnedBy } from '../members';
import { CALLBACK_PATH, linkPath } from '../paths';
import { destinationsOf, formFromPlatform, formFromShop, type PlatformForm } from '../protocol';
import { confirmationCode, findBySecret, referenceTo, type OpenToken } from '../tokens';
import { confirmForm, departureForm, usedLink } from './link-forms';
import { sendExpired, sendStep } from './parts';

interface Link {
  Params: { secret: string };
  Querystring: { confirmed?: string };
  Body: { carrier: string; code?: string };
}

const ROUTE = '/linking/links/:secret';
const TIME_TO_FINISH = 15 * MINUTE;

/** An address that has lost a carrier since it was mailed can no longer link it. */
async function carriersOf({ context, token }: OpenToken): Promise<MemberCarrier[]> {
  const { mailedTo, carrierIds, spentOn } = token;
  const ids = spentOn ? [spentOn] : carrierIds;
  if (!mailedTo) return ids.map((id) => ({ id, memberId: null }));
  return (await carriersOwnedBy(context, mailedTo)).filter(({ id }) => ids.includes(id));
}

function platformForm(
  { context, token }: OpenToken,
  carrierId: string,
  secret: string,
): PlatformForm {
  const { settings, seller } = context;
  const { memberCarrierType: typeCode, linking, publicUrl } = settings;
  assert(typeCode);
  const card = { taxId: seller.taxId, typeCode, carrierId };
  return token.platformToken && linking.api
    ? formFromPlatform(linking.api, card, token.platformToken)
    : formFromShop(settings, card, referenceTo(secret), `${publicUrl}${CALLBACK_PATH}`);
}

/**
 * The page of a buyer who has proved who they are. A POST spends its token on one carrier. Until that is
 * linked, the page then shows only the way to the platform, so a double tap or Back does no harm.
 */
export function useLinkPage(pages: FastifyInstance, server: ServerContext): void {
  pages.get<Link>(ROUTE, async ({ params: { secret }, query }, reply) => {
    const link = await findBySecret(server, secret);
    const carriers = link ? await carriersOf(link) : [];
    const [carrier] = carriers;
    if (!link || !carrier) return sendExpired(server, reply);
    const { context, token } = link;
    if (!token.spentOn) return sendStep(context, reply, confirmForm(token, carriers));

    const form = platformForm(link, carrier.id, secret);
    reply.header('content-security-policy', contentPolicy(destinationsOf(form)));
    const isReopened = token.platformToken && !('confirmed' in query);
    return sendStep(context, reply, (isReopened ? usedLink : departureForm)(token, carrier, form));
  });

  const schema = { body: Joi.object({ carrier: text.required(), code: text }) };
  pages.post<Link>(ROUTE, { schema }, async ({ params: { secret }, body }, reply) => {
    const link = await findBySecret(server, secret);
    if (!link?.token.carrierIds.includes(body.carrier)) return sendExpired(server, reply);
    const { context, token } = link;
    const { code = '' } = body;
    if (token.platformToken && tidyCode(code) !== confirmationCode(token.platformToken)) {
      return sendStep(context, reply.status(422), confirmForm(token, await carriersOf(link), code));
    }
    const expiresAt = later(context.clock(), TIME_TO_FINISH).toISOString();
    await context.store.linkingTokens.spend(token.hash, body.carrier, expiresAt);
    return reply.redirect(`${linkPath(secret)}?confirmed`, 303);
  });
}
